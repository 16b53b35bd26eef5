import { japanTime } from '@hitohi/core/time/japan';
import { formatMoment } from '@hitohi/core/wording/format';
import { expect } from 'vitest';
import { TODAY, TOMORROW } from '../harness/clock';
import { test } from '../harness/test';
import {
  addHire,
  calendarDay,
  openMyJob,
  storedTaps,
  submitReport,
  timelineRow,
} from '../harness/workday';

const dot = (phone, date, mark) => calendarDay(phone, date).getByTestId(`dot-${mark}`);

test('Check 10: an unreported day turns orange, and grey once it is reported', async ({
  agency,
}) => {
  const phone = await agency.openPhone(await addHire(agency));
  const states = () => agency.sql('SELECT report_state FROM applications');
  await phone.openTab('Calendar');
  await expect(dot(phone, TODAY, 'hired')).toBeVisible();

  await agency.clock.moveTo('17:01');
  await expect(dot(phone, TODAY, 'report_pending')).toBeVisible();
  await expect.poll(states).toEqual([{ report_state: 'report_pending' }]);

  await phone.button('Report pending for Fri 8 Jan').click();
  await expect(phone.button('Arrived')).toBeDisabled();
  await phone.button('Finished work').click();
  await submitReport(phone);
  await expect(timelineRow(phone, 'report')).toContainText('Sent');
  await phone.button('Back').click();

  await expect(dot(phone, TODAY, 'completed')).toBeVisible();
  await expect(phone.button(/Report pending for/)).toBeHidden();
  expect(await states()).toEqual([{ report_state: 'completed' }]);
  const [report] = await agency.sql('SELECT actual_start, actual_end FROM work_reports');
  expect([report.actual_start, report.actual_end].map(japanTime)).toEqual(['09:00', '17:00']);
});

test('E50 the four buttons follow Japan time and their order, on a phone in UTC+7', async ({
  agency,
}) => {
  const { worker, job } = await addHire(agency);
  await agency.clock.moveTo('07:50');
  const phone = await agency.openPhone({ worker, timeZone: 'Asia/Bangkok' });
  const name = /^(Arrived|Started break|Ended break|Finished work)$/;
  const enabled = () => phone.page.getByRole('button', { name, disabled: false }).allInnerTexts();
  await openMyJob(phone, job);
  await expect(phone.text('“Arrived” opens at 08:00.')).toBeVisible();
  expect(await enabled()).toEqual([]);

  await agency.clock.moveTo('08:30');
  await expect.poll(enabled).toEqual(['Arrived']);
  await phone.button('Arrived').dblclick();
  await expect(timelineRow(phone, 'arrived')).toContainText(/Arrived 08:30\s+Sent/);

  await agency.clock.moveTo('12:00');
  await expect.poll(enabled).toEqual(['Started break', 'Finished work']);
  await phone.button('Started break').click();
  await expect.poll(enabled).toEqual(['Ended break', 'Finished work']);
  await expect.poll(() => storedTaps(agency)).toEqual(['arrived 08:30', 'break_start 12:00']);
});

test('E59 a double tap under large text, where buttons take turns, records one step', async ({
  agency,
}) => {
  const { worker, job } = await addHire(agency);
  await agency.clock.moveTo('09:10');
  const phone = await agency.openPhone({ worker, textSize: 2 });
  await openMyJob(phone, job);
  // No time passes between the two taps, however slow the computer is.
  await phone.page.evaluate(() => {
    const now = performance.now();
    performance.now = () => now;
  });
  await phone.button('Arrived').click();
  await phone.button('Started break').click();

  await expect(timelineRow(phone, 'arrived')).toContainText('Sent');
  await expect(phone.button('Started break')).toBeVisible();
  expect(await storedTaps(agency)).toEqual([expect.stringMatching(/^arrived 09:1/)]);
});

test('E51 a phone that is 20 minutes slow leaves both times on record', async ({ agency }) => {
  const { worker, job } = await addHire(agency);
  const phone = await agency.openPhone({ worker, clockErrorMinutes: -20 });
  await openMyJob(phone, job);
  await agency.clock.moveTo('09:10');
  await phone.button('Arrived').click();

  await expect(timelineRow(phone, 'arrived')).toContainText(/Arrived 08:50\s+Sent/);
  const [tap] = await agency.sql('SELECT at, sent_at, received_at FROM report_steps');
  expect(Object.values(tap).map(japanTime)).toEqual(['08:50', '08:50', '09:10']);
});

