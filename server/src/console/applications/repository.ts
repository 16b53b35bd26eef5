import type { ConsoleApi } from '@hitohi/core/contract/console';
import type { Page } from '@hitohi/core/contract/console/paging';
import type { Input } from '@hitohi/core/contract/route';
import type { ApplicationStatus } from '@hitohi/core/enums';
import type { DateRange } from '@hitohi/core/time/dates';
import { japanInstant } from '@hitohi/core/time/japan';
import { and, eq, gte, inArray, isNull, notInArray, or, type SQL, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { ApplicationRecord } from '../../applications/record';
import { readRecords } from '../../applications/repository';
import type { Database } from '../../db/connection';
import { isOnDates } from '../../db/dates';
import { applications } from '../../db/schema/applications';
import { jobPostings } from '../../db/schema/jobPostings';
import { workReports } from '../../db/schema/reports';
import { type WorkerRow, workers } from '../../db/schema/workers';
import { inOrderOf } from '../../rowsById';
import { inBatches } from '../batches';
import { holdsKeyword } from '../keyword';
import { readPage } from '../paging';

const { id, jobId, workerId, status, shiftStart, createdAt } = applications;

const startsFrom = (date: string): SQL => gte(shiftStart, japanInstant(date).toISOString());

/** Subqueries, since with a join the server may leave the queue's index for a scan of the postings. */
export const SEARCHED = [
  sql`(select concat_ws(${'\n'}, ${jobPostings.title}, ${jobPostings.siteName})
    from ${jobPostings} where ${jobPostings.id} = ${jobId})`,
  sql`(select concat_ws(${'\n'}, ${workers.displayName}, ${workers.registrationNumber})
    from ${workers} where ${workers.id} = ${workerId})`,
];

export function pageOfQueue(
  db: Database,
  { date, q, after, ...filter }: Input<ConsoleApi['listApplications']>,
  today: string,
): Promise<Page<{ id: string }>> {
  const queue = db
    .select({ id, jobId, shiftStart })
    .from(applications, { forceIndex: 'applications_queue' });
  return readPage(queue, {
    where: and(
      eq(status, filter.status),
      date ? isOnDates(shiftStart, { from: date, to: date }) : startsFrom(today),
      holdsKeyword(q, ...SEARCHED),
    ),
    orderBy: [shiftStart, jobId, id],
    keyOf: (row) => [String(row.shiftStart), row.jobId, row.id],
    after,
  });
}

function pageAsApplied(
  db: Database,
  where: SQL | undefined,
  after: string | undefined,
): Promise<Page<{ id: string }>> {
  return readPage(db.select({ id, createdAt }).from(applications), {
    where,
    orderBy: [createdAt, id],
    keyOf: (row) => [row.createdAt, row.id],
    after,
  });
}

export function pageOfApplicants(
  db: Database,
  { group, after, ...posting }: Input<ConsoleApi['listApplicants']>,
): Promise<Page<{ id: string }>> {
  const inGroup =
    group === 'waiting' ? eq(status, 'pending') : notInArray(status, ['pending', 'hired']);
  return pageAsApplied(db, and(eq(jobId, posting.id), inGroup), after);
}

export function pageAmong(
  db: Database,
  ids: string[],
  after: string | undefined,
): Promise<Page<{ id: string }>> {
  return pageAsApplied(db, inArray(id, ids), after);
}

/** In the order of the ids, even those whose posting holds nonsense. */
export async function findRecords(db: Database, ids: string[]): Promise<ApplicationRecord[]> {
  return inOrderOf(ids, await readRecords(db, inArray(id, ids)));
}

/** The applications to these postings, even to one that holds nonsense. */
export function listApplicationsTo(
  db: Database,
  jobIds: string[],
  statuses: ApplicationStatus[],
): Promise<ApplicationRecord[]> {
  return inBatches(jobIds, (batch) =>
    readRecords(db, and(inArray(jobId, batch), inArray(status, statuses))),
  );
}

export type BookingRow = Pick<ApplicationRecord, 'id' | 'workerId' | 'status' | 'job' | 'report'>;

/** Each worker's applications on their dates, and any that settlement has not yet given a date. */
export function listBookings(
  db: Database,
  diaries: (DateRange & { workerId: string })[],
): Promise<BookingRow[]> {
  return inBatches(diaries, (batch) =>
    db
      .select({ id, workerId, status, job: jobPostings, report: workReports })
      .from(applications, { forceIndex: 'applications_worker' })
      .innerJoin(jobPostings, eq(jobPostings.id, jobId))
      .leftJoin(workReports, eq(workReports.applicationId, id))
      .where(
        or(
          ...batch.map((diary) =>
            and(eq(workerId, diary.workerId), or(isNull(shiftStart), isOnDates(shiftStart, diary))),
          ),
        ),
      ),
  );
}

/** In the order of their ids, so that two transactions never wait for each other. */
export function lockWorkers(db: Database, ids: string[]): Promise<WorkerRow[]> {
  return inBatches(uniq(ids).sort(), (batch) =>
    db.select().from(workers).where(inArray(workers.id, batch)).orderBy(workers.id).for('update'),
  );
}

/** Hires that another tool has just made, whose slots settlement has yet to take. */
export function countUnsettledHires(db: Database, postingId: string): Promise<number> {
  const isUnsettled = sql`not (${applications.settledStatus} <=> 'hired')`;
  return db.$count(applications, and(eq(jobId, postingId), eq(status, 'hired'), isUnsettled));
}
