import { expect } from 'vitest';
import type { Screen } from '../harness/screen';
import { test } from '../harness/test';

async function fillIn(desk: Screen, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await desk.labelled(label).fill(value);
}

test('E140 a night shift is published at a site made on the way', async ({ agency }) => {
  const desk = await agency.openConsole({ path: '/postings' });
  await desk.button('New posting').click();
  await fillIn(desk, {
    Title: 'Night sorting',
    'Work date': '2027-01-08',
    'Start time': '22',
    'End time': '30:00',
    'Hourly wage': '1100',
  });
  await desk.button('Publish').click();
  await expect(desk.text('Choose a site, or add a new one.')).toBeVisible();

  await desk.button('New site').click();
  await fillIn(desk, {
    'Site name': 'Kyobashi Depot',
    'Coordinates or map link': 'https://www.google.com/maps/@35.675,139.77,17z',
  });
  await desk.button('Add site').click();
  await expect(desk.text('Fri 8 Jan 22:00–06:00 (+1) · 7 h')).toBeVisible();
  await desk.button('Publish').click();
  await expect(desk.text('The agency’s minimum wage is ¥1,226.')).toBeVisible();
  expect(await desk.accessibilityProblems()).toEqual([]);

  await desk.labelled('Hourly wage').fill('１，３００円');
  await expect(desk.text('¥9,100')).toBeVisible();
  await desk.button('Publish').click();
  await expect(desk.page.getByRole('heading', { name: 'Night sorting' })).toBeVisible();
  expect(
    await agency.sql('SELECT end_time, hourly_wage, site_name, lat FROM job_postings'),
  ).toEqual([
    { end_time: '06:00:00', hourly_wage: 1300, site_name: 'Kyobashi Depot', lat: 35.675 },
  ]);
});

test('E141 an edit says who will be told, and then who has not acknowledged it', async ({
  agency,
}) => {
  const job = await agency.addJob();
  await agency.addApplication(await agency.addWorker(), job, { status: 'hired' });
  const changes = () => agency.sql("SELECT id FROM notices WHERE type = 'job_changed'");
  const desk = await agency.openConsole({ path: `/postings/${job.id}?tab=terms` });
  await expect(desk.text('Everyone hired has seen these terms.')).toBeVisible();

  await desk.button('Edit').click();
  await desk.labelled('Start time').fill('10:00');
  await desk.button('Save').click();
  await expect(desk.page.getByRole('dialog')).toContainText(/1 worker will be told.*Mori Aoi/s);
  await desk.button('Back').click();
  expect(await changes()).toHaveLength(0);

  await desk.button('Save').click();
  await desk.button('Save and tell').click();
  await expect(desk.page.getByRole('table', { name: 'Not yet acknowledged' })).toContainText(
    /Mori Aoi.*10:00–17:00/s,
  );
  expect(await changes()).toHaveLength(1);
});

test('E142 an edit that would overlap a worker’s jobs stops and names them', async ({ agency }) => {
  const worker = await agency.addWorker();
  const first = await agency.addJob({ title: 'Stock count', endTime: '12:00' });
  const second = await agency.addJob({ startTime: '13:00' });
  for (const job of [first, second]) await agency.addApplication(worker, job, { status: 'hired' });
  const desk = await agency.openConsole({ path: `/postings/${second.id}` });

  await desk.button('Edit').click();
  await desk.labelled('Start time').fill('11:00');
  await desk.button('Save').click();
  await expect(desk.page.getByRole('alert')).toContainText(/Mori Aoi.*Stock count/);
  expect(await agency.sql('SELECT DISTINCT type FROM notices')).toEqual([{ type: 'hired' }]);
});

test('E143 a stale edit keeps what was typed, and a second save keeps both changes', async ({
  agency,
}) => {
  const job = await agency.addJob({ hourlyWage: 1000 });
  const desk = await agency.openConsole({ path: `/postings/${job.id}` });
  await desk.button('Edit').click();
  await desk.labelled('Title').fill('Cloakroom');
  await agency.sql("UPDATE job_postings SET bring = 'Gloves'");

  await desk.button('Save').click();
  await expect(desk.text(/^Someone else changed this posting/)).toBeVisible();
  await expect(desk.text(/Photo ID, pen → Gloves/)).toBeVisible();
  await expect(desk.labelled('Title')).toHaveValue('Cloakroom');

  await desk.button('Save').click();
  await expect(desk.page.getByRole('heading', { name: 'Cloakroom' })).toBeVisible();
  expect(await agency.sql('SELECT title, bring FROM job_postings')).toEqual([
    { title: 'Cloakroom', bring: 'Gloves' },
  ]);
});

