import { japanInstant } from '@hitohi/core/time/japan';
import { eq } from 'drizzle-orm';
import { once, range } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { pruneLog, readMark, stamp } from '../changes/changeLog';
import { createChangeFeed } from '../changes/feed';
import { startDatabaseProxy } from '../db/__fixtures__/proxy';
import { insertApplication, insertJob, insertWorker } from '../db/__fixtures__/rows';
import { createTestDatabase, type TestDatabase } from '../db/__fixtures__/testDatabase';
import { applications } from '../db/schema/applications';
import { postponedSettlements } from '../db/schema/changes';
import { jobPostings } from '../db/schema/jobPostings';
import { notices } from '../db/schema/notices';
import { expectSoundBooks } from '../faults/__fixtures__/books';
import { createLiveHub } from '../live/hub';
import { createLog } from '../log';
import { createJobIndex } from '../search/jobIndex';

const workDate = '2027-01-09';

/** Time for dozens of transactions in a row on a busy machine. */
const BACKLOG = { timeout: 45_000 };

let database: TestDatabase;
let now: Date;

const run = (statement: string, ...values: unknown[]) =>
  database.db.$client.query(statement, values);
const jobOf = (id: string) => async () =>
  (await database.db.select().from(jobPostings).where(eq(jobPostings.id, id)))[0];
const applicationOf = (id: string) => async () =>
  (await database.db.select().from(applications).where(eq(applications.id, id)))[0];
const toldTo = (workerId: string) => async () => {
  const rows = await database.db.select().from(notices).where(eq(notices.workerId, workerId));
  return rows.map((notice) => notice.type).sort();
};

async function startFeed(databaseUrl = database.url) {
  const logs: string[] = [];
  const log = createLog('info', { write: (line) => logs.push(line) });
  const parts = { databaseUrl, index: createJobIndex(), hub: createLiveHub(), log };
  const feed = createChangeFeed({ ...parts, clock: () => now });
  const stop = once(feed.stop);
  onTestFinished(() => stop());
  await feed.start();
  return { ...feed, stop, logged: () => logs.join() };
}

async function hire(jobId?: string) {
  return insertApplication(database.db, {
    workerId: (await insertWorker(database.db)).id,
    jobId: jobId ?? (await insertJob(database.db, { workDate })).id,
    status: 'hired',
  });
}

async function expectAllSettled() {
  const { db } = database;
  const left = async () =>
    -(await readMark(db, 'settled')) + (await stamp(db)) + (await db.$count(postponedSettlements));
  await expect.poll(left, BACKLOG).toBe(0);
  await expectSoundBooks(db);
}

beforeAll(async () => void (database = await createTestDatabase()));
beforeEach(() => void (now = japanInstant('2027-01-08', '08:00')));
afterAll(() => database.drop());

describe('what another tool wrote is settled once', () => {
  it('when it came before the first start, and two servers start together', async () => {
    const job = await insertJob(database.db, { workDate, slotsTotal: 2 });
    const [first, second] = [await hire(job.id), await hire(job.id)];
    const request = {
      id: 'pay',
      worker_id: first.workerId,
      week_start: '2027-01-04',
      amount: 3000,
    };
    await run('INSERT INTO pay_requests SET ?', { ...request, status: 'refused' });
    await stamp(database.db);
    expect(await pruneLog(database.db, 0)).toBe(false);

    await Promise.all([startFeed(), startFeed()]);
    await expectAllSettled();
    expect(await jobOf(job.id)()).toMatchObject({ slotsFilled: 2, status: 'full' });
    expect(await toldTo(first.workerId)()).toEqual(['hired', 'pay_update']);
    expect(await toldTo(second.workerId)()).toEqual(['hired']);
  });

  it.each(['dies', 'stops'])('when a server %s midway', async (ending) => {
    const job = await insertJob(database.db, { workDate, slotsTotal: 50 });
    await Promise.all(range(40).map(() => hire(job.id)));
    const told = () => database.db.$count(notices, eq(notices.jobId, job.id));
    const proxy = await startDatabaseProxy(database.url);
    const first = await startFeed(proxy.url);
    await expect.poll(told, { interval: 1 }).toBeGreaterThan(0);
    if (ending === 'stops') await first.stop();
    await proxy.close();

    await startFeed();
    await expectAllSettled();
    expect(await told()).toBe(40);
    expect(await jobOf(job.id)()).toMatchObject({ slotsFilled: 40 });
  });

  it('when it edits a posting, then cancels it', async () => {
    await Promise.all([startFeed(), startFeed()]);
    const { id, jobId, workerId } = await hire();
    await expectAllSettled();
    await run("UPDATE job_postings SET start_time = '10:00' WHERE id = ?", jobId);
    await expectAllSettled();
    await run("UPDATE job_postings SET status = 'cancelled' WHERE id = ?", jobId);
    await expectAllSettled();

    expect(await toldTo(workerId)()).toEqual(['hired', 'job_cancelled', 'job_changed']);
    expect(await applicationOf(id)()).toMatchObject({ status: 'cancelled_by_agency' });
  });
});

