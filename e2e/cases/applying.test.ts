import { expect } from 'vitest';
import { TOMORROW } from '../harness/clock';
import { beginApplying, resultRows } from '../harness/finding';
import { test } from '../harness/test';

const APPLICATIONS = 'SELECT job_id, status, message FROM applications ORDER BY created_at';

test('Check 5: applying leaves a pending application and a blue dot', async ({ agency }) => {
  const job = await agency.addJob({ slotsTotal: 1 });
  const phone = await agency.openPhone({ worker: await agency.addWorker() });
  await resultRows(phone, job.title).click();
  await expect(phone.text('¥10,500')).toBeVisible();
  expect(await phone.accessibilityProblems()).toEqual([]);

  await phone.button('Apply').click();
  await phone.labelled('Message (optional)').fill('I have worked this hall before.');
  await phone.button('Submit application').click();
  await expect(phone.text('Tick the box to confirm.')).toBeVisible();
  await phone.page.getByRole('checkbox').click();
  await phone.button('Submit application').click();

  await expect(phone.text('Application sent')).toBeVisible();
  await expect(phone.button('Withdraw')).toBeVisible();
  expect(await agency.sql(APPLICATIONS)).toEqual([
    { job_id: job.id, status: 'pending', message: 'I have worked this hall before.' },
  ]);

  await phone.button('Back').click();
  await phone.openTab('Calendar');
  await expect(phone.page.getByTestId(`day-${TOMORROW}`).getByTestId('dot-applied')).toBeVisible();
});

test('Check 6: an overlapping application is blocked', async ({ agency }) => {
  const worker = await agency.addWorker();
  const hired = await agency.addJob();
  await agency.addApplication(worker, hired, { status: 'hired' });
  await agency.addJob({ title: 'Cloakroom', startTime: '13:00', endTime: '18:00' });
  const phone = await agency.openPhone({ worker });

  await resultRows(phone, 'Cloakroom').click();

  await expect(phone.text('You already have a job at this time.')).toBeVisible();
  await expect(phone.button('Apply')).toBeDisabled();
  expect(await agency.sql(APPLICATIONS)).toMatchObject([{ job_id: hired.id, status: 'hired' }]);

  await phone.text(`${hired.title} · 09:00–17:00`).click();
  await expect(phone.text('My job')).toBeVisible();
});

test('Check 8: Apply disables, with a banner, when the last slot is filled', async ({ agency }) => {
  const job = await agency.addJob({ slotsTotal: 1 });
  const phone = await agency.openPhone({ worker: await agency.addWorker() });
  await resultRows(phone, job.title).click();
  await expect(phone.button('Apply')).toBeEnabled();

  await agency.addApplication(await agency.addWorker(), job, { status: 'hired' });

  await expect(phone.text('This job is full.')).toBeVisible();
  await expect(phone.button('Apply')).toBeDisabled();
  expect(await agency.sql('SELECT status, slots_filled FROM job_postings')).toEqual([
    { status: 'full', slots_filled: 1 },
  ]);

  await agency.sql("UPDATE job_postings SET status = 'cancelled', cancel_reason = 'Heavy snow'");
  await expect(phone.text(/^This job has been cancelled\.\s.*Heavy snow/)).toBeVisible();
});

test('E40 Retry after a lost reply gives one application, and success', async ({ agency }) => {
  const job = await agency.addJob();
  const phone = await agency.openPhone({ worker: await agency.addWorker() });
  await beginApplying(phone, job.title);
  await phone.labelled('Message (optional)').fill('Any shift suits me.');

  phone.loseNextReply(/^POST .*\/apply$/);
  await phone.button('Submit application').click();
  await expect.poll(() => agency.sql(APPLICATIONS)).toHaveLength(1);
  await phone.button('Retry').click();

  await expect(phone.text('Application sent')).toBeVisible();
  await expect(phone.button('Withdraw')).toBeVisible();
  expect(await agency.sql(APPLICATIONS)).toEqual([
    { job_id: job.id, status: 'pending', message: 'Any shift suits me.' },
  ]);
});

