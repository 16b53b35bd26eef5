import { DAY_MARKS } from '@hitohi/core/enums';
import { dayMarkOf } from '@hitohi/core/rules/calendar';
import { MIN_PAY_REQUEST, objectToRequestingPay } from '@hitohi/core/rules/pay';
import { defaultDates, searchJobs } from '@hitohi/core/rules/search';
import { shiftSpan } from '@hitohi/core/rules/shift';
import { objectToFinishing, objectToStep } from '@hitohi/core/rules/steps';
import { japanDate, japanInstant } from '@hitohi/core/time/japan';
import { TOKYO_STATION } from '@hitohi/dev-phone/protocol';
import { findApplications, withdrawApplication } from '@hitohi/server/applications/service';
import { getWeeklyPay } from '@hitohi/server/pay/service';
import { expect, test } from 'vitest';
import { listApplications } from '../memory/repositories';
import { transact } from '../memory/store';
import { Tables } from '../memory/tables';
import { SAMPLE_WORKERS } from './accounts';
import { catchUp } from './catchUp';

const FRIDAY_NOON = japanInstant('2027-01-08', '12:07');
const workerId = SAMPLE_WORKERS.main.id;

async function expectSomethingToTry(tables: Tables, now: Date, language = 'en') {
  const [own, pay] = await transact(tables, now, (unit) =>
    Promise.all([findApplications(unit, { workerId }), getWeeklyPay(unit, workerId)]),
  );
  expect(own.map((day) => dayMarkOf(day, now))).toEqual(expect.arrayContaining([...DAY_MARKS]));

  const unfinished = own.filter((day) => shiftSpan(day.job).end > now);
  const ahead = own.filter((day) => shiftSpan(day.job).start > now);
  expect(unfinished.filter((day) => !objectToFinishing(day, now))).toHaveLength(1);
  expect(ahead.filter((day) => !objectToStep(day, 'arrived', now))).toHaveLength(1);

  expect(objectToRequestingPay(pay, now)).toBeNull();
  expect(pay.limit).toBeGreaterThan(MIN_PAY_REQUEST);

  const everything = { q: '', category: [], minWage: 0, ...defaultDates(japanDate(now)) };
  const { jobs } = searchJobs(
    tables.all('jobs'),
    { ...TOKYO_STATION, radius: 5, ...everything },
    now,
  );
  expect(jobs.length).toBeGreaterThan(20);
  const languages = tables.all('jobs').map(({ title }) => (/^[A-Z]/.test(title) ? 'en' : 'ja'));
  expect(new Set(languages)).toEqual(new Set([language]));

  expect(tables.all('notices').filter(({ queuedAt }) => queuedAt === null)).toEqual([]);
  expect(
    listApplications(tables, {}).filter(({ dueAt }) => dueAt && new Date(dueAt) <= now),
  ).toEqual([]);
}

test.each([
  ['2027-01-10', '23:59', 'en'],
  ['2027-01-11', '00:00', 'en'],
  ['2027-03-01', '04:30', 'ja'],
] as const)('a first start on %s at %s, in %s, has much to try', async (date, time, language) => {
  const tables = new Tables();
  await catchUp(tables, japanInstant(date, time), language);
  await expectSomethingToTry(tables, japanInstant(date, time), language);
});

test('a kept database has as much to try, days and weeks later, even with nonsense in it', async () => {
  const tables = new Tables();
  await catchUp(tables, FRIDAY_NOON);
  const { jobId } = tables.all('applications').find(({ dueAt }) => dueAt !== null);
  tables.update('jobs', jobId, { startTime: '99:00' });

  for (const later of [japanInstant('2027-01-12', '09:00'), japanInstant('2027-02-22', '20:00')]) {
    await catchUp(tables, later);
    await expectSomethingToTry(tables, later);
  }
});

test('a restart repeats nothing and undoes nothing', async () => {
  const tables = new Tables();
  await catchUp(tables, FRIDAY_NOON);
  const { id } = tables
    .all('applications')
    .find((row) => row.workerId === workerId && row.status === 'pending');
  await transact(tables, FRIDAY_NOON, (unit) => withdrawApplication(unit, workerId, { id }));

  const before = tables.snapshot();
  await catchUp(tables, FRIDAY_NOON);

  for (const name of ['jobs', 'applications', 'steps', 'reports', 'payRequests', 'notices']) {
    expect(tables.changedSince(before, name)).toEqual([]);
  }
});
