import type { ConsoleApi } from '@hitohi/core/contract/console';
import type { Page } from '@hitohi/core/contract/console/paging';
import { SEARCHED_PAST_DAYS } from '@hitohi/core/contract/console/postings';
import type { SiteFields } from '@hitohi/core/contract/console/sites';
import type { Input } from '@hitohi/core/contract/route';
import { plusDays } from '@hitohi/core/time/dates';
import { and, count, eq, gte, inArray, lt, ne, or, type SQL } from 'drizzle-orm';
import { pick, uniq } from 'es-toolkit';
import type { Database } from '../../db/connection';
import { type ApplicationRow, applications } from '../../db/schema/applications';
import { jobPostings, type JobRow } from '../../db/schema/jobPostings';
import { notices } from '../../db/schema/notices';
import { inBatches } from '../batches';
import { holdsKeyword } from '../keyword';
import { readPage } from '../paging';

type Filter = Input<ConsoleApi['listPostings']>;

const { id, code, title, siteName, status, workDate, startTime } = jobPostings;

function onDates({ date, group, q }: Filter, today: string): SQL | undefined {
  if (date) return eq(workDate, date);
  if (group !== 'past') return gte(workDate, today);
  return and(
    lt(workDate, today),
    q ? gte(workDate, plusDays(today, -SEARCHED_PAST_DAYS)) : undefined,
  );
}

export function pageOfPostings(db: Database, filter: Filter, today: string): Promise<Page<JobRow>> {
  const { group, q, after } = filter;
  const ofStatus = group === 'upcoming' || group === 'past' ? undefined : eq(status, group);
  const forceIndex = ofStatus ? 'job_postings_status_start' : 'job_postings_start';
  return readPage(db.select().from(jobPostings, { forceIndex }), {
    where: and(ofStatus, onDates(filter, today), holdsKeyword(q, title, siteName, code)),
    orderBy: [workDate, startTime, id],
    descending: group === 'past',
    keyOf: (job) => [job.workDate, job.startTime, job.id],
    after,
  });
}

/** How many applicants wait for each posting that has any. */
export async function countWaiting(db: Database, jobIds: string[]): Promise<Map<string, number>> {
  const rows = await db
    .select({ jobId: applications.jobId, waiting: count() })
    .from(applications, { forceIndex: 'applications_job' })
    .where(and(inArray(applications.jobId, jobIds), eq(applications.status, 'pending')))
    .groupBy(applications.jobId);
  return new Map(rows.map(({ jobId, waiting }) => [jobId, waiting]));
}

const HIRE_COLUMNS = [
  'id',
  'workerId',
  'status',
  'reportState',
  'acknowledgedTerms',
  'hiredWage',
] as const;

export type HireRow = Pick<ApplicationRow, (typeof HIRE_COLUMNS)[number]>;

export function listHireRows(db: Database, jobId: string): Promise<HireRow[]> {
  return db
    .select(pick(applications, HIRE_COLUMNS))
    .from(applications, { forceIndex: 'applications_job' })
    .where(and(eq(applications.jobId, jobId), eq(applications.status, 'hired')));
}

/** When each worker read the last pre-work details that they were sent. */
export async function readDetailsReceipts(
  db: Database,
  jobId: string,
): Promise<Map<string, string | null>> {
  const rows = await db
    .select({ workerId: notices.workerId, readAt: notices.readAt })
    .from(notices)
    .where(and(eq(notices.jobId, jobId), eq(notices.type, 'pre_work_details')))
    .orderBy(notices.createdAt, notices.id);
  return new Map(rows.map(({ workerId, readAt }) => [workerId, readAt]));
}

export function findByCodes(db: Database, codes: string[]): Promise<JobRow[]> {
  return inBatches(uniq(codes), (batch) =>
    db.select().from(jobPostings).where(inArray(code, batch)),
  );
}

/** In the order of their ids, so that two transactions never wait for each other. */
export function lockPostings(db: Database, ids: string[]): Promise<JobRow[]> {
  return inBatches(ids.toSorted(), (batch) =>
    db.select().from(jobPostings).where(inArray(id, batch)).orderBy(id).for('update'),
  );
}

/** The standing postings, from a date on, that bear one of these names but differ from the site. */
export function listPinnedElsewhere(
  db: Database,
  site: SiteFields,
  names: string[],
  from: string,
): Promise<{ id: string }[]> {
  const { address, lat, lng } = jobPostings;
  const differs = or(
    ne(siteName, site.siteName),
    ne(address, site.address),
    ne(lat, site.lat),
    ne(lng, site.lng),
  );
  return db
    .select({ id })
    .from(jobPostings, { forceIndex: 'job_postings_start' })
    .where(and(gte(workDate, from), inArray(siteName, names), ne(status, 'cancelled'), differs));
}

/** Those of these dates on which another standing posting has this one's title, site and start. */
export async function listDatesWithTwin(
  db: Database,
  job: JobRow,
  dates: string[],
): Promise<string[]> {
  const isTwin = and(
    eq(startTime, job.startTime),
    eq(title, job.title),
    eq(siteName, job.siteName),
  );
  const twins = await db
    .select({ workDate })
    .from(jobPostings, { forceIndex: 'job_postings_start' })
    .where(and(inArray(workDate, dates), isTwin, ne(status, 'cancelled'), ne(id, job.id)));
  return twins.map((twin) => twin.workDate);
}
