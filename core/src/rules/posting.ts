import type { JobSummary } from '../entities/job';
import type { JobStatus } from '../enums';
import { objection, type Objection } from './objection';
import { type Schedule, shiftSpan } from './shift';

type Slots = Pick<JobSummary, 'slotsTotal' | 'slotsFilled'>;
export type Opening = Schedule & Slots & Pick<JobSummary, 'status' | 'applyDeadline'>;

export const JOB_CANCELLED = objection(
  'job_cancelled',
  'This job has been cancelled.',
  'このお仕事は中止になりました。',
);
export const JOB_FULL = objection(
  'job_full',
  'This job is full.',
  'このお仕事は定員に達しました。',
);
const JOB_CLOSED = objection(
  'job_closed',
  'This job no longer takes applications.',
  'このお仕事の募集は終了しました。',
);
const DEADLINE_PASSED = objection(
  'deadline_passed',
  'The application deadline has passed.',
  '応募の締切を過ぎました。',
);

export function slotsLeft(job: Slots): number {
  return Math.max(0, job.slotsTotal - job.slotsFilled);
}

/** Open and full follow the slots. A closed or cancelled posting never reopens by itself. */
export function statusBySlots(job: Slots & { status: JobStatus }): JobStatus {
  if (job.status === 'closed' || job.status === 'cancelled') return job.status;
  return slotsLeft(job) > 0 ? 'open' : 'full';
}

/** The deadline, or the start of the shift if that comes first. */
export function applicationsCloseAt(job: Schedule & Pick<JobSummary, 'applyDeadline'>): Date {
  const deadline = new Date(job.applyDeadline);
  const { start } = shiftSpan(job);
  return deadline < start ? deadline : start;
}

/** Why nobody can apply to this posting now. Search lists the postings without an objection. */
export function objectToPosting(job: Opening, now: Date): Objection | null {
  if (job.status === 'cancelled') return JOB_CANCELLED;
  if (job.status === 'closed') return JOB_CLOSED;
  if (job.status === 'full' || slotsLeft(job) === 0) return JOB_FULL;
  return now < applicationsCloseAt(job) ? null : DEADLINE_PASSED;
}
