import fc from 'fast-check';
import { expect, it } from 'vitest';
import { aHire, aJob, at } from '../__fixtures__/examples';
import { anySchedule, holds } from '../__fixtures__/properties';
import { shiftReminders } from './reminders';
import { meetingInstant } from './shift';

const LONG_BEFORE = at('12:00', '2026-12-01');
const timesOf = (hire, now = LONG_BEFORE) => shiftReminders([hire], now, 'en').map((due) => due.at);

it('rings the evening before and an hour before the meeting, not the start', () => {
  const hire = aHire({ job: aJob({ meetingTime: '08:30' }) });
  const about = { jobId: 'job', body: 'Meet at 08:30: Kyobashi Exhibition Hall, Staff entrance' };
  expect(shiftReminders([hire], LONG_BEFORE, 'en')).toEqual([
    { ...about, at: at('19:00', '2027-01-07'), title: 'Tomorrow: Trade fair reception' },
    { ...about, at: at('07:30'), title: 'In one hour: Trade fair reception' },
  ]);
});

it('counts from the day of the meeting when that is before midnight', () => {
  const job = aJob({ startTime: '00:10', endTime: '05:00', meetingTime: '23:50' });
  expect(timesOf(aHire({ job }))).toEqual([at('19:00', '2027-01-06'), at('22:50', '2027-01-07')]);
});

it('leaves out what has passed', () => {
  expect(timesOf(aHire(), at('06:00'))).toEqual([at('08:00')]);
});

it.each([
  { status: 'pending' },
  { status: 'cancelled_by_agency' },
  { steps: [{ step: 'arrived', at: at('08:00').toISOString(), minutes: null }] },
])('has none for %o', (fields) => {
  expect(timesOf(aHire(fields))).toEqual([]);
});

it('always gives two, in order, before the meeting', () => {
  holds(
    fc.property(anySchedule(), (schedule) => {
      const job = aJob(schedule);
      const [evening, lastHour] = timesOf(aHire({ job }));
      expect(evening < lastHour && lastHour < meetingInstant(job)).toBe(true);
    }),
  );
});
