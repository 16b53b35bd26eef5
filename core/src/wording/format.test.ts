import { expect, it } from 'vitest';
import { aJob } from '../__fixtures__/examples';
import { formatDateRange, formatDuration, formatShift, formatYen } from './format';
import { inEachLanguage } from './phrase';
import { wordChanges } from './terms';

it('marks an end on the next day', () => {
  const night = aJob({ startTime: '22:00', endTime: '06:00' });
  expect(inEachLanguage((language) => formatShift(night, language))).toEqual({
    en: 'Fri 8 Jan 22:00–06:00 (+1)',
    ja: '1月8日(金) 22:00〜翌6:00',
  });
});

it('shortens a range of dates', () => {
  expect(formatDateRange({ from: '2027-01-08', to: '2027-01-22' }, 'en')).toBe('8–22 Jan');
  expect(formatDateRange({ from: '2026-12-28', to: '2027-01-03' }, 'en')).toBe('28 Dec–3 Jan');
  expect(formatDateRange({ from: '2027-01-08', to: '2027-01-08' }, 'ja')).toBe('1/8');
});

it('writes lengths of time and money', () => {
  expect([0, 45, 300, 440].map((minutes) => formatDuration(minutes, 'en'))).toEqual([
    '0 min',
    '45 min',
    '5 h',
    '7 h 20 min',
  ]);
  expect([0, 999, 1234567, -5000].map(formatYen)).toEqual(['¥0', '¥999', '¥1,234,567', '−¥5,000']);
});

it('words a change as old and new', () => {
  expect(
    wordChanges(aJob(), aJob({ hourlyWage: 1600, meetingTime: '08:30', slotsFilled: 1 }), 'en'),
  ).toEqual([
    { topic: 'meetingTime', label: 'Meeting time', before: 'None', after: '08:30' },
    { topic: 'wage', label: 'Hourly wage', before: '¥1,500', after: '¥1,600' },
  ]);
});
