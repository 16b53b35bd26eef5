import { expect } from 'vitest';
import { TODAY, TOMORROW, YESTERDAY } from '../harness/clock';
import { kmAway, listedTitles, option, pickPlace, resultRows, wagePins } from '../harness/finding';
import { test } from '../harness/test';

/** What MySQL itself finds within 5 km of the phone, nearest first. */
async function storedTitles(agency, condition = 'TRUE') {
  const { lat, lng } = kmAway(0);
  const rows = await agency.sql(
    `SELECT title, ST_Distance_Sphere(POINT(lng, lat), POINT(?, ?)) AS metres FROM job_postings
     WHERE status = 'open' AND ${condition} HAVING metres <= 5000 ORDER BY metres`,
    lng,
    lat,
  );
  return rows.map(({ title }) => title);
}

test('Check 2: nearby search shows two of three postings, nearest first', async ({ agency }) => {
  for (const km of [4, 8, 1]) await agency.addJob({ title: `Job at ${km} km`, ...kmAway(km) });
  const phone = await agency.openPhone({ worker: await agency.addWorker() });

  await phone.button('Radius: 5 km').click();
  await option(phone, '10 km').click();
  await expect(phone.text('3 jobs within 10 km')).toBeVisible();
  await phone.button('Radius: 10 km').click();
  await option(phone, '5 km').click();

  await expect.poll(() => listedTitles(phone)).toEqual(['Job at 1 km', 'Job at 4 km']);
  await expect(wagePins(phone)).toHaveCount(2);
  await expect(resultRows(phone, 'Job at 4 km')).toContainText(
    /¥1,500\/h\s+Sat 9 Jan · 09:00–17:00\s+Event staff · 4\.0 km/,
  );
  expect(await storedTitles(agency)).toEqual(await listedTitles(phone));

  await phone.button(/^Job at 4 km, ¥1,500/).click();
  await expect(phone.text('Site · 4.0 km')).toBeVisible();
});

test('Check 3: a date and the keyword "office" leave only the office posting', async ({
  agency,
}) => {
  await agency.addJob({ title: 'Event reception' });
  await agency.addJob({ title: 'Office filing', ...kmAway(1) });
  await agency.addJob({ title: 'Office move', ...kmAway(2), workDate: '2027-01-12' });
  const phone = await agency.openPhone({ worker: await agency.addWorker() });

  await phone.button('Dates: 8–22 Jan').click();
  await phone.page.getByTestId(`day-${TOMORROW}`).click();
  await phone.button('Search 9 Jan').click();
  await expect.poll(() => listedTitles(phone)).toEqual(['Event reception', 'Office filing']);

  await phone.labelled('Keyword').fill('office');
  await expect.poll(() => listedTitles(phone)).toEqual(['Office filing']);
  const hasKeyword = "LOWER(CONCAT_WS(' ', title, site_name, description)) LIKE '%office%'";
  expect(await storedTitles(agency, `work_date = '${TOMORROW}' AND ${hasKeyword}`)).toEqual([
    'Office filing',
  ]);

  await phone.labelled('Keyword').fill('x'.repeat(51));
  await expect(phone.text('Use at most 50 characters.')).toBeVisible();
  await phone.labelled('Keyword').fill('warehouse');
  await expect(phone.text('No jobs match. Widen the radius or dates.')).toBeVisible();
});

test('E20 dates leave out the past, stop at 31 and roll on at midnight', async ({ agency }) => {
  const phone = await agency.openPhone({ worker: await agency.addWorker() });
  const day = (date: string) => phone.page.getByTestId(`day-${date}`);

  await phone.button('Dates: 8–22 Jan').click();
  await expect(day(YESTERDAY)).toBeDisabled();
  await day(TODAY).click();
  await phone.button('Next month').click();
  await day('2027-02-08').click();
  await expect(phone.text('Choose at most 31 days.')).toBeVisible();
  await expect(phone.button('Search 8 Jan–8 Feb')).toBeDisabled();
  await phone.button('Close').click();

  await agency.clock.moveTo('00:00', TOMORROW);
  await expect(phone.button('Dates: 9–23 Jan')).toBeVisible();
});

test('E21 filters narrow by calendar, wage and category', async ({ agency }) => {
  const worker = await agency.addWorker();
  const applied = await agency.addJob({ title: 'Reception' });
  await agency.addApplication(worker, applied);
  await agency.addJob({ title: 'Cloakroom', ...kmAway(1) });
  const later = { workDate: '2027-01-12', hourlyWage: 1700 };
  await agency.addJob({ ...later, title: 'Usher', ...kmAway(2) });
  await agency.addJob({ ...later, title: 'Data entry', category: 'office_work', ...kmAway(3) });
  const phone = await agency.openPhone({ worker });

  await phone.button('Show list').click();
  await expect(resultRows(phone, 'Reception')).toContainText('Applied');
  await expect(resultRows(phone, 'Cloakroom')).toContainText('Clashes with your job');
  expect(await phone.accessibilityProblems()).toEqual([]);

  await phone.button('Filters').click();
  await phone.labelled('Fits my calendar').click();
  await expect(phone.button('Show 3 jobs')).toBeVisible();
  await option(phone, '¥1,700+').click();
  await expect(phone.button('Show 2 jobs')).toBeVisible();
  await phone.labelled('Office work').click();
  await phone.button('Show 1 job').click();

  await expect.poll(() => listedTitles(phone)).toEqual(['Data entry']);
  expect(await storedTitles(agency, "hourly_wage >= 1700 AND category = 'office_work'")).toEqual([
    'Data entry',
  ]);
});

