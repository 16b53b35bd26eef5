/** A coordinator's decisions on an application, with objections worded for the coordinator. */
import type { WorkerName } from '../contract/console/workers';
import type { Application } from '../entities/application';
import type { JobSummary } from '../entities/job';
import type { Worker } from '../entities/worker';
import type { ApplicationStatus } from '../enums';
import { formatShift } from '../wording/format';
import { findClash, isLive } from './apply';
import { objection, type Objection } from './objection';
import { objectToPosting, type Opening, slotsLeft } from './posting';
import { POSTING_CANCELLED } from './publishing';
import { type Hours, scheduledMinutes, shiftSpan } from './shift';
import { type Booking, objectToWorkLimits, type WorkLimits } from './workLimits';

export interface TitledBooking extends Booking {
  job: Booking['job'] & { title: string };
}

/** A job among the worker's applications, at least those on `datesAround(job)`. */
interface Diary {
  job: JobSummary;
  bookings: readonly TitledBooking[];
}

export interface HiringFacts extends Diary {
  worker: WorkLimits & Pick<Worker, 'suspended'>;
}

const DECIDED: Record<Exclude<ApplicationStatus, 'pending'>, Objection> = {
  hired: objection('already_hired', 'This worker is already hired.', 'すでに採用されています。'),
  rejected: objection(
    'already_rejected',
    'This application has already been rejected.',
    'この応募はすでに不採用になっています。',
  ),
  withdrawn: objection(
    'withdrawn',
    'The worker has withdrawn this application.',
    'この応募は本人が取り下げました。',
  ),
  cancelled_by_agency: objection(
    'already_cancelled',
    'This hire has already been cancelled.',
    'この採用はすでに取り消されています。',
  ),
};
const NO_SLOT = objection('job_full', 'Every slot is filled.', '募集人数に達しています。');
const SHIFT_ENDED = objection('shift_ended', 'The shift has ended.', '勤務時間が終了しています。');
const SUSPENDED = objection(
  'suspended',
  'This worker is suspended.',
  'このスタッフは応募停止中です。',
);
const NOT_HIRED = objection('not_hired', 'This worker is not hired.', 'まだ採用されていません。');
const ALREADY_REPORTED = objection(
  'already_reported',
  'The work has been reported, so the hire cannot be cancelled.',
  '勤務報告が提出済みのため、採用は取り消せません。',
);
const STILL_OPEN = objection(
  'still_open',
  'This job has a free slot and still takes applications.',
  'この案件にはまだ空きがあり、募集中です。',
);

function clashesWith({ job }: TitledBooking): Objection {
  return objection(
    'overlap',
    `Overlaps their other job: ${job.title}, ${formatShift(job, 'en')}.`,
    `${formatShift(job, 'ja')}「${job.title}」と時間が重なります。`,
  );
}

export function objectToDeciding(status: ApplicationStatus): Objection | null {
  return status === 'pending' ? null : DECIDED[status];
}

/**
 * A closed posting can still be filled, and so can one that has ended: someone who stepped in at
 * a phone call must get their hours. What is wrong with the worker comes before a lack of slots,
 * since it tells who on standby could step in.
 */
export function objectToAssigning({ job, worker, bookings }: HiringFacts): Objection | null {
  if (job.status === 'cancelled') return POSTING_CANCELLED;
  if (worker.suspended) return SUSPENDED;
  const clash = findClash(job, bookings);
  if (clash) return clashesWith(clash);
  return objectToWorkLimits(worker, job, bookings) ?? (slotsLeft(job) > 0 ? null : NO_SLOT);
}

/** Only hires clash here, so that two overlapping applications cannot block each other. */
export function objectToHiring(
  { status, ...facts }: HiringFacts & Pick<Application, 'status'>,
  now: Date,
): Objection | null {
  const bookings = facts.bookings.filter((other) => other.status !== 'pending');
  const hasEnded = now >= shiftSpan(facts.job).end;
  return (
    objectToDeciding(status) ?? (hasEnded ? SHIFT_ENDED : objectToAssigning({ ...facts, bookings }))
  );
}

export function objectToCancellingHire({
  status,
  reportState,
}: Pick<Application, 'status' | 'reportState'>): Objection | null {
  if (status !== 'hired') return objectToDeciding(status) ?? NOT_HIRED;
  return reportState === 'completed' ? ALREADY_REPORTED : null;
}

/** A slot may have come free since the coordinator saw the posting full. */
export function objectToRejectingRest(job: Opening, now: Date): Objection | null {
  return objectToPosting(job, now) ? null : STILL_OPEN;
}

/** `room` is the number of slots that nobody has been hired for in the app. */
export function objectToOutsideHires(count: number, room: number): Objection | null {
  const most = Math.max(0, room);
  if (count <= most) return null;
  return objection(
    'more_than_slots',
    `There is room for at most ${most}. Add slots first.`,
    `空いている枠は${most}名分です。先に募集人数を増やしてください。`,
    'count',
  );
}

export interface Rescheduling {
  worker: WorkLimits & Omit<WorkerName, 'id'>;
  status: ApplicationStatus;
  /** Null when the posting had no hours that a rule can work on. */
  before: Diary | null;
  after: Diary;
}

function newClash({ before, after }: Rescheduling): Objection | null {
  const clashedAlready = ({ job: { id } }: TitledBooking): boolean =>
    before?.bookings.some((other) => other.job.id === id && findClash(before.job, [other])) ??
    false;
  const clash = findClash(
    after.job,
    after.bookings.filter((other) => !clashedAlready(other)),
  );
  return clash ? clashesWith(clash) : null;
}

/** An applicant's limits are left until someone hires them. */
function newExcess({ worker, status, before, after }: Rescheduling): Objection | null {
  if (status !== 'hired') return null;
  const excess = objectToWorkLimits(worker, after.job, after.bookings);
  const isNoWorse =
    before &&
    objectToWorkLimits(worker, before.job, before.bookings)?.code === excess?.code &&
    scheduledMinutes(after.job) <= scheduledMinutes(before.job);
  return isNoWorse ? null : excess;
}

/** Names a worker for whom a posting's new hours make trouble that was not there before. */
export function objectToRescheduling(change: Rescheduling): Objection | null {
  const trouble = newClash(change) ?? newExcess(change);
  if (!trouble) return null;
  const { displayName, registrationNumber } = change.worker;
  return objection(
    trouble.code,
    `${displayName} (${registrationNumber}) could not work these hours. ${trouble.message.en}`,
    `${displayName}さん（${registrationNumber}）はこの日時に勤務できません。${trouble.message.ja}`,
  );
}

/** Two shifts in a day are allowed, but nobody should be hired for both unawares. */
export function shiftsOnSameDay({ job, bookings }: Diary): Hours[] {
  return bookings
    .filter(isLive)
    .map((booking) => booking.job)
    .filter(({ id, workDate }) => id !== job.id && workDate === job.workDate);
}
