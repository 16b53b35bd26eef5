import { addHours } from 'date-fns/addHours';
import type { Output, RawInput, Route } from '../contract/route';
import type { Call } from './call';
import { CallFailure } from './failure';

/**
 * Sends one kind of write. The same input after a lost reply carries the same key as before, for an
 * hour: the same amount on the next day is a new request.
 */
export function createSender<R extends Route>(
  call: Call,
  route: R,
  { newId, now }: { newId: () => string; now: () => Date },
): (input: RawInput<R>) => Promise<Output<R>> {
  const unanswered = new Map<string, { key: string; until: Date }>();
  return async (input) => {
    const sent = JSON.stringify(input);
    const earlier = unanswered.get(sent);
    const isRetry = earlier !== undefined && now() < earlier.until;
    const idempotencyKey = isRetry ? earlier.key : newId();
    unanswered.set(sent, { key: idempotencyKey, until: addHours(now(), 1) });
    try {
      const reply = await call(route, input, { idempotencyKey, isRetry });
      unanswered.clear();
      return reply;
    } catch (failure) {
      if (failure instanceof CallFailure && !failure.retryable) unanswered.delete(sent);
      throw failure;
    }
  };
}
