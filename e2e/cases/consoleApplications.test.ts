import { expect } from 'vitest';
import type { Agency } from '../harness/agency';
import { test } from '../harness/test';

async function standings(agency: Agency) {
  const rows = await agency.sql(
    'SELECT display_name, status FROM applications JOIN workers ON workers.id = worker_id',
  );
  return Object.fromEntries(rows.map(Object.values));
}

test('E160 the queue is soonest first, and a bulk hire says what happened to each row', async ({
  agency,
}) => {
  const later = await agency.addJob({ title: 'Stock count', workDate: '2027-01-12' });
  const sooner = await agency.addJob({ slotsTotal: 1 });
  await agency.addApplication(
    await agency.addWorker({ displayName: 'Nguyen Linh', hoursCap: 6 }),
    later,
  );
  await agency.addApplication(await agency.addWorker(), sooner, { message: 'I know this hall.' });
  await agency.addApplication(await agency.addWorker({ displayName: 'Abe Sora' }), sooner);
  const desk = await agency.openConsole({ path: '/applications' });
  const tab = desk.page.getByRole('link', { name: 'Applications' });

  await expect(desk.page.getByRole('table')).toContainText(
    /Mori Aoi.*I know this hall.*Abe Sora.*Nguyen Linh.*Over 6 h limit/s,
  );
  await expect(tab).toContainText('3');
  expect(await desk.accessibilityProblems()).toEqual([]);

  await desk.labelled('Select all').check();
  await desk.button('Hire').last().click();
  await expect(desk.page.getByRole('dialog', { name: '1 of 3 done' })).toContainText(
    /Abe Sora.*Every slot is filled.*Nguyen Linh.*limit of 6 hours.*Mori Aoi.*Done/s,
  );
  await desk.button('OK').click();

  await desk.button('Reject the rest').click();
  await desk.page.getByRole('dialog').getByRole('button', { name: 'Reject the rest' }).click();
  await expect(tab).toContainText('1');
  await desk.button('Reject').first().click();
  await desk.page.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();
  await expect(desk.text(/^Nobody is waiting/)).toBeVisible();
  await expect(desk.page.locator('[role=tabpanel]:focus')).toBeVisible();
  expect(await standings(agency)).toEqual({
    'Mori Aoi': 'hired',
    'Abe Sora': 'rejected',
    'Nguyen Linh': 'rejected',
  });
});

test('E161 a hire is cancelled, and a worker who phoned in is assigned by keyboard', async ({
  agency,
}) => {
  const job = await agency.addJob({ slotsTotal: 1 });
  await agency.addApplication(await agency.addWorker(), job, { status: 'hired' });
  await agency.addWorker({ displayName: 'Sato Ren', phone: '+819000000104' });
  const desk = await agency.openConsole({ path: `/postings/${job.id}` });

  await desk.button('Cancel hire').click();
  await desk.labelled('Reason').fill('Fever');
  await desk.button('Cancel hire').click();

  await desk.button('Assign worker').click();
  await expect(desk.button(/^Mori Aoi/)).toBeVisible();
  await desk.page.keyboard.type('090-0000-0104');
  await expect(desk.button(/^Mori Aoi/)).toBeHidden();
  await desk.page.keyboard.press('ArrowDown');
  await desk.page.keyboard.press('Enter');
  await desk.button('Assign').press('Enter');

  await expect(desk.page.getByRole('row', { name: 'Sato Ren' })).toContainText('Hired');
  expect(await standings(agency)).toEqual({
    'Mori Aoi': 'cancelled_by_agency',
    'Sato Ren': 'hired',
  });
  expect(await agency.sql('SELECT status, slots_filled FROM job_postings')).toEqual([
    { status: 'full', slots_filled: 1 },
  ]);
});
