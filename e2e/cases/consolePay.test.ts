import { expect } from 'vitest';
import type { Agency } from '../harness/agency';
import { test } from '../harness/test';

async function addRequests(agency: Agency, status: string) {
  for (const [displayName, amount] of [
    ['Mori Aoi', 3000],
    ['Sato Ren', 5000],
  ] as const) {
    const { id } = await agency.addWorker({ displayName });
    const row = {
      id,
      worker_id: id,
      week_start: '2027-01-04',
      amount,
      status,
      settled_status: status,
    };
    await agency.sql('INSERT INTO pay_requests SET ?', row);
  }
}

test('E130 requests are approved together, and then paid or refused one by one', async ({
  agency,
}) => {
  await addRequests(agency, 'requested');
  const desk = await agency.openConsole({ path: '/pay' });
  const rowOf = (name: string) => desk.page.getByRole('row', { name });

  await desk.labelled('Select all').check();
  await expect(desk.text('2 selected · ¥8,000 in all')).toBeVisible();
  await desk.button('Approve').last().click();
  await expect(desk.text('2 requests approved.')).toBeVisible();

  await desk.text('To pay').click();
  await rowOf('Mori Aoi').getByText('Mark as paid').click();
  await desk.button('Mark as paid').click();
  await rowOf('Sato Ren').getByText('Refuse').click();
  await desk.labelled('Reason').fill('No bank account');
  await desk.button('Refuse').click();

  await expect(desk.text(/^Nothing to pay/)).toBeVisible();
  expect(
    await agency.sql('SELECT status, refusal_reason FROM pay_requests ORDER BY amount'),
  ).toEqual([
    { status: 'paid', refusal_reason: null },
    { status: 'refused', refusal_reason: 'No bank account' },
  ]);
});

test('E131 a request that someone else paid meanwhile is named, and not paid again', async ({
  agency,
}) => {
  await addRequests(agency, 'approved');
  const desk = await agency.openConsole({ path: '/pay?status=approved' });
  await desk.labelled('Select all').check();
  await desk.button('Mark as paid').last().click();
  await agency.sql("UPDATE pay_requests SET status = 'paid' WHERE amount = 5000");
  await agency.settled();
  await desk.button('Mark as paid').click();

  await expect(desk.page.getByRole('dialog', { name: '1 of 2 done' })).toContainText(
    /Sato Ren.*Not done.*already been paid.*Mori Aoi.*Done/s,
  );
  await desk.button('OK').click();
  await desk.text('Paid').click();
  await expect(desk.text('¥3,000')).toBeVisible();
  expect(await agency.sql('SELECT id FROM notices')).toHaveLength(2);
});

test('E132 Enter on a tick goes to the buttons, past the rows below', async ({ agency }) => {
  await addRequests(agency, 'requested');
  const desk = await agency.openConsole({ path: '/pay' });
  await desk.labelled(/^Select Mori Aoi/).press('Space');
  await expect(desk.text('Enter goes to the buttons')).toBeVisible();
  await desk.page.keyboard.press('Enter');
  await desk.page.keyboard.press('Enter');

  await expect(desk.text('1 request approved.')).toBeVisible();
  expect(await agency.sql("SELECT amount FROM pay_requests WHERE status = 'approved'")).toEqual([
    { amount: 3000 },
  ]);
});

test('E133 a request is neither exported twice nor marked as paid unexported without a warning', async ({
  agency,
}) => {
  await addRequests(agency, 'requested');
  await agency.sql("UPDATE pay_requests SET status = 'approved' WHERE amount = 3000");
  const desk = await agency.openConsole({ path: '/pay?status=approved' });
  const rowOf = (name: string) => desk.page.getByRole('row', { name });
  await desk.button('Export requests').click();
  const [file] = await Promise.all([
    desk.page.waitForEvent('download'),
    desk.button('Download').click(),
  ]);
  expect(file.suggestedFilename()).toMatch(/^Pay requests_Approved_2027-01-08_080\d\.xlsx$/);

  await agency.sql("UPDATE pay_requests SET status = 'approved'");
  await expect(rowOf('Mori Aoi')).toContainText('Fri 8 Jan 08:0');
  await expect(rowOf('Sato Ren')).toContainText('Not yet');
  await desk.button('Export requests').click();
  await expect(desk.text(/^Some of these were already exported on Fri 8 Jan 08:0/)).toBeVisible();
  await desk.button('Cancel').click();
  await rowOf('Sato Ren').getByText('Mark as paid').click();
  await expect(desk.text(/^Not in any exported file.*: Sato Ren · ¥5,000$/)).toBeVisible();
});
