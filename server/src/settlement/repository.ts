/** Settlement that waits for a time: the rows that the clock makes due, and those put off. */
import { and, eq, isNull, lte, sql } from 'drizzle-orm';
import type { Database } from '../db/connection';
import { applications } from '../db/schema/applications';
import { postponedSettlements as postponed } from '../db/schema/changes';
import { jobPostings } from '../db/schema/jobPostings';
import type { MysqlUnit } from '../store/mysqlStore';
import type { Unsettled } from './unsettled';

const ROWS_AT_A_TIME = 100;
const LONGEST_WAIT_SECONDS = 30;

/** Each failed try adds a second to the wait. Says whether this was the row's first. */
export async function postpone(db: Database, row: Unsettled): Promise<boolean> {
  const wait = sql`LEAST(${postponed.tries}, ${LONGEST_WAIT_SECONDS})`;
  const [{ affectedRows }] = await db
    .insert(postponed)
    .values({ ...row, tries: 1, retryAt: sql`UTC_TIMESTAMP(3)` })
    .onDuplicateKeyUpdate({
      set: {
        tries: sql`${postponed.tries} + 1`,
        retryAt: sql`UTC_TIMESTAMP(3) + INTERVAL ${wait} SECOND`,
      },
    });
  return affectedRows === 1;
}

export async function forgetPostponed(db: Database, { kind, id }: Unsettled): Promise<void> {
  await db.delete(postponed).where(and(eq(postponed.kind, kind), eq(postponed.id, id)));
}

export function rowsToRetry(db: Database): Promise<Unsettled[]> {
  return db
    .select({ kind: postponed.kind, id: postponed.id })
    .from(postponed)
    .where(lte(postponed.retryAt, sql`UTC_TIMESTAMP(3)`))
    .orderBy(postponed.retryAt)
    .limit(ROWS_AT_A_TIME);
}

export async function dueApplications({ db, now }: MysqlUnit): Promise<Unsettled[]> {
  const due = await db
    .select({ id: applications.id })
    .from(applications)
    .leftJoin(postponed, and(eq(postponed.kind, 'application'), eq(postponed.id, applications.id)))
    .where(and(lte(applications.dueAt, now.toISOString()), isNull(postponed.id)))
    .orderBy(applications.dueAt)
    .limit(ROWS_AT_A_TIME);
  return due.map(({ id }) => ({ kind: 'application', id }));
}

/** Throws at once, where settlement would wait, if an application or its posting is locked. */
export async function failIfLocked(db: Database, applicationId: string): Promise<void> {
  await db
    .select({ status: jobPostings.status })
    .from(applications)
    .innerJoin(jobPostings, eq(jobPostings.id, applications.jobId))
    .where(eq(applications.id, applicationId))
    .for('update', { noWait: true });
}
