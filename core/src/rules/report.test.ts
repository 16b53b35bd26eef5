import fc from 'fast-check';
import { expect, it } from 'vitest';
import { aJob, at } from '../__fixtures__/examples';
import { anySchedule, holds } from '../__fixtures__/properties';
import { dateTypedTimes, objectToTimes, workedMinutes } from './report';
import { scheduledMinutes } from './shift';

const typed = (job, start, end, breakMinutes = 0) => ({
  ...dateTypedTimes(job, start, end),
  breakMinutes,
});

it('puts an end just after midnight on the next day', () => {
  const evening = aJob({ startTime: '18:00', endTime: '23:30' });
  expect(workedMinutes(typed(evening, '18:00', '00:01'))).toBe(361);
});

it.each([
  ['09:00', '08:00', 0, 'actualEnd'],
  ['09:00', '09:00', 0, 'actualEnd'],
  ['09:00', '17:16', 0, 'actualEnd'],
  ['09:00', '17:15', 0, undefined],
  ['09:00', '10:00', 60, undefined],
  ['09:00', '10:00', 61, 'breakMinutes'],
  ['09:00', '10:00', -1, 'breakMinutes'],
])('at 17:00, %s to %s with a break of %i is wrong in %s', (start, end, breakMinutes, field) => {
  expect(objectToTimes(aJob(), typed(aJob(), start, end, breakMinutes), at('17:00'))?.field).toBe(
    field,
  );
});

it('refuses times that belong to another day', () => {
  const lastWeek = typed(aJob({ workDate: '2027-01-01' }), '09:00', '17:00');
  expect(objectToTimes(aJob(), lastWeek, at('17:00'))).toMatchObject({
    code: 'far_from_shift',
    field: 'actualStart',
  });
});

it('gives the scheduled minutes for a form that is sent as it was prefilled', () => {
  holds(
    fc.property(anySchedule(), (job) => {
      expect(workedMinutes(typed(job, job.startTime, job.endTime, job.breakMinutes))).toBe(
        scheduledMinutes(job),
      );
    }),
  );
});
