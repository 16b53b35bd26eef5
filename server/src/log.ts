import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { type DestinationStream, type LevelWithSilent, pino } from 'pino';
import { errorCodeOf, withoutParameters } from './db/errors';

export type Log = FastifyBaseLogger;

/** An address can hold a position or a calendar's secret, so only its route's pattern is logged. */
function describeRequest({ method, routeOptions }: FastifyRequest): object {
  return { method, route: routeOptions.url ?? null };
}

/** MySQL quotes the value, or the rest of the statement, that it could not take. */
const QUOTED_VALUE =
  /(?<=\b(?:entry|value:|near) )(?:'[^]*'(?= for (?:key|column) | at line )|'.*')/;
const QUERY_STRING = /\?\w+=\S*/g;

function withoutValues(text: string): string {
  return text.replace(QUOTED_VALUE, "'…'").replace(QUERY_STRING, '?…');
}

/** Libraries hang statements, addresses and raw packets on their errors, so fields are picked. */
function describeError(thrown: unknown): object {
  const error = withoutParameters(thrown);
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    type: error.name,
    code: errorCodeOf(error) ?? errorCodeOf(error.cause),
    message: withoutValues(error.message),
    stack: withoutValues(error.stack ?? ''),
  };
}

export function createLog(level: LevelWithSilent, destination?: DestinationStream): Log {
  return pino({ level, serializers: { req: describeRequest, err: describeError } }, destination);
}
