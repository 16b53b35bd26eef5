import { at } from '@hitohi/core/__fixtures__/examples';
import { consoleApi } from '@hitohi/core/contract/console';
import { workerApi } from '@hitohi/core/contract/worker';
import { createConnection } from 'mysql2/promise';
import { afterAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../__fixtures__/testServer';
import { signInCoordinator } from '../console/__fixtures__/coordinator';
import { insertApplication, insertJob, insertWorker, TOKYO_STATION } from '../db/__fixtures__/rows';
import { codeIn } from '../delivery/__fixtures__/inbox';
import { expectSoundBooks } from './__fixtures__/books';

const server = await startTestServer({ now: at('16:00') });
const { db } = server;
const { call: desk } = await signInCoordinator(server);

/** In Japan's zone, and without strict mode, as hosted MySQL often comes. */
const tool = await createConnection(server.databaseUrl);
await tool.query("SET time_zone = '+09:00', sql_mode = ''");
afterAll(() => tool.end().finally(server.stop));

/** The specification's non-null fields, less the times that have a default. */
const BARE_ROWS = {
  workers: {
    registration_number: '0001',
    auth_subject: 'bare@example.com',
    display_name: '森 葵',
    weekly_pay_eligible: true,
  },
  job_postings: {
    title: '受付',
    category: 'event_staff',
    work_date: '2027-01-08',
    start_time: '9:00',
    end_time: '15:00',
    break_minutes: 60,
    hourly_wage: 1600,
    site_name: '京橋ホール',
    ...TOKYO_STATION,
    meeting_point: '',
    dress_code: '',
    bring: '',
    description: '',
    slots_total: 1,
    slots_filled: 0,
    apply_deadline: '2027-01-08 00:00',
    status: 'open',
  },
  applications: { worker_id: '1', job_id: '1', status: 'hired', report_state: 'none' },
  work_reports: {
    application_id: '1',
    actual_start: '2027-01-08 00:00',
    actual_end: '2027-01-08 06:00',
    break_minutes: 60,
    submitted_at: '2027-01-08 06:05',
  },
  notices: {
    worker_id: '1',
    type: 'pay_update',
    title: '週払いのご案内',
    body: '本日から使えます。',
  },
  pay_requests: { worker_id: '1', week_start: '2027-01-04', amount: 2000, status: 'requested' },
};

async function hired(job = {}, application = {}) {
  const { worker, call } = await server.signIn();
  const { id: jobId } = await insertJob(db, { workDate: '2027-01-08', ...job });
  const row = { workerId: worker.id, jobId, status: 'hired', ...application };
  const { id } = await insertApplication(db, row);
  await expectSoundBooks(db);
  return { id, call, seen: () => call(workerApi.getJob, { id: jobId }) };
}

describe('rows that name only the fields of the specification', async () => {
  for (const [table, row] of Object.entries(BARE_ROWS)) {
    await tool.query('INSERT INTO ?? SET ?', [table, { id: '1', ...row }]);
    await expectSoundBooks(db);
  }

  it('give a worker who can sign in and see their work, notices and pay', async () => {
    const identifier = BARE_ROWS.workers.auth_subject;
    const mail = server.mailbox.next(({ subject }) => subject.includes('sign-in code'));
    await server.caller()(workerApi.requestCode, { identifier });
    const code = codeIn(await mail);
    const { token, worker } = await server.caller()(workerApi.verifyCode, { identifier, code });
    const call = server.caller(token);

    expect(Math.abs(Date.parse(worker.createdAt) - Date.now())).toBeLessThan(3_600_000);
    expect(await call(workerApi.listApplications, {})).toMatchObject({
      applications: [{ reportState: 'completed', job: { startTime: '09:00', status: 'full' } }],
    });
    expect(await call(workerApi.listNotices, {})).toMatchObject({ unread: 2 });
    expect(await call(workerApi.getWeeklyPay, {})).toMatchObject({ earned: 8000, limit: 3600 });
  });

  it.each([
    ['workers', 'language', 'jp'],
    ['workers', 'birth_date', ''],
    ['job_postings', 'status', 'canceled'],
    ['applications', 'status', 'accepted'],
    ['applications', 'report_state', 'done'],
    ['applications', 'decided_at', ''],
    ['work_reports', 'actual_end', '8/1/2027 15:00'],
    ['notices', 'created_at', 'now'],
    ['pay_requests', 'status', 'payed'],
    ['pay_requests', 'created_at', ''],
  ])('refuse %s.%s = %j, which MySQL would store as a blank', async (table, column, value) => {
    await tool.beginTransaction();
    const update = tool.query("UPDATE ?? SET ?? = ? WHERE id = '1'", [table, column, value]);
    await expect(update.finally(() => tool.rollback())).rejects.toThrow(`${table}_${column}`);
  });
});

it.each([
  ['30:00', '06:00'],
  ['24:00', '00:00'],
])('reads an end of %s as %s on the next day', async (endTime, shown) => {
  const { id } = await insertJob(db, { workDate: '2027-01-09', startTime: '22:00', endTime });
  const { call } = await server.signIn();
  expect(await call(workerApi.getJob, { id })).toMatchObject({ job: { endTime: shown } });
});

it('keeps an arrival that was phoned in, and lets a break follow it', async () => {
  const { id, call, seen } = await hired({}, { reportState: 'arrived' });
  expect(await seen()).toMatchObject({ application: { reportState: 'arrived' } });

  await call(workerApi.recordStep, { id, step: 'break_start', at: at('15:59').toISOString() });
  expect(await seen()).toMatchObject({ application: { reportState: 'on_break' } });
});

it('keeps the arrival on a report that the worker then corrects', async () => {
  const { id, call } = await hired({ endTime: '15:00' });
  const row = { ...BARE_ROWS.work_reports, id, application_id: id, arrived_at: '2027-01-07 23:40' };
  await tool.query('INSERT INTO work_reports SET ?', [row]);

  const [arrivedAt, actualStart, actualEnd] = ['08:40', '09:00', '15:10'].map((time) =>
    at(time).toISOString(),
  );
  const corrected = { id, actualStart, actualEnd, breakMinutes: 60, confirmed: true };
  expect(await call(workerApi.submitReport, corrected)).toMatchObject({
    report: { arrivedAt, actualEnd },
  });
});

it('shows an over-hire in the console, where a coordinator can undo it', async () => {
  const { id: jobId } = await insertJob(db, { workDate: '2027-01-09', slotsTotal: 1 });
  for (const { id: workerId } of [await insertWorker(db), await insertWorker(db)]) {
    await insertApplication(db, { workerId, jobId, status: 'hired' });
  }
  const open = () => desk(consoleApi.getPosting, { id: jobId });
  await expect.poll(open).toMatchObject({ posting: { slotsFilled: 2, slotsTotal: 1 } });

  const { items: hires } = await desk(consoleApi.listHires, { id: jobId });
  await desk(consoleApi.cancelHire, { id: hires[1].id, reason: 'One too many' });
  await expectSoundBooks(db);
});
