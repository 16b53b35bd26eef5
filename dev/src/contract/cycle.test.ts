import { CLOSE_SIGNED_OUT } from '@hitohi/core/contract/live';
import { workerApi as api } from '@hitohi/core/contract/worker';
import { MAX_JOB_ALERTS } from '@hitohi/core/entities/alert';
import { callerAt } from '@hitohi/server/__fixtures__/testServer';
import { codeIn } from '@hitohi/server/delivery/__fixtures__/inbox';
import { listen } from '@hitohi/server/live/__fixtures__/client';
import { notSelected } from '@hitohi/server/notices/news';
import { notify } from '@hitohi/server/notices/service';
import { settleJob } from '@hitohi/server/settlement/service';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { applied, fullDay, hired, reported } from './__fixtures__/scenes';
import { at, type ContractServer, SERVERS, startServer, TODAY } from './__fixtures__/servers';

const SAPPORO = { lat: 43.0687, lng: 141.3508 };
const HOME = { homeLat: 35.7, homeLng: 139.8, homeLabel: 'Kinshicho' };
const kmNorthOfSapporo = (km: number) => ({ ...SAPPORO, lat: SAPPORO.lat + km / 111.2 });

const refuses = (answer: Promise<unknown>, status: number, code: string) =>
  expect(answer).rejects.toMatchObject({ status, code });

