import { aHire, at, aReport } from '@hitohi/core/__fixtures__/examples';
import { standingOf } from '@hitohi/core/rules/standing';
import { describe, expect, it, vi } from 'vitest';
import { signedInPhone } from '../__fixtures__/phone';
import { ok, refusal } from '../__fixtures__/scriptedServer';
import { refusedReport, withQueued } from './queueItem';
import { timelineOf } from './timeline';

const HIRE = aHire({ id: 'hire' });
const STEPS = 'POST /applications/hire/steps';
const REPORTS = 'POST /applications/hire/report';
const ACCEPTED = ok({ application: HIRE, report: aReport(HIRE.job) });
const iso = (time: string) => at(time).toISOString();
const tap = (step: string) => ({ step, minutes: null });
const REPORT = {
  actualStart: iso('09:00'),
  actualEnd: iso('17:00'),
  breakMinutes: 58,
  comment: '残業なし',
};

async function onTheJob() {
  const { phone, server } = await signedInPhone();
  return {
    phone,
    server,
    items: () => phone.account.queue.store.getState().items,
    sent: () => server.heard('POST /applications'),
    acceptAll: () => [STEPS, REPORTS].forEach((route) => server.on(route, () => ACCEPTED)),
    async add(time: string, entry: object) {
      phone.now = at(time);
      await phone.account.queue.add(HIRE.id, entry);
      await phone.account?.queue.flush();
    },
  };
}

describe('sending', () => {
  it('stores a tap before it leaves, and forgets it once the server has it', async () => {
    const { phone, server, add, items } = await onTheJob();
    const stored = () => [...phone.disk.keys()].filter((key) => key.includes('/queue/')).length;
    let storedWhenHeard;
    server.on(STEPS, () => {
      storedWhenHeard = stored();
      return ACCEPTED;
    });
    await add('08:36', tap('arrived'));
    expect([storedWhenHeard, stored(), items().length]).toEqual([1, 0, 0]);
  });

  it('sends a day made offline after a restart: once, in order, with its own times', async () => {
    const { phone, add, sent, acceptAll, items } = await onTheJob();
    await add('08:36', tap('arrived'));
    await add('12:02', tap('break_start'));
    await add('13:00', tap('break_end'));
    await add('17:05', REPORT);
    const triedOffline = sent().length;

    await phone.launch();
    acceptAll();
    phone.now = at('18:00');
    await Promise.all([phone.account.queue.flush(), phone.account.queue.flush()]);

    const sentAt = iso('18:00');
    expect(
      sent()
        .slice(triedOffline)
        .map(({ body }) => body),
    ).toEqual([
      { ...tap('arrived'), at: iso('08:36'), sentAt },
      { ...tap('break_start'), at: iso('12:02'), sentAt },
      { ...tap('break_end'), at: iso('13:00'), sentAt },
      { ...REPORT, confirmed: true, at: iso('17:05'), sentAt },
    ]);
    expect(items()).toEqual([]);
  });

  it('keeps the order of the taps when the clock is set back between them', async () => {
    const { phone, add, items } = await onTheJob();
    await add('09:30', tap('arrived'));
    await add('09:10', tap('break_start'));
    await phone.launch();
    expect(items().map(({ entry }) => entry.step)).toEqual(['arrived', 'break_start']);
  });

  it('tries again by itself under the same key when a reply is lost', async () => {
    const { phone, add, sent, acceptAll, items } = await onTheJob();
    await add('08:36', tap('arrived'));
    acceptAll();
    phone.timers.pass(1000);
    await expect.poll(items).toEqual([]);
    const [first, ...later] = sent().map(({ headers }) => headers['idempotency-key']);
    expect(later).toEqual([first]);
  });

  it('waits as long as a busy server asks', async () => {
    const { phone, server, add } = await onTheJob();
    server.on(STEPS, () => refusal(429, { retryAfter: 90 }));
    await add('08:36', tap('arrived'));
    expect(phone.timers.waits()).toEqual([90_000]);
  });

  it('does not wait for its timer once the connection is back', async () => {
    const { phone, add, acceptAll, items } = await onTheJob();
    phone.app.connectivity.setState({ online: false });
    await add('08:36', tap('arrived'));
    acceptAll();
    phone.app.connectivity.setState({ online: true });
    await expect.poll(items).toEqual([]);
  });

  it('says when the storage failed, and still sends', async () => {
    const { phone, add, acceptAll, items } = await onTheJob();
    vi.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
    await add('08:36', tap('arrived'));
    expect(items()).toMatchObject([{ unsaved: true }]);
    acceptAll();
    await phone.account.queue.flush();
    expect(items()).toEqual([]);
  });
});

