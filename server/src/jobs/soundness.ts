import { objection, type Objection } from '@hitohi/core/rules/objection';
import { isRealDate } from '@hitohi/core/time/dates';
import type { JobRow } from '../db/schema/jobPostings';

const TIME_OF_DAY = /^([01]\d|2[0-3]):[0-5]\d$/;

/**
 * Other tools write postings too, and a column's type lets through more than a rule can work on.
 * Names the first column that holds nonsense. Such a posting is reported, and shown to no worker.
 */
export function nonsenseIn(job: JobRow): string | null {
  if (!isRealDate(job.workDate)) return 'work_date';
  if (!TIME_OF_DAY.test(job.startTime)) return 'start_time';
  if (!TIME_OF_DAY.test(job.endTime) || job.endTime === job.startTime) return 'end_time';
  if (job.meetingTime !== null && !TIME_OF_DAY.test(job.meetingTime)) return 'meeting_time';
  if (Number.isNaN(Date.parse(job.applyDeadline))) return 'apply_deadline';
  if (Math.abs(job.lat) > 90) return 'lat';
  if (Math.abs(job.lng) > 180) return 'lng';
  if (job.breakMinutes < 0) return 'break_minutes';
  if (job.hourlyWage <= 0) return 'hourly_wage';
  if (job.slotsFilled < 0) return 'slots_filled';
  return null;
}

export function ifSound(job: JobRow | undefined): JobRow | undefined {
  return job && nonsenseIn(job) === null ? job : undefined;
}

export function objectToNonsense(job: JobRow): Objection | null {
  const column = nonsenseIn(job);
  if (column === null) return null;
  return objection(
    'nonsense',
    `This posting holds an impossible value in ${column}. Correct it first.`,
    `この案件の ${column} に不正な値があります。先に修正してください。`,
  );
}
