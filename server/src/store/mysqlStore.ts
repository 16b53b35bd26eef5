import { limitAsync, retry } from 'es-toolkit';
import { v7 as uuid } from 'uuid';
import { alertRepository } from '../alerts/repository';
import { applicationRepository } from '../applications/repository';
import { challengeRepository, sessionRepository } from '../auth/repository';
import { calendarFeedRepository } from '../calendar/repository';
import type { Database, PooledDatabase } from '../db/connection';
import { errorCodeOf } from '../db/errors';
import { inTransaction } from '../db/transaction';
import { idempotencyRepository } from '../idempotency/repository';
import { jobRepository } from '../jobs/repository';
import { noticeRepository } from '../notices/repository';
import { payRepository } from '../pay/repository';
import { reportRepository } from '../reports/repository';
import { workerRepository } from '../workers/repository';
import type { Clock, Store, Unit } from './store';

/** The console and background work run only on MySQL, and hand `db` to queries of their own. */
export interface MysqlUnit extends Unit {
  db: Database;
}

export type MysqlStore = Store<MysqlUnit>;

/** Other tools lock in any order, so MySQL may still roll one of our transactions back. */
const AFTER_DEADLOCK = {
  retries: 5,
  delay: (attempts: number): number => Math.random() * 20 * (attempts + 1),
  shouldRetry: (error: unknown): boolean => errorCodeOf(error) === 'ER_LOCK_DEADLOCK',
};

/** Fewer than the pool holds, so that a crowd at one lock leaves connections for those who read. */
const MOST_WRITING = 7;

export function createMysqlStore(pool: PooledDatabase, clock: Clock): MysqlStore {
  const heldPostings = new Set<string>();
  const unitOn = (db: Database): MysqlUnit => ({
    db,
    now: clock(),
    newId: () => uuid(),
    jobs: jobRepository(db, heldPostings),
    applications: applicationRepository(db),
    reports: reportRepository(db),
    workers: workerRepository(db),
    pay: payRepository(db),
    notices: noticeRepository(db),
    alerts: alertRepository(db),
    idempotency: idempotencyRepository(db),
    challenges: challengeRepository(db),
    sessions: sessionRepository(db),
    calendarFeeds: calendarFeedRepository(db),
  });
  return {
    read: () => unitOn(pool),
    write: limitAsync<MysqlStore['write']>(
      (work) => retry(() => inTransaction(pool, (db) => work(unitOn(db))), AFTER_DEADLOCK),
      MOST_WRITING,
    ),
  };
}
