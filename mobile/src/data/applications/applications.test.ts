import { aHire, aJob } from '@hitohi/core/__fixtures__/examples';
import { POLL_MS } from '@hitohi/core/client/live';
import { workerApi } from '@hitohi/core/contract/worker';
import { QueryObserver } from '@tanstack/react-query';
import { describe, expect, it, onTestFinished } from 'vitest';
import { type Phone, signedInPhone } from '../__fixtures__/phone';
import { ok } from '../__fixtures__/scriptedServer';
import { applicationsQuery, latestPerJob } from './applications';

const LIST = 'GET /applications';
const PENDING = aHire({ status: 'pending' });
const HIRED = aHire({ preWorkDetails: 'Gate 3' });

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
});

it('lists a job once, by the application that followed a withdrawal', () => {
  const withdrawn = aHire({ id: 'first', status: 'withdrawn' });
  const earlier = aHire({ job: aJob({ id: 'dawn', startTime: '05:00', endTime: '08:00' }) });
  expect(latestPerJob([PENDING, withdrawn, earlier])).toEqual([earlier, PENDING]);
});
