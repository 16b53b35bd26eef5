import { expect } from 'vitest';
import { TODAY } from '../harness/clock';
import { wagePins } from '../harness/finding';
import { test } from '../harness/test';
import { submitReport } from '../harness/workday';

test('E02 console and phone together take a job from publishing to paid', async ({ agency }) => {
  const phone = await agency.openPhone({ worker: await agency.addWorker() });
  const desk = await agency.openConsole({ path: '/postings' });
  const goTo = (name: string) =>
    desk.page.getByRole('navigation').getByRole('link', { name }).click();
  const row = desk.page.getByRole('row', { name: 'Mori Aoi' });
  let reloads = 0;
  for (const { page } of [phone, desk]) page.on('load', () => (reloads += 1));
  await expect(phone.text('No jobs match. Widen the radius or dates.')).toBeVisible();

  await desk.button('New posting').click();
  await desk.labelled('Title').fill('Concert usher');
  await desk.labelled('Work date').fill(TODAY);
  await desk.labelled('Start time').fill('9:00');
  await desk.labelled('End time').fill('17:00');
  await desk.labelled('Hourly wage').fill('1500');
  await desk.button('New site').click();
  await desk.labelled('Site name').fill('Harbour Arena');
  await desk.labelled('Coordinates or map link').fill('35.682, 139.768');
  await desk.button('Add site').click();
  await desk.button('Publish').click();

  await wagePins(phone).click();
  await phone.button('Apply').click();
  await phone.page.getByRole('checkbox').click();
  await phone.button('Submit application').click();
  await expect(phone.button(/Withdraw/)).toBeVisible();
  await phone.button('Back').click();

  await row.getByRole('checkbox').check();
  await desk.button('Hire').last().click();
  await expect(desk.text('1 worker hired.')).toBeVisible();
  await phone.openTab('Notifications, 1 unread');
  await phone.page.getByTestId('notices').getByText('You are hired').click();
  await desk.page.getByRole('tab', { name: 'Pre-work details' }).click();
  await desk.button('Write details').click();
  await desk.labelled('Message').fill('Use gate 2.');
  await desk.button('Send').click();
  await desk.button('Save and tell').click();
  await expect(phone.text('Use gate 2.')).toBeVisible();

  await goTo('Today');
  await agency.clock.moveTo('08:45');
  await phone.button('Arrived').click();
  await expect(row).toContainText('Arrived 08:45');

  await agency.clock.moveTo('17:35');
  await phone.button('Finished work').click();
  await submitReport(phone, { 'Actual end': '17:30' });
  await row.getByText('Review report').click();
  await expect(desk.text('30 min over schedule')).toBeVisible();
  await desk.button('Approve').click();
  await expect(desk.page.getByRole('columnheader', { name: 'Approved' })).toBeVisible();
  await desk.button('Close').click();

  await phone.button('Back').click();
  await phone.openTab('My page');
  await phone.button(/^Weekly pay/).click();
  await expect(phone.page.getByTestId('pay-limit')).toContainText('¥7,875');
  await phone.labelled('Amount').fill('7875');
  await phone.button('Request pay').click();

  await goTo('Pay');
  await row.getByText('Approve').click();
  await desk.text('To pay').click();
  await row.getByText('Mark as paid').click();
  await desk.button('Mark as paid').click();
  await expect(phone.text('Paid')).toBeVisible();

  expect(await agency.sql('SELECT amount, status FROM pay_requests')).toEqual([
    { amount: 7875, status: 'paid' },
  ]);
  const notices = await agency.sql('SELECT type FROM notices ORDER BY id');
  expect(notices.map(({ type }) => type)).toEqual([
    'hired',
    'pre_work_details',
    'pay_update',
    'pay_update',
  ]);
  expect(reloads).toBe(0);
});
