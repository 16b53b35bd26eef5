import { workerApi } from '@hitohi/core/contract/worker';
import { distanceKm } from '@hitohi/core/rules/geo';
import { expect } from 'vitest';
import type { Agency } from '../harness/agency';
import { test } from '../harness/test';

const FIRST_POSITION = { lat: 35.693417, lng: 139.752839 };
const SECOND_POSITION = { lat: 35.664283, lng: 139.788461 };
const SITES = [
  { title: 'Seminar set-up', lat: 35.7, lng: 139.76 },
  { title: 'Concert usher', lat: 35.68, lng: 139.77 },
  { title: 'Stock count', lat: 35.67, lng: 139.78 },
];

/** How a number begins, both cut and rounded, so that a shortened copy is found too. */
const spellings = (value: number) => [value.toFixed(6).slice(0, -3), value.toFixed(3)];

const SECRETS = [FIRST_POSITION, SECOND_POSITION]
  .flatMap((point) => [point.lat, point.lng, ...SITES.map((site) => distanceKm(point, site))])
  .flatMap(spellings);

/** The seconds of a timestamp, such as `:35.693`, are not a latitude. */
function secretsIn(text: string) {
  const numbers = text.match(/(?<![\d.]|\d:)\d+\.\d+/g) ?? [];
  return numbers.filter((number) => SECRETS.some((secret) => number.startsWith(secret)));
}

async function dumpEveryTable(agency: Agency) {
  const tables = await agency.tableNames();
  return JSON.stringify(
    await Promise.all(tables.map((name) => agency.sql('SELECT * FROM ??', name))),
  );
}

test('E03 no log, table or device storage holds a position or a distance', async ({ agency }) => {
  for (const site of SITES) await agency.addJob(site);
  const worker = await agency.addWorker();
  const phone = await agency.openPhone({ worker, position: FIRST_POSITION });
  const nearest = phone.page.getByTestId('results').getByRole('button').first();
  await expect(nearest).toContainText('Seminar set-up');

  const searched = phone.page.waitForResponse(/\/jobs\?.*lat=35\.66/);
  await phone.restart({ position: SECOND_POSITION });
  await expect(nearest).toContainText('Stock count');
  const search = await searched;
  // The position and the distances do cross the wire, so this way of looking finds them.
  expect(secretsIn(search.url())).toHaveLength(2);
  expect(secretsIn(await search.text())).toHaveLength(SITES.length);
  expect(search.headers()['cache-control']).toBe('no-store');

  await nearest.click();
  await phone.button('Apply').click();
  await phone.page.getByRole('checkbox').click();
  await phone.button('Submit application').click();
  await expect(phone.text('Application sent')).toBeVisible();

  // A refusal is logged more fully than a success is.
  const { authorization } = await search.request().allHeaders();
  const refused = await Promise.all([
    fetch(search.url()),
    fetch(`${search.url()}&minWage=plenty`, { headers: { authorization } }),
    fetch(search.url().replace(workerApi.searchJobs.path, '/nowhere')),
  ]);
  expect(refused.map(({ status }) => status)).toEqual([401, 400, 404]);

  const storage = async () => JSON.stringify(await phone.readStorage());
  await expect.poll(storage).toContain('Concert usher');
  expect(await storage()).not.toMatch(/distance/i);
  expect(secretsIn(await storage())).toEqual([]);

  const logs = agency.server.logs.join('');
  expect(logs).toContain('"route":"/jobs"');
  expect(secretsIn(logs)).toEqual([]);

  const dump = await dumpEveryTable(agency);
  expect(dump).toContain('Concert usher');
  expect(secretsIn(dump)).toEqual([]);
});
