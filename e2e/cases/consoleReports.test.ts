import { japanInstant } from '@hitohi/core/time/japan';
import { expect } from 'vitest';
import type { Agency } from '../harness/agency';
import { YESTERDAY } from '../harness/clock';
import { test } from '../harness/test';
import { addHire, addReport, openMyJob } from '../harness/workday';

const at = (time: string) => japanInstant(YESTERDAY, time).toISOString();

async function addWorked(agency: Agency, displayName: string, reported = {}) {
  const hire = await addHire(
    agency,
    { workDate: YESTERDAY },
    await agency.addWorker({ displayName }),
  );
  await addReport(agency, hire, { arrivedAt: at('08:50'), ...reported });
  return hire;
}

test('E180 the unflagged are approved at once, but not one that changed meanwhile', async ({
  agency,
}) => {
  const steady = await addWorked(agency, 'Mori Aoi');
  const changing = await addWorked(agency, 'Sato Ren', { comment: 'I hurt my wrist.' });
  await addWorked(agency, 'Ito Mio', { arrivedAt: at('09:08'), actualEnd: at('17:30') });
  const desk = await agency.openConsole({ path: '/reports' });
  await expect(desk.text('30 min over schedule')).toBeVisible();
  await expect(desk.text('8 min late')).toBeVisible();
  expect(await desk.accessibilityProblems()).toEqual([]);

  await desk.labelled('Select all').check();
  await desk.button('Approve all unflagged').click();
  await expect(desk.page.getByRole('dialog', { name: 'Approve 2 reports?' })).toContainText(
    /Sato Ren.*I hurt my wrist.*Mori Aoi/s,
  );
  await agency.sql(
    'UPDATE work_reports SET break_minutes = 0 WHERE application_id = ?',
    changing.id,
  );
  await desk.button('Approve').click();
  await expect(desk.page.getByRole('dialog', { name: '1 of 2 done' })).toContainText(
    /Sato Ren.*changed since you saw it/s,
  );
  await desk.button('OK').click();
  expect(
    await agency.sql('SELECT application_id FROM work_reports WHERE approved_at IS NOT NULL'),
  ).toEqual([{ application_id: steady.id }]);

  await expect(desk.text('1 selected')).toBeVisible();
  await desk.button('Approve selected').click();
  await expect(desk.page.getByRole('link', { name: 'Reports 1 waiting' })).toBeVisible();
  await expect(desk.page.locator('tbody')).toContainText(/Sato Ren.*Short break/s);
});

test('E181 an amendment keeps every version, and the worker sees its reason', async ({
  agency,
}) => {
  const { id, worker, job } = await addWorked(agency, 'Mori Aoi');
  const desk = await agency.openConsole({ path: `/reports/${id}` });
  await desk.button('Amend').click();
  await desk.labelled('End').fill('8:00');
  await desk.labelled('Reason').fill('The hall closed early.');
  await desk.button('Amend and approve').click();
  await expect(desk.text('The end must be later than the start.')).toBeVisible();

  await desk.labelled('End').fill('１６３０');
  await agency.sql('UPDATE work_reports SET break_minutes = 45');
  await desk.button('I have seen it').click();
  await expect(desk.text('6 h 30 min worked · ¥9,750')).toBeVisible();
  await desk.button('Amend and approve').click();
  await expect(desk.labelled('Versions')).toContainText(
    /17:00, break 45.*Another system.*16:30, break 60.*Hayashi Keiko.*closed early/s,
  );
  expect(await desk.accessibilityProblems()).toEqual([]);
  expect(await agency.sql('SELECT id FROM report_versions')).toHaveLength(2);

  const phone = await agency.openPhone({ worker });
  await openMyJob(phone, job);
  await expect(phone.text(/The hall closed early/)).toBeVisible();
});

test('E182 a report is filed for a worker who sent none', async ({ agency }) => {
  await addHire(agency, { workDate: YESTERDAY, startTime: '22:00', endTime: '06:00' });
  const desk = await agency.openConsole({ path: '/reports?group=unreported' });
  await desk.button('File report').click();
  await desk.labelled('Reason').fill('Hours confirmed by the site.');
  await desk.button('File and approve').click();
  await expect(desk.text(/^No report is missing/)).toBeVisible();

  await desk.page.getByRole('tab', { name: 'Approved' }).click();
  await expect(desk.text('Hours confirmed by the site.')).toBeVisible();
  expect(await agency.sql('SELECT approved_end FROM work_reports')).toEqual([
    { approved_end: japanInstant('2027-01-08', '06:00') },
  ]);
});

test('E183 a shift that nobody came to is flagged from its own report', async ({ agency }) => {
  const { id } = await addHire(agency, { workDate: YESTERDAY });
  const desk = await agency.openConsole({ path: `/reports/${id}?group=unreported` });
  await desk.button('Flag as no-show').click();
  await expect(desk.button('Undo no-show')).toBeVisible();
  await desk.button('Close').click();

  await expect(desk.text(/^No report is missing/)).toBeVisible();
  expect(await agency.sql('SELECT id FROM applications WHERE no_show_at IS NULL')).toEqual([]);
});
