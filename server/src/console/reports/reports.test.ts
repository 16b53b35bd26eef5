import { consoleApi } from '@hitohi/core/contract/console';
import { workerApi } from '@hitohi/core/contract/worker';
import { plusDays } from '@hitohi/core/time/dates';
import { japanInstant, japanTime } from '@hitohi/core/time/japan';
import { range } from 'es-toolkit';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../../__fixtures__/testServer';
import { insertApplication, insertJob, insertWorker } from '../../db/__fixtures__/rows';
import { workReports } from '../../db/schema/reports';
import { settleJob } from '../../settlement/service';
import { signInCoordinator } from '../__fixtures__/coordinator';
import { putOnShift } from '../__fixtures__/shifts';

const server = await startTestServer();
afterAll(server.stop);

let date = '2027-01-08';
let call;
const iso = (time) => japanInstant(date, time).toISOString();
const moveTo = (time) => server.clock.set(iso(time));
beforeEach(async () => {
  date = plusDays(date, 7);
  moveTo('17:40');
  ({ call } = await signInCoordinator(server));
});

const addJob = (fields = {}) => insertJob(server.db, { workDate: date, ...fields });
const newHire = async (fields) => putOnShift(server, await addJob(fields));
const list = async (filter) => (await call(consoleApi.listTimesheets, { date, ...filter })).items;
const sheetOf = async ({ id }) => (await call(consoleApi.getTimesheet, { id })).timesheet;
const versionsOf = async ({ id }) =>
  (await call(consoleApi.getTimesheet, { id })).versions.map(
    ({ author, coordinatorName, actualEnd }) =>
      `${coordinatorName ?? author} ${japanTime(actualEnd)}`,
  );
const earnedBy = async (hire) => (await hire.call(workerApi.getWeeklyPay, {})).earned;

async function approve(...sheets) {
  const { outcomes } = await call(consoleApi.approveReports, {
    ids: sheets.map(({ id }) => id),
    versions: sheets.map(({ version }) => version),
  });
  return outcomes.map(({ refusal }) => refusal?.code ?? 'done');
}

const enter = ({ id, version }, typed = {}) =>
  call(consoleApi.enterTimes, {
    id,
    version,
    actualStart: '9:00',
    actualEnd: '１６：３０',
    breakMinutes: '60分',
    reason: 'The site closed early.',
    ...typed,
  });

const insertReport = ({ id }, fields = {}) =>
  server.db.insert(workReports).values({
    id,
    applicationId: id,
    actualStart: iso('09:00'),
    actualEnd: iso('17:10'),
    breakMinutes: 60,
    submittedAt: iso('17:10'),
    ...fields,
  });

describe('the queue', () => {
  it('flags a slow clock and gives the true time, but leaves an honest offline tap alone', async () => {
    const [slow, offline] = [await newHire(), await newHire()];
    moveTo('09:10');
    await slow.tap('arrived', '08:50', '08:50');
    await offline.tap('arrived', '08:50');
    moveTo('17:05');
    for (const hire of [slow, offline]) await hire.report();
    expect(await list()).toMatchObject([
      { flags: ['late', 'wrong_clock'], taps: [{ at: iso('08:50'), trueAt: iso('09:10') }] },
      { flags: [], taps: [{ at: iso('08:50'), trueAt: null }] },
    ]);
  });

  it('pages through every report that the top bar counts, even on a posting with nonsense', async () => {
    const job = await addJob({ endTime: '09:00' });
    const add = async (place) => {
      const workerId = (await insertWorker(server.db)).id;
      const hire = await insertApplication(server.db, { workerId, jobId: job.id, status: 'hired' });
      await insertReport(hire, { approvedAt: place % 2 ? iso('17:30') : null });
    };
    await Promise.all(range(104).map(add));
    const countAll = async (filter) => {
      const first = await call(consoleApi.listTimesheets, filter);
      const second = await call(consoleApi.listTimesheets, { ...filter, after: first.next });
      return new Set([...first.items, ...second.items].map(({ id }) => id)).size;
    };
    expect(await countAll({})).toBe((await call(consoleApi.countWaiting, {})).reports);
    expect(await countAll({ group: 'approved', q: 'kyobashi' })).toBe(52);
  });

  it('lists the unreported, and whoever tapped though cancelled or flagged', async () => {
    const job = await addJob({ slotsTotal: 9 });
    const hires = {};
    for (const name of ['silent', 'reported', 'absent', 'flagged', 'cancelled', 'dismissed']) {
      hires[name] = await putOnShift(server, job, name);
    }
    const { reported, absent, flagged, cancelled, dismissed } = hires;
    await reported.report();
    for (const { id } of [absent, flagged]) await call(consoleApi.flagNoShow, { id });
    for (const { id } of [cancelled, dismissed])
      await call(consoleApi.cancelHire, { id, reason: 'Rain' });
    for (const hire of [flagged, cancelled]) await hire.tap('arrived', '08:50');
    await server.store.write((unit) => settleJob(unit, job.id));

    for (const day of [date, null]) {
      const rows = await list({ group: 'unreported', date: day });
      expect(rows.map(({ worker }) => worker.displayName)).toEqual([
        'cancelled',
        'flagged',
        'silent',
      ]);
    }
  });
});