describe.each(SERVERS)('on %s', (backing) => {
  let server: ContractServer;
  beforeAll(async () => void (server = await startServer(backing)));
  beforeEach(() => server.setClock(at('08:00')));
  afterAll(() => server.stop());

  describe('the account', () => {
    test('a texted code signs in once, and cannot be asked for again at once', async () => {
      const { worker } = await server.signIn({ phone: '+819000009999' });
      const visitor = callerAt(server.url);
      const identifier = '０９０-0000-9999';
      const text = server.gateway.next(({ to }) => to === worker.phone);
      expect(await visitor(api.requestCode, { identifier })).toEqual({ channel: 'sms' });
      await refuses(visitor(api.requestCode, { identifier }), 429, 'resend_too_soon');

      const code = codeIn(await text);
      const wrong = code === '000000' ? '111111' : '000000';
      await expect(visitor(api.verifyCode, { identifier, code: wrong })).rejects.toHaveProperty(
        'fields.code',
      );
      const { token } = await visitor(api.verifyCode, { identifier, code });
      expect(await callerAt(server.url, token)(api.getProfile, {})).toHaveProperty(
        'worker.id',
        worker.id,
      );
      await expect(visitor(api.verifyCode, { identifier, code })).rejects.toHaveProperty(
        'code',
        'spent_code',
      );
    });

    test('an unregistered address gets a code, and then no token', async () => {
      const visitor = callerAt(server.url);
      const identifier = 'visitor@example.com';
      const mail = server.mailbox.next(({ to }) => to === identifier);
      expect(await visitor(api.requestCode, { identifier })).toEqual({ channel: 'email' });
      const code = codeIn(await mail);
      expect(await visitor(api.verifyCode, { identifier, code })).toEqual({ registered: false });
    });

    test('signing out ends the token and its socket', async () => {
      const { call, token } = await server.signIn();
      const live = await listen(server.url, token);
      await call(api.signOut, {});
      await refuses(call(api.getProfile, {}), 401, 'signed_out');
      expect(await live.closed).toMatchObject({ code: CLOSE_SIGNED_OUT });
    });

    test('a change keeps the other fields, and a push token follows the last worker', async () => {
      const [first, second] = [await server.signIn(), await server.signIn()];
      await first.call(api.updateProfile, HOME);
      await first.call(api.updateProfile, { pushToken: 'shared phone' });
      const { worker } = await second.call(api.updateProfile, { pushToken: 'shared phone' });

      expect(worker).toMatchObject({ pushToken: 'shared phone', homeLat: null });
      expect((await first.call(api.getProfile, {})).worker).toMatchObject({
        ...HOME,
        pushToken: null,
      });
    });

    test('alerts are listed oldest first, up to their limit', async () => {
      const { call } = await server.signIn(HOME);
      for (const minWage of range(MAX_JOB_ALERTS)) await call(api.saveAlert, { minWage });
      await expect(call(api.saveAlert, { minWage: 2000 })).rejects.toHaveProperty('status', 409);

      const [oldest, ...others] = (await call(api.listAlerts, {})).alerts;
      expect(oldest.minWage).toBe(0);
      await call(api.deleteAlert, { id: oldest.id });
      expect(await call(api.listAlerts, {})).toEqual({ alerts: others });
    });

    test('a calendar address works until it is replaced or revoked', async () => {
      const { call, job } = await hired(server);
      const open = ({ url }: { url: string }) => fetch(server.url + new URL(url).pathname);
      const old = await call(api.createCalendarFeed, {});
      const current = await call(api.createCalendarFeed, {});

      expect(await call(api.getCalendarFeed, {})).toEqual(current);
      expect(await (await open(current)).text()).toContain(job.title);
      expect((await open(old)).status).toBe(404);
      await call(api.revokeCalendarFeed, {});
      expect((await open(current)).status).toBe(404);
    });

    test("no list shows another worker's items", async () => {
      const owner = await reported(server);
      await owner.call(api.requestPay, { amount: 1000 });
      await owner.call(api.saveAlert, { place: { label: 'Sapporo', ...SAPPORO } });
      await owner.call(api.createCalendarFeed, {});

      const { call } = await server.signIn();
      expect(await call(api.getJob, { id: owner.job.id })).toHaveProperty('application', null);
      expect(await call(api.listApplications, {})).toEqual({ applications: [] });
      expect(await call(api.listNotices, {})).toMatchObject({ notices: [], unread: 0 });
      expect(await call(api.getWeeklyPay, {})).toMatchObject({
        limit: 0,
        shifts: [],
        requests: [],
      });
      expect(await call(api.listPayRequests, { from: TODAY, to: TODAY })).toEqual({ requests: [] });
      expect(await call(api.listAlerts, {})).toEqual({ alerts: [] });
      expect(await call(api.getCalendarFeed, {})).toEqual({ url: null });

      await call(api.readNotices, { jobId: owner.job.id });
      expect(await owner.call(api.listNotices, {})).toHaveProperty('unread', 1);
    });
  });

  describe('finding and applying', () => {
    test('a search filters, and lists the nearest first', async () => {
      const { call } = await server.signIn();
      await server.addJob({ title: 'Far', ...kmNorthOfSapporo(8) });
      await server.addJob({ title: 'Closed', status: 'closed', ...SAPPORO });
      await server.addJob({ title: 'Office', category: 'office_work', ...kmNorthOfSapporo(4) });
      await server.addJob({ title: 'Event', hourlyWage: 2000, ...kmNorthOfSapporo(1) });
      const titles = async (filters = {}) =>
        (await call(api.searchJobs, { ...SAPPORO, ...filters })).jobs.map(({ title }) => title);

      await expect.poll(() => titles()).toEqual(['Event', 'Office']);
      expect(await titles({ radius: 10 })).toEqual(['Event', 'Office', 'Far']);
      expect(await titles({ q: 'ＯＦＦＩＣＥ' })).toEqual(['Office']);
      expect(await titles({ category: ['office_work'] })).toEqual(['Office']);
      expect(await titles({ minWage: 1600 })).toEqual(['Event']);
      expect(await titles({ from: '2027-01-09' })).toEqual([]);
      await refuses(titles({ from: TODAY, to: '2027-02-08' }), 400, 'too_many_dates');
    });

    test.each([
      ['job_full', { slotsFilled: 3 }],
      ['job_closed', { status: 'closed' }],
      ['job_cancelled', { status: 'cancelled' }],
      ['deadline_passed', { applyDeadline: at('07:59') }],
    ])('applying is refused with %s, and leaves nothing behind', async (code, fields) => {
      const { call } = await server.signIn();
      const { id } = await server.addJob(fields);
      await refuses(call(api.applyToJob, { id, confirmed: true }), 409, code);
      expect(await call(api.listApplications, {})).toEqual({ applications: [] });
    });

    test('an overlap is refused, and back to back is not', async () => {
      const { call } = await hired(server);
      const applyFrom = async (startTime: string) => {
        const { id } = await server.addJob({ startTime, endTime: '21:00' });
        return call(api.applyToJob, { id, confirmed: true });
      };
      await refuses(applyFrom('16:59'), 409, 'overlap');
      expect(await applyFrom('17:00')).toHaveProperty('application.status', 'pending');
    });

    test('applying and withdrawing are safe to repeat without a key', async () => {
      const { call, job, id } = await applied(server);
      const apply = () => call(api.applyToJob, { id: job.id, confirmed: true });
      expect(await apply()).toHaveProperty('application.id', id);
      const withdrawn = await call(api.withdrawApplication, { id });
      expect(await call(api.withdrawApplication, { id })).toEqual(withdrawn);

      await server.decide((await apply()).application.id, 'rejected');
      await refuses(apply(), 409, 'already_decided');
      const { applications } = await call(api.listApplications, { from: TODAY, to: TODAY });
      expect(applications.map(({ status }) => status)).toEqual(['withdrawn', 'rejected']);
      expect(await call(api.listApplications, { from: '2027-01-09' })).toEqual({
        applications: [],
      });
    });

    test('a key is spent by a success and not by a refusal', async () => {
      const { call } = await server.signIn();
      const applyTo = ({ id }: { id: string }) =>
        call(api.applyToJob, { id, confirmed: true }, { idempotencyKey: 'key' });
      await refuses(applyTo(await server.addJob({ status: 'closed' })), 409, 'job_closed');
      await applyTo(await server.addJob());
      await refuses(applyTo(await server.addJob()), 409, 'idempotency_key_reused');
    });
  });

  describe('being hired', () => {
    test('a hire reaches the socket with its notice, its slot and the details', async () => {
      const { call, token, job, id } = await applied(server, {
        slotsTotal: 1,
        preWorkDetails: 'Gate 4',
      });
      expect(JSON.stringify(await call(api.getJob, { id: job.id }))).not.toContain('Gate 4');
      const live = await listen(server.url, token, { jobId: job.id });
      await server.decide(id, 'hired');

      await expect
        .poll(() => live.heard('application').at(-1)?.application)
        .toMatchObject({ status: 'hired', preWorkDetails: 'Gate 4' });
      await expect.poll(() => live.heard('job').at(-1)?.job.status).toBe('full');
      await expect
        .poll(() => live.heard('notice').map(({ notice }) => notice.type))
        .toContain('hired');
      await refuses(call(api.withdrawApplication, { id }), 409, 'already_hired');
    });

    test('only the terms that the worker has seen can be acknowledged', async () => {
      const { call, job, id } = await hired(server);
      await server.store.write(async (unit) => {
        await unit.jobs.update(job.id, { endTime: '16:00' });
        await settleJob(unit, job.id);
      });
      const acknowledge = (endTime: string) =>
        call(api.acknowledgeChanges, { id, seenTerms: { endTime } });

      await refuses(acknowledge('17:00'), 409, 'terms_changed');
      expect((await acknowledge('16:00')).application).toMatchObject({
        agreedTerms: { endTime: '17:00' },
        acknowledgedTerms: { endTime: '16:00' },
      });
    });

    test('notices come in pages with none twice, and are read singly or all at once', async () => {
      const { call, worker, job } = await applied(server);
      const notice = { ...notSelected(job), workerId: worker.id, jobId: job.id };
      await server.store.write((unit) => notify(unit, Array(35).fill(notice)));

      const first = await call(api.listNotices, {});
      const second = await call(api.listNotices, { before: first.next });
      const ids = [...first.notices, ...second.notices].map(({ id }) => id);
      expect(ids).toEqual([...new Set(ids)].sort().reverse());
      expect([ids.length, second.next]).toEqual([35, null]);

      const read = await call(api.readNotice, { id: ids[0] });
      expect(read).toMatchObject({ unread: 34, notice: { readAt: at('08:00') } });
      server.setClock(at('08:30'));
      expect(await call(api.readNotice, { id: ids[0] })).toEqual(read);
      expect(await call(api.readNotices, {})).toEqual({ unread: 0 });
    });
  });

  describe('working and being paid', () => {
    test('taps keep their own times, in order and once', async () => {
      const { call, id } = await hired(server);
      const tap = (step: string, time: string) => call(api.recordStep, { id, step, at: at(time) });
      server.setClock(at('14:00'));

      await expect(tap('arrived', '07:59')).rejects.toHaveProperty('status', 409);
      await expect(tap('break_start', '12:00')).rejects.toHaveProperty('status', 409);
      await tap('arrived', '08:40');
      await tap('break_start', '12:00');
      await tap('break_start', '12:00');
      const { application } = await tap('break_end', '13:00');

      expect(application).toMatchObject({ reportState: 'working', arrivedAt: at('08:40') });
      expect(application.steps.map((step) => step.at)).toEqual(['08:40', '12:00', '13:00'].map(at));
    });

    test('an unreported shift falls due, and its reminder follows', async () => {
      const { call } = await hired(server);
      server.setClock(at('19:00'));
      expect(await call(api.listApplications, {})).toHaveProperty(
        'applications.0.reportState',
        'report_pending',
      );
      await expect
        .poll(() => call(api.listNotices, {}))
        .toHaveProperty('notices.0.type', 'report_reminder');
    });

    test('a report needs a hire and sound times, and a correction keeps its date', async () => {
      const pending = await applied(server);
      const { call, id } = await reported(server);
      await refuses(pending.call(api.submitReport, fullDay(pending.id)), 409, 'not_hired');

      server.setClock(at('18:00'));
      const correct = (changes: object) => call(api.submitReport, { ...fullDay(id), ...changes });
      await expect(correct({ actualEnd: at('08:00') })).rejects.toHaveProperty('fields.actualEnd');
      await expect(correct({ breakMinutes: 481 })).rejects.toHaveProperty('fields.breakMinutes');
      expect(await correct({ actualEnd: at('17:30') })).toMatchObject({
        application: { reportState: 'completed' },
        report: { actualEnd: at('17:30'), submittedAt: at('17:05') },
      });
    });

    test('pay stays within the limit, one request a day, for this week only', async () => {
      const { call } = await reported(server);
      await expect(call(api.requestPay, { amount: 999 })).rejects.toHaveProperty('status', 400);
      await refuses(call(api.requestPay, { amount: 7351 }), 409, 'over_limit');
      const { request } = await call(api.requestPay, { amount: '２，０００円' });
      await refuses(call(api.requestPay, { amount: 2000 }), 409, 'already_requested_today');

      expect(await call(api.getWeeklyPay, {})).toMatchObject({ limit: 5350, requests: [request] });
      const madeOn = async (date: string) =>
        (await call(api.listPayRequests, { from: date, to: date })).requests;
      expect([await madeOn(TODAY), await madeOn('2027-01-09')]).toEqual([[request], []]);

      server.setClock('2027-01-11T00:00:00+09:00');
      expect(await call(api.getWeeklyPay, {})).toMatchObject({ limit: 0, shifts: [] });
    });

    test('pay is refused to a worker who is not eligible', async () => {
      const { call } = await server.signIn({ weeklyPayEligible: false });
      await refuses(call(api.requestPay, { amount: 1000 }), 409, 'not_eligible');
    });
  });
});