describe('a row that cannot be settled is reported, holds up no other, and follows later:', () => {
  it('one that another tool keeps locked', async () => {
    const blocked = await hire();
    const [fellow, free] = [await hire(blocked.jobId), await hire()];
    await database.db.transaction(async (open) => {
      await open.select().from(jobPostings).where(eq(jobPostings.id, blocked.jobId)).for('update');
      const feed = await startFeed();
      await expect.poll(toldTo(free.workerId)).toEqual(['hired']);
      await expect.poll(feed.logged).toMatch(new RegExp(`${blocked.id}.*ER_LOCK_WAIT_TIMEOUT`));
      expect(feed.logged()).toMatch(new RegExp(`${fellow.id}.*ER_LOCK_`));
      expect(feed.isHealthy()).toBe(true);
    });
    await expectAllSettled();
    for (const { workerId } of [blocked, fellow])
      expect(await toldTo(workerId)()).toEqual(['hired']);
  });

  it('one with broken JSON', async () => {
    const broken = await hire();
    const sound = await hire(broken.jobId);
    await run("UPDATE applications SET agreed_terms = '{' WHERE id = ?", broken.id);
    const feed = await startFeed();
    await expect.poll(toldTo(sound.workerId)).toEqual(['hired']);
    await expect.poll(feed.logged).toContain(broken.id);

    await run('UPDATE applications SET agreed_terms = NULL WHERE id = ?', broken.id);
    await expectAllSettled();
    expect(await jobOf(broken.jobId)()).toMatchObject({ slotsFilled: 2 });
  });

  it('one that is due while its posting holds nonsense', async () => {
    const feed = await startFeed();
    const [broken, sound] = [await hire(), await hire()];
    await expectAllSettled();
    await run('UPDATE job_postings SET hourly_wage = 0 WHERE id = ?', broken.jobId);
    now = japanInstant(workDate, '17:01');
    await expect
      .poll(applicationOf(sound.id), BACKLOG)
      .toMatchObject({ reportState: 'report_pending' });
    await expect.poll(feed.logged).toContain(broken.id);

    await run('UPDATE job_postings SET hourly_wage = 1500 WHERE id = ?', broken.jobId);
    await expect.poll(applicationOf(broken.id)).toMatchObject({ reportState: 'report_pending' });
  });
});

it('marks a report pending, and reminds once though no server ran at the time', async () => {
  const first = await startFeed();
  const job = await insertJob(database.db, { workDate: '2027-01-08' });
  const { id, workerId } = await hire(job.id);
  await expectAllSettled();
  now = japanInstant('2027-01-08', '17:01');
  await expect.poll(applicationOf(id)).toMatchObject({ reportState: 'report_pending' });
  await first.stop();

  now = japanInstant('2027-01-08', '23:00');
  await Promise.all([startFeed(), startFeed()]);
  await expect.poll(applicationOf(id)).toMatchObject({ dueAt: null });
  await expectAllSettled();
  expect(await toldTo(workerId)()).toEqual(['hired', 'report_reminder']);
});
