import { consoleApi } from '@hitohi/core/contract/console';
import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../../__fixtures__/testServer';
import { insertApplication, insertJob, insertWorker } from '../../db/__fixtures__/rows';
import { applications } from '../../db/schema/applications';
import { workers } from '../../db/schema/workers';
import { createTestStore, THE_DAY_BEFORE } from '../../store/__fixtures__/testStore';
import { signInCoordinator } from '../__fixtures__/coordinator';
import { addApplicant } from '../__fixtures__/hiring';
import { COMMAND_LINE } from '../unit';
import { hire } from './service';

const server = await startTestServer();
afterAll(server.stop);
const { db } = server;
const { call } = await signInCoordinator(server);
const { call: colleague } = await signInCoordinator(server);

const addJob = (fields = {}) => insertJob(db, { workDate: '2027-01-09', ...fields });
const applicant = (fields = {}) => addApplicant(server, call, fields);
const postingOf = async ({ id }) => (await call(consoleApi.getPosting, { id })).posting;
const hireAtOnce = async (ids: string[]) => {
  const answers = [call, colleague].map((desk, place) =>
    desk(consoleApi.hireOne, { id: ids[place] }).then(
      () => 'hired',
      ({ status, code }) => `${status} ${code}`,
    ),
  );
  return (await Promise.all(answers)).sort();
};

it('gives one slot to one of two coordinators who hire at once', { repeats: 4 }, async () => {
  const [job, first, second] = await Promise.all([
    addJob({ slotsTotal: 1 }),
    applicant(),
    applicant(),
  ]);
  expect(await hireAtOnce([await first.applyTo(job), await second.applyTo(job)])).toEqual([
    '409 job_full',
    'hired',
  ]);
  expect(await postingOf(job)).toMatchObject({ status: 'full', slotsFilled: 1, waiting: 1 });
  expect([...(await first.told()), ...(await second.told())]).toEqual(['hired']);
});

it('hires a worker for one of two overlapping jobs at once', { repeats: 4 }, async () => {
  const { workerId } = await applicant();
  const ids = await Promise.all(
    range(2).map(
      async () => (await insertApplication(db, { workerId, jobId: (await addJob()).id })).id,
    ),
  );
  expect(await hireAtOnce(ids)).toEqual(['409 overlap', 'hired']);
});

it('shows beforehand the same reasons with which a bulk hire refuses rows', async () => {
  const [job, free, paused, capped] = await Promise.all([
    addJob(),
    applicant(),
    applicant(),
    applicant({ hoursCap: 10 }),
  ]);
  const ids = [await free.applyTo(job), await paused.applyTo(job), await capped.applyTo(job)];
  await capped.getHiredFor(await addJob({ workDate: '2027-01-15' }));
  await db.update(workers).set({ suspended: true }).where(eq(workers.id, paused.workerId));

  const { items } = await call(consoleApi.listApplicants, { id: job.id });
  const { outcomes } = await call(consoleApi.hire, { ids });
  expect(outcomes.map(({ refusal }) => refusal?.code)).toEqual([
    undefined,
    'suspended',
    'over_hours_cap',
  ]);
  expect(items.map(({ obstacle }) => obstacle)).toEqual(outcomes.map(({ refusal }) => refusal));
});

it('frees the slot of a cancelled hire, and rejects the rest only while none is free', async () => {
  const [job, first, second, third] = await Promise.all([
    addJob({ slotsTotal: 1 }),
    applicant(),
    applicant(),
    applicant(),
  ]);
  const [standby] = [await second.applyTo(job), await third.applyTo(job)];
  await call(consoleApi.cancelHire, { id: await first.getHiredFor(job), reason: 'Fever' });
  expect(await postingOf(job)).toMatchObject({ status: 'open', slotsFilled: 0 });
  await expect(call(consoleApi.rejectRest, { id: job.id })).rejects.toMatchObject({
    code: 'still_open',
  });

  await call(consoleApi.hireOne, { id: standby });
  expect(await call(consoleApi.rejectRest, { id: job.id })).toEqual({ count: 1 });
  expect(await Promise.all([first.told(), second.told(), third.told()])).toEqual([
    ['hired', 'job_cancelled'],
    ['hired'],
    ['rejected'],
  ]);
  const { items } = await call(consoleApi.listAuditLog, { recordId: job.id });
  expect(items.map(({ action }) => action)).toEqual([
    'rejected',
    'hired',
    'hire_cancelled',
    'hired',
  ]);
});

it('assigns a worker once, whether or not they had applied, and never over another job', async () => {
  const [job, caller, applied, busy] = await Promise.all([
    addJob(),
    applicant(),
    applicant(),
    applicant(),
  ]);
  await applied.applyTo(job);
  await busy.applyTo(await addJob({ title: 'Stock count' }));
  const assign = ({ workerId }) => call(consoleApi.assignWorker, { id: job.id, workerId });

  await Promise.all([assign(caller), assign(applied)]);
  await expect(assign(caller)).rejects.toMatchObject({ code: 'already_hired' });
  await expect(assign(busy)).rejects.toThrow('Stock count, Sat 9 Jan 09:00–17:00');
  expect(await postingOf(job)).toMatchObject({ slotsFilled: 2, waiting: 0 });
  expect(await caller.told()).toEqual(['hired']);
});

it('pages the queue soonest first, with each job’s applicants together', async () => {
  const jobs = [];
  for (const workDate of ['2027-02-02', '2027-02-01', '2027-02-01'])
    jobs.push(await addJob({ workDate, siteName: '有明デポ' }));
  await Promise.all(
    range(20).map(async () => {
      const { id: workerId } = await insertWorker(db);
      for (const job of jobs) await insertApplication(db, { workerId, jobId: job.id });
    }),
  );
  async function readQueue() {
    const first = await call(consoleApi.listApplications, { q: 'でぽ mori' });
    const second = await call(consoleApi.listApplications, { q: 'でぽ mori', after: first.next });
    return [...first.items, ...second.items].map(({ job }) => job.id);
  }
  await expect
    .poll(readQueue, { timeout: 20_000 })
    .toEqual([1, 2, 0].flatMap((place) => Array(20).fill(jobs[place].id)));
});

it('leaves the slot to a hire by plain SQL that the feed has not yet reached', async () => {
  const store = await createTestStore();
  onTestFinished(store.drop);
  const job = await store.addJob({ slotsTotal: 1 });
  const first = await store.addApplication(job, 'pending');
  const second = await store.addApplication(job, 'pending');
  await store.db.update(applications).set({ status: 'hired' }).where(eq(applications.id, first.id));

  const hireSecond = (unit) => hire({ ...unit, actor: COMMAND_LINE, language: 'en' }, second.id);
  await expect(store.runAt(THE_DAY_BEFORE, hireSecond)).rejects.toThrow('Every slot is filled.');
});

it('shows an applicant’s other shifts on the same day', async () => {
  const [job, worker] = await Promise.all([addJob(), applicant()]);
  await worker.getHiredFor(await addJob({ startTime: '22:00', endTime: '06:00' }));
  await worker.getHiredFor(await addJob({ workDate: '2027-01-11' }));
  const early = await addJob({ startTime: '05:00', endTime: '08:00' });
  await call(consoleApi.reject, { ids: [await worker.applyTo(early)] });
  await worker.applyTo(job);

  expect((await call(consoleApi.listApplicants, { id: job.id })).items).toMatchObject([
    { obstacle: null, sameDay: [{ startTime: '22:00', endTime: '06:00' }] },
  ]);
});