test('E144 pre-work details are sent, and their reading shows without a reload', async ({
  agency,
}) => {
  const job = await agency.addJob();
  await agency.addApplication(await agency.addWorker(), job, { status: 'hired' });
  const desk = await agency.openConsole({ path: `/postings/${job.id}?tab=details` });

  await desk.button('Write details').click();
  await desk.labelled('Message').fill('Use gate 2.');
  await desk.button('Send').click();
  await desk.button('Save and tell').click();
  await expect(desk.text('Read by 0 of 1')).toBeVisible();

  await agency.sql("UPDATE notices SET read_at = created_at WHERE body LIKE '%Use gate 2.'");
  await expect(desk.text('Read by 1 of 1')).toBeVisible();
});

test('E145 a posting is copied, closed, reopened and cancelled, and its history says so', async ({
  agency,
}) => {
  const job = await agency.addJob();
  await agency.addApplication(await agency.addWorker(), job);
  const desk = await agency.openConsole({ path: `/postings/${job.id}` });

  await desk.button('Copy to dates').click();
  for (const name of ['Sat 16 Jan', 'Mon 1 Feb']) await desk.button(name).click();
  expect(await desk.accessibilityProblems()).toEqual([]);
  for (const name of ['Publish 2 copies', 'Close now', 'Reopen']) await desk.button(name).click();
  await expect(desk.button('Close now')).toBeVisible();
  await desk.button('Cancel job').click();
  await expect(desk.text('1 worker will be told')).toBeVisible();
  await desk.labelled('Reason').fill('Typhoon');
  await desk.button('Cancel job').click();

  await desk.text('History').click();
  await expect(desk.page.getByRole('tabpanel')).toContainText(
    /Cancelled.*Typhoon.*Reopened.*Closed/s,
  );
  expect(await agency.sql('SELECT body FROM notices')).toEqual([
    { body: expect.stringContaining('Reason: Typhoon') },
  ]);

  await desk.labelled('Show').selectOption('Open');
  await desk.page.waitForURL(/group=open/);
  await desk.page.reload();
  await expect(desk.labelled('Postings').getByRole('listitem')).toHaveCount(2);
});

test('E146 an over-hire and nonsense from plain SQL are shown, and can be corrected', async ({
  agency,
}) => {
  const job = await agency.addJob({ slotsTotal: 1 });
  for (const displayName of ['Kato Yui', 'Ito Mio']) {
    await agency.addApplication(await agency.addWorker({ displayName }), job, { status: 'hired' });
  }
  await agency.sql("UPDATE job_postings SET work_date = '9999-01-01', end_time = '99:00'");
  const desk = await agency.openConsole({ path: `/postings/${job.id}` });
  await expect(desk.text(/^2 are hired, but the job takes 1/)).toBeVisible();
  await expect(desk.text(/impossible value in “Work date”/)).toBeVisible();

  await desk.text('Terms').click();
  await desk.button('Edit').click();
  await fillIn(desk, { 'Work date': '2027-01-09', 'End time': '17:00', Slots: '2' });
  await desk.button('Save').click();
  await expect(desk.button('Copy to dates')).toBeVisible();
  await expect(desk.page.getByRole('alert')).toHaveCount(0);
  expect(await agency.sql('SELECT status FROM job_postings')).toEqual([{ status: 'full' }]);
});

test('E147 an impossible count of filled slots is corrected', async ({ agency }) => {
  const job = await agency.addJob({ slotsTotal: 3 });
  await agency.addApplication(await agency.addWorker(), job, { status: 'hired' });
  await agency.sql('UPDATE job_postings SET slots_filled = -2');
  const desk = await agency.openConsole({ path: `/postings/${job.id}?date=2027-02-30` });

  await desk.button('Correct the count').click();
  await desk.labelled('Hired outside the app').fill('1');
  await desk.button('Save').click();
  await expect(desk.labelled('Postings')).toContainText('2/3 filled');
  await expect(desk.page.getByRole('alert')).toHaveCount(0);
  expect(await agency.sql('SELECT slots_filled FROM job_postings')).toEqual([{ slots_filled: 2 }]);
});

