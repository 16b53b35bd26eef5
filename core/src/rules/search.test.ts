import fc from 'fast-check';
import { expect, it } from 'vitest';
import { aJob, at } from '../__fixtures__/examples';
import { holds } from '../__fixtures__/properties';
import { datesIn } from '../time/dates';
import { defaultDates, objectToDates, searchJobs } from './search';

const CENTRE = { lat: 35, lng: 139 };
const NOW = at('08:00');
const north = (km, fields = {}) =>
  aJob({ id: `${km} km`, lat: 35 + (km / 6371) * (180 / Math.PI), lng: 139, ...fields });
const search = (jobs, given = {}) =>
  searchJobs(
    jobs,
    {
      ...CENTRE,
      radius: 5,
      ...defaultDates('2027-01-08'),
      q: '',
      category: [],
      minWage: 0,
      ...given,
    },
    NOW,
  );
const idsFound = (jobs, given) => search(jobs, given).jobs.map((job) => job.id);

it('lists the nearest first, the edge of the radius included', () => {
  expect(idsFound([8, 5.001, 5, 4, 1].map((km) => north(km)))).toEqual(['1 km', '4 km', '5 km']);
});

it('orders one site by start, then by id', () => {
  const jobs = [
    north(1, { id: 'b' }),
    north(1, { id: 'late', startTime: '10:00' }),
    north(1, { id: 'a' }),
  ];
  expect(idsFound(jobs)).toEqual(['a', 'b', 'late']);
});

it.each([
  { status: 'closed' },
  { status: 'cancelled' },
  { slotsFilled: 2 },
  { applyDeadline: NOW.toISOString() },
  { startTime: '08:00' },
  { workDate: '2027-01-23' },
])('leaves out a posting with %j', (fields) => {
  expect(idsFound([north(1, fields), north(2)])).toEqual(['2 km']);
});

it.each([
  ['ＯＦＦＩＣＥ', true],
  ['ばす', true],
  ['ﾊﾞｽ', true],
  ['パス', false],
  ['office\u3000案内', true],
  ['office 倉庫', false],
  ['100%', true],
  ['o%e', false],
  ['of_ice', false],
  ['案内office', false],
])('the keyword %s matches: %s', (q, matches) => {
  const job = north(1, {
    title: 'バスの案内',
    siteName: 'Office Kanda',
    description: '100% indoors',
  });
  expect(idsFound([job], { q })).toHaveLength(matches ? 1 : 0);
});

it('filters before it cuts at 200, and says when it has cut', () => {
  const near = Array.from({ length: 200 }, (_, index) => north(index / 100));
  const far = north(4, { category: 'office_work', hourlyWage: 2000 });
  expect(search(near).truncated).toBe(false);
  expect(search([far, ...near])).toMatchObject({ jobs: near, truncated: true });
  expect(idsFound([far, ...near], { minWage: 2000 })).toEqual(['4 km']);
  expect(idsFound([far, ...near], { category: ['office_work'] })).toEqual(['4 km']);
});

it('only adds to the end of the list as the radius widens', () => {
  holds(
    fc.property(fc.uniqueArray(fc.nat(2500)), (tensOfMetres) => {
      const jobs = tensOfMetres.map((distance) => north(distance / 100));
      const near = idsFound(jobs, { radius: 5 });
      expect(idsFound(jobs.toReversed(), { radius: 20 }).slice(0, near.length)).toEqual(near);
    }),
  );
});

it('offers 15 dates and allows 31', () => {
  expect(datesIn(defaultDates('2027-01-08'))).toHaveLength(15);
  expect(objectToDates({ from: '2027-01-01', to: '2027-01-31' })).toBeNull();
  expect(objectToDates({ from: '2027-01-01', to: '2027-02-01' })).toMatchObject({ field: 'to' });
  expect(objectToDates({ from: '2027-01-02', to: '2027-01-01' })).toMatchObject({ field: 'to' });
});
