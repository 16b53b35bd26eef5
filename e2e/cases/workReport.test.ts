import { japanInstant } from '@hitohi/core/time/japan';
import { expect } from 'vitest';
import { TODAY, TOMORROW } from '../harness/clock';
import { test } from '../harness/test';
import { addHire, openMyJob, submitReport, timelineRow } from '../harness/workday';

async function openReport(agency, { time = '17:30', date = TODAY, job = {}, ...options } = {}) {
  const hire = await addHire(agency, job);
  const phone = await agency.openPhone({ worker: hire.worker, ...options });
  await openMyJob(phone, hire.job);
  await agency.clock.moveTo(time, date);
  await phone.button('Finished work').click();
  return { ...hire, phone, ends: () => agency.sql('SELECT actual_end FROM work_reports') };
}

const endingAt = (time, date = TODAY) => [{ actual_end: japanInstant(date, time) }];

test('Check 11: an end before the start gets a field error', async ({ agency }) => {
  const { phone, ends } = await openReport(agency);
  await phone.labelled('Actual end').fill('08:00');
  await phone.button('Submit report').click();
  await expect(phone.text('The end must be later than the start.')).toBeVisible();

  await submitReport(phone, { 'Actual end': '17:00', 'Break minutes': '481' });
  await expect(phone.text('The break must be between 0 and 480 minutes.')).toBeVisible();
  expect(await ends()).toEqual([]);
});

test('E60 a report starts from the schedule, and can be corrected until it is approved', async ({
  agency,
}) => {
  const { phone, ends } = await openReport(agency, {
    time: '18:30',
    job: { endTime: '18:00', hourlyWage: 1300 },
  });
  await expect(phone.labelled('Break minutes')).toHaveValue('60');
  await expect(phone.text('¥10,400')).toBeVisible();
  await submitReport(phone);
  await expect.poll(ends).toEqual(endingAt('18:00'));

  await phone.button('Correct report').click();
  await submitReport(phone, { 'Actual end': '１８：３０' });
  await expect(timelineRow(phone, 'report')).toContainText(/18:30\s+Sent/);
  await expect(phone.text('+¥650 once approved')).toBeVisible();
  expect(await ends()).toEqual(endingAt('18:30'));

  await agency.sql('UPDATE work_reports SET approved_at = ?', agency.clock.now());
  await expect(phone.button('Correct report')).toBeHidden();
});

test('E61 an end just past midnight is on the next day', async ({ agency }) => {
  const job = { startTime: '18:00', endTime: '23:30', breakMinutes: 0 };
  const { phone, ends } = await openReport(agency, { time: '00:05', date: TOMORROW, job });
  await phone.labelled('Actual end').fill('0:01');
  await expect(phone.text('next day')).toBeVisible();
  await expect(phone.text('6 h 1 min')).toBeVisible();
  await submitReport(phone);
  await expect.poll(ends).toEqual(endingAt('00:01', TOMORROW));
});

test('E62 an end that is still ahead is put right with one tap', async ({ agency }) => {
  const { phone, ends } = await openReport(agency, { time: '15:40' });
  await submitReport(phone);
  await expect(phone.text('This time has not come yet.')).toBeVisible();
  await phone.button('Now').click();
  await expect(phone.labelled('Actual end')).toHaveValue('15:40');
  await submitReport(phone);
  await expect.poll(ends).toEqual(endingAt('15:40'));
});

test('E63 a report that the server refuses keeps what was typed', async ({ agency }) => {
  const { phone, job, ends } = await openReport(agency, { time: '16:00', clockErrorMinutes: 60 });
  await submitReport(phone, { 'Comment (optional)': 'The encore ran over' });
  await expect(timelineRow(phone, 'report')).toContainText('This time has not come yet.');

  await phone.restart();
  await openMyJob(phone, job);
  await phone.button('Fix and resend').click();
  await expect(phone.labelled('Comment (optional)')).toHaveValue('The encore ran over');
  await submitReport(phone, { 'Actual end': '4 pm' });
  await expect(timelineRow(phone, 'report')).toContainText('Sent');
  expect(await ends()).toEqual(endingAt('16:00'));
});

test('E64 a report in the making outlasts a 401 and signing in again', async ({ agency }) => {
  const { phone, job, worker, ends } = await openReport(agency);
  await phone.labelled('Actual end').fill('17:20');
  await agency.sql('DELETE FROM worker_sessions');

  await phone.signIn(worker.email);
  await openMyJob(phone, job);
  await phone.button('Finished work').click();
  await expect(phone.labelled('Actual end')).toHaveValue('17:20');
  await submitReport(phone);
  await expect.poll(ends).toEqual(endingAt('17:20'));
});
