import { expect } from 'vitest';
import { KICHIJOJI, listedTitles, option, pickPlace } from '../harness/finding';
import { test } from '../harness/test';

const ALERTS = 'SELECT label, lat, radius, q, min_wage FROM job_alerts';

test('E30 an alert around a chosen place gives a notice, and opens as a search', async ({
  agency,
}) => {
  const phone = await agency.openPhone({ worker: await agency.addWorker() });
  await phone.button('Alert me to new jobs').click();
  await expect(phone.button('Save alert'), 'the position is never offered').toBeDisabled();
  await pickPlace(phone, 'kitijouji', 'Kichijoji Station');
  await option(phone, '¥1,400+').click();
  await phone.labelled('Keyword (optional)').fill('tasting');
  await phone.button('Save alert').click();
  await expect(phone.text('Alert saved')).toBeVisible();
  expect(await agency.sql(ALERTS)).toEqual([
    {
      label: 'Kichijoji Station',
      lat: expect.closeTo(KICHIJOJI.lat),
      radius: 5,
      q: 'tasting',
      min_wage: 1400,
    },
  ]);

  await agency.addJob({ title: 'Tea tasting', hourlyWage: 1300, ...KICHIJOJI });
  const match = await agency.addJob({ title: 'Coffee tasting', ...KICHIJOJI });
  await expect
    .poll(() => agency.sql('SELECT type, job_id FROM notices'), { timeout: 60_000 })
    .toEqual([{ type: 'job_alert', job_id: match.id }]);
  await phone.openTab('Notifications');
  await phone
    .button(/Coffee tasting/)
    .first()
    .click();
  await expect(phone.button('Apply')).toBeEnabled();

  await phone.button('Back').click();
  await phone.openTab('My page');
  await phone.button(/^Job alerts/).click();
  await phone.button('Show jobs').click();
  await expect.poll(() => listedTitles(phone)).toEqual(['Coffee tasting']);
  await expect(phone.labelled('Keyword')).toHaveValue('tasting');
});

test('E31 five alerts can follow the home area, and deleting one makes room', async ({
  agency,
}) => {
  const worker = await agency.addWorker({ homeLat: KICHIJOJI.lat, homeLng: KICHIJOJI.lng });
  const phone = await agency.openPhone({ worker });
  await phone.openTab('My page');
  await phone.button(/^Job alerts/).click();
  for (const radius of [1, 3, 5, 10, 20]) {
    await phone.button('New alert').click();
    await option(phone, `${radius} km`).click();
    await phone.button('Save alert').click();
    await expect(phone.text(`Home area · ${radius} km`)).toBeVisible();
  }
  await expect(phone.button('New alert')).toBeDisabled();

  await phone.button('Delete the alert for Home area · 3 km').click();
  await phone.button('Delete alert').click();

  await expect(phone.button('New alert')).toBeEnabled();
  expect(await agency.sql(`${ALERTS} ORDER BY radius`)).toMatchObject(
    [1, 5, 10, 20].map((radius) => ({ radius, lat: null })),
  );
});

test('E32 a notice about several jobs opens those jobs, however far ahead they are', async ({
  agency,
}) => {
  const worker = await agency.addWorker({ homeLat: KICHIJOJI.lat, homeLng: KICHIJOJI.lng });
  const phone = await agency.openPhone({ worker });
  await phone.button('Alert me to new jobs').click();
  await phone.button('Save alert').click();
  await expect(phone.text('Alert saved')).toBeVisible();

  await agency.addJob({ title: 'Tea tasting', status: 'closed', ...KICHIJOJI });
  await agency.addJob({ title: 'Usher', status: 'closed', workDate: '2027-04-01', ...KICHIJOJI });
  await agency.settled();
  await agency.sql("UPDATE job_postings SET status = 'open'");
  await expect
    .poll(() => agency.sql('SELECT type, job_id FROM notices'), { timeout: 60_000 })
    .toEqual([{ type: 'job_alert', job_id: null }]);

  const [{ id }] = await agency.sql('SELECT id FROM notices');
  await phone.restart({ launchedBy: { noticeId: id, type: 'job_alert', jobId: null } });
  await expect(phone.button(/^Tea tasting/)).toBeVisible();
  await phone.button(/^Usher/).click();
  await expect(phone.button('Apply')).toBeEnabled();
});
