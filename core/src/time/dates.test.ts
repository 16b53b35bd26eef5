import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { anyDate, anyTime, holds } from '../__fixtures__/properties';
import { datesIn, daysFrom, isRealDate, isWithin, monthOf, plusDays, weekOf } from './dates';
import { japanDate, japanInstant, japanTime } from './japan';

afterEach(() => vi.unstubAllEnvs());

describe.each(['UTC', 'America/Santiago', 'Pacific/Kiritimati'])('on a machine in %s', (zone) => {
  it('turns the date at midnight in Japan', () => {
    vi.stubEnv('TZ', zone);
    expect(japanDate('2027-01-07T14:59:59.999Z')).toBe('2027-01-07');
    expect(japanDate('2027-01-07T15:00:00.000Z')).toBe('2027-01-08');
    expect(japanTime('2027-01-07T23:30:00.000Z')).toBe('08:30');
  });

  it('reads back any date and time', () => {
    vi.stubEnv('TZ', zone);
    holds(
      fc.property(anyDate(), anyTime, (date, time) => {
        const instant = japanInstant(date, time);
        expect([japanDate(instant), japanTime(instant)]).toEqual([date, time]);
      }),
    );
  });

  it('puts every date in a week of seven that begins on a Monday', () => {
    vi.stubEnv('TZ', zone);
    holds(
      fc.property(anyDate(), (date) => {
        const week = weekOf(date);
        expect(new Date(week.from).getUTCDay()).toBe(1);
        expect(new Set(datesIn(week)).size).toBe(7);
        expect(isWithin(date, week)).toBe(true);
      }),
    );
  });

  it('counts back the days that were added', () => {
    vi.stubEnv('TZ', zone);
    holds(
      fc.property(
        anyDate(),
        fc.nat(400),
        (date, days) => daysFrom(date, plusDays(date, days)) === days,
      ),
    );
  });
});

it('knows leap years and dates that do not exist', () => {
  expect(monthOf('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(
    ['2028-02-29', '2027-02-29', '2027-13-01', '0000-00-00', '2027-1-8'].filter(isRealDate),
  ).toEqual(['2028-02-29']);
});
