import { expect } from 'vitest';
import { TODAY } from '../harness/clock';
import type { Phone } from '../harness/phone';
import { test } from '../harness/test';

const dialog = (phone: Phone) => phone.page.getByRole('dialog');

async function askToSignOut(phone: Phone) {
  await phone.openTab('My page');
  await phone.button('Sign out').click();
}

const confirm = (phone: Phone, name: string) => dialog(phone).getByRole('button', { name }).click();

test('E100 My page shows the worker, calls the agency and credits its data', async ({ agency }) => {
  const worker = await agency.addWorker({ homeLat: 35.7, homeLng: 139.66, homeLabel: 'Nakano' });
  const phone = await agency.openPhone({ worker, width: 320, colourScheme: 'dark' });
  await phone.openTab('My page');
  await expect(phone.text(`Worker number ${worker.registrationNumber}`)).toBeVisible();
  await expect(phone.button('Home area Nakano')).toBeVisible();

  await agency.sql("UPDATE workers SET display_name = 'Sato Aoi', suspended = TRUE");
  await expect(phone.text('Sato Aoi')).toBeVisible();
  await expect(phone.text(/^You cannot apply for new jobs/)).toBeVisible();
  expect(await phone.accessibilityProblems()).toEqual([]);

  await phone.button(/^Call agency/).click();
  expect(await phone.openedLinks()).toEqual([expect.stringMatching(/^tel:\d+$/)]);
  await phone.button('Credits and licences').click();
  await phone.button(/^OpenStreetMap/).click();
  await expect(dialog(phone)).toContainText('© OpenStreetMap contributors');
  await confirm(phone, 'Close');
  await phone.button(/^M PLUS 1p/).click();
  await expect(phone.text(/licensed under the SIL Open Font License/)).toBeVisible();
});

test('E101 the language follows the phone until one is chosen, and notices follow it', async ({
  agency,
}) => {
  const worker = await agency.addWorker({ language: 'en' });
  const stored = () => agency.sql('SELECT language FROM workers');
  const phone = await agency.openPhone({ worker, language: 'ja' });
  await phone.openTab('マイページ');
  await expect.poll(stored).toEqual([{ language: 'ja' }]);

  await phone.button(/^言語/).click();
  await phone.page.getByRole('radio', { name: 'English' }).click();
  await expect.poll(stored).toEqual([{ language: 'en' }]);
  await phone.restart();
  await phone.openTab('My page');
  await expect(phone.button('Language English')).toBeVisible();
});

test('E13 after one worker signs out and another in, the first one’s hire reaches neither screen nor push', async ({
  agency,
}) => {
  const first = await agency.addWorker({ displayName: 'Mori Aoi' });
  const second = await agency.addWorker({ displayName: 'Kato Ren' });
  // In Osaka, so that no search from Tokyo shows them to the second worker.
  const osaka = { title: 'Osaka stock count', lat: 34.7, lng: 135.5 };
  await agency.addApplication(first, await agency.addJob(osaka));
  const reachable = () => agency.sql('SELECT id FROM workers WHERE push_token IS NOT NULL');
  const { mailbox, relay } = agency.server.carriers;
  const mailsToFirst = () => mailbox.received.filter(({ to }) => to === first.email);

  const phone = await agency.openPhone({ worker: first });
  const shade = phone.button(/^Shade/);
  await expect.poll(reachable).toEqual([{ id: first.id }]);
  await agency.addApplication(first, await agency.addJob({ ...osaka, workDate: '2027-01-12' }), {
    status: 'hired',
  });
  await expect(shade).toBeVisible();
  await phone.openTab('Notifications, 1 unread');

  await askToSignOut(phone);
  await confirm(phone, 'Sign out');
  await expect.poll(reachable).toEqual([]);
  await phone.signIn(second.email);
  await expect.poll(reachable).toEqual([{ id: second.id }]);

  await agency.sql("UPDATE applications SET status = 'hired'");
  await expect.poll(mailsToFirst).toHaveLength(1);
  expect(relay.received).toHaveLength(1);
  await expect(shade).toBeHidden();
  await phone.openTab('Notifications');
  await expect(phone.text('Apply for a job, and the decision will arrive here.')).toBeVisible();
  await phone.openTab('Calendar');
  await expect(phone.text('No jobs this month.')).toBeVisible();
  expect(JSON.stringify(await phone.readStorage())).not.toMatch(/Mori Aoi|Osaka stock count/);
});

test('E14 signing out warns of an unsent report, which goes at that worker’s next sign-in', async ({
  agency,
}) => {
  const worker = await agency.addWorker();
  const job = await agency.addJob({ workDate: TODAY, startTime: '08:30' });
  await agency.addApplication(worker, job, { status: 'hired' });
  const state = () => agency.sql('SELECT report_state FROM applications');
  const phone = await agency.openPhone({ worker });
  await phone.openTab('Notifications');
  await phone.button(/^Unread, Hired/).click();
  await expect(phone.button('Arrived')).toBeEnabled();

  await phone.setSignal('offline');
  await phone.button('Arrived').click();
  await phone.button('Back').click();
  await askToSignOut(phone);
  await expect(dialog(phone)).toContainText('1 report has not been sent.');
  await confirm(phone, 'Sign out');
  await expect(phone.button('Send code')).toBeVisible();

  await phone.setSignal('online');
  await expect.poll(() => agency.sql('SELECT id FROM worker_sessions')).toEqual([]);
  expect(await state()).toEqual([{ report_state: 'none' }]);
  await phone.signIn(worker.email);
  await expect.poll(state).toEqual([{ report_state: 'arrived' }]);
});

test('E102 the calendar address is created, copied, opened, replaced and revoked', async ({
  agency,
}) => {
  const worker = await agency.addWorker();
  await agency.addApplication(worker, await agency.addJob(), { status: 'hired' });
  const feeds = () => agency.sql('SELECT worker_id FROM calendar_feeds');
  const phone = await agency.openPhone({ worker });
  const address = phone.text(/^http/);
  await phone.openTab('My page');
  await phone.button(/^Calendar address/).click();

  await phone.button('Create address').click();
  const first = await address.innerText();
  expect(await (await fetch(first)).text()).toContain('Trade fair reception');
  expect(await feeds()).toEqual([{ worker_id: worker.id }]);
  expect(await phone.accessibilityProblems()).toEqual([]);

  await phone.button('Copy address').click();
  await expect.poll(() => phone.page.evaluate(() => navigator.clipboard.readText())).toBe(first);
  await phone.button('Open in calendar app').click();
  expect(await phone.openedLinks()).toEqual([first.replace('http', 'webcal')]);

  await phone.button('Replace').click();
  await confirm(phone, 'Replace address');
  await expect(address).not.toContainText(first);
  const second = await address.innerText();
  expect([(await fetch(first)).status, (await fetch(second)).status]).toEqual([404, 200]);

  await phone.button('Revoke').click();
  await confirm(phone, 'Revoke address');
  await expect(phone.button('Create address')).toBeVisible();
  expect((await fetch(second)).status).toBe(404);
  expect(await feeds()).toEqual([]);
});
