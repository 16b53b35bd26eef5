import { objection } from '@hitohi/core/rules/objection';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isUnavailable } from '../db/errors';
import { NOT_FOUND, Refusal } from '../refusal';
import { languageOfRequest, NOT_AN_OBJECT } from './serve';

export const UNAVAILABLE = objection(
  'unavailable',
  'The service is not available just now. Try again in a moment.',
  'ただいまご利用いただけません。少し待ってからもう一度お試しください。',
);
const TOO_LARGE = objection(
  'too_large',
  'This is too large to send.',
  '送信できるサイズを超えています。',
);
const BAD_ADDRESS = objection(
  'invalid_input',
  'This address is not valid.',
  'このアドレスは正しくありません。',
  'url',
);
const OUR_FAULT = objection(
  'internal',
  'Something went wrong on our side.',
  'サーバーでエラーが発生しました。',
);

function refusalFor(error: FastifyError): Refusal {
  if (error.statusCode === 413) return new Refusal(413, TOO_LARGE);
  if (error.statusCode === 404) return new Refusal(404, NOT_FOUND);
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new Refusal(400, /^FST_ERR_CTP/.test(error.code) ? NOT_AN_OBJECT : BAD_ADDRESS);
  }
  return isUnavailable(error) ? new Refusal(503, UNAVAILABLE) : new Refusal(500, OUR_FAULT);
}

/** Turns whatever was thrown into the one shape of refusal. */
export function answerFailure(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = error instanceof Refusal ? error : refusalFor(error);
  if (refusal !== error && refusal.status >= 500) {
    request.log.error({ err: error }, 'request failed');
  }
  if (refusal.details.retryAfter !== undefined)
    reply.header('Retry-After', refusal.details.retryAfter);
  reply.status(refusal.status).send(refusal.bodyIn(languageOfRequest(request)));
}

export function answerNotFound(request: FastifyRequest, reply: FastifyReply): void {
  answerFailure(new Refusal(404, NOT_FOUND), request, reply);
}
