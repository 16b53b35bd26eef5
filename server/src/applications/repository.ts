import { plusDays } from '@hitohi/core/time/dates';
import { japanInstant } from '@hitohi/core/time/japan';
import { and, eq, gte, inArray, isNull, lt, lte, or, type SQL, sql } from 'drizzle-orm';
import { groupBy, memoize } from 'es-toolkit';
import type { Database } from '../db/connection';
import { given, isAmongGiven, prepared } from '../db/prepared';
import { type ApplicationRow, applications } from '../db/schema/applications';
import { jobPostings, type JobRow } from '../db/schema/jobPostings';
import { type ReportRow, reportSteps, workReports } from '../db/schema/reports';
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

const { shiftStart, reportedAt, status } = applications;

/**
 * Each bound on a date is repeated on settlement's indexed copy, so that a worker's whole history
 * is not read. A row that has no copy yet is let through.
 */
const CONDITIONS: Record<keyof ApplicationFilter, SQL | undefined> = {
  ids: isAmongGiven(applications.id, 'ids'),
  workerIds: isAmongGiven(applications.workerId, 'workerIds'),
  workerId: eq(applications.workerId, sql.placeholder('workerId')),
  jobId: eq(applications.jobId, sql.placeholder('jobId')),
  from: and(
    gte(jobPostings.workDate, sql.placeholder('from')),
    or(isNull(shiftStart), gte(shiftStart, given('startsFrom', shiftStart))),
  ),
  to: and(
    lte(jobPostings.workDate, sql.placeholder('to')),
    or(isNull(shiftStart), lt(shiftStart, given('startsBefore', shiftStart))),
  ),
  reportedSince: and(
    gte(workReports.submittedAt, given('reportedSince', reportedAt)),
    or(
      and(isNull(reportedAt), eq(status, 'hired')),
      gte(reportedAt, given('reportedSince', reportedAt)),
    ),
  ),
};

interface JoinedRow {
  application: ApplicationRow;
  job: JobRow;
  report: ReportRow | null;
}

type JoinedRows = (db: Database) => {
  execute: (values?: Record<string, unknown>) => Promise<JoinedRow[]>;
};

function joinedRows(where: SQL | undefined): JoinedRows {
  return prepared((db) =>
    db
      .select({ application: applications, job: jobPostings, report: workReports })
      .from(applications)
      .innerJoin(jobPostings, eq(jobPostings.id, applications.jobId))
      .leftJoin(workReports, eq(workReports.applicationId, applications.id))
      .where(where)
      .orderBy(
        jobPostings.workDate,
        jobPostings.startTime,
        applications.createdAt,
        applications.id,
      ),
  );
}

const FILTER_NAMES = Object.keys(CONDITIONS) as (keyof ApplicationFilter)[];

const joinedRowsBy = memoize(
  (names: typeof FILTER_NAMES) => joinedRows(and(...names.map((name) => CONDITIONS[name]))),
  { getCacheKey: String },
);

const stepsByApplications = prepared((db) =>
  db
    .select()
    .from(reportSteps)
    .where(isAmongGiven(reportSteps.applicationId, 'ids'))
    .orderBy(reportSteps.at, reportSteps.id),
);
const rowsByIds = prepared((db) => db.select().from(applications).where(CONDITIONS.ids));
const lockByIds = prepared((db) =>
  db.select({ status }).from(applications).where(CONDITIONS.ids).for('update'),
);
const lockByJob = prepared((db) =>
  db.select({ status }).from(applications).where(CONDITIONS.jobId).for('update'),
);

async function withSteps(db: Database, rows: JoinedRow[]): Promise<ApplicationRecord[]> {
  if (rows.length === 0) return [];
  const ids = rows.map((row) => row.application.id);
  const stepsOf = groupBy(
    await stepsByApplications(db).execute({ ids }),
    (step) => step.applicationId,
  );
  return rows.map(({ application, job, report }) => ({
    job,
    report,
    steps: stepsOf[application.id] ?? [],
    ...application,
  }));
}

/** Unlike `list`, this keeps the applications to a posting that holds nonsense. */
export async function readRecords(
  db: Database,
  where: SQL | undefined,
): Promise<ApplicationRecord[]> {
  return withSteps(db, await joinedRows(where)(db).execute());
}

export function applicationRepository(db: Database): ApplicationRepository {
  return {
    async list(filter) {
      const { ids, workerIds, from, to } = filter;
      if (ids?.length === 0 || workerIds?.length === 0) return [];
      const statement = joinedRowsBy(FILTER_NAMES.filter((name) => filter[name] !== undefined));
      const rows = await statement(db).execute({
        startsFrom: from && japanInstant(from).toISOString(),
        startsBefore: to && japanInstant(plusDays(to, 1)).toISOString(),
        ...filter,
      });
      return withSteps(
        db,
        rows.filter(({ job }) => ifSound(job)),
      );
    },
    listApplicants: (jobIds) =>
      db
        .select({ id: applications.id, workerId: applications.workerId, jobId: applications.jobId })
        .from(applications)
        .where(inArray(applications.jobId, jobIds)),
    async findRow(id) {
      const [row] = await rowsByIds(db).execute({ ids: [id] });
      return row;
    },
    async lock(jobId, id) {
      await (id === undefined
        ? lockByJob(db).execute({ jobId })
        : lockByIds(db).execute({ ids: [id] }));
    },
    async insert(row) {
      await db.insert(applications).values(row);
    },
    async update(id, changes) {
      await db.update(applications).set(changes).where(eq(applications.id, id));
    },
  };
}
