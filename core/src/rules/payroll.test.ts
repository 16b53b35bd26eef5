import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { at } from '../__fixtures__/examples';
import { holds } from '../__fixtures__/properties';
import { nightMinutes, payrollTotal, withPayrollFigures } from './payroll';

const minute = (count: number) => addMinutes(at('00:00'), count).toISOString();

/** Times are minutes from the midnight at which 8 January begins. */
function shift(start, end, breakMinutes, tapped = [], job = {}) {
  return {
    job: { workDate: '2027-01-08', hourlyWage: 1300, travelAllowance: 500, ...job },
    approval: { actualStart: minute(start), actualEnd: minute(end), breakMinutes },
    steps: tapped.map((tap, index) => ({
      step: index % 2 ? 'break_end' : 'break_start',
      at: minute(tap),
      minutes: null,
    })),
  };
}

const inHours = (start, end, breakMinutes, tapped = [], job = {}) =>
  shift(
    start * 60,
    end * 60,
    breakMinutes,
    tapped.map((hour) => hour * 60),
    job,
  );

describe('night minutes', () => {
  it.each([
    ['a day shift', inHours(9, 17, 60), 0],
    ['an untapped break, which comes out of daytime first', inHours(22, 30, 60), 420],
    ['an untapped break longer than the daytime', inHours(22, 29.5, 60), 390],
    ['a break tapped at night', inHours(22, 30, 60, [26, 27]), 360],
    ['a break tapped across 22:00', inHours(18, 26, 60, [21.5, 22.5]), 210],
    ['a break that was never ended, and so says nothing', inHours(22, 30, 60, [26]), 420],
    ['both ends of a long day', inHours(4, 23, 60), 120],
  ])('of %s', (_, worked, expected) => {
    expect(nightMinutes(worked)).toBe(expected);
  });

  it('equal a count, minute by minute, when the break was tapped', () => {
    holds(
      fc.property(
        fc.nat(1439),
        fc.nat(600),
        fc.nat(120),
        fc.nat(600),
        (start, before, rest, after) => {
          const [pause, resume, end] = [
            start + before,
            start + before + rest,
            start + before + rest + after,
          ];
          const counted = Array.from({ length: end - start }, (_, offset) => start + offset)
            .filter((time) => time < pause || time >= resume)
            .filter((time) => time % 1440 >= 22 * 60 || time % 1440 < 5 * 60);
          expect(nightMinutes(shift(start, end, rest, [pause, resume]))).toBe(counted.length);

          const untapped = nightMinutes(shift(start, end, rest));
          expect(untapped).toBeGreaterThanOrEqual(counted.length);
          expect(untapped).toBeLessThanOrEqual(before + after);
        },
      ),
    );
  });
});

describe('payroll figures', () => {
  it('pay 22:00 to 06:00 at ¥1,300 with an hour’s break as ¥9,100', () => {
    expect(payrollTotal(withPayrollFigures([inHours(22, 30, 60)]))).toEqual({
      approvedMinutes: 420,
      nightMinutes: 420,
      overtimeMinutes: 0,
      basePay: 9100,
      travelAllowance: 500,
    });
  });

  it('put the minutes past eight hours on a date’s later shift, and start again the next day', () => {
    const nextDay = inHours(33, 41, 60, [], { workDate: '2027-01-09' });
    const figured = withPayrollFigures([nextDay, inHours(20, 25, 0), inHours(8, 13, 0)]);
    expect(figured.map(({ figures }) => figures.overtimeMinutes)).toEqual([0, 120, 0]);
  });

  it('give a day the same overtime however it is split, and floor each shift’s pay', () => {
    const lengths = fc.array(fc.integer({ min: 1, max: 280 }), { maxLength: 5 });
    holds(
      fc.property(lengths, fc.integer({ min: 1000, max: 3000 }), (minutes, hourlyWage) => {
        const shifts = minutes.map((length, n) =>
          shift(n * 280, n * 280 + length, 0, [], { hourlyWage }),
        );
        const total = payrollTotal(withPayrollFigures(shifts.reverse()));
        const sum = (numbers) => numbers.reduce((all, one) => all + one, 0);
        expect(total.approvedMinutes).toBe(sum(minutes));
        expect(total.overtimeMinutes).toBe(Math.max(0, sum(minutes) - 480));
        expect(total.basePay).toBe(
          sum(minutes.map((length) => Math.floor((length * hourlyWage) / 60))),
        );
      }),
    );
  });
});

it('pays no travel allowance for a report that was amended to no time at all', () => {
  const total = payrollTotal(withPayrollFigures([inHours(9, 17, 480)]));
  expect(total).toMatchObject({ basePay: 0, travelAllowance: 0 });
});
