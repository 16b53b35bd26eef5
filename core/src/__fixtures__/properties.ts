import fc from 'fast-check';
import type { ScheduleWithBreak } from '../rules/shift';
import { plusDays } from '../time/dates';

/** Checks a property with a fixed seed, so that a failure comes back on every run. */
export function holds<Values>(property: fc.IProperty<Values>): void {
  fc.assert(property, { seed: 20270108, numRuns: 200 });
}

export function clockTime(minuteOfDay: number): string {
  return new Date(minuteOfDay * 60_000).toISOString().slice(11, 16);
}

export const anyTime: fc.Arbitrary<string> = fc.nat(1439).map(clockTime);

export function anyDate(withinDays = 800): fc.Arbitrary<string> {
  return fc.nat(withinDays).map((days) => plusDays('2026-12-30', days));
}

export function anySchedule(withinDays?: number): fc.Arbitrary<ScheduleWithBreak> {
  return fc
    .record({
      workDate: anyDate(withinDays),
      startTime: anyTime,
      endTime: anyTime,
      breakMinutes: fc.nat(90),
    })
    .filter(({ startTime, endTime }) => startTime !== endTime);
}
