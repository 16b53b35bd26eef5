import { japanTime } from '@hitohi/core/time/japan';
import { expect } from 'vitest';
import { TOMORROW } from '../harness/clock';
import { test } from '../harness/test';
import {
  addHire,
  calendarDay,
  openMyJob,
  storedTaps,
  submitReport,
  timelineRow,
} from '../harness/workday';

const OFFLINE = 'Offline. Reports are saved and sent on reconnect.';

async function atTheGate(agency, signal = 'offline') {
  const hire = await addHire(agency, { preWorkDetails: 'Lockers take a ¥100 coin.' });
  await agency.clock.moveTo('08:30');
  const phone = await agency.openPhone(hire);
  await openMyJob(phone, hire.job);
  await phone.setSignal(signal);
  return { ...hire, phone };
}

test('Check 9: an arrival tapped offline is queued, and keeps its tap time', async ({ agency }) => {
  const { phone } = await atTheGate(agency);
  await expect(phone.text(OFFLINE)).toBeVisible();
  const before = agency.clock.now();
  await phone.button('Arrived').click();
  await expect(timelineRow(phone, 'arrived')).toContainText('Not sent yet');
  const after = agency.clock.now();
  expect(await storedTaps(agency)).toEqual([]);

  await agency.clock.moveTo('10:15');
  await phone.setSignal('online');
  await expect(timelineRow(phone, 'arrived')).toContainText('Sent');
  await expect(phone.text(OFFLINE)).toBeHidden();
  const [tap, ...others] = await agency.sql('SELECT * FROM report_steps');
  expect(others).toEqual([]);
  expect(tap.at >= before && tap.at <= after).toBe(true);
  expect([tap.sent_at, tap.received_at].map(japanTime)).toEqual(['10:15', '10:15']);
});

test('E70 a whole day made offline outlasts a restart and a damaged cache', async ({ agency }) => {
  const { phone, job } = await atTheGate(agency);
  for (const [time, button] of [
    ['08:36', 'Arrived'],
    ['12:02', 'Started break'],
    ['13:00', 'Ended break'],
    ['17:05', 'Finished work'],
  ]) {
    await agency.clock.moveTo(time);
    await phone.button(button).click();
  }
  await phone.button('Use my taps: 58').click();
  await submitReport(phone);
  await expect(phone.text('Not sent yet')).toHaveCount(4);

  await phone.restart();
  await openMyJob(phone, job);
  await expect(phone.text('Not sent yet')).toHaveCount(4);
  await expect(phone.text('Lockers take a ¥100 coin.')).toBeVisible();

  const cached = Object.keys(await phone.readStorage()).filter((key) => key.includes('/cache/'));
  await phone.writeStorage(Object.fromEntries(cached.map((key) => [key, '{"version":1,"val'])));
  await agency.clock.moveTo('18:00');
  await phone.start({ prompted: true });
  await expect(phone.text(OFFLINE)).toBeVisible();
  await phone.setSignal('online');
  await openMyJob(phone, job);
  await expect(phone.text('Sent')).toHaveCount(4);

  expect(await storedTaps(agency)).toEqual([
    'arrived 08:36',
    'break_start 12:02',
    'break_end 13:00',
  ]);
  const [report] = await agency.sql('SELECT * FROM work_reports');
  expect([report.arrived_at, report.finished_at, report.submitted_at].map(japanTime)).toEqual([
    '08:36',
    '17:05',
    '18:00',
  ]);
  expect(await agency.sql('SELECT break_minutes FROM report_versions')).toEqual([
    { break_minutes: 58 },
  ]);
});

test('E71 a tap on dead Wi-Fi, whose reply is then lost, arrives once', async ({ agency }) => {
  const { phone } = await atTheGate(agency, 'dead');
  await Promise.all([phone.page.waitForRequest(/steps$/), phone.button('Arrived').click()]);
  await expect(timelineRow(phone, 'arrived')).toContainText('Not sent yet');

  phone.loseNextReply(/^POST .*\/steps/);
  await phone.setSignal('online');
  await expect(timelineRow(phone, 'arrived')).toContainText('Sent');
  expect(await storedTaps(agency)).toEqual(['arrived 08:30']);
});

test('E72 a refused tap is shown, and the report behind it still arrives', async ({ agency }) => {
  const { phone } = await atTheGate(agency);
  await phone.button('Arrived').click();
  await agency.sql("UPDATE job_postings SET start_time = '10:00'");
  await agency.settled();
  await agency.clock.moveTo('17:05');
  await phone.button('Finished work').click();
  await submitReport(phone);

  await phone.setSignal('online');
  await expect(timelineRow(phone, 'report')).toContainText('Sent');
  await expect(timelineRow(phone, 'arrived')).toContainText(
    /Not accepted\s+You can report arrival from 60/,
  );
  expect(await storedTaps(agency)).toEqual([]);
  expect(await agency.sql('SELECT id FROM work_reports')).toHaveLength(1);

  await phone.button('Dismiss').click();
  await expect(timelineRow(phone, 'arrived')).toBeHidden();
});

test('E73 work for a hire that was cancelled meanwhile is kept', async ({ agency }) => {
  const { phone } = await atTheGate(agency);
  await agency.sql("UPDATE applications SET status = 'cancelled_by_agency'");
  await phone.button('Arrived').click();
  await agency.clock.moveTo('17:05');
  await phone.button('Finished work').click();
  await submitReport(phone);

  await phone.setSignal('online');
  await expect(phone.text('Cancelled by agency')).toBeVisible();
  await expect(phone.text('Sent')).toHaveCount(2);
  await expect(phone.text(/counts once the agency approves it/)).toBeVisible();
  expect(await storedTaps(agency)).toEqual(['arrived 08:30']);
  expect(await agency.sql('SELECT id FROM work_reports')).toHaveLength(1);
});

test('E74 with the socket down, polling brings a hire, and a 401 leads to sign-in', async ({
  agency,
}) => {
  const worker = await agency.addWorker();
  await agency.addApplication(worker, await agency.addJob());
  const phone = await agency.openPhone({ worker });
  let first;
  await phone.page.routeWebSocket(/\/live$/, (socket) => {
    if (first) return socket.close();
    first = socket;
    socket.connectToServer();
  });
  await phone.restart();
  await phone.openTab('Calendar');
  await expect(calendarDay(phone, TOMORROW).getByTestId('dot-applied')).toBeVisible();

  await first.close();
  await agency.sql("UPDATE applications SET status = 'hired'");
  await expect(calendarDay(phone, TOMORROW).getByTestId('dot-hired')).toBeVisible();
  await expect.poll(() => agency.sql('SELECT type FROM notices')).toEqual([{ type: 'hired' }]);

  await agency.sql('DELETE FROM worker_sessions');
  await expect(phone.button('Send code')).toBeVisible();
  expect(JSON.stringify(await phone.readStorage())).not.toContain(worker.id);
});