test('E41 terms that change during Apply confirm are shown, and need a new tick', async ({
  agency,
}) => {
  const job = await agency.addJob();
  const phone = await agency.openPhone({ worker: await agency.addWorker() });
  await beginApplying(phone, job.title);
  await phone.labelled('Message (optional)').fill('Thank you.');

  await agency.sql('UPDATE job_postings SET hourly_wage = 1300');

  await expect(phone.text('The terms have just changed')).toBeVisible();
  await expect(phone.text('¥9,100 at ¥1,300 an hour')).toBeVisible();
  await expect(phone.page.getByRole('checkbox')).not.toBeChecked();
  await phone.page.getByRole('checkbox').click();
  await phone.button('Submit application').click();
  await expect.poll(() => agency.sql(APPLICATIONS)).toMatchObject([{ message: 'Thank you.' }]);
});

test('E42 a worker withdraws and applies again, but once hired must call the agency', async ({
  agency,
}) => {
  const worker = await agency.addWorker();
  const job = await agency.addJob();
  await agency.addApplication(worker, job);
  const phone = await agency.openPhone({ worker });

  await resultRows(phone, job.title).click();
  await phone.button('Withdraw').click();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await phone.button('Apply').click();
  await phone.page.getByRole('checkbox').click();
  await phone.button('Submit application').click();
  await expect(phone.button('Withdraw')).toBeVisible();
  expect(await agency.sql(APPLICATIONS)).toMatchObject([
    { status: 'withdrawn' },
    { status: 'pending' },
  ]);

  await agency.sql("UPDATE applications SET status = 'hired' WHERE status = 'pending'");
  await expect(phone.text(/If you cannot work, call the agency\.$/)).toBeVisible();
  await expect(phone.button('Withdraw')).toBeHidden();
});

test('E43 work limits refuse night work under 18, and hours past the cap', async ({ agency }) => {
  const worker = await agency.addWorker({ birthDate: '2010-04-01', hoursCap: 10 });
  const hired = await agency.addJob({ slotsTotal: 1 });
  await agency.addApplication(worker, hired, { status: 'hired' });
  const nextWeek = { workDate: '2027-01-12' };
  await agency.addJob({ ...nextWeek, title: 'Day shift' });
  await agency.addJob({ ...nextWeek, title: 'Late shift', startTime: '20:00', endTime: '23:00' });
  const phone = await agency.openPhone({ worker });

  for (const [title, reason] of [
    ['Late shift', 'Workers under 18 cannot work between 22:00 and 05:00.'],
    ['Day shift', 'This job would pass the limit of 10 hours in seven days (3 h left).'],
  ]) {
    await resultRows(phone, title).click();
    await expect(phone.text(reason)).toBeVisible();
    await expect(phone.button('Apply')).toBeDisabled();
    await phone.button('Back').click();
  }
  expect(await agency.sql(APPLICATIONS)).toMatchObject([{ job_id: hired.id }]);
});

test('E44 Job detail shows every term, and a message stops at 200 characters', async ({
  agency,
}) => {
  const job = await agency.addJob();
  const phone = await agency.openPhone({ worker: await agency.addWorker() });
  await resultRows(phone, job.title).click();

  const asPosted = [job.title, job.siteName, job.meetingPoint, job.dressCode, job.bring];
  const shift = ['Sat 9 Jan 2027', '09:00–17:00 · 60 min break', '¥1,500', '¥10,500'];
  const opening = ['Event staff', '3 of 3 slots left', 'Sat 9 Jan 09:00'];
  for (const words of [job.description, ...asPosted, ...shift, ...opening]) {
    await expect(phone.text(words)).toBeVisible();
  }
  await expect(phone.labelled('Map of the site')).toBeVisible();

  await phone.button('Apply').click();
  await phone.page.getByRole('checkbox').click();
  await phone.labelled('Message (optional)').fill('あ'.repeat(201));
  await phone.button('Submit application').click();
  await expect(phone.text('Use at most 200 characters.')).toBeVisible();
  await phone.labelled('Message (optional)').fill('あ'.repeat(200));
  await phone.button('Submit application').click();
  await expect.poll(() => agency.sql(APPLICATIONS)).toMatchObject([{ message: 'あ'.repeat(200) }]);
});
