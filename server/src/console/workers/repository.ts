import type { ConsoleApi } from '@hitohi/core/contract/console';
import type { Page } from '@hitohi/core/contract/console/paging';
import type { TrackRecord } from '@hitohi/core/contract/console/workers';
import type { Input } from '@hitohi/core/contract/route';
import type { UniqueField } from '@hitohi/core/rules/registration';
import { and, count, eq, gt, inArray, isNotNull, type SQL, sql } from 'drizzle-orm';
import { chunk, pick } from 'es-toolkit';
import type { Database } from '../../db/connection';
import { applications } from '../../db/schema/applications';
import { type WorkerRow, workers } from '../../db/schema/workers';
import { ROWS_PER_STATEMENT } from '../batches';
import { readPage } from '../paging';

const NO_RECORD: TrackRecord = { shiftsDone: 0, upcoming: 0, noShows: 0 };
const SEARCHABLE = [
  'id',
  'registrationNumber',
  'displayName',
  'email',
  'phone',
  'weeklyPayEligible',
  'suspended',
] as const;

export type SearchableWorker = Pick<WorkerRow, (typeof SEARCHABLE)[number]>;

/** Every worker, or those with these ids. */
export function listSearchable(db: Database, ids?: string[]): Promise<SearchableWorker[]> {
  return db
    .select(pick(workers, SEARCHABLE))
    .from(workers)
    .where(ids && inArray(workers.id, ids));
}

export async function findHolder(
  db: Database,
  field: UniqueField,
  value: string,
): Promise<WorkerRow | undefined> {
  const [holder] = await db.select().from(workers).where(eq(workers[field], value));
  return holder;
}

export async function insertWorkers(
  db: Database,
  rows: (typeof workers.$inferInsert)[],
): Promise<void> {
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) await db.insert(workers).values(batch);
}

function countWhere(condition: SQL | undefined): SQL<number> {
  return count(sql`case when ${condition} then 1 end`);
}

/** Reads these workers' records in one query, and gives the function that looks one up. */
export async function readTrackRecords(
  db: Database,
  workerIds: string[],
  now: Date,
): Promise<(workerId: string) => TrackRecord> {
  const { workerId, status, reportState, shiftStart, noShowAt } = applications;
  const rows = await db
    .select({
      workerId,
      shiftsDone: countWhere(and(eq(status, 'hired'), eq(reportState, 'completed'))),
      upcoming: countWhere(and(eq(status, 'hired'), gt(shiftStart, now.toISOString()))),
      noShows: count(noShowAt),
    })
    .from(applications, { forceIndex: 'applications_record' })
    .where(and(inArray(workerId, workerIds), inArray(status, ['hired', 'cancelled_by_agency'])))
    .groupBy(workerId);
  const records = new Map(rows.map(({ workerId: id, ...record }) => [id, record]));
  return (id) => records.get(id) ?? NO_RECORD;
}

export function pageOfApplicationIds(
  db: Database,
  { id: workerId, after }: Input<ConsoleApi['listWorkerJobs']>,
): Promise<Page<{ id: string }>> {
  const { id, shiftStart } = applications;
  return readPage(db.select({ id, shiftStart }).from(applications), {
    where: and(eq(applications.workerId, workerId), isNotNull(shiftStart)),
    orderBy: [shiftStart, id],
    descending: true,
    keyOf: (row) => [String(row.shiftStart), row.id],
    after,
  });
}