describe('approving', () => {
  it('refuses times that the worker corrected after the coordinator saw them', async () => {
    const [steady, corrected] = [await newHire(), await newHire()];
    for (const hire of [steady, corrected]) await hire.report();
    const seen = await list();
    await corrected.report('09:00', '17:30');
    expect(await approve(...seen)).toEqual(['done', 'report_changed']);
    expect(await earnedBy(corrected)).toBe(10_500);

    expect(await approve(seen[0], await sheetOf(corrected))).toEqual(['already_approved', 'done']);
    expect(await earnedBy(corrected)).toBe(11_250);
    expect(await list({ group: 'approved' })).toHaveLength(2);
    const { items } = await call(consoleApi.listAuditLog, { recordId: steady.id });
    expect(items).toMatchObject([{ action: 'approved', actorName: 'Kudo Haru' }]);
  });

  it('pays a cancelled hire for their hours, and takes a no-show off their record', async () => {
    const hire = await newHire();
    await call(consoleApi.flagNoShow, { id: hire.id });
    await call(consoleApi.cancelHire, { id: hire.id, reason: 'No answer' });
    await hire.report();
    expect([(await sheetOf(hire)).flags, await earnedBy(hire)]).toEqual([
      ['cancelled_hire', 'no_arrival'],
      0,
    ]);
    await approve(await sheetOf(hire));
    expect([(await sheetOf(hire)).noShow, await earnedBy(hire)]).toEqual([false, 10_500]);
  });
});

describe('entering times', () => {
  it('amends an approved report, tells the worker why, and keeps their own times', async () => {
    const hire = await newHire();
    await hire.report();
    const stale = await sheetOf(hire);
    await approve(stale);
    await expect(enter(stale)).rejects.toMatchObject({ status: 409, code: 'report_changed' });
    await enter(await sheetOf(hire));

    const [{ report }] = (await hire.call(workerApi.listApplications, {})).applications;
    expect(report).toMatchObject({
      actualEnd: iso('17:00'),
      approval: { actualEnd: iso('16:30'), reason: 'The site closed early.' },
    });
    const [notice] = (await hire.call(workerApi.listNotices, {})).notices;
    expect(notice.body).toMatch(/Before: 09:00–17:00.*Approved: 09:00–16:30.*closed early/s);
    expect(await versionsOf(hire)).toEqual(['worker 17:00', 'Kudo Haru 16:30']);
    expect((await call(consoleApi.listAuditLog, { recordId: hire.id })).items[0]).toMatchObject({
      action: 'amended',
      changes: [{ field: 'actualEnd', from: iso('17:00'), to: iso('16:30') }],
    });
  });

  it('files an overnight shift for a worker, but not for an applicant or before it starts', async () => {
    const job = await addJob({ startTime: '22:00', endTime: '06:00', hourlyWage: 1300 });
    const hire = await putOnShift(server, job);
    const applicant = await putOnShift(server, job, 'Kato', 'pending');
    const sheet = await sheetOf(hire);
    await expect(enter(sheet)).rejects.toMatchObject({ code: 'too_early' });
    await expect(enter({ ...sheet, id: applicant.id })).rejects.toMatchObject({ status: 404 });

    server.clock.advance({ hours: 13 });
    await enter(sheet, { actualStart: '22:00', actualEnd: '30:00' });
    expect(await earnedBy(hire)).toBe(9100);
    expect((await sheetOf(hire)).report.comment).toBeNull();
    expect(await server.store.read().applications.findRow(hire.id)).toMatchObject({
      reportState: 'completed',
      dueAt: null,
    });
  });

  it('takes an end before the start for a mistake, not a 23-hour shift', async () => {
    await expect(
      enter(await sheetOf(await newHire()), { actualEnd: '8:00' }),
    ).rejects.toMatchObject({
      status: 400,
      fields: { actualEnd: 'The end must be later than the start.' },
    });
  });

  it('keeps what another tool inserted or changed as versions too', async () => {
    const hire = await newHire();
    await insertReport(hire);
    expect(await versionsOf(hire)).toEqual(['tool 17:10']);
    await hire.report('09:00', '17:20');
    await server.store.read().reports.update(hire.id, { actualEnd: iso('17:15') });
    await enter(await sheetOf(hire));
    await enter(await sheetOf(hire), { actualEnd: '16:45' });
    expect(await versionsOf(hire)).toEqual([
      'tool 17:10',
      'worker 17:20',
      'tool 17:15',
      'Kudo Haru 16:30',
      'Kudo Haru 16:45',
    ]);
  });
});
