/** Arithmetic on `YYYY-MM-DD` dates. It runs in UTC, so the machine's zone cannot shift a day. */
import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isValid } from 'date-fns/isValid';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

/** Both ends are included. */
export interface DateRange {
  from: string;
  to: string;
}

export function utcDay(date: string): Date {
  return new UTCDateMini(`${date}T00:00:00Z`);
}

function dateOf(day: Date): string {
  return day.toISOString().slice(0, 10);
}

/** True for a date that exists, in the years 1900 to 2999. */
export function isRealDate(text: string): boolean {
  if (!/^(19|2\d)\d\d-\d\d-\d\d$/.test(text)) return false;
  const day = utcDay(text);
  return isValid(day) && dateOf(day) === text;
}

export function plusDays(date: string, days: number): string {
  return dateOf(addDays(utcDay(date), days));
}

export function plusMonths(date: string, months: number): string {
  return dateOf(addMonths(utcDay(date), months));
}

export function daysFrom(earlier: string, later: string): number {
  return differenceInCalendarDays(utcDay(later), utcDay(earlier));
}

export function datesIn({ from, to }: DateRange): string[] {
  return eachDayOfInterval({ start: utcDay(from), end: utcDay(to) }).map(dateOf);
}

export function isWithin(date: string, { from, to }: DateRange): boolean {
  return from <= date && date <= to;
}

/** Monday to Sunday. A week is keyed by its `from`. */
export function weekOf(date: string): DateRange {
  const from = dateOf(startOfISOWeek(utcDay(date)));
  return { from, to: plusDays(from, 6) };
}

export function monthOf(date: string): DateRange {
  const day = utcDay(date);
  return { from: dateOf(startOfMonth(day)), to: dateOf(endOfMonth(day)) };
}