test('E52 withdrawn and rejected jobs lose their dot but stay listed', async ({ agency }) => {
  const worker = await agency.addWorker();
  const job = await agency.addJob();
  await agency.addApplication(worker, await agency.addJob({ title: 'Stock count' }), {
    status: 'rejected',
  });
  const { id } = await agency.addApplication(worker, job);
  const phone = await agency.openPhone({ worker });
  await openMyJob(phone, job);
  await phone.button('Withdraw').click();
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Withdraw', exact: true })
    .click();
  await expect(phone.text('You withdrew this application.')).toBeVisible();
  expect(await agency.sql('SELECT status FROM applications WHERE id = ?', id)).toEqual([
    { status: 'withdrawn' },
  ]);

  await phone.button('Back').click();
  await expect(phone.button(/Trade fair reception.*Withdrawn/)).toBeVisible();
  await expect(phone.button(/Stock count.*Not selected/)).toBeVisible();
  await expect(calendarDay(phone, TOMORROW).getByTestId(/^dot-/)).toHaveCount(0);
  await phone.button('Next month').click();
  await expect(phone.text('No jobs this month.')).toBeVisible();
});

test('E53 a job older than the months that the phone keeps can still be reported', async ({
  agency,
}) => {
  const { worker, job } = await addHire(agency, { workDate: '2026-09-15' });
  const phone = await agency.openPhone({ worker });
  await phone.openTab('Calendar');
  await phone.button('Previous month').click({ clickCount: 4 });
  await openMyJob(phone, job);
  await phone.button('Finished work').click();
  await submitReport(phone);

  await expect(timelineRow(phone, 'report')).toContainText('Sent');
  expect(await agency.sql('SELECT report_state FROM applications')).toEqual([
    { report_state: 'completed' },
  ]);
});

test('E54 a change shows old and new until it is acknowledged, and the agreed terms stay', async ({
  agency,
}) => {
  const { worker, job } = await addHire(agency, { workDate: TOMORROW });
  const phone = await agency.openPhone({ worker });
  await phone.openTab('Calendar');
  await agency.sql("UPDATE job_postings SET start_time = '08:00', hourly_wage = 1300");

  await phone.button('Your job on Sat 9 Jan has changed').click();
  const changes = phone.page.getByRole('alert').filter({ hasText: 'This job has changed' });
  await expect(changes).toContainText(/Was\s+Sat 9 Jan 09:00–17:00\s+Now\s+Sat 9 Jan 08:00–17:00/);
  await expect(changes).not.toContainText('Hourly wage');
  await expect(phone.text('¥1,500')).toBeVisible();

  await phone.button('I have seen the changes').click();
  await expect(changes).toBeHidden();
  const [row] = await agency.sql('SELECT agreed_terms, acknowledged_terms FROM applications');
  expect(Object.values(row).map((terms) => JSON.parse(terms))).toMatchObject([
    { startTime: '09:00', hourlyWage: 1500 },
    { startTime: '08:00', hourlyWage: 1500 },
  ]);

  await phone.setSignal('offline');
  await phone.restart();
  await openMyJob(phone, job);
  await phone.button('Terms as agreed').click();
  await expect(phone.text('Sat 9 Jan 09:00–17:00')).toBeVisible();
});

async function reminderTimes(phone) {
  const reminders = await phone.page.evaluate(() => phoneRemote.reminders());
  return reminders.map(({ at }) => formatMoment(at, 'en'));
}

test('E55 "I\'m coming" and "Running late" open the day before, and queue offline', async ({
  agency,
}) => {
  const { worker, job } = await addHire(agency, { workDate: '2027-01-10' });
  const phone = await agency.openPhone({ worker });
  await openMyJob(phone, job);
  await expect(phone.button("I'm coming")).toBeHidden();

  await phone.setSignal('offline');
  await agency.clock.moveTo('20:00', TOMORROW);
  await phone.button("I'm coming").click();
  await agency.clock.moveTo('08:40', job.workDate);
  await phone.button('Running late').click();
  await phone.page.getByRole('radio', { name: '15 min' }).click();
  await phone.button('Tell the agency').click();
  await expect(timelineRow(phone, 'running_late')).toContainText(/Not sent yet\s+About 15 min/);

  await phone.setSignal('online');
  await expect(phone.text('Sent')).toHaveCount(2);
  expect(await storedTaps(agency)).toEqual(['coming 20:00', 'running_late 08:40']);
  expect(await agency.sql('SELECT MAX(minutes) AS late FROM report_steps')).toEqual([{ late: 15 }]);
});

