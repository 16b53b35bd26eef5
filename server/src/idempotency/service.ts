import { hash } from 'node:crypto';
import type { Input, Output, Route } from '@hitohi/core/contract/route';
import { objection } from '@hitohi/core/rules/objection';
import * as v from 'valibot';
import { Refusal } from '../refusal';
import type { Unit } from '../store/store';

interface KeyedCall<R extends Route> {
  callerId: string;
  key: string | undefined;
  route: R;
  input: Input<R>;
}

const KEY_REUSED = objection(
  'idempotency_key_reused',
  'This Idempotency-Key was already used for a different request.',
  'この Idempotency-Key は別のリクエストで使用済みです。',
);

/** Each try of one request has a `sentAt` of its own. */
function exceptSentAt(name: string, value: unknown): unknown {
  return name === 'sentAt' ? undefined : value;
}

/** Does the work the first time that a key is seen, and repeats its answer after that. */
export async function onlyOnce<R extends Route>(
  unit: Unit,
  { callerId, key, route, input }: KeyedCall<R>,
  work: () => Promise<Output<R>>,
): Promise<Output<R>> {
  if (!key) return work();
  const id = hash('sha256', JSON.stringify([callerId, key]));
  const requestHash = hash('sha256', JSON.stringify([route.path, input], exceptSentAt));
  const createdAt = unit.now.toISOString();

  const earlier = await unit.idempotency.claim({ id, requestHash, answer: null, createdAt });
  if (earlier) {
    if (earlier.requestHash !== requestHash) throw new Refusal(409, KEY_REUSED);
    return v.parse(route.output, earlier.answer);
  }
  const answer = await work();
  await unit.idempotency.keepAnswer(id, answer);
  return answer;
}
