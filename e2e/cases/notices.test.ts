import { notices } from '@hitohi/server/db/schema/notices';
import { expect } from 'vitest';
import type { Agency } from '../harness/agency';
import { TOMORROW } from '../harness/clock';
import type { Phone } from '../harness/phone';
import { test } from '../harness/test';
import { addHire, openMyJob } from '../harness/workday';

const rows = (phone: Phone) => phone.page.getByTestId('notices').getByRole('button');
const banners = (phone: Phone) => phone.page.getByRole('status').getByRole('button');
const heading = (phone: Phone, name: string) =>
  phone.page.getByRole('heading', { name, exact: true });
const tab = (phone: Phone, name: string) => phone.page.getByRole('tab', { name, exact: true });
const unreadIn = (agency: Agency) => agency.sql('SELECT type FROM notices WHERE read_at IS NULL');
const hire = (agency: Agency) => agency.sql("UPDATE applications SET status = 'hired'");

/** A worker with a pending application, and a phone that push can reach. */
async function applicant(agency: Agency) {
  const [worker, job] = [await agency.addWorker(), await agency.addJob()];
  await agency.addApplication(worker, job);
  const phone = await agency.openPhone({ worker });
  await expect
    .poll(() => agency.sql('SELECT id FROM workers WHERE push_token IS NOT NULL'))
    .toHaveLength(1);
  return phone;
}

/** One a minute, the newest first. */
async function addNotices(agency: Agency, worker: { id: string }, count: number, fields = {}) {
  await agency.db.insert(notices).values(
    Array.from({ length: count }, (_, index) => ({
      id: `notice-${index + 1}`,
      workerId: worker.id,
      type: 'pay_update' as const,
      title: `Notice ${index + 1}`,
      body: '¥5,000 was paid.',
      createdAt: new Date(agency.clock.now().getTime() - index * 60_000).toISOString(),
      ...fields,
    })),
  );
}

test('Check 7: a hire brings a push and a notice, and the dot turns green', async ({ agency }) => {
  const phone = await applicant(agency);
  await phone.openTab('Calendar');
  const day = phone.page.getByTestId(`day-${TOMORROW}`);
  await expect(day.getByTestId('dot-applied')).toBeVisible();

  await hire(agency);
  await expect(day.getByTestId('dot-hired')).toBeVisible();
  await expect(day.getByTestId('dot-applied')).toBeHidden();
  await phone.openTab('Notifications');
  await expect(phone.button(/^Unread, Hired, You are hired, Trade fair reception/)).toBeVisible();
  expect(await unreadIn(agency)).toEqual([{ type: 'hired' }]);

  await phone.button('Shade · 1').click();
  await phone.page.getByLabel('Phone system').getByText('You are hired').click();
  await expect(heading(phone, 'My job')).toBeVisible();
  await expect.poll(() => unreadIn(agency)).toEqual([]);
});

test('E90 a notice that arrives by socket and by push gives one row, one banner and one unread', async ({
  agency,
}) => {
  const phone = await applicant(agency);
  await phone.openTab('Notifications');
  await expect(phone.text('Apply for a job, and the decision will arrive here.')).toBeVisible();
  // Banners leave by themselves, so each is noted as it appears.
  const shown = await phone.page.evaluateHandle(() => {
    const seen = new Set<Element>();
    const note = () =>
      document.querySelectorAll('[role=status] button').forEach((banner) => seen.add(banner));
    new MutationObserver(note).observe(document.body, { childList: true, subtree: true });
    return seen;
  });

  await hire(agency);
  await expect(phone.button('Shade · 1')).toBeVisible();
  await expect(tab(phone, 'Notifications, 1 unread')).toBeVisible();
  await expect(rows(phone)).toHaveCount(1);
  await expect(banners(phone)).toHaveCount(0);
  expect(await shown.evaluate((seen) => seen.size)).toBe(1);
  expect(await unreadIn(agency)).toHaveLength(1);
  expect(await phone.accessibilityProblems()).toEqual([]);
});

