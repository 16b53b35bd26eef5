import { workerApi } from '@hitohi/core/contract/worker';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { type SignedIn, startTestServer, type TestServer } from '../__fixtures__/testServer';
import { insertJob, TOKYO_STATION } from '../db/__fixtures__/rows';

let server: TestServer;
let aoi: SignedIn;

const north = (km: number) => TOKYO_STATION.lat + km / 111.195;
const get = (query: string) =>
  fetch(`${server.url}/jobs?${query}`, { headers: { Authorization: `Bearer ${aoi.token}` } });

async function idsFound(search: object = {}) {
  const { jobs } = await aoi.call(workerApi.searchJobs, { ...TOKYO_STATION, ...search });
  return jobs.map((job) => job.id);
}

beforeAll(async () => {
  server = await startTestServer();
  aoi = await server.signIn();
  const workDate = '2027-01-09';
  for (const job of [
    { id: 'day-15', workDate: '2027-01-22', lat: north(4.5) },
    { id: 'day-16', workDate: '2027-01-23' },
    { id: '8km', workDate, lat: north(8) },
    { id: '4km', workDate, lat: north(4), title: 'オフィス受付', category: 'office_work' },
    { id: '1km', workDate, lat: north(1), hourlyWage: 1800, preWorkDetails: 'Door code 4821' },
  ] as const) {
    await insertJob(server.db, job);
  }
});
afterAll(() => server.stop());

it('lists 5 km and 15 dates unless told otherwise, nearest first', async () => {
  await expect.poll(idsFound).toEqual(['1km', '4km', 'day-15']);
});

it.each([
  [{ radius: 10, to: '2027-01-09' }, ['1km', '4km', '8km']],
  [{ from: '2027-01-23' }, ['day-16']],
  [{ q: ' ｵﾌｨｽ　GREET ' }, ['4km']],
  [{ q: '%' }, []],
  [{ q: '4821' }, []],
  [{ category: 'office_work,other' }, ['4km']],
  [{ minWage: '１，８００' }, ['1km']],
])('narrows by %o', async (search, ids) => {
  await expect.poll(() => idsFound(search)).toEqual(ids);
});

it.each([
  ['lng=139', 'lat'],
  ['lat=139&lng=35', 'lat'],
  ['lat=35&lng=139&radius=2', 'radius'],
  ['lat=35&lng=139&from=2027-02-30', 'from'],
  ['lat=35&lng=139&from=2027-01-09&to=2027-01-08', 'to'],
  ['lat=35&lng=139&from=2027-01-08&to=2027-02-08', 'to'],
  [`lat=35&lng=139&q=${'a'.repeat(51)}`, 'q'],
])('refuses %s, naming %s', async (query, field) => {
  const response = await get(query);
  expect(response.status).toBe(400);
  expect(Object.keys((await response.json()).error.fields)).toEqual([field]);
});

it('lets no cache and no log keep the position', async () => {
  const response = await get('lat=35.687654&lng=139.761234');
  expect(response.headers.get('Cache-Control')).toBe('no-store');
  expect(response.headers.get('Content-Type')).toBe('application/json; charset=utf-8');
  await response.json();
  expect(server.logs.join()).not.toMatch(/35\.687|139\.761/);
});
