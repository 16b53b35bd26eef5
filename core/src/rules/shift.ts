import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';
import { millisecondsInDay } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { Terms } from '../entities/job';
import { plusDays } from '../time/dates';
import { japanDate, japanInstant } from '../time/japan';

export type Hours = Pick<Terms, 'startTime' | 'endTime'>;
export type Schedule = Hours & Pick<Terms, 'workDate'>;
export type ScheduleWithBreak = Schedule & Pick<Terms, 'breakMinutes'>;

export interface Span {
  start: Date;
  end: Date;
}

export function endsNextDay({ startTime, endTime }: Hours): boolean {
  return endTime < startTime;
}

/** The real instants of a shift. It belongs to its start date, however late it ends. */
export function shiftSpan(schedule: Schedule): Span {
  const start = japanInstant(schedule.workDate, schedule.startTime);
  const end = japanInstant(schedule.workDate, schedule.endTime);
  return { start, end: endsNextDay(schedule) ? new Date(end.getTime() + millisecondsInDay) : end };
}

/** Paid minutes: the length of the shift less its break. */
export function scheduledMinutes(schedule: ScheduleWithBreak): number {
  const { start, end } = shiftSpan(schedule);
  return Math.max(0, differenceInMinutes(end, start) - schedule.breakMinutes);
}

/** Shifts that run back to back do not overlap. */
export function shiftsOverlap(first: Schedule, second: Schedule): boolean {
  return areIntervalsOverlapping(shiftSpan(first), shiftSpan(second));
}

/** Gives a bare time the date that puts it nearest to `anchor`, the earlier one on a tie. */
export function nearestInstant(time: string, anchor: Date): Date {
  const sameDay = japanInstant(japanDate(anchor), time).getTime();
  const daysTooLate = Math.round((sameDay - anchor.getTime()) / millisecondsInDay);
  return new Date(sameDay - daysTooLate * millisecondsInDay);
}

/** When to be there: the meeting time if the posting has one, or else the start. */
export function meetingInstant(job: Schedule & Pick<Terms, 'meetingTime'>): Date {
  const { start } = shiftSpan(job);
  return job.meetingTime === null ? start : nearestInstant(job.meetingTime, start);
}

/** The parts of a span that fall between 22:00 and 05:00, which the law counts as night work. */
export function nightSpans({ start, end }: Span): Span[] {
  return [-1, 0, 1]
    .map((offset) => {
      const evening = plusDays(japanDate(start), offset);
      const dusk = japanInstant(evening, '22:00');
      const dawn = japanInstant(plusDays(evening, 1), '05:00');
      return { start: start > dusk ? start : dusk, end: end < dawn ? end : dawn };
    })
    .filter((night) => night.start < night.end);
}