describe('an item that the server keeps failing on', () => {
  it("does not hold back another job's report", async () => {
    const { phone, server, add, items } = await onTheJob();
    server.on(STEPS, () => refusal(500));
    server.on('POST /applications/evening/report', () => ACCEPTED);
    await add('08:36', tap('arrived'));
    await phone.account.queue.add('evening', REPORT);
    await phone.account.queue.flush();
    expect(items()).toMatchObject([{ entry: tap('arrived'), refusal: null }]);
  });

  it("holds back its job's later taps, but its report only for a few tries", async () => {
    const { phone, server, add, sent, acceptAll, items } = await onTheJob();
    acceptAll();
    server.on(STEPS, ({ body }) => (body.step === 'arrived' ? refusal(500) : ACCEPTED));
    await add('08:36', tap('arrived'));
    await Promise.all([add('12:00', tap('break_start')), add('17:05', REPORT)]);
    expect(items()).toHaveLength(3);

    await phone.account.queue.flush();
    expect(items().map(({ entry }) => entry.step)).toEqual(['arrived', 'break_start']);

    acceptAll();
    phone.timers.pass(30_000);
    await expect.poll(items).toEqual([]);
    expect(sent().slice(-2)).toMatchObject([
      { body: tap('arrived') },
      { body: tap('break_start') },
    ]);
  });
});

it.each([400, 500])('a report that gets a %i gives way to its correction', async (status) => {
  const { phone, server, add, items } = await onTheJob();
  await add('17:05', REPORT);
  await add('17:10', { ...REPORT, breakMinutes: 45 });
  server.on(REPORTS, ({ body }) => (body.breakMinutes === 45 ? ACCEPTED : refusal(status)));
  await phone.account.queue.flush();
  expect(items()).toEqual([]);
  expect(server.heard(REPORTS).at(-1).body.breakMinutes).toBe(45);
});

describe('a refusal', () => {
  it('is kept to be shown, is not sent again, and does not block the rest', async () => {
    const { phone, server, add, sent, acceptAll, items } = await onTheJob();
    acceptAll();
    server.on(STEPS, () => refusal(409, { message: 'Too early.' }));
    await add('07:00', tap('arrived'));
    await phone.launch();
    await add('17:05', REPORT);

    expect(sent().map(({ route }) => route)).toEqual([STEPS, REPORTS]);
    expect(items()).toMatchObject([{ entry: tap('arrived'), refusal: 'Too early.' }]);
    expect(withQueued(HIRE, items())).toBe(HIRE);
  });

  it('keeps a report as it was typed until another replaces it', async () => {
    const { server, add, acceptAll, items } = await onTheJob();
    server.on(REPORTS, () => refusal(400, { fields: { actualEnd: 'Not yet.' } }));
    await add('17:05', REPORT);
    expect(refusedReport(HIRE.id, items())).toMatchObject({ entry: REPORT, refusal: 'Not yet.' });
    acceptAll();
    await add('17:30', REPORT);
    expect(items()).toEqual([]);
  });
});

describe.each(['a 401', 'signing out'])('after %s', (ending) => {
  it('the queue waits for its own worker, unseen by any other', async () => {
    const { phone, server, add, sent, acceptAll, items } = await onTheJob();
    server.on(STEPS, () => (ending === 'a 401' ? refusal(401) : 'lost'));
    await add('08:36', tap('arrived'));
    if (ending === 'signing out') await phone.app.session.signOut();
    expect(phone.account).toBeNull();

    acceptAll();
    await phone.signIn('other');
    expect(items()).toEqual([]);
    await phone.app.session.signOut();
    await phone.signIn('worker', 'fresh');
    await phone.account.queue.flush();
    expect(sent().slice(1)).toMatchObject([
      { headers: { authorization: 'Bearer fresh' }, body: { at: iso('08:36') } },
    ]);
  });
});

describe('what the screens see', () => {
  it('moves on with each unsent item', async () => {
    const { phone, add, items } = await onTheJob();
    const standings = [];
    for (const entry of [tap('arrived'), tap('break_start'), tap('break_end'), REPORT]) {
      await add('12:00', entry);
      standings.push(standingOf(withQueued(HIRE, items()), phone.now));
    }
    expect(standings).toEqual(['arrived', 'on_break', 'working', 'completed']);
    expect(withQueued(aHire({ id: 'another' }), items()).steps).toEqual([]);
  });

  it('shows a tap once, as unsent, when the server has it but its reply was lost', async () => {
    const { add, items } = await onTheJob();
    await add('08:36', tap('arrived'));
    const steps = [
      { ...tap('coming'), at: iso('07:00') },
      { ...tap('arrived'), at: iso('08:36') },
    ];
    expect(timelineOf(withQueued({ ...HIRE, steps }, items()), items())).toMatchObject([
      { entry: tap('coming'), queued: null },
      { entry: tap('arrived'), queued: { refusal: null } },
    ]);
  });
});
