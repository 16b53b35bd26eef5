import { plusDays } from '@hitohi/core/time/dates';
import { japanInstant } from '@hitohi/core/time/japan';
import { and, eq, gte, inArray, isNull, lt, lte, or, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { Database } from '../db/connection';
import { type ApplicationRow, applications } from '../db/schema/applications';
import { jobPostings } from '../db/schema/jobPostings';
import { reportSteps, workReports } from '../db/schema/reports';
import { ifSound } from '../jobs/soundness';
import type { ApplicationRecord } from './record';

/** Every condition that is given must hold. */
export interface ApplicationFilter {
  ids?: string[];
  workerId?: string;
  workerIds?: string[];
  jobId?: string;
  /** The first and last work date. */
  from?: string;
  to?: string;
  reportedSince?: string;
}

export type Applicant = Pick<ApplicationRow, 'id' | 'workerId' | 'jobId'>;

export interface ApplicationRepository {
  /** By the start of the shift, then oldest first. Postings that hold nonsense are left out. */
  list: (filter: ApplicationFilter) => Promise<ApplicationRecord[]>;
  /** Every application to these postings, whatever its status. */
  listApplicants: (jobIds: string[]) => Promise<Applicant[]>;
  findRow: (id: string) => Promise<ApplicationRow | undefined>;
  /** Locks a posting's applications, or one of them. Lock the posting first. */
  lock: (jobId: string, id?: string) => Promise<void>;
  insert: (row: ApplicationRow) => Promise<void>;
  update: (id: string, changes: Partial<ApplicationRow>) => Promise<void>;
}

function matching({
  ids,
  workerId,
  workerIds,
  jobId,
  from,
  to,
  reportedSince,
}: ApplicationFilter): SQL | undefined {
  return and(
    ids && inArray(applications.id, ids),
    workerIds && inArray(applications.workerId, workerIds),
    workerId === undefined ? undefined : eq(applications.workerId, workerId),
    jobId === undefined ? undefined : eq(applications.jobId, jobId),
    from === undefined ? undefined : gte(jobPostings.workDate, from),
    to === undefined ? undefined : lte(jobPostings.workDate, to),
    reportedSince === undefined ? undefined : gte(workReports.submittedAt, reportedSince),
  );
}

/**
 * The same bounds on settlement's indexed copies, so that a worker's whole history is not read. A
 * row that has no copy yet is let through.
 */
function withinReach({ from, to, reportedSince }: ApplicationFilter): SQL | undefined {
  const { shiftStart, reportedAt, status } = applications;
  const onDates = and(
    from ? gte(shiftStart, japanInstant(from).toISOString()) : undefined,
    to ? lt(shiftStart, japanInstant(plusDays(to, 1)).toISOString()) : undefined,
  );
  return and(
    onDates && or(isNull(shiftStart), onDates),
    reportedSince
      ? or(and(isNull(reportedAt), eq(status, 'hired')), gte(reportedAt, reportedSince))
      : undefined,
  );
}

/** Unlike `list`, this keeps the applications to a posting that holds nonsense. */
export async function readRecords(
  db: Database,
  where: SQL | undefined,
): Promise<ApplicationRecord[]> {
  const rows = await db
    .select({ application: applications, job: jobPostings, report: workReports })
    .from(applications)
    .innerJoin(jobPostings, eq(jobPostings.id, applications.jobId))
    .leftJoin(workReports, eq(workReports.applicationId, applications.id))
    .where(where)
    .orderBy(jobPostings.workDate, jobPostings.startTime, applications.createdAt, applications.id);
  if (rows.length === 0) return [];

  const steps = await db
    .select()
    .from(reportSteps)
    .where(
      inArray(
        reportSteps.applicationId,
        rows.map((row) => row.application.id),
      ),
    )
    .orderBy(reportSteps.at, reportSteps.id);
  const stepsOf = groupBy(steps, (step) => step.applicationId);
  return rows.map(({ application, job, report }) => ({
    ...application,
    job,
    report,
    steps: stepsOf[application.id] ?? [],
  }));
}

export function applicationRepository(db: Database): ApplicationRepository {
  return {
    list: async (filter) =>
      (await readRecords(db, and(matching(filter), withinReach(filter)))).filter(({ job }) =>
        ifSound(job),
      ),
    listApplicants: (jobIds) =>
      db
        .select({ id: applications.id, workerId: applications.workerId, jobId: applications.jobId })
        .from(applications)
        .where(inArray(applications.jobId, jobIds)),
    async findRow(id) {
      const [row] = await db.select().from(applications).where(eq(applications.id, id));
      return row;
    },
    async lock(jobId, id) {
      await db
        .select({ status: applications.status })
        .from(applications)
        .where(id === undefined ? eq(applications.jobId, jobId) : eq(applications.id, id))
        .for('update');
    },
    async insert(row) {
      await db.insert(applications).values(row);
    },
    async update(id, changes) {
      await db.update(applications).set(changes).where(eq(applications.id, id));
    },
  };
}
