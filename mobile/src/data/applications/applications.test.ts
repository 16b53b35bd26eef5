import { aHire, aJob } from '@hitohi/core/__fixtures__/examples';
import { POLL_MS } from '@hitohi/core/client/live';
import { createSender } from '@hitohi/core/client/sender';
import { workerApi } from '@hitohi/core/contract/worker';
import { QueryObserver } from '@tanstack/react-query';
import { describe, expect, it, onTestFinished } from 'vitest';
import { type Phone, signedInPhone } from '../__fixtures__/phone';
import { ok, refusal } from '../__fixtures__/scriptedServer';
import { applicationsQuery, latestPerJob } from './applications';

const LIST = 'GET /applications';
const PENDING = aHire({ status: 'pending' });
const HIRED = aHire({ preWorkDetails: 'Gate 3' });
const CANCELLED = aHire({ status: 'cancelled_by_agency' });
const STEPS = `POST /applications/${HIRED.id}/steps`;
const ARRIVED = { step: 'arrived', minutes: null };

/** What a mounted screen does. */
function openCalendar(phone: Phone) {
  const calendar = new QueryObserver(
    phone.app.queries,
    applicationsQuery(phone.account, phone.app.now),
  );
  onTestFinished(calendar.subscribe(() => undefined));
  return { shown: () => calendar.getCurrentResult().data, reload: () => calendar.refetch() };
}

async function connected() {
  const { phone, server } = await signedInPhone();
  const hears = (type: string) =>
    new Promise((resolve) =>
      phone.account.live.listen((event) => event.type === type && resolve(event)),
    );
  phone.app.connectivity.setState({ foreground: true });
  await hears('ready');
  server.on(LIST, () => ok({ applications: [PENDING] }));
  const calendar = openCalendar(phone);
  await expect.poll(calendar.shown).toEqual([PENDING]);

  /** Resolves once a request for the route is waiting, with the function that answers it. */
  const held = (route: string) =>
    new Promise((onHeard) => server.on(route, () => new Promise(onHeard)));
  async function pushHire() {
    server.push({ type: 'application', application: HIRED });
    await hears('application');
  }
  return { phone, server, held, pushHire, ...calendar };
}

describe('a live event', () => {
  it('shows at once, and is there on the first frame of a cold start', async () => {
    const { phone, server, shown, pushHire } = await connected();
    await pushHire();
    expect(shown()).toEqual([HIRED]);
    expect(server.heard(LIST)).toHaveLength(1);

    server.on(LIST, () => 'lost');
    await phone.launch();
    const offline = openCalendar(phone);
    expect(offline.shown()).toEqual([HIRED]);
    await offline.reload();
    expect(offline.shown()).toEqual([HIRED]);
  });

  it('is not undone by the slow reply to an earlier read', async () => {
    const { shown, reload, held, pushHire } = await connected();
    const other = aHire({ job: aJob({ id: 'other' }) });
    const reloading = reload();
    const answer = await held(LIST);
    await pushHire();
    answer(ok({ applications: [PENDING, other] }));
    await reloading;
    expect(shown()).toEqual([HIRED, other]);
  });

  it('is not undone by the slow reply to an earlier write', async () => {
    const { phone, server, shown, held, pushHire } = await connected();
    const applying = phone.account.call(workerApi.applyToJob, { id: 'job', confirmed: true });
    const answer = await held('POST /jobs/job/apply');
    server.on(LIST, () => ok({ applications: [HIRED] }));
    await pushHire();
    answer(ok({ application: PENDING }));
    await applying;
    expect(shown()).toEqual([HIRED]);
  });

  it('is not undone by a retry, to which the server repeats its first answer', async () => {
    const { phone, server, shown, pushHire } = await connected();
    const apply = createSender(phone.account.call, workerApi.applyToJob, phone.app);
    await expect(apply({ id: 'job', confirmed: true })).rejects.toThrow();
    server.on(LIST, () => ok({ applications: [HIRED] }));
    await pushHire();

    server.on('POST /jobs/job/apply', () => ok({ application: PENDING }));
    await apply({ id: 'job', confirmed: true });
    expect(shown()).toEqual([HIRED]);
  });
});