test('E22 panning offers "Search this area", and the list can move the search too', async ({
  agency,
}) => {
  await agency.addJob({ title: 'Here' });
  await agency.addJob({ title: 'Up north', ...kmAway(8) });
  const phone = await agency.openPhone({ worker: await agency.addWorker() });
  await expect(wagePins(phone)).toHaveCount(1);
  await expect(phone.button('Search this area')).toBeHidden();

  const map = phone.labelled('Map of jobs');
  await map.dragTo(map, {
    sourcePosition: { x: 30, y: 70 },
    targetPosition: { x: 30, y: 300 },
    steps: 5,
  });
  await phone.button('Search this area').click();

  await expect.poll(() => listedTitles(phone)).toEqual(['Up north']);
  await expect(phone.text(/^Near .+ · Nearest first$/)).toBeVisible();
  expect(await agency.sql('SELECT home_lat FROM workers')).toEqual([{ home_lat: null }]);

  await option(phone, 'Current location').click();
  await expect.poll(() => listedTitles(phone)).toEqual(['Here']);

  await phone.button('Show list').click();
  await phone.button('Search for a place').click();
  await pickPlace(phone, 'kichijoji', 'Kichijoji');
  await expect(phone.text('0 jobs within 5 km')).toBeVisible();
});

test('E23 postings come and go live, a cluster zooms in, and one spot opens as a list', async ({
  agency,
}) => {
  const morning = await agency.addJob({ title: 'Morning', ...kmAway(2) });
  const phone = await agency.openPhone({ worker: await agency.addWorker() });
  await expect(wagePins(phone)).toHaveCount(1);

  await agency.addJob({ title: 'Evening', startTime: '13:00', ...kmAway(2) });
  await agency.addJob({ title: 'Down the road', ...kmAway(2.5) });
  await phone.button('3 jobs here').click();
  await phone.button('2 jobs here, ¥1,500').click();
  await expect(phone.page.getByRole('dialog').first()).toContainText(/Morning[^]+Evening/);
  await phone.button('Close').click();

  await agency.sql('UPDATE job_postings SET slots_filled = slots_total WHERE id = ?', morning.id);
  await expect.poll(() => listedTitles(phone)).toEqual(['Evening', 'Down the road']);
  await expect.poll(() => storedTitles(agency)).toEqual(['Evening', 'Down the road']);
});

test('E24 the list says that it was cut at 200, and refills when one leaves', async ({
  agency,
}) => {
  const [first] = await Promise.all(
    Array.from({ length: 201 }, (_, index) => agency.addJob(kmAway(index / 50))),
  );
  const phone = await agency.openPhone({ worker: await agency.addWorker() });
  await expect(phone.text('Nearest 200 jobs')).toBeVisible();

  await agency.sql("UPDATE job_postings SET status = 'closed' WHERE id = ?", first.id);
  await expect(phone.text('200 jobs within 5 km')).toBeVisible();
  expect(await storedTitles(agency)).toHaveLength(200);
});

test('E25 a slow old search never replaces a newer one', async ({ agency }) => {
  await agency.addJob({ title: 'Office filing' });
  await agency.addJob({ title: 'Parcel sorting' });
  const phone = await agency.openPhone({ worker: await agency.addWorker() });
  const held = new Promise((hold) => void phone.page.route(/q=office/, hold));

  await phone.labelled('Keyword').fill('office');
  const slowSearch = await held;
  await phone.labelled('Keyword').fill('parcel');
  await expect.poll(() => listedTitles(phone)).toEqual(['Parcel sorting']);
  await slowSearch.continue();
  await (await slowSearch.request().response()).finished();

  await phone.button('Show list').click();
  await expect(phone.button('Show map')).toBeVisible();
  expect(await listedTitles(phone)).toEqual(await storedTitles(agency, "title LIKE 'Parcel%'"));
});

test('E26 postings open from a cold start offline, and keep no position', async ({ agency }) => {
  await agency.addJob({ title: 'Cloakroom', lat: 35.69, lng: 139.77 });
  const position = { lat: 35.684321, lng: 139.761234 };
  const phone = await agency.openPhone({ worker: await agency.addWorker(), position });
  await resultRows(phone, 'Cloakroom').click();
  await expect(phone.button('Apply')).toBeEnabled();

  await phone.setSignal('offline');
  await phone.restart();
  await resultRows(phone, 'Cloakroom').click();

  await expect(phone.text('Dark suit, flat shoes')).toBeVisible();
  await expect(phone.text('You need a connection to apply.')).toBeVisible();
  await expect(phone.button('Apply')).toBeDisabled();
  expect(JSON.stringify(await phone.readStorage())).not.toMatch(/35\.684|139\.761|distance/);
  expect(await agency.sql('SELECT id FROM applications')).toEqual([]);
});