test('E91 with notifications refused, a banner still shows and opens its subject', async ({
  agency,
}) => {
  const worker = await agency.addWorker({ pushToken: 'from-before' });
  const phone = await agency.openPhone({ worker, notifications: 'denied' });
  await phone.openTab('My page');
  await phone.button(/^Notifications are off/).click();
  expect(await phone.openedLinks()).toEqual(['app-settings:']);
  await expect
    .poll(() => agency.sql('SELECT push_token FROM workers'))
    .toEqual([{ push_token: null }]);

  await addNotices(agency, worker, 1);
  await banners(phone).press('Enter');
  await expect(heading(phone, 'Weekly pay')).toBeVisible();
  await expect.poll(() => unreadIn(agency)).toEqual([]);
});

test('E92 the push that starts the app opens its job, and reads all that job’s notices', async ({
  agency,
}) => {
  const [worker, job] = [
    await agency.addWorker(),
    await agency.addJob({ preWorkDetails: 'Use Gate 3.' }),
  ];
  await agency.addApplication(worker, job, { status: 'hired' });
  await addNotices(agency, worker, 1);
  const [{ id }] = await agency.sql("SELECT id FROM notices WHERE type = 'hired'");
  expect(await unreadIn(agency)).toHaveLength(3);

  const phone = await agency.openPhone({
    worker,
    launchedBy: { noticeId: id, type: 'hired', jobId: job.id },
  });
  await expect(phone.text('Use Gate 3.')).toBeVisible();
  await expect.poll(() => unreadIn(agency)).toEqual([{ type: 'pay_update' }]);
  await phone.button('Back').click();
  await expect(tab(phone, 'Notifications, 1 unread')).toBeVisible();
});

test('E93 notices open offline, page on, and can all be marked as read', async ({ agency }) => {
  const worker = await agency.addWorker();
  await addNotices(agency, worker, 35);
  const phone = await agency.openPhone({ worker, notifications: 'denied' });
  await expect(tab(phone, 'Notifications, 35 unread')).toBeVisible();

  await phone.setSignal('offline');
  await phone.restart();
  await phone.openTab('Notifications, 35 unread');
  await expect(rows(phone).first()).toContainText(/Notice 1\b/);

  await phone.setSignal('online');
  await rows(phone).first().hover();
  await expect
    .poll(async () => {
      await phone.page.mouse.wheel(0, 600);
      return phone.text('Notice 35').count();
    })
    .toBe(1);

  const typeface = () =>
    phone.text('Notice 35').evaluate((title) => getComputedStyle(title).fontFamily);
  expect(await typeface()).toContain('Bold');
  await phone.button('Mark all read').click();
  await expect.poll(typeface).toContain('Regular');
  await expect(tab(phone, 'Notifications')).toBeVisible();
  await expect(phone.button(/^Unread/)).toHaveCount(0);
  expect(await unreadIn(agency)).toEqual([]);
});

test('E94 a type that is switched off is listed, but not pushed or announced', async ({
  agency,
}) => {
  const phone = await applicant(agency);
  await phone.openTab('My page');
  await phone.button('Notification settings').click();
  const hired = phone.page.getByRole('switch', { name: 'Hired' });

  await phone.setSignal('offline');
  await hired.click();
  await expect(phone.button('Retry')).toBeVisible();
  await expect(hired).toBeChecked();
  await phone.setSignal('online');
  await phone.button('Retry').click();
  await expect(hired).not.toBeChecked();
  await expect
    .poll(() => agency.sql("SELECT id FROM workers WHERE muted_notices LIKE '%hired%'"))
    .toHaveLength(1);
  expect(await phone.accessibilityProblems()).toEqual([]);

  await phone.button('Back').click();
  await hire(agency);
  await expect(tab(phone, 'Notifications, 1 unread')).toBeVisible();
  expect(await banners(phone).count()).toBe(0);

  // A later notice is pushed, which shows that the first one's turn has passed.
  await agency.sql("UPDATE job_postings SET status = 'cancelled'");
  const { relay } = agency.server.carriers;
  await expect.poll(() => relay.received.map(({ data }) => data.type)).toEqual(['job_cancelled']);
});

