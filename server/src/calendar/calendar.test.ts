import { workerApi } from '@hitohi/core/contract/worker';
import { eq } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../__fixtures__/testServer';
import { insertApplication, insertJob, insertWorker } from '../db/__fixtures__/rows';
import { calendarFeeds } from '../db/schema/calendarFeeds';
import { idempotencyKeys } from '../db/schema/idempotencyKeys';
import { jobPostings } from '../db/schema/jobPostings';

const server = await startTestServer();
afterAll(server.stop);
const { db } = server;

const open = (url: string) => fetch(server.url + new URL(url).pathname);

async function eventsAt(url: string) {
  const unfolded = (await (await open(url)).text()).replaceAll('\r\n ', '');
  const [, ...events] = unfolded.split('BEGIN:VEVENT');
  return events.map((event) =>
    Object.fromEntries([...event.matchAll(/^([A-Z]+):(.*)$/gm)].map((line) => line.slice(1))),
  );
}

async function subscriberHiredFor(fields) {
  const { worker, call } = await server.signIn();
  const job = await insertJob(db, { workDate: '2027-01-11', ...fields });
  await insertApplication(db, { workerId: worker.id, jobId: job.id, status: 'hired' });
  return { worker, job, ...(await call(workerApi.createCalendarFeed, {})) };
}

it("lists only the worker's own hires, from the meeting time", async () => {
  const { worker, url } = await subscriberHiredFor({ meetingTime: '08:30', title: '受付; A,\nB' });
  const { id: jobId } = await insertJob(db, { workDate: '2027-01-12' });
  await insertApplication(db, { workerId: worker.id, jobId, status: 'pending' });
  await insertApplication(db, { workerId: (await insertWorker(db)).id, jobId, status: 'hired' });

  expect((await open(url)).headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  expect(await eventsAt(url)).toMatchObject([
    {
      DTSTART: '20270110T233000Z',
      DTEND: '20270111T080000Z',
      SUMMARY: String.raw`受付\; A\,\nB`,
      DESCRIPTION: expect.stringContaining('Meeting time: 08:30'),
    },
  ]);
});

it('follows an edit under the same id, and drops a cancelled shift', async () => {
  const { job, url } = await subscriberHiredFor({});
  const edit = (changes) => db.update(jobPostings).set(changes).where(eq(jobPostings.id, job.id));
  const [before] = await eventsAt(url);

  await edit({ startTime: '22:00', endTime: '06:00' });
  expect(await eventsAt(url)).toMatchObject([
    { UID: before.UID, DTSTART: '20270111T130000Z', DTEND: '20270111T210000Z' },
  ]);
  await edit({ status: 'cancelled' });
  await expect.poll(() => eventsAt(url)).toEqual([]);
});

it('keeps one address through a retry, and ends it when replaced or revoked', async () => {
  const { call } = await server.signIn();
  const create = (idempotencyKey) => call(workerApi.createCalendarFeed, {}, { idempotencyKey });
  const first = await create('first');
  expect(await create('first')).toEqual(first);
  expect(await call(workerApi.getCalendarFeed, {})).toEqual(first);

  const second = await create('second');
  expect([(await open(first.url)).status, (await open(second.url)).status]).toEqual([404, 200]);
  await call(workerApi.revokeCalendarFeed, {});
  expect((await open(second.url)).status).toBe(404);
  expect(await call(workerApi.getCalendarFeed, {})).toEqual({ url: null });
});

it('leaves the address in no log and no table', async () => {
  const { call } = await server.signIn();
  const { url } = await call(workerApi.createCalendarFeed, {}, { idempotencyKey: 'key' });
  for (const ending of ['', '/', '%zz']) await open(url + ending);

  const rows = [await db.select().from(calendarFeeds), await db.select().from(idempotencyKeys)];
  expect(JSON.stringify([rows, server.logs])).not.toContain(/([\w-]+)\.ics$/.exec(url)[1]);
  expect(server.logs.join()).toContain('/calendar/:file');
});
