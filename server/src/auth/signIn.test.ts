import { workerApi } from '@hitohi/core/contract/worker';
import { japanInstant } from '@hitohi/core/time/japan';
import { countBy, range } from 'es-toolkit';
import { afterAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../__fixtures__/testServer';
import { insertWorker } from '../db/__fixtures__/rows';
import { outbox } from '../db/schema/outbox';
import { codeIn } from '../delivery/__fixtures__/inbox';
import { isPaused, liftPause } from './service';

const server = await startTestServer({ environment: { TRUST_PROXY: 'loopback' } });
const withoutSms = await server.startAnother({
  environment: { SMS_GATEWAY_URL: '', TRUST_PROXY: 'loopback' },
});
afterAll(server.stop);

const { db, clock, mailbox, gateway } = server;
const call = server.caller();
const ask = (identifier: string) => call(workerApi.requestCode, { identifier });
const verify = (identifier: string, code: string, via = call) =>
  via(workerApi.verifyCode, { identifier, code });
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');
const outcomeOf = (answer: Promise<unknown>) =>
  answer.then(
    () => 'ok',
    (failure) => failure.code,
  );
const outboxDrained = () => expect.poll(() => db.$count(outbox)).toBe(0);

async function codeFor(email: string) {
  const arrival = mailbox.next(({ to }) => to === email);
  await ask(email);
  return codeIn(await arrival);
}

describe('matching a registration', () => {
  it('reads an address and a code however they are typed', async () => {
    const { id } = await insertWorker(db, { email: 'aoi@example.com' });
    const arrival = mailbox.next(({ to }) => to === 'aoi@example.com');
    await ask(' ＡＯＩ＠Example.com ');
    const code = codeIn(await arrival).replace(/\d/g, (digit) => '０１２３４５６７８９'[+digit]);

    const { token, worker } = await verify('Aoi@example.com', code);
    expect(worker).toMatchObject({ id, authSubject: 'aoi@example.com' });
    expect(await server.caller(token)(workerApi.getProfile, {})).toEqual({ worker });
  });

  it('answers a stranger alike, and says so only after the right code', async () => {
    const { email } = await insertWorker(db);
    expect(await ask('passer-by@example.com')).toEqual(await ask(email));
    const code = await codeFor('stranger@example.com');
    expect(await verify('stranger@example.com', code)).toEqual({ registered: false });
  });

  it('matches by auth_subject only a row that has no contact', async () => {
    const bare = await insertWorker(db, { email: null, authSubject: 'bare@example.com' });
    await insertWorker(db, { authSubject: 'former@example.com' });
    const signIn = async (email: string) => verify(email, await codeFor(email));

    expect(await signIn('bare@example.com')).toMatchObject({ worker: { id: bare.id } });
    expect(await signIn('former@example.com')).toEqual({ registered: false });
  });
});

describe('a mobile number', () => {
  it('gets a text in Japanese that is not garbled', async () => {
    await insertWorker(db, { phone: '+819011110001' });
    const arrival = gateway.next(({ to }) => to === '+819011110001');
    const answer = await server.caller(undefined, 'ja')(workerApi.requestCode, {
      identifier: '０９０ー１１１１ー０００１',
    });
    const sms = await arrival;

    expect(answer).toEqual({ channel: 'sms' });
    expect(sms.text).toContain('確認コード');
    expect(await verify('+81 90 1111 0001', codeIn(sms))).toMatchObject({ registered: true });
  });

  it('has its code mailed when there is no gateway', async () => {
    const { email, phone } = await insertWorker(db, { phone: '+819011110002' });
    const arrival = mailbox.next(({ to }) => to === email);
    for (const identifier of [phone, '+819011119999']) {
      const answer = await withoutSms.caller()(workerApi.requestCode, { identifier });
      expect(answer).toEqual({ channel: 'registered_email' });
    }
    expect(await verify(phone, codeIn(await arrival))).toMatchObject({ registered: true });
  });

  it('is always texted if registered, within a ration if not, and never if also foreign', async () => {
    const registered = ['+819011110003', '+84912345678'];
    for (const phone of registered) await insertWorker(db, { phone });
    const strangers = range(10, 25).map((last) => `+8190222200${last}`);
    const before = gateway.received.length;

    for (const number of ['+447400123456', ...strangers, ...registered]) {
      expect(await ask(number)).toEqual({ channel: 'sms' });
    }
    await outboxDrained();
    const texted = gateway.received.slice(before).map(({ to }) => to);
    expect(texted.sort()).toEqual([...strangers.slice(0, 10), ...registered].sort());
  });
});

describe('a code', () => {
  it('is good for ten minutes', async () => {
    const [early, late] = [await codeFor('early@example.com'), await codeFor('late@example.com')];
    clock.advance({ minutes: 9, seconds: 59 });
    expect(await outcomeOf(verify('early@example.com', early))).toBe('ok');
    clock.advance({ seconds: 1 });
    expect(await outcomeOf(verify('late@example.com', late))).toBe('spent_code');
  });

  it('can be resent after a minute, which leaves only the one before it good', async () => {
    const email = 'resend@example.com';
    const first = await codeFor(email);
    clock.advance({ seconds: 45 });
    await expect(ask(email)).rejects.toMatchObject({ status: 429, retryAfter: 15 });
    clock.advance({ seconds: 15 });
    const second = await codeFor(email);
    clock.advance({ minutes: 1 });
    await codeFor(email);

    expect(await outcomeOf(verify(email, first))).toBe('wrong_code');
    expect(await outcomeOf(verify(email, second))).toBe('ok');
  });

  it('is sent once and works once, when two servers are asked at the same moment', async () => {
    const { email } = await insertWorker(db);
    const callers = range(8).map((turn) => (turn % 2 ? server : withoutSms).caller());
    const tally = async (answers: Promise<unknown>[]) =>
      countBy(await Promise.all(answers.map(outcomeOf)), String);

    const arrival = mailbox.next(({ to }) => to === email);
    const requests = callers.map((via) => via(workerApi.requestCode, { identifier: email }));
    expect(await tally(requests)).toEqual({ ok: 1, resend_too_soon: 7 });
    const code = codeIn(await arrival);
    const tries = callers.map((via) => verify(email, code, via));
    expect(await tally(tries)).toEqual({ ok: 1, spent_code: 7 });
  });

  it('is spent by five wrong tries, however many come at once', async () => {
    const email = 'fumbles@example.com';
    const code = await codeFor(email);
    const tries = await Promise.all(range(12).map(() => outcomeOf(verify(email, otherThan(code)))));

    expect(countBy(tries, String)).toEqual({ wrong_code: 4, spent_code: 8 });
    expect(await outcomeOf(verify(email, code))).toBe('spent_code');
  });
});

describe('twenty wrong tries in a day', () => {
  async function pause(email: string) {
    for (let round = 0; round < 4; round += 1) {
      const wrong = otherThan(await codeFor(email));
      await Promise.all(range(5).map(() => outcomeOf(verify(email, wrong))));
      clock.advance({ minutes: 1 });
    }
  }

  it('pause the identifier until midnight in Japan, but not its sign-ins', async () => {
    clock.set(japanInstant('2027-01-09', '22:56'));
    const { worker, call: asWorker } = await server.signIn();
    await pause(worker.email);

    const paused = { status: 429, code: 'sign_in_paused', retryAfter: 3600 };
    await expect(ask(worker.email)).rejects.toMatchObject(paused);
    await expect(verify(worker.email, '123456')).rejects.toMatchObject(paused);
    expect(await outcomeOf(asWorker(workerApi.getProfile, {}))).toBe('ok');

    clock.advance({ hours: 1 });
    expect(await outcomeOf(verify(worker.email, await codeFor(worker.email)))).toBe('ok');
  });

  it('can be forgiven by a coordinator', async () => {
    const { worker } = await server.signIn();
    await pause(worker.email);
    expect(await isPaused(server.store.read(), worker)).toBe(true);

    await server.store.write((unit) => liftPause(unit, worker));
    expect(await outcomeOf(verify(worker.email, await codeFor(worker.email)))).toBe('ok');
  });
});

it('allows one network 300 requests an hour, across servers', async () => {
  const tryFrom = (address: string, { app } = server) =>
    app.inject({
      method: 'POST',
      url: '/auth/verify',
      headers: { 'X-Forwarded-For': address },
      body: { identifier: 'nobody@example.com', code: '123456' },
    });
  const answers = await Promise.all(
    range(301).map((host) => tryFrom(`2001:db8:0:1::${host}`, host % 2 ? server : withoutSms)),
  );

  const refused = answers.filter((answer) => answer.statusCode === 429);
  expect(refused).toHaveLength(1);
  expect(Number(refused[0].headers['retry-after'])).toBeGreaterThan(0);
  expect((await tryFrom('2001:db8:0:2::1')).statusCode).toBe(400);
});
