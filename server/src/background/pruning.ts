import { plusDays } from '@hitohi/core/time/dates';
import { japanDate } from '@hitohi/core/time/japan';
import { addHours } from 'date-fns/addHours';
import { millisecondsInMinute } from 'date-fns/constants';
import { eq, lt, lte, type SQL } from 'drizzle-orm';
import type { MySqlTable } from 'drizzle-orm/mysql-core';
import { sessionCutoff } from '../auth/service';
import { endLapsedSessions } from '../auth/upkeep';
import { idempotencyKeys } from '../db/schema/idempotencyKeys';
import { outbox } from '../db/schema/outbox';
import { rateLimits, signInChallenges, workerSessions } from '../db/schema/signIn';
import { workers } from '../db/schema/workers';
import type { Log } from '../log';
import type { MysqlStore } from '../store/mysqlStore';
import { type Loop, startLoop } from './loop';

/** Small enough that no request waits long on a lock. */
const ROWS_AT_A_TIME = 1000;
/** A phone may retry a queued report after days without a signal. */
const IDEMPOTENCY_HOURS = 7 * 24;

function spentRows(now: Date): [MySqlTable, SQL][] {
  const keysCutoff = addHours(now, -IDEMPOTENCY_HOURS).toISOString();
  // A code that was sent just before midnight is still good after it.
  const yesterday = plusDays(japanDate(now), -1);
  return [
    [outbox, lt(outbox.expiresAt, now.toISOString())],
    [signInChallenges, lt(signInChallenges.day, yesterday)],
    // The limiter reads the system clock, and not the one that is handed in.
    [rateLimits, lt(rateLimits.expire, Date.now())],
    [idempotencyKeys, lt(idempotencyKeys.createdAt, keysCutoff)],
  ];
}

/** Deletes some of what can no longer matter, and says whether there may be more. */
export async function prune(store: MysqlStore): Promise<boolean> {
  const { db, now } = store.read();
  // Ending a session properly also drops its push token.
  const expired = await db
    .select({ workerId: workerSessions.workerId })
    .from(workerSessions)
    .innerJoin(workers, eq(workers.id, workerSessions.workerId))
    .where(lte(workerSessions.lastUsedAt, sessionCutoff(now)))
    .limit(ROWS_AT_A_TIME);
  await endLapsedSessions(
    store,
    expired.map((session) => session.workerId),
  );

  let hasMore = expired.length === ROWS_AT_A_TIME;
  for (const [table, isSpent] of spentRows(now)) {
    const [{ affectedRows }] = await db.delete(table).where(isSpent).limit(ROWS_AT_A_TIME);
    hasMore ||= affectedRows === ROWS_AT_A_TIME;
  }
  return hasMore;
}

export function startPruning(store: MysqlStore, log: Log): Loop {
  return startLoop({ name: 'pruning', everyMs: 10 * millisecondsInMinute, log }, () =>
    prune(store),
  );
}
