import type { Application } from '@hitohi/core/entities/application';
import { arrivalOf, reportStateAt, type WorkDay } from '@hitohi/core/rules/steps';
import { pick } from 'es-toolkit';
import type { JobRow } from '../db/schema/jobPostings';
import { toJobPosting } from '../jobs/view';
import { toWorkReport } from '../reports/view';
import type { ApplicationRecord } from './record';

/** A lowered wage never applies to someone already hired. */
export function jobAsOwed({
  job,
  hiredWage,
}: Pick<ApplicationRecord, 'job' | 'hiredWage'>): JobRow {
  return { ...job, hourlyWage: Math.max(job.hourlyWage, hiredWage ?? 0) };
}

export function toWorkDay({ status, reportState, report, steps, job }: ApplicationRecord): WorkDay {
  return { status, reportState: report ? 'completed' : reportState, steps, job };
}

export function toApplication(record: ApplicationRecord, now: Date): Application {
  return {
    ...pick(record, ['id', 'workerId', 'jobId', 'message', 'status', 'createdAt', 'decidedAt']),
    ...pick(record, ['agreedTerms', 'acknowledgedTerms']),
    reportState: reportStateAt(toWorkDay(record), now),
    job: toJobPosting(jobAsOwed(record)),
    preWorkDetails: (record.status === 'hired' && record.job.preWorkDetails) || null,
    arrivedAt: arrivalOf(record.steps) ?? record.report?.arrivedAt ?? null,
    steps: record.steps.map((step) => pick(step, ['step', 'at', 'minutes'])),
    report: record.report && toWorkReport(record.report),
  };
}
