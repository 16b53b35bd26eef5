import { resourcesIn } from '@hitohi/mobile/i18n/resources';
import { expect } from 'vitest';
import { YESTERDAY } from '../harness/clock';
import { kmAway, resultRows } from '../harness/finding';
import { layoutFaults } from '../harness/layoutFaults';
import { test } from '../harness/test';
import {
  addHire,
  addReport,
  openMyJob,
  storedTaps,
  submitReport,
  timelineRow,
} from '../harness/workday';

const LONG_TITLE = '【未経験歓迎】International pharmaceutical conference 受付・クロークスタッフ';

const ROOMY = { width: 430, height: 932, textSize: 1 };
const SMALL = { width: 320, height: 640, textSize: 1 };
const CRAMPED = { ...SMALL, textSize: 2 };

test.for([
  { language: 'en', colourScheme: 'light', size: ROOMY, also: CRAMPED },
  { language: 'ja', colourScheme: 'dark', size: CRAMPED, also: SMALL },
] as const)(
  'E205 every phone screen is accessible, worded and whole in $language, $colourScheme, and at 200% text',
  { timeout: 300_000 },
  async ({ size, also, ...look }, { agency }) => {
    const words = resourcesIn(look.language);
    const keys = Object.values(words).flatMap(Object.keys);
    const phrases = Object.values(words).flatMap(Object.values);
    const isRaw = (line: string) =>
      /{{|undefined|NaN/.test(line) || (keys.includes(line) && !phrases.includes(line));

    const worker = await agency.addWorker({ weeklyPayEligible: true, language: look.language });
    await addReport(agency, await addHire(agency, { workDate: YESTERDAY }, worker));
    await addHire(agency, { title: LONG_TITLE, startTime: '07:30' }, worker);
    await agency.addJob({ title: LONG_TITLE, startTime: '22:00', endTime: '06:00', ...kmAway(2) });
    const phone = await agency.openPhone({
      ...look,
      ...size,
      notch: true,
      worker,
      prompted: false,
    });

    const button = (name: string) => phone.page.getByRole('button', { name }).last();
    const tap = (name: string) => button(name).click();
    const back = () => phone.button(words.common.back).click();
    /** Waits for a text that only the finished screen has, and then judges the screen. */
    async function inspect(landmark: string) {
      await expect(phone.text(landmark).or(phone.button(landmark))).toBeVisible();
      const lines = (await phone.page.locator('body').innerText()).split('\n');
      expect.soft(lines.filter(isRaw), landmark).toEqual([]);
      expect.soft(await phone.accessibilityProblems(), landmark).toEqual([]);
      for (const { textSize, ...viewport } of [also, size]) {
        await Promise.all([phone.page.setViewportSize(viewport), phone.configure({ textSize })]);
        await expect.poll(() => layoutFaults(phone), { message: landmark }).toEqual([]);
      }
    }
    async function visit(opener: string, landmark: string, leave = back) {
      await tap(opener);
      await inspect(landmark);
      await leave();
    }
    async function close() {
      await phone.button(words.common.close).click();
      await expect(phone.button(words.common.close)).toBeHidden();
    }

    await inspect(words.location.neverSaved);
    await tap(words.location.allow);
    await inspect(LONG_TITLE);
    await visit(words.filters.dates, words.filters.howToPickDates, close);
    await visit(words.filters.title, words.filters.fitsCalendar, close);
    await resultRows(phone, LONG_TITLE).click();
    await inspect(words.jobDetail.applyBy);
    await visit(words.jobDetail.apply, words.applyConfirm.whatNext);
    await back();

    await phone.openTab(words.tabs.Calendar);
    await inspect(LONG_TITLE);
    await tap(LONG_TITLE);
    await inspect(words.myJob.timeline);
    await visit(words.myJob.finished, words.workReport.confirm);
    await back();

    await phone.openTab(words.tabs.Notifications);
    await inspect(words.notifications.markAllRead);

    await phone.openTab(words.tabs.MyPage);
    await inspect(worker.displayName);
    await visit(words.myPage.weeklyPay, words.weeklyPay.completed);
    await visit(words.myPage.earnings, words.earnings.byDay);
    await visit(words.myPage.homeArea, words.places.homeIsPrivate);
    await tap(words.myPage.jobAlerts);
    await inspect(words.jobAlerts.none);
    await visit(words.jobAlerts.new, words.jobAlerts.neverPosition);
    await back();
    await visit(words.myPage.calendarFeed, words.calendarFeed.headline);
    await visit(words.myPage.notificationSettings, words.notifications.settingsIntro);
    await visit(words.myPage.credits, words.myPage.aboutCredits);

    await tap(words.myPage.signOut);
    await expect(phone.text(words.myPage.signOutTitle)).toBeVisible();
    await tap(words.myPage.signOut);
    await inspect(words.signIn.tagline);
    await phone.labelled(words.signIn.identifier).fill('visitor@example.com');
    const [code] = await Promise.all([agency.nextCode(), tap(words.signIn.sendCode)]);
    await inspect(words.signIn.code);
    await phone.labelled(words.signIn.code).fill(code);
    await tap(words.signIn.signIn);
    await inspect(words.signIn.registrationRequired);
  },
);

test('E206 a screen that crashes offers a way back, and the queue is kept', async ({ agency }) => {
  const hire = await addHire(agency);
  await agency.clock.moveTo('08:30');
  const phone = await agency.openPhone(hire);
  await phone.page.route(/\/steps$/, (route) => route.abort());
  await openMyJob(phone, hire.job);
  await phone.button('Arrived').click();
  await expect(timelineRow(phone, 'arrived')).toContainText('Not sent yet');
  await phone.button('Back').click();

  // A week that is no date passes for text, and throws as the screen words it.
  await phone.page.route(/\/pay$/, async (route) => {
    const pay = await (await route.fetch()).json();
    await route.fulfill({ json: { ...pay, eligible: true, weekStart: 'never' } });
  });
  await phone.openTab('My page');
  await phone.button(/^Weekly pay/).click();
  await expect(phone.text(/^This screen ran into a problem/)).toBeVisible();
  await phone.button('Go back').click();

  await openMyJob(phone, hire.job);
  await expect(timelineRow(phone, 'arrived')).toContainText('Not sent yet');
  expect(await storedTaps(agency)).toEqual([]);
  await phone.page.unrouteAll();
  await phone.restart();
  await expect.poll(() => storedTaps(agency)).toEqual([expect.stringMatching(/^arrived 08:3/)]);
});

test('E207 at 200% text, the keyboard covers no field, and a toast no control', async ({
  agency,
}) => {
  const hire = await addHire(agency);
  await agency.clock.moveTo('17:05');
  const phone = await agency.openPhone({ ...hire, ...CRAMPED, notch: true, keyboard: true });
  const isUncovered = (locator) =>
    locator.evaluate((part) => {
      const { x, top, bottom } = part.getBoundingClientRect();
      return [top + 2, bottom - 2].every((y) =>
        part.contains(document.elementFromPoint(x + 20, y)),
      );
    });
  await openMyJob(phone, hire.job);
  await phone.button('Finished work').click();

  const start = phone.labelled('Actual start');
  expect(await start.evaluate((input) => getComputedStyle(input).fontSize)).toBe('30px');
  await start.fill('99');
  for (const field of await phone.page.getByRole('textbox').all()) {
    await field.focus();
    await expect(phone.button('Hide keyboard')).toBeVisible();
    await expect.poll(() => isUncovered(field)).toBe(true);
  }

  await submitReport(phone);
  await expect.poll(() => isUncovered(start)).toBe(true);
  await submitReport(phone, { 'Actual start': '0900' });
  const shown = [
    phone.text('Report saved'),
    phone.button('Back'),
    phone.text(hire.job.title),
    phone.button('Correct report'),
  ];
  await expect.poll(() => Promise.all(shown.map(isUncovered))).not.toContain(false);
});
