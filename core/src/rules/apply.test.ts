import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { aHire, aJob, at } from '../__fixtures__/examples';
import { anySchedule, holds } from '../__fixtures__/properties';
import { daysFrom } from '../time/dates';
import { objectToApplying, objectToWithdrawing } from './apply';
import { scheduledMinutes, shiftSpan } from './shift';

const objectionTo = (job, bookings = [], limits = {}, now = at('12:00', '2026-12-01')) =>
  objectToApplying(
    { job, bookings, worker: { suspended: false, birthDate: null, hoursCap: null, ...limits } },
    now,
  );

/** Hires the worker for each shift in turn that the rule allows. */
function hiresFrom(schedules, limits) {
  const hires = [];
  for (const [index, schedule] of schedules.entries()) {
    const job = aJob({ ...schedule, id: String(index) });
    if (!objectionTo(job, hires, limits)) hires.push(aHire({ job }));
  }
  return hires.map((hire) => hire.job);
}

describe('the posting', () => {
  it.each([
    [{ status: 'cancelled' }, 'job_cancelled'],
    [{ status: 'closed' }, 'job_closed'],
    [{ slotsFilled: 2 }, 'job_full'],
    [{ applyDeadline: at('08:00').toISOString() }, 'deadline_passed'],
    [{ startTime: '08:00' }, 'deadline_passed'],
    [{ slotsFilled: 1 }, undefined],
  ])('with %j gives %s', (fields, code) => {
    expect(objectionTo(aJob(fields), [], {}, at('08:00'))?.code).toBe(code);
  });
});

describe('other applications', () => {
  const morning = aHire({ job: aJob({ id: 'morning', endTime: '12:00' }) });

  it('allows back to back, but not a minute of overlap', () => {
    expect(objectionTo(aJob({ startTime: '12:00', endTime: '15:00' }), [morning])).toBeNull();
    expect(objectionTo(aJob({ startTime: '11:59', endTime: '15:00' }), [morning]).message.en).toBe(
      'You already have a job at this time.',
    );
  });

  it.each([
    ['pending', 'overlap', 'already_applied'],
    ['withdrawn', undefined, undefined],
    ['rejected', undefined, 'already_decided'],
    ['cancelled_by_agency', undefined, 'already_decided'],
  ])('one that is %s gives %s for another job and %s for the same', (status, another, same) => {
    expect(objectionTo(aJob(), [{ ...morning, status }])?.code).toBe(another);
    expect(objectionTo(morning.job, [{ ...morning, status }])?.code).toBe(same);
  });

  it('never leaves a worker in two places at once', () => {
    holds(
      fc.property(fc.array(anySchedule(3)), (schedules) => {
        const spans = hiresFrom(schedules)
          .map(shiftSpan)
          .sort((first, second) => first.start - second.start);
        return spans.every((span, index) => index === 0 || spans[index - 1].end <= span.start);
      }),
    );
  });
});

describe('the worker', () => {
  it('cannot apply while suspended', () => {
    expect(objectionTo(aJob(), [], { suspended: true }).code).toBe('suspended');
  });

  it.each([
    ['2009-01-09', '17:00', '22:00', undefined],
    ['2009-01-09', '17:00', '22:01', 'under_18_at_night'],
    ['2009-01-09', '04:59', '09:00', 'under_18_at_night'],
    ['2009-01-08', '22:00', '06:00', undefined],
  ])('born %s, working %s to %s, gets %s', (birthDate, startTime, endTime, code) => {
    expect(objectionTo(aJob({ startTime, endTime }), [], { birthDate })?.code).toBe(code);
  });

  it('can reach the cap exactly, and is told what is left when a job would pass it', () => {
    const hires = ['05', '06', '11'].map((day) =>
      aHire({ job: aJob({ id: day, workDate: `2027-01-${day}` }) }),
    );
    expect(objectionTo(aJob(), hires, { hoursCap: 28 })).toBeNull();
    expect(objectionTo(aJob({ endTime: '17:01' }), hires, { hoursCap: 28 }).message.en).toContain(
      '(7 h left)',
    );
  });

  it('never passes the cap in any seven days running', () => {
    holds(
      fc.property(fc.array(anySchedule(10)), (schedules) => {
        const jobs = hiresFrom(schedules, { hoursCap: 28 });
        for (const first of jobs) {
          const week = jobs.filter(
            (job) => job.workDate >= first.workDate && daysFrom(first.workDate, job.workDate) < 7,
          );
          expect(week.reduce((total, job) => total + scheduledMinutes(job), 0)).toBeLessThanOrEqual(
            28 * 60,
          );
        }
      }),
    );
  });
});

it('lets only a pending application be withdrawn', () => {
  const codes = ['pending', 'hired', 'rejected'].map(
    (status) => objectToWithdrawing({ status })?.code,
  );
  expect(codes).toEqual([undefined, 'already_hired', 'already_decided']);
});
