import { check } from '@hitohi/core/contract/check';
import {
  type Access,
  type Input,
  type Output,
  type Route,
  sendsBody,
} from '@hitohi/core/contract/route';
import type { Language } from '@hitohi/core/enums';
import { objection } from '@hitohi/core/rules/objection';
import { languageOf } from '@hitohi/core/wording/phrase';
import { isPlainObject, omitBy } from 'es-toolkit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { Refusal } from '../refusal';

export interface Asked<R extends Route, Caller> {
  input: Input<R>;
  caller: Caller;
  language: Language;
  idempotencyKey: string | undefined;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** An answer is the route's output, or bytes that are already encoded. */
type Answer<R extends Route> = Output<R> | Buffer;

export type Serve<Allowed extends Access, Caller> = <R extends Route<Allowed>>(
  route: R,
  answer: (asked: Asked<R, Caller>) => Answer<R> | Promise<Answer<R>>,
) => void;

/** Says who is calling, or throws a `Refusal`. */
export type Identify<Allowed extends Access, Caller> = (
  request: FastifyRequest,
  access: Allowed,
) => Caller | Promise<Caller>;

const INVALID_INPUT = objection(
  'invalid_input',
  'Check what you entered.',
  '入力内容を確認してください。',
);
export const NOT_AN_OBJECT = objection(
  'invalid_input',
  'Send a JSON object.',
  'JSONオブジェクトを送信してください。',
  'body',
);

export function languageOfRequest(request: FastifyRequest): Language {
  return languageOf(request.headers['accept-language']);
}

function inputOf<R extends Route>(route: R, request: FastifyRequest, language: Language): Input<R> {
  const body = request.body ?? {};
  if (sendsBody(route) && !isPlainObject(body)) throw new Refusal(400, NOT_AN_OBJECT);
  // A query has no way to say null, so a blank parameter is one that was left out.
  const query = omitBy(Object.assign({}, request.query), (value) => value === '');
  const given = Object.assign({}, sendsBody(route) ? body : query, request.params);
  const checked = check<R['input']>(route.input, given, language);
  if (!checked.ok) throw new Refusal(400, INVALID_INPUT, { fields: checked.fields });
  return checked.value;
}

/**
 * Serves routes of the contract for one kind of caller. Parsing the answer drops every field that
 * the contract does not name, so an internal column cannot leak.
 */
export function serving<Allowed extends Access, Caller>(
  app: FastifyInstance,
  identify: Identify<Allowed, Caller>,
): Serve<Allowed, Caller> {
  return (route, answer) => {
    app.route({
      method: route.method,
      url: route.path,
      handler: async (request, reply) => {
        reply.header('Cache-Control', 'no-store');
        const caller = await identify(request, route.access);
        const language = languageOfRequest(request);
        const input = inputOf(route, request, language);
        const idempotencyKey = request.headers['idempotency-key']?.toString() || undefined;
        const output = await answer({ input, caller, language, idempotencyKey, request, reply });
        return Buffer.isBuffer(output) ? output : v.parse(route.output, output);
      },
    });
  };
}
