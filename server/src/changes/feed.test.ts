import { CLOSE_SIGNED_OUT } from '@hitohi/core/contract/live';
import { workerApi } from '@hitohi/core/contract/worker';
import type { Point } from '@hitohi/core/rules/geo';
import { defaultDates, searchJobs } from '@hitohi/core/rules/search';
import { eq, sql } from 'drizzle-orm';
import { chunk, range } from 'es-toolkit';
import * as v from 'valibot';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';
import {
  type RunningServer,
  type SignedIn,
  startTestServer,
  type TestServer,
} from '../__fixtures__/testServer';
import { startDatabaseProxy } from '../db/__fixtures__/proxy';
import { insertApplication, insertJob, insertWorker, jobFields } from '../db/__fixtures__/rows';
import type { Database } from '../db/connection';
import { changeLog } from '../db/schema/changes';
import { jobPostings } from '../db/schema/jobPostings';
import { notices } from '../db/schema/notices';
import { expectSoundBooks } from '../faults/__fixtures__/books';
import { listen } from '../live/__fixtures__/client';
import { pruneLog } from './changeLog';

const workDate = '2027-01-09';

let server: TestServer;
let aoi: SignedIn;
/** Each test has an area to itself. */
let place: Point = { lat: 30, lng: 135 };

const run = (statement: string, ...values: unknown[]) => server.db.$client.query(statement, values);
const publish = (db: Database = server.db) => insertJob(db, { workDate, ...place });
const searchOn = (on: RunningServer) => on.caller(aoi.token)(workerApi.searchJobs, place);
const idsOn = (on: RunningServer) => async () => (await searchOn(on)).jobs.map((job) => job.id);
const healthOf = (on: RunningServer) => async () => (await fetch(`${on.url}/health`)).status;

async function expectIndexToEqualTable(on: RunningServer) {
  const search = {
    ...place,
    radius: 5,
    ...defaultDates(workDate),
    q: '',
    category: [],
    minWage: 0,
  };
  const rows = await server.db.select().from(jobPostings).where(eq(jobPostings.lat, place.lat));
  const defined = searchJobs(rows, search, server.clock.now());
  await expect.poll(() => searchOn(on)).toEqual(v.parse(workerApi.searchJobs.output, defined));
}

async function startSecond(environment = {}) {
  const second = await server.startAnother({ environment });
  onTestFinished(() => second.app.close());
  return second;
}

async function startBehindProxy() {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  onTestFinished(proxy.close);
  return { proxy, distant: await startSecond({ DATABASE_URL: proxy.url }) };
}

beforeAll(async () => {
  server = await startTestServer();
  aoi = await server.signIn();
});
beforeEach(() => void (place = { ...place, lat: place.lat + 0.5 }));
afterEach(() => expectSoundBooks(server.db));
afterAll(() => server.stop());

describe('nothing is missed', () => {
  it('when a transaction commits after later ones, and nothing rolled back shows', async () => {
    const [late, early] = await server.db.transaction(async (open) => {
      const jobs = [await publish(open), await publish()];
      await expect.poll(idsOn(server)).toEqual([jobs[1].id]);
      return jobs;
    });
    const rolledBack = server.db.transaction(async (open) => {
      await publish(open);
      open.rollback();
    });
    await expect(rolledBack).rejects.toThrow();
    const last = await publish();
    await expect.poll(idsOn(server)).toEqual([late.id, early.id, last.id]);
  });

  it('by two servers while eight writers commit out of order', async () => {
    const servers = [server, await startSecond()];
    const clients = await Promise.all(servers.map(({ url }) => listen(url, aoi.token)));
    const queuedAt = server.clock.now().toISOString();
    const alreadyDelivered = { workerId: aoi.worker.id, title: '', body: '', queuedAt };
    const written: string[] = [];
    const write = async (writer: number) => {
      for (const round of range(40)) {
        await server.db.transaction(async (open) => {
          const id = `${writer}-${round}`;
          written.push(id);
          await open.insert(notices).values({ id, type: 'pay_update', ...alreadyDelivered });
          await open.execute(sql`DO SLEEP(${((writer * round) % 7) / 100})`);
        });
      }
    };
    await Promise.all(range(8).map(write));

    for (const { heard } of clients) {
      const idsHeard = () => heard('notice').map(({ notice }) => notice.id);
      await expect.poll(() => idsHeard().sort()).toEqual(written.sort());
      expect(heard('resync')).toEqual([]);
    }
    expect(servers.flatMap(({ logs }) => logs).join()).not.toContain('failed');
  });

  it('by a server that starts while postings change', async () => {
    let hasStarted = false;
    const starting = startSecond().finally(() => (hasStarted = true));
    do {
      const [kept, dropped] = [await publish(), await publish()];
      await run('UPDATE job_postings SET hourly_wage = 1600 WHERE id = ?', kept.id);
      await run('DELETE FROM job_postings WHERE id = ?', dropped.id);
    } while (!hasStarted);
    await expectIndexToEqualTable(await starting);
  });
});

