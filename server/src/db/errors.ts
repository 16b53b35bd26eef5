import { DrizzleQueryError } from 'drizzle-orm';

/** Drizzle's own error holds the query's parameters, so only its cause is fit to log. */
export function withoutParameters(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** The driver's name for an error, such as `ER_DUP_ENTRY`. */
export function errorCodeOf(error: unknown): string | null {
  const cause = withoutParameters(error);
  return cause instanceof Error && 'code' in cause ? String(cause.code) : null;
}

const PASSING_FAULTS = new Set<string | null>([
  'ER_CLIENT_INTERACTION_TIMEOUT',
  'ER_CON_COUNT_ERROR',
  'ER_CONNECTION_KILLED',
  'ER_LOCK_DEADLOCK',
  'ER_LOCK_WAIT_TIMEOUT',
  // A primary that has been made read-only, during a failover.
  'ER_OPTION_PREVENTS_STATEMENT',
  'ER_QUERY_INTERRUPTED',
  'ER_SERVER_SHUTDOWN',
]);

/** True when the database is out of reach or too busy, so the same request may work later. */
export function isUnavailable(error: unknown): boolean {
  const cause = withoutParameters(error);
  const lostConnection = cause instanceof Error && 'fatal' in cause && cause.fatal === true;
  return lostConnection || PASSING_FAULTS.has(errorCodeOf(error));
}
