import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anyTime, holds } from '../__fixtures__/properties';
import { formatYen } from '../wording/format';
import { readNumber, readTime } from './typed';

const fullWidth = (text) =>
  text.replace(/[!-~]/g, (plain) => String.fromCharCode(plain.charCodeAt(0) + 0xfee0));

describe('numbers', () => {
  it.each([
    ['１，３５０円', 1350],
    ['\\1,500', 1500],
    ['￥ 9,000 ', 9000],
    ['10名', 10],
    ['60分', 60],
    ['-35.5', -35.5],
  ])('reads %s', (typed, value) => {
    expect(readNumber(typed)).toBe(value);
  });

  it.each(['', '1,5', '35,6766', '0,500', '1e3', '0x10', '千', 'NaN'])(
    'does not guess at "%s"',
    (typed) => {
      expect(readNumber(typed)).toBeNull();
    },
  );

  it('reads back any amount that the app prints, in either width', () => {
    holds(
      fc.property(fc.nat(), (yen) => {
        expect(readNumber(formatYen(yen))).toBe(yen);
        expect(readNumber(fullWidth(formatYen(yen)))).toBe(yen);
      }),
    );
  });
});

describe('times', () => {
  it.each([
    ['9', '09:00'],
    ['17', '17:00'],
    ['930', '09:30'],
    ['9:00:00', '09:00'],
    ['9時半', '09:30'],
    ['9時30分', '09:30'],
    ['9時5分', '09:05'],
    ['5:00 PM', '17:00'],
    ['12:15 a.m.', '00:15'],
    ['午後5時', '17:00'],
  ])('reads %s', (typed, time) => {
    expect(readTime(typed)).toEqual({ time, nextDay: false });
  });

  it('reads roster hours as the next day', () => {
    expect(readTime('24:00')).toEqual({ time: '00:00', nextDay: true });
    expect(readTime('47:59')).toEqual({ time: '23:59', nextDay: true });
  });

  it.each(['', '48:00', '9:60', '9:5', '13:00 PM', '9:00:30', '0.25', '9.30', 'noon'])(
    'does not guess at "%s"',
    (typed) => {
      expect(readTime(typed)).toBeNull();
    },
  );

  it('reads any time with or without its colon and zero, in either width', () => {
    holds(
      fc.property(anyTime, (time) => {
        const spellings = [time, fullWidth(time), time.replace(':', ''), time.replace(/^0|:/g, '')];
        for (const typed of spellings) expect(readTime(typed)?.time).toBe(time);
      }),
    );
  });
});
