import { afterAll, expect, it, onTestFinished } from 'vitest';
import { insertWorker } from '../db/__fixtures__/rows';
import { connect } from '../db/connection';
import { errorCodeOf } from '../db/errors';
import { createTestStore, THE_DAY_BEFORE } from '../store/__fixtures__/testStore';
import { createMysqlStore } from '../store/mysqlStore';
import { applyToJob, findApplications, withdrawApplication } from './service';

const { url, db, drop, runAt, addJob, addApplication } = await createTestStore();
afterAll(drop);

const apply = (workerId, job, more = {}) =>
  runAt(THE_DAY_BEFORE, applyToJob, workerId, { id: job.id, message: null, ...more });
const statusesOf = async (workerId) =>
  (await runAt(THE_DAY_BEFORE, findApplications, { workerId })).map(({ status }) => status);

it('makes one application of ten sent at once, and answers each with it', async () => {
  const [worker, job] = await Promise.all([insertWorker(db), addJob()]);
  const answers = await Promise.all(Array.from({ length: 10 }, () => apply(worker.id, job)));

  expect(new Set(answers.map(({ application }) => application.id)).size).toBe(1);
  expect(await statusesOf(worker.id)).toEqual(['pending']);
});

it('accepts one of ten overlapping jobs applied for at once', async () => {
  const worker = await insertWorker(db);
  const jobs = await Promise.all(Array.from({ length: 10 }, () => addJob()));
  const outcomes = await Promise.allSettled(jobs.map((job) => apply(worker.id, job)));

  expect(outcomes.filter(({ reason }) => reason?.objection.code === 'overlap')).toHaveLength(9);
  expect(await statusesOf(worker.id)).toEqual(['pending']);
});

it('stops waiting for a posting that another tool keeps locked, until it lets go', async () => {
  const [worker, job] = await Promise.all([insertWorker(db), addJob()]);
  const impatient = connect(url, 1);
  onTestFinished(() => impatient.$client.end());
  const store = createMysqlStore(impatient, () => THE_DAY_BEFORE);
  const tryApplying = () =>
    store.write((unit) => applyToJob(unit, worker.id, { id: job.id, message: null }));

  await runAt(THE_DAY_BEFORE, async (tool) => {
    await tool.jobs.lock(job.id);
    expect(await tryApplying().catch(errorCodeOf)).toBe('ER_LOCK_WAIT_TIMEOUT');
    await expect(tryApplying()).rejects.toMatchObject({
      status: 503,
      objection: { code: 'job_busy' },
    });
  });

  await tryApplying();
  await Promise.all([tryApplying(), tryApplying(), tryApplying()]);
  expect(await statusesOf(worker.id)).toEqual(['pending']);
});

it("sees an overlap with the night before's shift", async () => {
  const night = await addApplication(
    await addJob({ startTime: '22:00', endTime: '06:00' }),
    'hired',
  );
  const dawn = await addJob({ workDate: '2027-01-09', startTime: '05:59' });
  await expect(apply(night.workerId, dawn)).rejects.toMatchObject({
    status: 409,
    objection: { code: 'overlap' },
  });
});

it('allows applying again after withdrawing, but not after rejection', async () => {
  const job = await addJob();
  const [withdrawing, rejected] = await Promise.all(
    ['pending', 'rejected'].map((status) => addApplication(job, status)),
  );
  await runAt(THE_DAY_BEFORE, withdrawApplication, withdrawing.workerId, withdrawing);
  await apply(withdrawing.workerId, job);

  expect((await statusesOf(withdrawing.workerId)).sort()).toEqual(['pending', 'withdrawn']);
  await expect(apply(rejected.workerId, job)).rejects.toMatchObject({
    objection: { code: 'already_decided' },
  });
});

it('refuses an application to terms that have changed since the worker saw them', async () => {
  const [worker, job] = await Promise.all([insertWorker(db), addJob({ hourlyWage: 1300 })]);
  await expect(apply(worker.id, job, { seenTerms: { hourlyWage: 1500 } })).rejects.toMatchObject({
    objection: { code: 'terms_changed' },
  });
  expect(await statusesOf(worker.id)).toEqual([]);
});
