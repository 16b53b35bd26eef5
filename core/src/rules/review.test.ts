import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { aJob, aReport, at } from '../__fixtures__/examples';
import { anySchedule, holds } from '../__fixtures__/properties';
import { estimatedPay, reportedPay } from './pay';
import { trueTimeOf } from './phoneClock';
import { flagsOn } from './review';

const iso = (time) => at(time).toISOString();
const later = (moment, minutes) => addMinutes(moment, minutes).toISOString();
const arrival = (tapped, sentAt = tapped, receivedAt = sentAt) => ({
  step: 'arrived',
  minutes: null,
  at: tapped,
  sentAt,
  receivedAt,
});

function flags({ job = aJob(), report = {}, ...facts }) {
  const asScheduled = aReport(job);
  return flagsOn({
    status: 'hired',
    job,
    report: { ...asScheduled, ...report },
    steps: [arrival(asScheduled.actualStart)],
    receipts: [],
    isNoShow: false,
    ...facts,
  });
}

it.each([
  [['extra_time'], { report: { actualEnd: iso('17:01') } }],
  [['no_arrival'], { steps: [] }],
  [['no_arrival'], { isNoShow: true }],
  [['late'], { steps: [arrival(iso('09:01'))] }],
  [['late'], { report: { actualStart: iso('09:30') } }],
  [['short_break'], { report: { actualEnd: iso('16:00'), breakMinutes: 44 } }],
  [['late', 'wrong_clock'], { steps: [arrival(iso('08:50'), iso('08:50'), iso('09:10'))] }],
  [['wrong_clock'], { receipts: [{ sentAt: iso('17:20'), receivedAt: iso('17:00') }] }],
  [['cancelled_hire'], { status: 'cancelled_by_agency' }],
  [[], { steps: [arrival(iso('08:50'), iso('12:00'))] }],
  [[], { steps: [arrival('2027-01-08T00:00:59.000Z')] }],
  [[], { steps: [], report: { arrivedAt: iso('08:50') } }],
])('flags %j on %j', (expected, facts) => {
  expect(flags(facts)).toEqual(expected);
});

it('leaves a lawful shift that went as scheduled unflagged', () => {
  holds(
    fc.property(anySchedule(), (schedule) => {
      expect(flags({ job: aJob({ ...schedule, breakMinutes: 60 }) })).toEqual([]);
    }),
  );
});

it('never pays more than scheduled for an unflagged report', () => {
  const shift = fc.integer({ min: -60, max: 60 });
  holds(
    fc.property(anySchedule(), shift, shift, fc.nat(120), (schedule, early, over, breakMinutes) => {
      const job = aJob(schedule);
      const { actualStart, actualEnd } = aReport(job);
      const report = {
        actualStart: later(actualStart, early),
        actualEnd: later(actualEnd, over),
        breakMinutes,
      };
      fc.pre(flags({ job, report }).length === 0);
      expect(reportedPay(job, { ...report, approval: report }).pay).toBeLessThanOrEqual(
        estimatedPay(job),
      );
    }),
  );
});

it('finds the true time of a tap, however wrong the clock and however long it waited', () => {
  holds(
    fc.property(fc.integer({ min: -600, max: 600 }), fc.nat(3000), (error, waited) => {
      const truth = iso('09:10');
      const tap = arrival(later(truth, error), later(truth, error + waited), later(truth, waited));
      expect(trueTimeOf(tap)).toBe(Math.abs(error) > 5 ? truth : null);
    }),
  );
  expect(trueTimeOf(arrival(iso('09:30'), null, iso('09:10')))).toBe(iso('09:10'));
  expect(trueTimeOf(arrival(iso('08:30'), null, iso('09:10')))).toBeNull();
});
