import { consoleApi } from '@hitohi/core/contract/console';
import { workerApi } from '@hitohi/core/contract/worker';
import { plusDays } from '@hitohi/core/time/dates';
import { japanInstant, japanTime } from '@hitohi/core/time/japan';
import { range } from 'es-toolkit';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../../__fixtures__/testServer';
import { stamp } from '../../changes/changeLog';
import { insertApplication, insertJob, insertWorker } from '../../db/__fixtures__/rows';
import { settleApplication, settleJob } from '../../settlement/service';
import { signInCoordinator } from '../__fixtures__/coordinator';
import { putOnShift } from '../__fixtures__/shifts';

const server = await startTestServer();
afterAll(server.stop);

let today = '2027-01-08';
let call;
const moveTo = (time) => server.clock.set(japanInstant(today, time));
beforeEach(async () => {
  today = plusDays(today, 3);
  moveTo('08:00');
  ({ call } = await signInCoordinator(server));
});

const addJob = (fields = {}) => insertJob(server.db, { workDate: today, ...fields });
const board = async (filter = {}) => (await call(consoleApi.listBoard, filter)).items;
const states = async (filter) =>
  (await board(filter)).map((row) => `${row.worker.displayName} ${row.attendance.state}`);
const noticesOf = async (hire) =>
  (await hire.call(workerApi.listNotices, {})).notices.map(({ type }) => type);
const historyOf = async ({ id }) =>
  (await call(consoleApi.listAuditLog, { recordId: id })).items.map(({ action }) => action);

describe('the board', () => {
  it('puts those who need attention first, and holds the night before but not the day before', async () => {
    const job = await addJob({ slotsTotal: 6 });
    const eve = plusDays(today, -1);
    const abe = await putOnShift(server, job, 'Abe');
    const ito = await putOnShift(server, job, 'Ito');
    await putOnShift(server, job, 'Sato');
    await putOnShift(server, job, 'Applicant', 'pending');
    await putOnShift(server, await addJob({ workDate: eve, endTime: '00:00' }), 'Yesterday');
    const night = await addJob({ workDate: eve, startTime: '22:00', endTime: '06:00' });
    await (await putOnShift(server, night, 'Ono')).report();

    moveTo('09:12');
    await abe.tap('arrived', '08:41');
    await ito.tap('running_late', '08:50');
    expect(await states()).toEqual([
      'Sato no_report',
      'Ito running_late',
      'Abe arrived',
      'Ono finished',
    ]);
    expect(await states({ group: 'attention', q: 'ＩＴＯ' })).toEqual(['Ito running_late']);
    expect(await states({ date: eve })).toEqual(['Yesterday no_report', 'Ono finished']);
    expect(await call(consoleApi.getDayFigures, {})).toMatchObject({
      hired: 4,
      arrived: 2,
      runningLate: 1,
      noReport: 1,
      unfilled: 3,
    });
  });

  it('shows a posting’s hires again once its impossible value is corrected', async () => {
    const job = await addJob();
    await putOnShift(server, job, 'Abe');
    const setWage = (wage) =>
      server.db.$client.query('UPDATE job_postings SET hourly_wage = ? WHERE id = ?', [
        wage,
        job.id,
      ]);

    await setWage(0);
    await stamp(server.db);
    expect(await states()).toEqual([]);
    await setWage(job.hourlyWage);
    expect(await states()).toEqual(['Abe unconfirmed']);
  });

  it('follows taps, and what another tool writes, from one call to the next', async () => {
    const job = await addJob();
    const hire = await putOnShift(server, job);
    const edit = async (change) => {
      await server.db.$client.query('UPDATE job_postings SET ? WHERE id = ?', [change, job.id]);
      await server.store.write((unit) => settleJob(unit, job.id));
    };
    expect(await states({ group: 'attention' })).toEqual([]);

    await edit({ start_time: '08:30' });
    expect(await board({ group: 'attention' })).toMatchObject([
      { unacknowledged: [{ label: 'Date and time' }] },
    ]);
    await hire.call(workerApi.acknowledgeChanges, { id: hire.id });
    await hire.tap('arrived', '07:40', '07:40');
    const [{ attendance, wrongClock }] = await board({ group: 'arrived' });
    expect([japanTime(attendance.since), wrongClock]).toEqual(['08:00', true]);

    await edit({ work_date: plusDays(today, 1) });
    expect(await board()).toEqual([]);
  });

  it('gives each hire once over its pages', async () => {
    for (const startTime of ['10:00', '07:00']) {
      const job = await addJob({ startTime, slotsTotal: 30 });
      const hire = async () => {
        const workerId = (await insertWorker(server.db)).id;
        await insertApplication(server.db, { workerId, jobId: job.id, status: 'hired' });
      };
      await Promise.all(range(30).map(hire));
      await server.store.write((unit) => settleJob(unit, job.id));
    }
    const first = await call(consoleApi.listBoard, {});
    const second = await call(consoleApi.listBoard, { after: first.next });
    const rows = [...first.items, ...second.items];
    expect([rows.length, new Set(rows.map(({ id }) => id)).size, second.next]).toEqual([
      60,
      60,
      null,
    ]);
    expect(rows.findLastIndex(({ attendance }) => attendance.needsAttention)).toBe(29);
  });
});

