import { randomUUID } from 'node:crypto';
import { workerApi } from '@hitohi/core/contract/worker';
import { sql } from 'drizzle-orm';
import { range, uniq } from 'es-toolkit';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { startTestServer } from './__fixtures__/testServer';
import { prune } from './background/pruning';
import { startDatabaseProxy } from './db/__fixtures__/proxy';
import { insertJob } from './db/__fixtures__/rows';
import { idempotencyKeys } from './db/schema/idempotencyKeys';
import { outbox } from './db/schema/outbox';
import { rateLimits, signInChallenges, workerSessions } from './db/schema/signIn';
import { expectSoundBooks } from './faults/__fixtures__/books';

const METRICS_TOKEN = randomUUID();
const server = await startTestServer({ environment: { METRICS_TOKEN } });
afterAll(server.stop);

const { app, db, clock, store } = server;
const statusOf = (answer: Promise<unknown>) =>
  answer.then(
    () => 200,
    (failure) => failure.status,
  );

it('tells anyone that it is healthy, and whose it is', async () => {
  expect(await server.caller()(workerApi.health, {})).toEqual({ status: 'ok' });
  expect(await server.caller()(workerApi.getAgency, {})).toEqual({
    name: 'Aoba Staffing',
    phone: '03-0000-0100',
    registrationUrl: 'https://aoba.example/register',
  });
});

describe('a request that is wrong as a whole', () => {
  const JSON_TYPE = { 'content-type': 'application/json' };

  it.each([
    ['too large', 413, '/auth/code', JSON.stringify({ identifier: 'x'.repeat(300_000) })],
    ['not JSON', 400, '/auth/code', '{"identifier":'],
    ['not an object', 400, '/auth/code', '[]'],
    ['for a garbled address', 400, '/jobs/%zz/apply', '{}'],
    ['for no route', 404, '/nowhere', '{}'],
  ])('is refused in the one shape when it is %s', async (_, status, url, body) => {
    const answer = await app.inject({ method: 'POST', url, headers: JSON_TYPE, body });
    expect(answer.statusCode).toBe(status);
    expect(answer.json().error).toMatchObject({
      code: expect.any(String),
      message: expect.any(String),
    });
  });
});

it.each(['application/json', 'application/x-www-form-urlencoded', 'text/plain'])(
  'takes a call that names %s and sends nothing',
  async (type) => {
    const { token } = await server.signIn();
    const headers = { authorization: `Bearer ${token}`, 'content-type': type };
    const answer = await fetch(`${server.url}/auth/sign-out`, { method: 'POST', headers });
    expect(answer.status).toBe(200);
  },
);

it('takes a blank query parameter as one that was left out', async () => {
  const headers = { authorization: `Bearer ${(await server.signIn()).token}` };
  for (const url of ['/jobs?lat=35&lng=139&radius=&from=&to=&q=', '/applications?from&to']) {
    expect((await app.inject({ url, headers })).statusCode).toBe(200);
  }
});

it('logs no position, token or query parameter, even when a query fails', async () => {
  const { call, token } = await server.signIn();
  await call(workerApi.searchJobs, { lat: 35.123456, lng: 139.654321, q: 'private-word' });
  await app.inject('/job?lat=35.123456');

  await db.execute(sql`alter table workers add constraint trap check (home_lat is null)`);
  const home = call(workerApi.updateProfile, { homeLat: 35.123456, homeLng: 139.654321 });
  expect(await statusOf(home)).toBe(500);

  const logged = server.logs.join();
  expect(logged).toContain('trap');
  for (const secret of ['35.123456', '139.654321', 'private-word', token]) {
    expect(logged).not.toContain(secret);
  }
});

