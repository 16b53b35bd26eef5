import { japanInstant } from '@hitohi/core/time/japan';
import { expect, it } from 'vitest';
import { wordAge } from './wordAge';

const NOW = japanInstant('2027-01-08', '08:00');

it.each([
  ['2027-01-08', '08:03', 'Now', 'たった今'],
  ['2027-01-08', '07:55', '5 min', '5分前'],
  ['2027-01-08', '00:10', '00:10', '00:10'],
  ['2027-01-07', '23:50', 'Thu', '木曜'],
  ['2027-01-01', '12:00', '1 Jan', '1/1'],
  ['2025-12-26', '12:00', 'Fri 26 Dec 2025', '2025年12月26日(金)'],
])('words a notice of %s %s by the day in Japan', (date, time, english, japanese) => {
  const createdAt = japanInstant(date, time).toISOString();
  expect([wordAge(createdAt, NOW, 'en'), wordAge(createdAt, NOW, 'ja')]).toEqual([
    english,
    japanese,
  ]);
});
