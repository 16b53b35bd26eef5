import type { PayStatus } from '@hitohi/core/enums';
import type { DateRange } from '@hitohi/core/time/dates';
import {
  and,
  between,
  count,
  eq,
  inArray,
  isNotNull,
  isNull,
  ne,
  or,
  type SQL,
  sum,
} from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { isOnDates } from '../../db/dates';
import { applications } from '../../db/schema/applications';
import { jobPostings, type JobRow } from '../../db/schema/jobPostings';
import { type PayRequestRow, payRequests } from '../../db/schema/payRequests';
import { workReports } from '../../db/schema/reports';
import { type SiteRow, sites } from '../../db/schema/sites';
import { type WorkerRow, workers } from '../../db/schema/workers';
import { inBatches } from '../batches';

export function listWorkers(db: Database): Promise<WorkerRow[]> {
  return db.select().from(workers).orderBy(workers.registrationNumber);
}

export function listSites(db: Database): Promise<SiteRow[]> {
  return db.select().from(sites).orderBy(sites.nameKey);
}

export async function listCodes(db: Database): Promise<string[]> {
  const rows = await db
    .select({ code: jobPostings.code })
    .from(jobPostings)
    .where(isNotNull(jobPostings.code));
  return rows.flatMap(({ code }) => code ?? []);
}

export function listPostingsOn(db: Database, dates: string[]): Promise<JobRow[]> {
  return inBatches(dates, (batch) =>
    db
      .select()
      .from(jobPostings)
      .where(inArray(jobPostings.workDate, batch))
      .orderBy(jobPostings.id),
  );
}

/** Cancelled ones are left out: no import can change them, and one elsewhere would open them. */
export function listPostingsIn(
  db: Database,
  { from, to }: DateRange,
  limit: number,
): Promise<JobRow[]> {
  const { id, status, workDate, startTime } = jobPostings;
  return db
    .select()
    .from(jobPostings)
    .where(and(between(workDate, from, to), ne(status, 'cancelled')))
    .orderBy(workDate, startTime, id)
    .limit(limit);
}

export function listRequests(
  db: Database,
  status: PayStatus,
): Promise<{ request: PayRequestRow; registrationNumber: string; displayName: string }[]> {
  const { registrationNumber, displayName } = workers;
  return db
    .select({ request: payRequests, registrationNumber, displayName })
    .from(payRequests)
    .innerJoin(workers, eq(workers.id, payRequests.workerId))
    .where(eq(payRequests.status, status))
    .orderBy(registrationNumber, payRequests.createdAt);
}

export async function markExported(db: Database, ids: string[], now: Date): Promise<void> {
  await db
    .update(payRequests)
    .set({ exportedAt: now.toISOString() })
    .where(and(inArray(payRequests.id, ids), isNull(payRequests.exportedAt)));
}

/** By worker. An advance counts on the day on which it was paid, so it falls in exactly one period. */
export async function sumAdvancesPaid(
  db: Database,
  period: DateRange,
): Promise<Map<string, number>> {
  const { workerId, status, amount, paidAt } = payRequests;
  const rows = await db
    .select({ workerId, paid: sum(amount).mapWith(Number) })
    .from(payRequests)
    .where(and(eq(status, 'paid'), isOnDates(paidAt, period)))
    .groupBy(workerId);
  return new Map(rows.map((row) => [row.workerId, row.paid]));
}

/** Whatever was reported, and every hire from whom a report is still expected. */
function onPayroll({ from, to }: DateRange): SQL | undefined {
  const isExpected = and(eq(applications.status, 'hired'), isNull(applications.noShowAt));
  return and(between(jobPostings.workDate, from, to), or(isNotNull(workReports.id), isExpected));
}

const OF_POSTING = eq(applications.jobId, jobPostings.id);
const OF_APPLICATION = eq(workReports.applicationId, applications.id);

export async function listPayrollIds(db: Database, period: DateRange): Promise<string[]> {
  const rows = await db
    .select({ id: applications.id })
    .from(jobPostings)
    .innerJoin(applications, OF_POSTING)
    .leftJoin(workReports, OF_APPLICATION)
    .where(onPayroll(period))
    .orderBy(jobPostings.workDate, jobPostings.startTime);
  return rows.map(({ id }) => id);
}

export async function countPayrollShifts(
  db: Database,
  period: DateRange,
): Promise<Record<'approved' | 'unapproved' | 'unreported', number>> {
  const [counts] = await db
    .select({
      all: count(),
      reported: count(workReports.id),
      approved: count(workReports.approvedAt),
    })
    .from(jobPostings)
    .innerJoin(applications, OF_POSTING)
    .leftJoin(workReports, OF_APPLICATION)
    .where(onPayroll(period));
  const { all = 0, reported = 0, approved = 0 } = counts ?? {};
  return { approved, unapproved: reported - approved, unreported: all - reported };
}