test('E95 a list that crashes leaves the other tabs working, and can be opened again', async ({
  agency,
}) => {
  const worker = await agency.addWorker();
  await addNotices(agency, worker, 1);
  const phone = await agency.openPhone({ worker });
  await expect(tab(phone, 'Notifications, 1 unread')).toBeVisible();

  const key = `hitohi/cache/${worker.id}/notices`;
  const stored = (await phone.readStorage())[key];
  await phone.setSignal('offline');
  await phone.writeStorage({ [key]: stored.replace(/"createdAt":"[^"]+"/, '"createdAt":"never"') });
  await phone.start({ prompted: true });
  await phone.openTab('Notifications');
  await expect(phone.text(/^This screen ran into a problem/)).toBeVisible();
  await phone.openTab('My page');
  await expect(phone.text(worker.displayName)).toBeVisible();

  await phone.setSignal('online');
  await expect.poll(async () => (await phone.readStorage())[key]).toBe(stored);
  await phone.openTab('Notifications');
  await phone.button('Try again').click();
  await expect(rows(phone)).toHaveCount(1);
  expect(await unreadIn(agency)).toHaveLength(1);
});

test('E96 a notice read offline stays read through a restart and reconnecting', async ({
  agency,
}) => {
  const worker = await agency.addWorker();
  await addNotices(agency, worker, 2);
  const phone = await agency.openPhone({ worker, notifications: 'denied' });
  await phone.openTab('Notifications, 2 unread');

  await phone.setSignal('offline');
  await rows(phone).filter({ hasText: 'Notice 2' }).click();
  await expect(heading(phone, 'Weekly pay')).toBeVisible();
  await phone.restart();
  await expect(tab(phone, 'Notifications, 1 unread')).toBeVisible();

  await phone.setSignal('online');
  await expect.poll(() => unreadIn(agency)).toHaveLength(1);
  await expect(tab(phone, 'Notifications, 1 unread')).toBeVisible();
});

test('E97 a job that fills up under another one shows as full on the way back', async ({
  agency,
}) => {
  const worker = await agency.addWorker();
  // In Osaka, so that the search around the phone hears nothing of them.
  const first = await agency.addJob({ lat: 34.7, lng: 135.5, description: 'Count stock.' });
  const second = await agency.addJob({ lat: 34.7, lng: 135.5, description: 'Sort parcels.' });
  const phone = await agency.openPhone({ worker });
  await expect(phone.text('No jobs match. Widen the radius or dates.')).toBeVisible();
  for (const { id, description } of [first, second]) {
    await addNotices(agency, worker, 1, { id, type: 'job_alert', jobId: id, title: id });
    await banners(phone).filter({ hasText: id }).press('Enter');
    await expect(phone.text(description)).toBeVisible();
  }

  await agency.sql('UPDATE job_postings SET slots_filled = slots_total');
  await expect(phone.text('This job is full.')).toBeVisible();
  await phone.button('Back').click();

  await expect(phone.text(first.description)).toBeVisible();
  await expect(phone.button('Apply')).toBeDisabled();
  await expect
    .poll(() => agency.sql('SELECT DISTINCT status FROM job_postings'))
    .toEqual([{ status: 'full' }]);
});

test('E98 a notice about the job being reported asks before it leaves the form', async ({
  agency,
}) => {
  const { worker, job } = await addHire(agency);
  await agency.clock.moveTo('17:05');
  const phone = await agency.openPhone({ worker });
  await openMyJob(phone, job);
  await phone.button('Finished work').click();
  await phone.labelled('Break minutes').fill('45');

  await addNotices(agency, worker, 1, { type: 'report_reminder', jobId: job.id });
  await banners(phone).filter({ hasText: 'Notice 1' }).press('Enter');
  await phone.button('Keep editing').click();

  await expect(phone.labelled('Break minutes')).toHaveValue('45');
  await expect.poll(() => unreadIn(agency)).toEqual([]);
});

test('E99 details that come with a hire leave its banner on top', async ({ agency }) => {
  const phone = await applicant(agency);
  const onTop = await phone.page.evaluateHandle(() => {
    const texts: unknown[] = [];
    const note = () => texts.push(document.querySelector('[role=status] button')?.textContent);
    new MutationObserver(note).observe(document.body, { childList: true, subtree: true });
    return texts;
  });
  await agency.sql("UPDATE job_postings SET pre_work_details = 'Gate 3'");
  await hire(agency);

  await expect(tab(phone, 'Notifications, 2 unread')).toBeVisible();
  await expect(phone.button('Shade · 2')).toBeVisible();
  await expect
    .poll(() => onTop.evaluate((texts) => [...new Set(texts)].findLast(Boolean)))
    .toContain('You are hired');
  expect(await unreadIn(agency)).toHaveLength(2);
});
