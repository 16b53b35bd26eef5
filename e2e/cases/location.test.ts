import { expect } from 'vitest';
import { KICHIJOJI, listedTitles, option, pickPlace, wagePins } from '../harness/finding';
import { test } from '../harness/test';

const HOME = 'SELECT home_lat, home_lng, home_label FROM workers';
const NO_HOME = [{ home_lat: null, home_lng: null, home_label: null }];
const AT_HOME = { homeLat: KICHIJOJI.lat, homeLng: KICHIJOJI.lng, homeLabel: 'Kichijoji Station' };

test.beforeEach(async ({ agency }) => {
  await agency.addJob({ title: 'In Marunouchi' });
  await agency.addJob({ title: 'In Kichijoji', ...KICHIJOJI });
});

test('Check 4: with location denied, place search shows and a home area centres the results', async ({
  agency,
}) => {
  const worker = await agency.addWorker();
  const phone = await agency.openPhone({ worker, location: 'denied', prompted: false });
  await expect(phone.text(/never saved/)).toBeVisible();
  await phone.button('Allow location').click();
  await expect(phone.labelled('Station or town')).toBeVisible();

  await option(phone, 'Home area').click();
  await expect(phone.button('Save home area')).toBeDisabled();
  await pickPlace(phone, 'きちじょ', 'Kichijoji Station');
  await phone.button('Save home area').click();

  await expect.poll(() => listedTitles(phone)).toEqual(['In Kichijoji']);
  await expect(wagePins(phone)).toBeVisible();
  await expect(option(phone, 'Home area')).toBeChecked();
  expect(await agency.sql(HOME)).toEqual([
    {
      home_lat: expect.closeTo(KICHIJOJI.lat),
      home_lng: expect.closeTo(KICHIJOJI.lng),
      home_label: 'Kichijoji Station',
    },
  ]);
});

test('E27 a place can be searched around without saving it, and location allowed later', async ({
  agency,
}) => {
  const phone = await agency.openPhone({ worker: await agency.addWorker(), prompted: false });
  await phone.button('Not now').click();
  await pickPlace(phone, '吉祥寺駅', 'Kichijoji Station');
  await expect.poll(() => listedTitles(phone)).toEqual(['In Kichijoji']);

  await option(phone, 'Current location').click();
  await expect.poll(() => listedTitles(phone)).toEqual(['In Marunouchi']);
  expect(await agency.sql(HOME)).toEqual(NO_HOME);
});

test('E28 the list names the centre in use, and says why it is not the exact position', async ({
  agency,
}) => {
  const phone = await agency.openPhone({
    worker: await agency.addWorker(AT_HOME),
    location: 'approximate',
  });
  await expect(phone.text(/^Your location is approximate/)).toBeVisible();
  await expect(phone.text('Current location · Nearest first')).toBeVisible();

  for (const [location, reason] of [
    ['services_off', 'Location services are off on this phone.'],
    ['timeout', 'Your location could not be found.'],
  ]) {
    await phone.restart({ location });
    await expect(phone.text(`${reason} Showing your home area.`)).toBeVisible();
    await expect(phone.text('Kichijoji Station · Nearest first')).toBeVisible();
    await expect.poll(() => listedTitles(phone)).toEqual(['In Kichijoji']);
  }
});

test('E29 the home area can be moved on the map, and deleted', async ({ agency }) => {
  const phone = await agency.openPhone({ worker: await agency.addWorker(AT_HOME) });
  await phone.openTab('My page');
  await phone.button(/^Home area/).click();
  await phone.labelled('Map for choosing your home area').click({ position: { x: 60, y: 325 } });
  await phone.button('Save home area').click();

  await phone.button(/^Home area Near Mitaka Station/).click();
  expect(await agency.sql(HOME)).toMatchObject([{ home_label: 'Near Mitaka Station' }]);
  await phone.button('Delete').click();
  await phone.button('Delete home area').click();

  await expect(phone.text('Not set')).toBeVisible();
  expect(await agency.sql(HOME)).toEqual(NO_HOME);
});