test('E148 choosing a site replaces the old site’s details, but nothing that was typed', async ({
  agency,
}) => {
  const job = await agency.addJob({ siteContact: 'Mr Sakamoto', bring: 'Gloves\nPen' });
  const site = { id: 'bay', name_key: 'bay', site_name: 'Bay Hall', lat: 35.6, lng: 139.7 };
  await agency.sql('INSERT INTO sites SET ?', { ...site, meeting_point: 'Lobby' });
  const desk = await agency.openConsole({ path: `/postings/${job.id}` });

  await desk.button('Edit').click();
  await expect(desk.labelled('Items to bring')).toHaveValue('Gloves\nPen');
  await desk.labelled('Meeting point').fill('Loading bay');
  for (const name of ['Change', /^Bay Hall/, 'Save']) await desk.button(name).click();
  await expect(desk.text('Saved.')).toBeVisible();
  expect(await agency.sql('SELECT lat, meeting_point, site_contact FROM job_postings')).toEqual([
    { lat: 35.6, meeting_point: 'Loading bay', site_contact: '' },
  ]);
});

test('E150 a site is pinned by a station and a click, after a short link and a swap', async ({
  agency,
}) => {
  const desk = await agency.openConsole({ path: '/sites' });
  const position = desk.labelled('Coordinates or map link');
  await desk.button('New site').click();
  await desk.labelled('Site name').fill('Umeda Hall');

  await position.fill('https://maps.app.goo.gl/AbCd123');
  await desk.button('Add site').click();
  await expect(desk.text(/^This link holds no coordinates/)).toBeVisible();
  await position.fill('139.77, 35.675');
  await desk.button('Swap latitude and longitude').click();
  await expect(position).toHaveValue('35.675, 139.77');

  await desk.labelled('Station or town').fill('うめだ');
  await desk
    .button(/^Umeda Station/)
    .first()
    .click();
  await expect(desk.text(/^At .* Station$/)).toBeVisible();
  const [stationLat] = (await position.inputValue()).split(',').map(Number);
  await desk.labelled('Map of the site').click({ position: { x: 200, y: 100 } });
  expect(await desk.accessibilityProblems()).toEqual([]);
  await desk.button('Add site').click();

  await expect(desk.page.getByRole('heading', { name: 'Umeda Hall' })).toBeVisible();
  const [{ lat }] = await agency.sql('SELECT lat FROM sites');
  expect(lat).toBeGreaterThan(stationLat);
  expect(lat).toBeCloseTo(stationLat, 1);
});

test('E151 a corrected pin reaches the site’s upcoming postings only when asked', async ({
  agency,
}) => {
  const job = await agency.addJob();
  await agency.addJob({ workDate: '2027-01-05' });
  await agency.addApplication(await agency.addWorker(), job, { status: 'hired' });
  const { siteName, lat, lng } = job;
  await agency.sql('INSERT INTO sites SET ?', {
    id: 'hall',
    name_key: 'hall',
    site_name: siteName,
    lat,
    lng,
  });
  const pins = () => agency.sql('SELECT lat FROM job_postings ORDER BY work_date');
  const desk = await agency.openConsole({ path: '/sites/hall' });

  await desk.button('Edit').click();
  await desk.labelled('Coordinates or map link').fill(`35°40'30"N 139°46'12"E`);
  await desk.button('Save').click();
  await desk.button('Update postings').click();
  await expect(desk.text('1 worker will be told')).toBeVisible();
  expect(await pins()).toEqual([{ lat }, { lat }]);

  await desk.button('Update postings').click();
  await desk.button('Remove').click();
  await desk.page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(desk.text(/^Add the first place/)).toBeVisible();
  expect(await pins()).toEqual([{ lat }, { lat: 35.675 }]);
  expect(await agency.sql("SELECT id FROM notices WHERE type = 'job_changed'")).toHaveLength(1);
});
