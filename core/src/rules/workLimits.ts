/** The limits that a coordinator can record for a worker: their age, and a cap on hours. */
import type { Application } from '../entities/application';
import type { Worker } from '../entities/worker';
import { isWithin, plusDays } from '../time/dates';
import { japanDate } from '../time/japan';
import { formatDuration } from '../wording/format';
import { objection, type Objection } from './objection';
import { workedMinutes } from './report';
import { nightSpans, scheduledMinutes, type ScheduleWithBreak, shiftSpan } from './shift';

export type WorkLimits = Pick<Worker, 'birthDate' | 'hoursCap'>;

type Shift = ScheduleWithBreak & { id: string };

/** As much of an application as decides whether its worker can take another job. */
export interface Booking extends Pick<Application, 'status' | 'report'> {
  job: Shift;
}

const UNDER_18_AT_NIGHT = objection(
  'under_18_at_night',
  'Workers under 18 cannot work between 22:00 and 05:00.',
  '18歳未満の方は22時から翌5時の間は勤務できません。',
);

function isUnder18(birthDate: string, date: string): boolean {
  return date < `${Number(birthDate.slice(0, 4)) + 18}${birthDate.slice(4)}`;
}

/** Hires count, as reported once they are; so does approved work on a hire that was cancelled. */
function bookedMinutes({ status, report, job }: Booking): number {
  if (report?.approval) return workedMinutes(report.approval);
  if (status !== 'hired') return 0;
  return report ? workedMinutes(report) : scheduledMinutes(job);
}

/** The minutes that can still be worked on a date, by the fullest seven days that hold it. */
export function minutesLeftOn(
  date: string,
  hoursCap: number,
  bookings: readonly Booking[],
): number {
  const totals = [0, 1, 2, 3, 4, 5, 6].map((daysBack) => {
    const sevenDays = { from: plusDays(date, -daysBack), to: plusDays(date, 6 - daysBack) };
    return bookings
      .filter((booking) => isWithin(booking.job.workDate, sevenDays))
      .reduce((total, booking) => total + bookedMinutes(booking), 0);
  });
  return Math.max(0, hoursCap * 60 - Math.max(...totals));
}

/** Holds for applying and for hiring alike. */
export function objectToWorkLimits(
  { birthDate, hoursCap }: WorkLimits,
  job: Shift,
  bookings: readonly Booking[],
): Objection | null {
  if (birthDate !== null) {
    const [firstNight] = nightSpans(shiftSpan(job));
    if (firstNight && isUnder18(birthDate, japanDate(firstNight.start))) return UNDER_18_AT_NIGHT;
  }
  if (hoursCap === null) return null;

  const others = bookings.filter((booking) => booking.job.id !== job.id);
  const left = minutesLeftOn(job.workDate, hoursCap, others);
  if (scheduledMinutes(job) <= left) return null;
  return objection(
    'over_hours_cap',
    `This job would pass the limit of ${hoursCap} hours in seven days (${formatDuration(left, 'en')} left).`,
    `7日間で${hoursCap}時間の上限を超えます（残り${formatDuration(left, 'ja')}）。`,
  );
}
