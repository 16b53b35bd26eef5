import type { ApplicationRow } from '../db/schema/applications';
import type { JobRow } from '../db/schema/jobPostings';
import type { ReportRow, StepRow } from '../db/schema/reports';

/** An application's row together with the rows that belong to it. */
export interface ApplicationRecord extends ApplicationRow {
  job: JobRow;
  /** In the order of their tap times. */
  steps: StepRow[];
  report: ReportRow | null;
}

type Given = Pick<ApplicationRow, 'id' | 'workerId' | 'jobId' | 'status' | 'message' | 'createdAt'>;

/** A row on which nothing has been settled yet. */
export function newApplicationRow(given: Given): ApplicationRow {
  return {
    ...given,
    reportState: 'none',
    decidedAt: null,
    noShowAt: null,
    settledStatus: null,
    settledTerms: null,
    sentDetails: null,
    remindedAt: null,
    agreedTerms: null,
    acknowledgedTerms: null,
    hiredWage: null,
    dueAt: null,
    shiftStart: null,
    reportedAt: null,
  };
}