describe('a queued tap', () => {
  it('does not bring back a cancelled hire when it is sent again after a restart', async () => {
    const { phone, server } = await connected();
    await phone.account.queue.add(HIRED.id, ARRIVED);
    await phone.account.queue.flush();

    server.on(LIST, () => ok({ applications: [CANCELLED] }));
    server.on(STEPS, () => ok({ application: HIRED }));
    await phone.launch();
    const { shown, reload } = openCalendar(phone);
    await Promise.all([reload(), phone.account.queue.flush()]);
    expect(shown()).toEqual([CANCELLED]);
  });

  it('stays in view once it is sent, though the list cannot be loaded', async () => {
    const { phone, server, shown } = await connected();
    await phone.account.queue.add(HIRED.id, ARRIVED);
    await phone.account.queue.flush();

    const application = { ...HIRED, steps: [{ ...ARRIVED, at: phone.now.toISOString() }] };
    server.on(LIST, () => 'lost');
    server.on(STEPS, () => ok({ application }));
    await phone.account.queue.flush();
    expect(shown()).toEqual([application]);
  });

  it('reloads its job on a 409', async () => {
    const { phone, server, shown } = await connected();
    server.on(LIST, () => ok({ applications: [CANCELLED] }));
    server.on(STEPS, () => refusal(409));
    await phone.account.queue.add(HIRED.id, ARRIVED);
    await expect.poll(shown).toEqual([CANCELLED]);
  });
});

describe('from a newer server', () => {
  const steps = [{ step: 'left_home', at: '2027-01-07T22:00:00.000Z', minutes: null }];

  it('a list shows all that this version can read', async () => {
    const { server, shown, reload } = await connected();
    const applications = [aHire({ id: 'new', status: 'invited' }), { ...HIRED, steps, rating: 5 }];
    server.on(LIST, () => ok({ applications }));
    await reload();
    expect(shown()).toEqual([HIRED]);
  });

  it('an unknown event is skipped, and a known one is read as far as it can be', async () => {
    const { server, shown } = await connected();
    server.push({ type: 'chat', text: 'Hello' });
    server.push({ type: 'application', application: { ...HIRED, steps, rating: 5 } });
    await expect.poll(shown).toEqual([HIRED]);
  });
});

it('keeps the jobs still to be done when the whole list is too long to store', async () => {
  const { phone, server, reload } = await connected();
  const done = Array.from({ length: 200 }, (_, index) =>
    aHire({
      reportState: 'completed',
      job: aJob({ id: `done-${index}`, description: 'x'.repeat(4000) }),
    }),
  );
  server.on(LIST, () => ok({ applications: [...done, HIRED] }));
  await reload();
  await expect.poll(() => [...phone.disk.values()].join()).toContain('Gate 3');

  await phone.launch();
  expect(openCalendar(phone).shown()).toEqual([HIRED]);
});

it("shows a write's reply without loading the list again", async () => {
  const { phone, server, shown } = await connected();
  const application = { ...PENDING, status: 'withdrawn' };
  server.on(`POST /applications/${PENDING.id}/withdraw`, () => ok({ application }));
  await phone.account.call(workerApi.withdrawApplication, { id: PENDING.id });
  expect(shown()).toEqual([application]);
});

describe('a change that the socket missed', () => {
  it.each([
    ['a resync', ({ server }) => server.push({ type: 'resync' })],
    [
      'returning to the foreground',
      ({ phone }) =>
        [false, true].forEach((foreground) => phone.app.connectivity.setState({ foreground })),
    ],
    [
      'reconnecting',
      async ({ phone, server }) => {
        server.sockets.forEach((socket) => socket.terminate());
        await expect.poll(phone.timers.waits).toContain(POLL_MS);
        phone.timers.pass(1000);
      },
    ],
  ])('is caught up on after %s', async (_, happen) => {
    const world = await connected();
    world.server.on(LIST, () => ok({ applications: [HIRED] }));
    await happen(world);
    await expect.poll(world.shown).toEqual([HIRED]);
  });

  it('is caught up on at the next ping, when catching up has failed', async () => {
    const { server, shown, reload } = await connected();
    server.on(LIST, () => refusal(503));
    await reload();
    server.on(LIST, () => ok({ applications: [HIRED] }));
    server.push({ type: 'ping' });
    await expect.poll(shown).toEqual([HIRED]);
  });
});

it('lists a job once, by the application that followed a withdrawal', () => {
  const withdrawn = aHire({ id: 'first', status: 'withdrawn' });
  const earlier = aHire({ job: aJob({ id: 'dawn', startTime: '05:00', endTime: '08:00' }) });
  expect(latestPerJob([PENDING, withdrawn, earlier])).toEqual([earlier, PENDING]);
});