test('E56 Directions holds only the site, and one tap calls the agency or the site', async ({
  agency,
}) => {
  const site = { lat: 35.6298, lng: 139.7942, siteContact: 'Mr Sato', sitePhone: '03-0000-0199' };
  const { worker, job } = await addHire(agency, site);
  const phone = await agency.openPhone({ worker });
  await openMyJob(phone, job);
  for (const name of ['Directions', 'Call site', 'Call agency']) await phone.button(name).click();

  const [directions, ...calls] = await phone.openedLinks();
  const [{ lat, lng }] = await agency.sql('SELECT lat, lng FROM job_postings');
  expect(decodeURIComponent(directions).match(/\d+\.\d+/g)).toEqual([lat, lng].map(String));
  const { phone: agencyPhone } = await (await fetch(`${agency.server.url}/agency`)).json();
  expect(calls).toEqual(['tel:0300000199', `tel:${agencyPhone.replaceAll('-', '')}`]);
});

test('E57 reminders follow the meeting time, a change, a cancellation and sign-out', async ({
  agency,
}) => {
  const { worker, job } = await addHire(agency, { workDate: TOMORROW, meetingTime: '08:30' });
  const phone = await agency.openPhone({ worker });
  const times = () => reminderTimes(phone);
  await expect.poll(times).toEqual(['Fri 8 Jan 19:00', 'Sat 9 Jan 07:30']);

  await agency.sql("UPDATE job_postings SET meeting_time = '08:45'");
  await expect.poll(times).toEqual(['Fri 8 Jan 19:00', 'Sat 9 Jan 07:45']);

  await addHire(agency, { workDate: '2027-01-12', title: 'Stock count' }, worker);
  await agency.sql("UPDATE job_postings SET status = 'cancelled' WHERE id = ?", job.id);
  await expect.poll(times).toEqual(['Mon 11 Jan 19:00', 'Tue 12 Jan 08:00']);
  expect(await agency.sql('SELECT status FROM applications WHERE job_id = ?', job.id)).toEqual([
    { status: 'cancelled_by_agency' },
  ]);

  await phone.page.evaluate(() => phoneRemote.ringNextReminder());
  await phone.page.getByText('Tomorrow: Stock count').click();
  await expect(phone.text('Meet at 09:00')).toBeVisible();

  await agency.sql('DELETE FROM worker_sessions');
  await expect.poll(times).toEqual([]);
});

test('E58 a night shift is a tap away, and its report offers the taps and says when it is unsent', async ({
  agency,
}) => {
  const hire = await addHire(agency, { startTime: '22:00', endTime: '06:00' });
  await agency.clock.moveTo('00:30', TOMORROW);
  const phone = await agency.openPhone(hire);
  await phone.button(/^Today’s job/).click();
  await phone.button('Arrived').click();
  await expect(timelineRow(phone, 'arrived')).toContainText('Sent');

  await agency.clock.moveTo('06:40', TOMORROW);
  await phone.restart();
  await phone.button(/^Today’s job/).click();
  await phone.setSignal('dead');
  await phone.button('Finished work').click();
  await phone.button('Use as start').click();
  await phone.button('Now').click();
  await submitReport(phone);
  await expect(phone.text('On this phone only')).toBeVisible();
  await phone.button('Back').click();
  await phone.openTab('Calendar');
  await expect(phone.text('Report for Fri 8 Jan not sent yet')).toBeVisible();
  await expect(phone.button(/^Today’s job/)).toBeHidden();

  await phone.setSignal('online');
  await expect(phone.text('Report for Fri 8 Jan not sent yet')).toBeHidden();
  const [report] = await agency.sql('SELECT * FROM work_reports');
  expect(japanTime(report.actual_start)).toBe(japanTime(report.arrived_at));
  expect(japanTime(report.actual_end)).toMatch(/^06:4/);
});

test('E65 today’s job passes to a second shift, whose details can be copied as written', async ({
  agency,
}) => {
  const details = 'Go to 京橋1–2–3, and fill in https://example.jp/e-mail/form';
  const { worker } = await addHire(agency, { endTime: '12:00', breakMinutes: 0 });
  await addHire(agency, { startTime: '12:30', preWorkDetails: details }, worker);
  await agency.clock.moveTo('11:45');
  const phone = await agency.openPhone({ worker });
  await expect(phone.button(/^Today.s job.+09:00/)).toBeVisible();

  await agency.clock.moveTo('12:10');
  await phone.restart();
  await phone.button(/^Today.s job.+12:30/).click();
  expect(await phone.text(/^Go to/).textContent()).toBe(details);
});
