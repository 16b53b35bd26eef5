import { japanInstant, japanTime } from '@hitohi/core/time/japan';
import { expect } from 'vitest';
import { TODAY } from '../harness/clock';
import { test } from '../harness/test';

const BLUE = 'rgb(37, 99, 235)';
const GREEN = 'rgb(22, 163, 74)';
const GREY = 'rgb(134, 143, 161)';

test('E01 a worker signs in, finds a job, is hired by plain SQL, and reports', async ({
  agency,
}) => {
  await agency.addWorker({ email: 'aoi@example.com' });
  await agency.addJob({ title: 'Concert usher', workDate: TODAY, slotsTotal: 1 });
  const phone = await agency.openPhone({ timeZone: 'America/Los_Angeles' });
  let reloads = 0;
  phone.page.on('load', () => (reloads += 1));
  const stored = () => agency.sql('SELECT status, report_state FROM applications');
  const todaysDots = () =>
    phone
      .button(/^Fri 8 Jan/)
      .getByTestId(/^dot-/)
      .evaluateAll((dots) =>
        dots.map((dot) => {
          const { borderWidth, borderColor, backgroundColor } = getComputedStyle(dot);
          // The dot for "applied" is a ring.
          return borderWidth === '0px' ? backgroundColor : borderColor;
        }),
      );

  await phone.signIn('aoi@example.com');
  await phone.button('Allow location').click();
  await phone.page.locator('[data-pin=wage]').click();
  await phone.button('Apply').click();
  await phone.page.getByRole('checkbox').click();
  await phone.button('Submit application').click();
  await expect(phone.button(/Withdraw/)).toBeVisible();
  expect(await stored()).toEqual([{ status: 'pending', report_state: 'none' }]);

  await phone.button('Back').click();
  await phone.openTab('Calendar');
  await expect.poll(todaysDots).toEqual([BLUE]);

  await agency.sql("UPDATE applications SET status = 'hired'");
  await expect.poll(todaysDots).toEqual([GREEN]);
  expect(await agency.sql('SELECT status, slots_filled FROM job_postings')).toEqual([
    { status: 'full', slots_filled: 1 },
  ]);
  await phone.openTab('Notifications, 1 unread');
  await phone.page.getByTestId('notices').getByRole('button', { name: 'Concert usher' }).click();

  await agency.clock.moveTo('09:00');
  await phone.button('Arrived').click();
  await expect.poll(stored).toEqual([{ status: 'hired', report_state: 'arrived' }]);

  await agency.clock.moveTo('16:55');
  await phone.button('Finished work').click();
  await phone.page.getByRole('checkbox').click();
  await phone.button('Submit report').click();
  await expect(phone.button('Correct report')).toBeVisible();
  await expect.poll(stored).toEqual([{ status: 'hired', report_state: 'completed' }]);

  await phone.button('Back').click();
  await phone.openTab('Calendar');
  await expect.poll(todaysDots).toEqual([GREY]);

  const [report] = await agency.sql('SELECT arrived_at, actual_end FROM work_reports');
  expect(japanTime(report.arrived_at)).toBe('09:00');
  expect(report.actual_end).toEqual(japanInstant(TODAY, '17:00'));
  expect(reloads).toBe(0);
});
