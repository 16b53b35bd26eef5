import fc from 'fast-check';
import { expect, it } from 'vitest';
import { aHire, aJob, at } from '../__fixtures__/examples';
import { anyDate, holds } from '../__fixtures__/properties';
import { datesIn, monthOf, weekOf } from '../time/dates';
import { dayMarkOf, monthGrid } from './calendar';
import { standingOf } from './standing';

it.each([
  ['applied', 'applied', { status: 'pending' }, '08:00'],
  ['standby', 'applied', { status: 'pending', job: aJob({ slotsFilled: 2 }) }, '08:00'],
  ['rejected', 'applied', { status: 'pending', job: aJob({ slotsFilled: 2 }) }, '17:00'],
  ['hired', 'hired', {}, '17:00'],
  ['on_break', 'hired', { steps: [{ step: 'arrived' }, { step: 'break_start' }] }, '12:00'],
  ['report_pending', 'report_pending', {}, '17:01'],
  ['completed', 'completed', { reportState: 'completed' }, '17:01'],
  ['rejected', null, { status: 'rejected' }, '17:01'],
  ['withdrawn', null, { status: 'withdrawn' }, '17:01'],
  [
    'cancelled_by_agency',
    null,
    { status: 'rejected', job: aJob({ status: 'cancelled' }) },
    '08:00',
  ],
])('an application that stands as %s has the dot %s', (standing, mark, fields, time) => {
  expect(standingOf(aHire(fields), at(time))).toBe(standing);
  expect(dayMarkOf(aHire(fields), at(time))).toBe(mark);
});

it('lays any month out in whole weeks, each holding some of it', () => {
  holds(
    fc.property(anyDate(), (date) => {
      const grid = monthGrid(date);
      const inMonth = (day) => day.startsWith(date.slice(0, 7));
      expect(grid).toEqual(grid.map((row) => datesIn(weekOf(row.find(inMonth)))));
      expect(grid.flat().filter(inMonth)).toEqual(datesIn(monthOf(date)));
    }),
  );
});