describe('metrics', () => {
  const scrape = (token: string, at = app) =>
    at.inject({ url: '/metrics', headers: { authorization: `Bearer ${token}` } });

  it('are shown only to the holder of the token', async () => {
    const closed = await server.startAnother();
    onTestFinished(() => closed.app.close());
    const answers = [await scrape('guess'), await scrape(''), await scrape('', closed.app)];
    expect(answers.map((answer) => answer.statusCode)).toEqual([404, 404, 404]);
  });

  it('give latency by route, feed lag, outbox depth and sockets', async () => {
    await app.inject('/jobs/some-id');
    const { body } = await scrape(METRICS_TOKEN);
    expect(body).toContain('_seconds_count{method="GET",route="/jobs/:id",status="401"} 1');
    expect(body).toMatch(/^hitohi_feed_lag_seconds \d/m);
    expect(body).toContain('hitohi_outbox_messages{lane="notice_push",state="retrying"} 0');
    expect(body).toContain('hitohi_sockets 0');
  });
});

it.each(['cut', 'freeze'] as const)(
  'answers 503 through a database %s, then recovers',
  async (fault) => {
    const proxy = await startDatabaseProxy(server.databaseUrl);
    const behind = await server.startAnother({ environment: { DATABASE_URL: proxy.url } });
    onTestFinished(() => behind.app.close().finally(proxy.close));
    const call = behind.caller((await server.signIn()).token);
    const crowd = async () => {
      const calls = range(20).flatMap(() => [
        call(workerApi.getProfile, {}),
        call(workerApi.readNotices, {}),
        call(workerApi.requestCode, { identifier: `${randomUUID()}@example.com` }),
      ]);
      return uniq(await Promise.all(calls.map(statusOf)));
    };
    expect(await crowd()).toEqual([200]);

    const { id } = await insertJob(db, { workDate: '2027-01-09' });
    const apply = () => call(workerApi.applyToJob, { id, confirmed: true }, { idempotencyKey: id });

    proxy[fault]();
    expect((await behind.app.inject('/calendar/unknown.ics')).statusCode).toBe(503);
    await expect.poll(() => statusOf(call(workerApi.health, {}))).toBe(503);
    expect([...(await crowd()), await statusOf(apply())]).toEqual([503, 503]);

    proxy.restore();
    await expect.poll(() => statusOf(call(workerApi.health, {}))).toBe(200);
    await expect.poll(() => statusOf(call(workerApi.getProfile, {}))).toBe(200);
    expect(await crowd()).toEqual([200]);
    await apply();
    await expectSoundBooks(db, [['applications', { job_id: id }]]);
  },
);

it('finishes an open request before it stops', async () => {
  const stopping = await server.startAnother();
  const { worker, token } = await server.signIn();
  const arrived = new Promise((resolve) => stopping.app.server.once('request', resolve));

  const [answer, stopped] = await store.write(async (unit) => {
    await unit.workers.lock(worker.id);
    const waiting = stopping.caller(token)(workerApi.updateProfile, { language: 'ja' });
    await arrived;
    const closing = stopping.app.close();
    await expect.poll(() => stopping.app.server.listening).toBe(false);
    return [waiting, closing];
  });
  expect(await answer).toMatchObject({ worker: { language: 'ja' } });
  await stopped;
});

it('prunes what has run out, and only that', async () => {
  const tables = [workerSessions, idempotencyKeys, signInChallenges];
  async function leaveTraces() {
    const { worker, call } = await server.signIn();
    await call(workerApi.updateProfile, { pushToken: worker.id });
    await call(workerApi.readNotices, {}, { idempotencyKey: 'key' });
    await call(workerApi.requestCode, { identifier: worker.email });
    return worker;
  }
  const absent = await leaveTraces();
  const expiresAt = clock.now().toISOString();
  await db
    .insert(outbox)
    .values({ lane: 'code_sms', dueAt: '2999-01-01T00:00:00.000Z', expiresAt });
  await db.insert(rateLimits).values({ key: 'spent', points: 1, expire: 1 });
  clock.advance({ days: 91 });
  const present = await leaveTraces();

  while (await prune(store));
  expect(await Promise.all(tables.map((table) => db.$count(table)))).toEqual([1, 1, 1]);
  expect(await db.select().from(rateLimits)).toMatchObject([
    { key: expect.stringMatching(/^network/) },
  ]);
  await expect.poll(() => db.$count(outbox)).toBe(0);
  expect(await store.read().workers.findMany([absent.id, present.id])).toMatchObject([
    { pushToken: null },
    { pushToken: present.id },
  ]);
});