describe('a server that loses MySQL', () => {
  it.each(['cut', 'freeze'] as const)('gives 503 after a %s, then catches up', async (fault) => {
    const { proxy, distant } = await startBehindProxy();
    await searchOn(distant);
    proxy[fault]();
    await expect.poll(healthOf(distant)).toBe(503);
    await expect(searchOn(distant)).rejects.toMatchObject({ status: 503 });

    const { id } = await publish();
    const { id: workerId } = await insertWorker(server.db);
    await insertApplication(server.db, { workerId, jobId: id, status: 'hired' });
    proxy.restore();
    await expect.poll(healthOf(distant), { timeout: 30_000 }).toBe(200);
    await expect.poll(idsOn(distant)).toEqual([id]);
    await expectSoundBooks(server.db);
    await expectIndexToEqualTable(distant);
  });

  it('tells its sockets what they missed in a short break', async () => {
    const { proxy, distant } = await startBehindProxy();
    const { heard } = await listen(distant.url, aoi.token, place);
    proxy.cut();
    const { id } = await publish();
    proxy.restore();
    await expect.poll(() => heard('job')).toMatchObject([{ job: { id } }]);
  });

  it('reloads if the log was pruned meanwhile, and misses no sign-out', async () => {
    const deleted = await publish();
    const ren = await server.signIn();
    const { proxy, distant } = await startBehindProxy();
    const staying = await listen(distant.url, aoi.token);
    const leaving = await listen(distant.url, ren.token);
    proxy.cut();

    await publish();
    await run('DELETE FROM job_postings WHERE id = ?', deleted.id);
    await ren.call(workerApi.signOut, {});
    await expect.poll(() => pruneLog(server.db, 0).then(() => server.db.$count(changeLog))).toBe(0);
    proxy.restore();

    await expect.poll(() => staying.heard('resync')).toHaveLength(1);
    expect((await leaving.closed).code).toBe(CLOSE_SIGNED_OUT);
    await expectIndexToEqualTable(distant);
  });
});

describe('nonsense from another tool is reported and stops nothing:', () => {
  it.each([
    ['work_date', '0000-00-00'],
    ['apply_deadline', '0000-00-00 00:00:00'],
    ['start_time', '99:00'],
    ['lat', 139.7],
    ['hourly_wage', -1],
  ])('a posting whose %s is %s', async (column, value) => {
    const { id } = await publish();
    await expect.poll(idsOn(server)).toEqual([id]);
    await run('UPDATE IGNORE job_postings SET ?? = ? WHERE id = ?', column, value, id);
    const sound = await publish();

    await expect.poll(idsOn(server)).toEqual([sound.id]);
    expect(server.logs.join()).toContain(`"id":"${id}","column":"${column}"`);
    expect(await idsOn(await startSecond())()).toEqual([sound.id]);
  });

  it('an application with broken JSON, written together with a sound one', async () => {
    const ren = await server.signIn();
    await listen(server.url, ren.token);
    const { heard } = await listen(server.url, aoi.token);
    const { id } = await publish();
    await run('INSERT INTO applications (id, worker_id, job_id, settled_terms) VALUES ?', [
      ['broken', ren.worker.id, id, '{'],
      ['sound', aoi.worker.id, id, null],
    ]);
    await expect.poll(() => heard('application').at(-1)?.application.id).toBe('sound');
    expect(server.logs.join()).toContain('"id":"broken","msg":"row holds nonsense"');
  });
});

it('keeps recent entries when it prunes', async () => {
  const { id } = await publish();
  await expect.poll(idsOn(server)).toEqual([id]);
  expect(await pruneLog(server.db, 3600)).toBe(false);
});

it('answers searches part-way through a large import, and has those nearby load again', async () => {
  const nearby = await listen(server.url, aoi.token, place);
  const elsewhere = await listen(server.url, aoi.token, { ...place, lng: 140 });
  const jobs = range(4000).map((at) => jobFields({ workDate, ...place, title: `Lot ${at % 40}.` }));
  await server.db.transaction(async (open) => {
    for (const batch of chunk(jobs, 1000)) await open.insert(jobPostings).values(batch);
  });

  const counts = new Set<number>();
  const countsSeen = async () =>
    counts.add((await aoi.call(workerApi.searchJobs, { ...place, q: '39.' })).jobs.length);
  await expect.poll(countsSeen, { interval: 1, timeout: 40_000 }).toContain(100);
  expect([...counts].some((count) => count > 0 && count < 100)).toBe(true);

  await expect.poll(() => nearby.heard('resync').length).toBeGreaterThan(0);
  expect(nearby.heard('job').length).toBeLessThan(100);
  expect(elsewhere.heard('resync')).toEqual([]);
});
