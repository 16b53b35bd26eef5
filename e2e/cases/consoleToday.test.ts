import { expect } from 'vitest';
import { TOMORROW } from '../harness/clock';
import { test } from '../harness/test';
import { addHire, openMyJob } from '../harness/workday';

test('E170 the board follows a phone’s taps, in Japan time and by the true clock', async ({
  agency,
}) => {
  const { worker, job } = await addHire(
    agency,
    {},
    await agency.addWorker({ phone: '+819012345678' }),
  );
  const desk = await agency.openConsole({ timeZone: 'America/Los_Angeles' });
  const row = desk.page.getByRole('row', { name: 'Mori Aoi' });
  await expect(row).toContainText('Not confirmed yet');
  expect(await row.getByText('090-1234-5678').getAttribute('href')).toBe('tel:+819012345678');

  const phone = await agency.openPhone({
    worker,
    timeZone: 'Asia/Bangkok',
    clockErrorMinutes: -20,
  });
  await openMyJob(phone, job);
  await phone.button("I'm coming").click();
  await expect(row).toContainText('Confirmed');

  await agency.clock.moveTo('09:10');
  await expect(row).toContainText('No report received · 10 min');
  expect(await desk.accessibilityProblems()).toEqual([]);

  await agency.clock.moveTo('09:10');
  await phone.button('Arrived').click();
  await expect(row).toContainText(/Arrived 09:10.*Wrong phone clock/s);
  await phone.button('Started break').click();
  await expect(row).toContainText('On break since');
  expect(await agency.sql('SELECT report_state FROM applications')).toEqual([
    { report_state: 'on_break' },
  ]);
});

test('E171 a silent worker is flagged, replaced from standby, and cleared', async ({ agency }) => {
  const { id, job } = await addHire(agency, { slotsTotal: 1 });
  await agency.addApplication(
    await agency.addWorker({ displayName: 'Abe Sora', suspended: true }),
    job,
  );
  await agency.addApplication(await agency.addWorker({ displayName: 'Kato Yui' }), job);
  await agency.clock.moveTo('09:20');
  const desk = await agency.openConsole();

  await desk.button('More for Mori Aoi').click();
  await desk.text('Flag as no-show').click();
  await expect(desk.page.getByRole('row', { name: 'Mori Aoi' })).toContainText('No-show');

  await desk.button('Replace from standby (2)').click();
  await expect(desk.page.getByRole('radio', { name: 'suspended' })).toBeDisabled();
  await desk.page.getByRole('radio', { name: 'Kato Yui' }).check();
  expect(await desk.accessibilityProblems()).toEqual([]);
  await desk.button('Replace').click();
  await expect(desk.page.getByRole('row', { name: 'Kato Yui' })).toBeVisible();

  await desk.page.goto(`${agency.server.url}/console/reports/${id}`);
  await desk.button('Undo no-show').click();
  await expect(desk.text('Flagged as no-show')).toBeHidden();
  expect(
    await agency.sql('SELECT status FROM applications WHERE no_show_at IS NULL ORDER BY id'),
  ).toEqual(['cancelled_by_agency', 'pending', 'hired'].map((status) => ({ status })));
});

test('E172 another day’s unacknowledged changes are found by filters in the address', async ({
  agency,
}) => {
  const { job } = await addHire(agency, { workDate: TOMORROW });
  await addHire(
    agency,
    { workDate: TOMORROW },
    await agency.addWorker({ displayName: 'Sato Ren' }),
  );
  const desk = await agency.openConsole({ path: `/today?date=${TOMORROW}` });
  const rows = desk.page.locator('tbody tr');
  await expect(rows).toHaveCount(2);

  await desk.labelled('Show').selectOption('Needing attention');
  await expect(desk.text(/^Nobody matches/)).toBeVisible();
  await desk.page.reload();
  await agency.sql("UPDATE job_postings SET start_time = '10:00' WHERE id = ?", job.id);
  await expect(rows).toContainText(/Mori Aoi.*Change not acknowledged/s);

  await desk.labelled('Show').selectOption('Everyone');
  await desk.button('Back to today').click();
  await expect(desk.text(/^Nobody is hired for this day/)).toBeVisible();
});

test('E173 a dialog from a row’s menu gives the keyboard its place back', async ({ agency }) => {
  await addHire(agency, { sitePhone: '' });
  const desk = await agency.openConsole();
  await desk.button('More for Mori Aoi').press('Enter');
  await desk.text('Taps and report').press('Enter');
  await expect(desk.text('No report yet')).toBeVisible();

  await desk.page.keyboard.press('Escape');
  await expect(desk.button('More for Mori Aoi').and(desk.page.locator(':focus'))).toBeVisible();
});
