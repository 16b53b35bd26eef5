import fc from 'fast-check';
import { expect, it } from 'vitest';
import { aJob, at } from '../__fixtures__/examples';
import { anyDate, anySchedule, anyTime, holds } from '../__fixtures__/properties';
import { japanTime } from '../time/japan';
import {
  meetingInstant,
  nearestInstant,
  nightSpans,
  scheduledMinutes,
  shiftsOverlap,
  shiftSpan,
} from './shift';

const minutesOf = ({ start, end }) =>
  Array.from({ length: (end - start) / 60_000 }, (_, minute) => +start + minute * 60_000);

it('ends an overnight shift on the next day', () => {
  const night = aJob({ startTime: '22:00', endTime: '06:00' });
  expect(shiftSpan(night)).toEqual({ start: at('22:00'), end: at('06:00', '2027-01-09') });
  expect(scheduledMinutes(night)).toBe(420);
});

it('finds an overlap exactly when two shifts share a minute', () => {
  holds(
    fc.property(anySchedule(2), anySchedule(2), (first, second) => {
      const taken = new Set(minutesOf(shiftSpan(first)));
      expect(shiftsOverlap(first, second)).toBe(
        minutesOf(shiftSpan(second)).some((minute) => taken.has(minute)),
      );
    }),
  );
});

it('finds exactly the minutes between 22:00 and 05:00', () => {
  holds(
    fc.property(anySchedule(), (schedule) => {
      const span = shiftSpan(schedule);
      const atNight = (minute) => (minute / 3_600_000 + 9 + 2) % 24 < 7;
      expect(nightSpans(span).flatMap(minutesOf)).toEqual(minutesOf(span).filter(atNight));
    }),
  );
});

it('dates a bare time within twelve hours of its anchor', () => {
  holds(
    fc.property(anyTime, anyDate(), anyTime, (time, date, anchorTime) => {
      const anchor = at(anchorTime, date);
      const dated = nearestInstant(time, anchor);
      expect(japanTime(dated)).toBe(time);
      expect(Math.abs(dated - anchor)).toBeLessThanOrEqual(12 * 3_600_000);
    }),
  );
});

it('takes the earlier date on a tie', () => {
  expect(nearestInstant('05:00', at('17:00'))).toEqual(at('05:00'));
  expect(nearestInstant('17:00', at('05:00'))).toEqual(at('17:00', '2027-01-07'));
});

it('meets on the evening before a shift that starts at midnight', () => {
  expect(meetingInstant(aJob({ meetingTime: '08:30' }))).toEqual(at('08:30'));
  expect(meetingInstant(aJob({ startTime: '00:00', meetingTime: '23:40' }))).toEqual(
    at('23:40', '2027-01-07'),
  );
});
