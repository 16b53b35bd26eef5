import fc from 'fast-check';
import { expect, it } from 'vitest';
import { aHire, aJob, at } from '../__fixtures__/examples';
import { anySchedule, holds } from '../__fixtures__/properties';
import { objectToAssigning, objectToHiring, objectToRescheduling } from './hiring';
import { shiftsOverlap } from './shift';

const worker = {
  displayName: 'Mori Aoi',
  registrationNumber: 'W-0101',
  suspended: false,
  birthDate: null,
  hoursCap: null,
};
const FACTS = { status: 'pending', job: aJob(), worker, bookings: [] };
const other = (status, schedule = {}) => aHire({ status, job: aJob({ id: 'other', ...schedule }) });

it.each([
  [{ job: aJob({ status: 'closed' }) }, undefined],
  [{ bookings: [other('pending')] }, undefined],
  [{ bookings: [other('hired')] }, 'overlap'],
  [{ status: 'withdrawn' }, 'withdrawn'],
  [{ job: aJob({ slotsFilled: 2 }) }, 'job_full'],
  [{ job: aJob({ status: 'cancelled' }) }, 'job_cancelled'],
  [{ job: aJob({ workDate: '2027-01-07' }) }, 'shift_ended'],
  [{ job: aJob({ slotsFilled: 2 }), worker: { ...worker, suspended: true } }, 'suspended'],
  [{ worker: { ...worker, hoursCap: 6 } }, 'over_hours_cap'],
])('judges hire %#', (facts, code) => {
  expect(objectToHiring({ ...FACTS, ...facts }, at('10:00'))?.code).toBe(code);
});

it('does not assign a worker over a job that they have applied to', () => {
  expect(objectToAssigning({ ...FACTS, bookings: [other('pending')] })?.code).toBe('overlap');
});

it('stops a change of hours exactly when it makes a clash that was not there', () => {
  holds(
    fc.property(anySchedule(1), anySchedule(1), anySchedule(1), (from, to, second) => {
      const diary = (schedule) => ({ job: aJob(schedule), bookings: [other('pending', second)] });
      const reason = objectToRescheduling({
        worker,
        status: 'hired',
        before: diary(from),
        after: diary(to),
      });
      expect(reason !== null).toBe(shiftsOverlap(to, second) && !shiftsOverlap(from, second));
    }),
  );
});

it.each([
  ['hired', { hoursCap: 7 }, '18:00', 'over_hours_cap'],
  ['pending', { hoursCap: 7 }, '18:00', undefined],
  ['hired', { hoursCap: 4 }, '16:00', undefined],
  ['hired', { hoursCap: 4 }, '18:00', 'over_hours_cap'],
  ['hired', { birthDate: '2010-04-01' }, '22:30', 'under_18_at_night'],
])(
  'judges a %s worker with %j when the end moves from 17:00 to %s',
  (status, limits, endTime, code) => {
    const [before, after] = [aJob(), aJob({ endTime })].map((job) => ({ job, bookings: [] }));
    expect(
      objectToRescheduling({ worker: { ...worker, ...limits }, status, before, after })?.code,
    ).toBe(code);
  },
);
