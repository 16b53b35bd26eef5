import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { aHire, aJob, aReport, at } from '../__fixtures__/examples';
import { anySchedule, holds } from '../__fixtures__/properties';
import { plusDays } from '../time/dates';
import {
  estimatedPay,
  objectToPayAmount,
  objectToRequestingPay,
  reportedPay,
  weeklyPay,
} from './pay';
import { scheduledMinutes } from './shift';

describe('estimated pay', () => {
  it.each([
    ['22:00', '06:00', 9100],
    ['09:00', '18:00', 10_400],
    ['09:00', '10:01', 21],
  ])('%s to %s at ¥1,300 with an hour off is ¥%i', (startTime, endTime, yen) => {
    expect(estimatedPay(aJob({ startTime, endTime, hourlyWage: 1300 }))).toBe(yen);
  });

  it('equals exact arithmetic, rounded down', () => {
    holds(
      fc.property(anySchedule(), fc.nat(100_000), (schedule, hourlyWage) => {
        const exact = (BigInt(hourlyWage) * BigInt(scheduledMinutes(schedule))) / 60n;
        expect(estimatedPay({ ...schedule, hourlyWage })).toBe(Number(exact));
      }),
    );
  });

  it('counts extra time only once it is approved, and short time at once', () => {
    const job = aJob();
    const longer = aReport(job, { actualEnd: at('17:20').toISOString() });
    expect(reportedPay(job, longer)).toEqual({
      minutes: 420,
      pay: 10_500,
      waitingMinutes: 20,
      waitingPay: 500,
    });
    expect(reportedPay(job, { ...longer, approval: longer })).toMatchObject({
      pay: 11_000,
      waitingPay: 0,
    });
    expect(reportedPay(job, aReport(job, { breakMinutes: 120 }))).toMatchObject({
      pay: 9000,
      waitingPay: 0,
    });
  });
});

describe('weekly pay', () => {
  const job = aJob({ workDate: '2026-12-31', endTime: '15:00', hourlyWage: 1600 });
  const worked = aHire({ job, report: aReport(job) });
  const saturday = at('10:00', '2027-01-02');
  const request = (fields) => ({
    weekStart: '2026-12-28',
    amount: 2000,
    status: 'paid',
    createdAt: worked.report.submittedAt,
    ...fields,
  });
  const payOf = (facts, now = saturday) =>
    weeklyPay({ eligible: true, applications: [worked], requests: [], ...facts }, now);

  it('advances 70% of ¥8,000 and names that limit', () => {
    const { limit } = payOf();
    expect(objectToPayAmount(5600, limit)).toBeNull();
    expect(objectToPayAmount(6000, limit).message.en).toBe(
      'You can request up to ¥5,600 this week.',
    );
  });

  it('keeps one week across the new year, and starts afresh on Monday', () => {
    expect(payOf({ requests: [request()] })).toMatchObject({
      weekStart: '2026-12-28',
      limit: 3600,
    });
    expect(payOf({ requests: [request()] }, at('00:00', '2027-01-04'))).toMatchObject({
      shifts: [],
      requested: 0,
      limit: 0,
    });
  });

  it('counts a shift in the week of its report', () => {
    const late = aHire({ job, report: aReport(job, { submittedAt: at('10:00').toISOString() }) });
    expect(payOf({ applications: [late] }, at('11:00')).limit).toBe(5600);
  });

  it('gives a refused amount back, but not the day', () => {
    const pay = payOf({
      requests: [request({ status: 'refused', createdAt: saturday.toISOString() })],
    });
    expect(pay.limit).toBe(5600);
    expect(objectToRequestingPay(pay, saturday).code).toBe('already_requested_today');
    expect(objectToRequestingPay(pay, at('00:00', '2027-01-03'))).toBeNull();
  });

  it('counts work on a cancelled hire only once it is approved', () => {
    const cancelled = { ...worked, status: 'cancelled_by_agency' };
    const approved = { ...cancelled, report: { ...worked.report, approval: worked.report } };
    expect([cancelled, approved].map((one) => payOf({ applications: [one] }).limit)).toEqual([
      0, 5600,
    ]);
  });

  it('offers nothing to a worker who is not eligible', () => {
    expect(objectToRequestingPay(payOf({ eligible: false }), saturday).code).toBe('not_eligible');
  });

  it('never advances more than the ceiling, whatever is asked for', () => {
    holds(
      fc.property(fc.array(fc.integer({ min: 1000, max: 6000 }), { maxLength: 4 }), (amounts) => {
        const requests = [];
        for (const [day, amount] of amounts.entries()) {
          const pay = payOf({ requests }, at('18:00', plusDays('2026-12-31', day)));
          if (!objectToPayAmount(amount, pay.limit)) requests.push(request({ amount }));
        }
        expect(
          requests.reduce((total, { amount }) => total + amount, payOf({ requests }).limit),
        ).toBe(5600);
      }),
    );
  });
});
