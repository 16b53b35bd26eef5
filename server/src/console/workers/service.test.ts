import { consoleApi } from '@hitohi/core/contract/console';
import { workerApi } from '@hitohi/core/contract/worker';
import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { afterAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../../__fixtures__/testServer';
import { blankChallenge } from '../../auth/challenge';
import { insertApplication, insertJob, insertWorker } from '../../db/__fixtures__/rows';
import { signInChallenges } from '../../db/schema/signIn';
import { workers } from '../../db/schema/workers';
import { consoleCaller, signInCoordinator } from '../__fixtures__/coordinator';

const server = await startTestServer();
afterAll(server.stop);

const { db } = server;
const { call, headers } = await signInCoordinator(server);
const open = (id: string) => call(consoleApi.getWorker, { id });
const historyOf = async (recordId: string) =>
  (await call(consoleApi.listAuditLog, { recordId })).items;
const register = (fields: object, options?: object) =>
  call(
    consoleApi.registerWorker,
    { displayName: 'Sato Ren', language: 'ja', weeklyPayEligible: false, ...fields },
    options,
  );

describe('registering and editing', () => {
  it('stores what was typed in its clean form, once however often it is sent', async () => {
    const typed = {
      registrationNumber: ' Ｒ－００１ ',
      email: 'REN@Example.com',
      phone: '０９０ー１１１１ー０１０４',
      hoursCap: '２８',
      birthDate: '',
    };
    const { id } = await register(typed, { idempotencyKey: 'lost reply' });
    expect(await register(typed, { idempotencyKey: 'lost reply' })).toEqual({ id });
    expect((await open(id)).worker).toMatchObject({
      registrationNumber: 'R-001',
      email: 'ren@example.com',
      phone: '+819011110104',
      hoursCap: 28,
      birthDate: null,
    });
    expect(await historyOf(id)).toMatchObject([{ action: 'added' }]);
  });

  it.each([
    ['email', { email: '' }],
    ['phone', { phone: '03-1234-5678' }],
    ['birthDate', { birthDate: '2030-01-01' }],
    ['hoursCap', { hoursCap: '200' }],
    ['displayName', { displayName: '　' }],
  ])('refuses a bad %s at that field', async (field, fault) => {
    const failure = await register({
      registrationNumber: 'R-002',
      email: 'new@example.com',
      ...fault,
    }).catch((error) => error);
    expect([failure.status, Object.keys(failure.fields)]).toEqual([400, [field]]);
  });

  it('gives an address to one of several who claim it at once, and names them to the rest', async () => {
    const tries = await Promise.allSettled(
      range(5).map((n) => register({ registrationNumber: `R-1${n}`, email: 'shared@example.com' })),
    );
    expect(tries.flatMap(({ reason }) => reason?.fields ?? [])).toEqual(
      range(4).map(() => ({ email: expect.stringMatching(/^This belongs to Sato Ren \(R-1\d\)/) })),
    );
  });

  it('changes and logs only the fields that are sent, and never a home area', async () => {
    const home = { homeLabel: 'Kichijoji', homeLat: 35.7031, homeLng: 139.5797 };
    const { id, email } = await insertWorker(db, { ...home, birthDate: '2004-05-06' });
    await call(consoleApi.editWorker, { id, hoursCap: 28 });
    await call(consoleApi.editWorker, { id, hoursCap: '28' });

    const seen = [await open(id), await historyOf(id), await call(consoleApi.listWorkers, {})];
    expect(seen[0].worker).toMatchObject({ email, birthDate: '2004-05-06', hoursCap: 28 });
    expect(seen[1]).toMatchObject([{ changes: [{ field: 'hoursCap', from: null, to: 28 }] }]);
    expect(JSON.stringify(seen)).not.toMatch(/home|Kichijoji|35\.7031|139\.5797/);
  });
});

describe('searching', async () => {
  await insertWorker(db, {
    registrationNumber: 'S-0001',
    displayName: 'ｶﾞﾄｳ ﾕｲ',
    phone: '+818012345678',
  });
  await insertWorker(db, {
    registrationNumber: 'S-0002',
    displayName: '山田　太郎',
    email: 'taro_y@example.com',
  });
  await insertWorker(db, {
    registrationNumber: 'S-0003',
    displayName: 'Nguyễn Linh',
    suspended: true,
  });
  const find = async (filter: object) =>
    (await call(consoleApi.listWorkers, filter)).items.map((worker) => worker.registrationNumber);

  it.each([
    ['がとう', ['S-0001']],
    ['ユイ　ガトウ', ['S-0001']],
    ['かとう', []],
    ['山田太郎', ['S-0002']],
    ['NGUYỄN', ['S-0003']],
    ['ｓ０００３', ['S-0003']],
    ['taro_y@', ['S-0002']],
    ['080-1234-5678', ['S-0001']],
    ['+81 80 1234 5678', ['S-0001']],
    ['%', []],
  ])('finds %s', async (q, numbers) => {
    expect(await find({ q })).toEqual(numbers);
  });

  it('follows what another tool has only just written', async () => {
    const { id, registrationNumber } = await insertWorker(db, { displayName: 'Before' });
    expect(await find({ group: 'suspended' })).toEqual(['S-0003']);
    await db.update(workers).set({ displayName: 'Renamed' }).where(eq(workers.id, id));
    expect(await find({ q: 'renamed' })).toEqual([registrationNumber]);
    await db.delete(workers).where(eq(workers.id, id));
    expect(await find({ q: 'renamed' })).toEqual([]);
  });

  it('pages by registration number', async () => {
    const numbers = range(100, 160).map((n) => `P-${n}`);
    await db
      .insert(workers)
      .values(
        numbers.toReversed().map((id) => ({ id, registrationNumber: id, displayName: 'Paged' })),
      );
    const { next: after } = await call(consoleApi.listWorkers, { q: 'paged' });
    expect([...(await find({ q: 'paged' })), ...(await find({ q: 'paged', after }))]).toEqual(
      numbers,
    );
  });
});

describe('a worker’s record', () => {
  it('counts and lists their jobs, the latest first', async () => {
    const { id } = await insertWorker(db);
    for (const [workDate, fields] of [
      ['2027-01-05', { reportState: 'completed' }],
      ['2027-01-12', {}],
      ['2027-01-06', { noShowAt: '2027-01-06T01:00:00.000Z' }],
    ]) {
      const job = await insertJob(db, { workDate });
      await insertApplication(db, { workerId: id, jobId: job.id, status: 'hired', ...fields });
    }
    const jobs = async () =>
      (await call(consoleApi.listWorkerJobs, { id })).items.map(({ job, noShow }) => [
        job.workDate,
        noShow,
      ]);
    await expect.poll(jobs).toEqual([
      ['2027-01-12', false],
      ['2027-01-06', true],
      ['2027-01-05', false],
    ]);
    expect((await open(id)).record).toEqual({ shiftsDone: 1, upcoming: 1, noShows: 1 });
  });

  it('says that a number alone cannot sign in where no SMS gateway is set', async () => {
    const { id } = await insertWorker(db, { email: null, phone: '+817000000001' });
    const withoutSms = await server.startAnother({ environment: { SMS_GATEWAY_URL: '' } });
    const there = await consoleCaller(withoutSms, headers)(consoleApi.getWorker, { id });
    expect([(await open(id)).worker.canSignIn, there.worker.canSignIn]).toEqual([true, false]);
  });

  it('stops a suspended worker from applying, but not from seeing pay', async () => {
    const {
      worker: { id },
      call: phone,
    } = await server.signIn();
    const job = await insertJob(db, { workDate: '2027-01-20' });
    const apply = () => phone(workerApi.applyToJob, { id: job.id, confirmed: true });

    await call(consoleApi.suspendWorker, { id, reason: 'Visa expired' });
    await expect(apply()).rejects.toMatchObject({ status: 409 });
    expect(await phone(workerApi.getWeeklyPay, {})).toMatchObject({ eligible: true });
    await call(consoleApi.reinstateWorker, { id });
    expect((await apply()).application.status).toBe('pending');
    expect(await historyOf(id)).toMatchObject([
      { action: 'reinstated' },
      { action: 'suspended', reason: 'Visa expired' },
    ]);
  });

  it('lifts a sign-in pause', async () => {
    const { id, email: identifier } = await insertWorker(db);
    const challenge = blankChallenge({ audience: 'worker', identifier }, server.clock.now());
    await db.insert(signInChallenges).values({ ...challenge, wrongThatDay: 20 });
    expect((await open(id)).signInPaused).toBe(true);

    await call(consoleApi.liftSignInPause, { id });
    expect(await server.caller()(workerApi.requestCode, { identifier })).toEqual({
      channel: 'email',
    });
  });

  it('signs out a lost phone and ends push to it', async () => {
    const {
      worker: { id },
      call: phone,
    } = await server.signIn({ pushToken: 'lost phone' });
    expect((await open(id)).signedInPhones).toBe(1);

    await call(consoleApi.signOutWorker, { id });
    await expect(phone(workerApi.getProfile, {})).rejects.toMatchObject({ status: 401 });
    expect(await server.store.read().workers.find(id)).toMatchObject({ pushToken: null });
  });
});

it('names the coming hires that a birth date or a cap, recorded later, forbids', async () => {
  const { id } = await insertWorker(db);
  const night = { startTime: '22:00', endTime: '06:00', breakMinutes: 60 };
  for (const fields of [
    { title: 'Past night', workDate: '2027-01-05', ...night },
    { title: 'Day', workDate: '2027-01-09', startTime: '09:00', endTime: '13:00', breakMinutes: 0 },
    { title: 'Night', workDate: '2027-01-20', ...night },
  ]) {
    const { id: jobId } = await insertJob(db, fields);
    await insertApplication(db, { workerId: id, jobId, status: 'hired' });
  }
  const forbiddenBy = async (limits: object) => {
    await call(consoleApi.editWorker, { id, birthDate: null, hoursCap: null, ...limits });
    return (await open(id)).overLimits.map(({ job }) => job.title);
  };

  expect(await forbiddenBy({ birthDate: '2010-04-02' })).toEqual(['Night']);
  expect(await forbiddenBy({ hoursCap: 10 })).toEqual(['Day']);
  expect(await forbiddenBy({ hoursCap: 11 })).toEqual([]);
});
