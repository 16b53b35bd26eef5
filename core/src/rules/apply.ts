import type { Application } from '../entities/application';
import type { JobSummary } from '../entities/job';
import type { Worker } from '../entities/worker';
import { type DateRange, plusDays } from '../time/dates';
import { objection, type Objection } from './objection';
import { objectToPosting } from './posting';
import { type Schedule, shiftsOverlap } from './shift';
import { type Booking, objectToWorkLimits, type WorkLimits } from './workLimits';

export const MAX_MESSAGE_LENGTH = 200;

const OVERLAP = objection(
  'overlap',
  'You already have a job at this time.',
  'この時間にはすでに別のお仕事があります。',
);
const SUSPENDED = objection(
  'suspended',
  'Your registration is paused, so you cannot apply. Please contact the agency.',
  '登録が一時停止中のため応募できません。派遣会社にお問い合わせください。',
);
const ALREADY_APPLIED = objection(
  'already_applied',
  'You have already applied to this job.',
  'このお仕事には応募済みです。',
);
const ALREADY_DECIDED = objection(
  'already_decided',
  'The agency has already decided on your application to this job.',
  'このお仕事への応募はすでに結果が出ています。',
);

/** A live application holds its worker's time. */
export function isLive({ status }: Pick<Application, 'status'>): boolean {
  return status === 'pending' || status === 'hired';
}

/** The work dates of the other jobs that can clash with a job, or share seven days with it. */
export function datesAround({ workDate }: Schedule): DateRange {
  return { from: plusDays(workDate, -6), to: plusDays(workDate, 6) };
}

/** The live application to another job whose time overlaps this one's. */
export function findClash<Other extends Booking>(
  job: Schedule & { id: string },
  bookings: readonly Other[],
): Other | undefined {
  return bookings.find(
    (other) => other.job.id !== job.id && isLive(other) && shiftsOverlap(job, other.job),
  );
}

export interface ApplyFacts {
  job: JobSummary;
  worker: WorkLimits & Pick<Worker, 'suspended'>;
  /** The worker's applications, at least those on `datesAround(job)`. */
  bookings: readonly Booking[];
}

export function objectToApplying(
  { job, worker, bookings }: ApplyFacts,
  now: Date,
): Objection | null {
  const earlier = bookings.filter(
    (other) => other.job.id === job.id && other.status !== 'withdrawn',
  );
  if (earlier.length > 0) return earlier.some(isLive) ? ALREADY_APPLIED : ALREADY_DECIDED;
  if (worker.suspended) return SUSPENDED;
  return (
    objectToPosting(job, now) ??
    (findClash(job, bookings) ? OVERLAP : objectToWorkLimits(worker, job, bookings))
  );
}

/** A hired worker's way out is to call the agency. */
export const CONTACT_AGENCY_TO_CANCEL = objection(
  'already_hired',
  'You are hired, so you cannot withdraw in the app. If you cannot work, call the agency.',
  '採用後はアプリから取り下げできません。勤務できない場合は派遣会社にお電話ください。',
);

export function objectToWithdrawing({ status }: Pick<Application, 'status'>): Objection | null {
  if (status === 'pending') return null;
  return status === 'hired' ? CONTACT_AGENCY_TO_CANCEL : ALREADY_DECIDED;
}
