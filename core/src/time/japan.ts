/**
 * Japan time decides today, deadlines and weeks, wherever the code runs. Japan has no daylight
 * saving, so a fixed offset is exact and needs no zone data, which Hermes may lack.
 *
 * A date is `YYYY-MM-DD`, a time is `HH:mm`, and both compare correctly as strings.
 */
import { millisecondsInHour } from 'date-fns/constants';

/** A point in time, as a `Date` or in ISO 8601. */
export type Moment = Date | string;

const OFFSET_MS = 9 * millisecondsInHour;

function wallClock(moment: Moment): string {
  return new Date(new Date(moment).getTime() + OFFSET_MS).toISOString();
}

export function japanDate(moment: Moment): string {
  return wallClock(moment).slice(0, 10);
}

export function japanTime(moment: Moment): string {
  return wallClock(moment).slice(11, 16);
}

export function japanInstant(date: string, time = '00:00'): Date {
  return new Date(`${date}T${time}:00+09:00`);
}
