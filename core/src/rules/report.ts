import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInDay } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { WorkedTimes, WorkReport } from '../entities/report';
import { objection, type Objection } from './objection';
import { nearestInstant, type Schedule, shiftSpan } from './shift';

export const MAX_COMMENT_LENGTH = 500;
const FUTURE_TOLERANCE_MINUTES = 15;

const END_BEFORE_START = objection(
  'end_before_start',
  'The end must be later than the start.',
  '終了時刻は開始時刻より後にしてください。',
);
export const END_IN_FUTURE = objection(
  'end_in_future',
  'This time has not come yet.',
  'この時刻はまだ先です。',
);
const FAR_FROM_SHIFT = objection(
  'far_from_shift',
  'This is more than a day from the scheduled time.',
  '予定の時刻から1日以上離れています。',
);

/** Paid minutes: from start to end, less the break. Nothing is rounded. */
export function workedMinutes({ actualStart, actualEnd, breakMinutes }: WorkedTimes): number {
  return Math.max(0, differenceInMinutes(actualEnd, actualStart) - breakMinutes);
}

export function sameTimes(first: WorkedTimes, second: WorkedTimes): boolean {
  return (
    first.actualStart === second.actualStart &&
    first.actualEnd === second.actualEnd &&
    first.breakMinutes === second.breakMinutes
  );
}

/** Gives the two times typed on a report the dates that put them nearest to the schedule. */
export function dateTypedTimes(
  job: Schedule,
  startTime: string,
  endTime: string,
): Pick<WorkedTimes, 'actualStart' | 'actualEnd'> {
  const { start, end } = shiftSpan(job);
  return {
    actualStart: nearestInstant(startTime, start).toISOString(),
    actualEnd: nearestInstant(endTime, end).toISOString(),
  };
}

/** Each objection names its field. */
export function objectToTimes(job: Schedule, times: WorkedTimes, now: Date): Objection | null {
  const scheduled = shiftSpan(job);
  const start = new Date(times.actualStart);
  const end = new Date(times.actualEnd);
  const isFar = (actual: Date, planned: Date): boolean =>
    Math.abs(actual.getTime() - planned.getTime()) > millisecondsInDay;

  if (end <= start) return { ...END_BEFORE_START, field: 'actualEnd' };
  if (end > addMinutes(now, FUTURE_TOLERANCE_MINUTES))
    return { ...END_IN_FUTURE, field: 'actualEnd' };
  if (isFar(start, scheduled.start)) return { ...FAR_FROM_SHIFT, field: 'actualStart' };
  if (isFar(end, scheduled.end)) return { ...FAR_FROM_SHIFT, field: 'actualEnd' };

  const length = differenceInMinutes(end, start);
  if (times.breakMinutes >= 0 && times.breakMinutes <= length) return null;
  return objection(
    'break_out_of_range',
    `The break must be between 0 and ${length} minutes.`,
    `休憩は0〜${length}分で入力してください。`,
    'breakMinutes',
  );
}

const ALREADY_APPROVED = objection(
  'already_approved',
  'This report has been approved. To change it, contact the agency.',
  'この勤務報告は承認済みです。変更は派遣会社にご連絡ください。',
);

/** A worker can correct a report until it is approved. */
export function objectToCorrecting(report: WorkReport | null): Objection | null {
  return report?.approval ? ALREADY_APPROVED : null;
}