describe('a no-show', () => {
  it('stops the reminder until it is undone', async () => {
    const hire = await putOnShift(server, await addJob());
    const { id } = hire;
    await expect(call(consoleApi.flagNoShow, { id })).rejects.toMatchObject({ code: 'too_early' });
    moveTo('09:30');
    await Promise.all([1, 2].map(() => call(consoleApi.flagNoShow, { id })));
    expect(await states()).toEqual(['Mori Aoi no_show']);

    moveTo('19:30');
    await server.store.write((unit) => settleApplication(unit, id));
    expect(await noticesOf(hire)).toEqual(['hired']);
    await call(consoleApi.undoNoShow, { id });
    expect(await noticesOf(hire)).toEqual(['report_reminder', 'hired']);
    expect(await historyOf(hire)).toEqual(['no_show_undone', 'no_show_flagged']);
  });
});

describe('replacing from standby', () => {
  async function fullJob() {
    const job = await addJob({ slotsTotal: 1 });
    const hire = await putOnShift(server, job, 'Sato');
    const standby = await putOnShift(server, job, 'Kato', 'pending');
    moveTo('09:20');
    const replace = (standbyId = standby.id) =>
      call(consoleApi.replaceHire, { id: hire.id, standbyId });
    return { job, hire, standby, replace };
  }

  it('swaps the two after the start, once, however many coordinators try', async () => {
    const { job, hire, standby, replace } = await fullJob();
    expect(await board()).toMatchObject([{ standby: 1 }]);
    const tries = await Promise.allSettled([replace(), replace()]);
    expect(tries.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(await board()).toMatchObject([
      { id: standby.id, job: { id: job.id, status: 'full', slotsFilled: 1 } },
    ]);
    expect(await noticesOf(hire)).toEqual(['job_cancelled', 'hired']);
    expect(await noticesOf(standby)).toEqual(['hired']);
    expect(await historyOf(hire)).toEqual(['hire_cancelled']);
  });

  it('changes nothing if the applicant cannot be hired, or the worker has just arrived', async () => {
    const { hire, standby, replace } = await fullJob();
    const elsewhere = await putOnShift(server, await addJob(), 'Ono', 'pending');
    await call(consoleApi.suspendWorker, { id: standby.worker.id, reason: 'Papers' });
    await expect(replace()).rejects.toMatchObject({ code: 'suspended' });
    await expect(replace(elsewhere.id)).rejects.toMatchObject({ status: 404 });
    await hire.tap('arrived', '08:55');
    await expect(replace()).rejects.toMatchObject({ code: 'has_shown_up' });
    expect(await states()).toEqual(['Sato arrived']);
    expect(await noticesOf(hire)).toEqual(['hired']);
  });
});
