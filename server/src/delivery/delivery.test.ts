import { randomUUID } from 'node:crypto';
import { consoleApi } from '@hitohi/core/contract/console';
import { workerApi } from '@hitohi/core/contract/worker';
import { japanInstant } from '@hitohi/core/time/japan';
import { and, eq, gt, isNull, lte } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../__fixtures__/testServer';
import { signInCoordinator } from '../console/__fixtures__/coordinator';
import { insertJob } from '../db/__fixtures__/rows';
import { notices } from '../db/schema/notices';
import { outbox } from '../db/schema/outbox';
import { signInChallenges } from '../db/schema/signIn';
import { expectSoundBooks } from '../faults/__fixtures__/books';
import { codeIn } from './__fixtures__/inbox';
import { UNKNOWN_DOMAIN } from './__fixtures__/mailbox';
import { TOKEN_FATES } from './__fixtures__/pushRelay';

const server = await startTestServer();
await server.startAnother();
afterAll(server.stop);

const { db, clock, mailbox, gateway, relay } = server;

beforeEach(async () => {
  await db.delete(outbox);
  for (const inbox of [mailbox, gateway, relay]) {
    inbox.setCondition('working');
    inbox.received.length = 0;
  }
});

async function withPhone(pushToken: string = randomUUID(), pushPlatform = 'android') {
  const signedIn = await server.signIn();
  await signedIn.call(workerApi.updateProfile, { pushToken, pushPlatform });
  return signedIn;
}

/** Inserts a notice as another tool would. */
async function tell({ worker }, fields = {}) {
  const notice = {
    id: randomUUID(),
    workerId: worker.id,
    type: 'hired',
    title: 'You are hired',
    body: 'Trade fair reception',
    ...fields,
  };
  await db.insert(notices).values(notice);
  return notice;
}

const expectCount = (table, condition) => expect.poll(() => db.$count(table, condition));
const failedOnce = (count = 1) => expectCount(outbox, gt(outbox.attempts, 0)).toBe(count);

/** Waits until nothing is due or being sent. A claimed row is due again within minutes. */
async function settled() {
  await expectCount(notices, isNull(notices.queuedAt)).toBe(0);
  const soon = new Date(clock.now().getTime() + 3 * 60_000).toISOString();
  await expectCount(outbox, lte(outbox.dueAt, soon)).toBe(0);
}

async function after(duration) {
  await expectCount(notices, isNull(notices.queuedAt)).toBe(0);
  clock.advance(duration);
  await settled();
}

describe('push', () => {
  it.each(['ios', 'android'])('reaches %s with what a tap needs', async (platform) => {
    const { id } = await tell(await withPhone(`${platform}-token`, platform), { jobId: 'job-1' });
    await settled();

    expect(relay.received).toEqual([
      {
        token: `${platform}-token`,
        platform,
        title: 'You are hired',
        text: 'Trade fair reception',
        data: { noticeId: id, type: 'hired', jobId: 'job-1' },
      },
    ]);
    expect(mailbox.received).toEqual([]);
  });

  it('goes once for each notice, with two servers at work', async () => {
    const phone = await withPhone();
    const told = await Promise.all(range(60).map(() => tell(phone)));
    await settled();
    const pushed = relay.received.map((push) => push.data.noticeId);
    expect(pushed.sort()).toEqual(told.map((notice) => notice.id).sort());
  });

  it('shortens a long notice to fit, between characters', async () => {
    await tell(await withPhone(), { title: '𠮷'.repeat(255), body: '𠮷'.repeat(5000) });
    await settled();
    expect(relay.received[0].text).toMatch(/^𠮷+…$/u);
  });

  it('holds a job alert from 22:00 until 07:00, and never mails one', async () => {
    clock.set(japanInstant('2027-01-08', '22:00'));
    const phone = await withPhone();
    await tell(phone, { type: 'job_alert' });
    await tell(phone, { type: 'pay_update' });
    await tell(await server.signIn(), { type: 'job_alert' });
    const pushedTypes = () => relay.received.map((push) => push.data.type);
    await settled();

    await after({ hours: 8, minutes: 55 });
    expect(pushedTypes()).toEqual(['pay_update']);
    await after({ minutes: 5 });
    expect(pushedTypes()).toEqual(['pay_update', 'job_alert']);
    await after({ hours: 1 });
    expect(mailbox.received).toEqual([]);
  });

  it('is sent later when the relay refuses, but not to a phone that has signed out', async () => {
    const [stays, leaves] = [await withPhone('stays'), await withPhone('leaves')];
    relay.setCondition('refusing');
    await tell(stays);
    await tell(leaves);
    await failedOnce(2);
    await leaves.call(workerApi.signOut, {});

    relay.setCondition('working');
    await after({ minutes: 1 });
    expect(relay.received).toMatchObject([{ token: 'stays' }]);
    expect(mailbox.received).toMatchObject([{ to: leaves.worker.email }]);
  });

  it('is not taken as sent when the relay has that platform switched off', async () => {
    await tell(await withPhone(`${TOKEN_FATES.platformOff}1`));
    await failedOnce();
  });
});

describe('mail', () => {
  it('goes at once to a worker with no push token', async () => {
    const signedIn = await server.signIn({ language: 'ja' });
    await tell(signedIn, { title: '採用が決まりました' });
    await settled();

    expect(mailbox.received).toEqual([
      {
        to: signedIn.worker.email,
        subject: '【Hitohi】採用が決まりました：Trade fair reception',
        text: expect.stringMatching(/^Trade fair reception.*03-0000-0100/s),
      },
    ]);
  });

  it('follows a push only if the notice is still unread after 30 minutes', async () => {
    const phone = await withPhone();
    const seen = await tell(phone, { title: 'Seen' });
    await tell(phone, { title: 'Missed' });
    await settled();
    await phone.call(workerApi.readNotice, { id: seen.id });

    await after({ minutes: 25 });
    expect(mailbox.received).toEqual([]);
    await after({ minutes: 5 });
    expect(mailbox.received).toMatchObject([{ subject: 'Hitohi: Missed · Trade fair reception' }]);
  });

  it.each(['ios', 'android'])('takes over from a dead %s token, which is dropped', async (os) => {
    const phone = await withPhone(`${TOKEN_FATES.uninstalled}${os}`, os);
    await tell(phone);
    await settled();

    expect(mailbox.received).toMatchObject([{ to: phone.worker.email }]);
    expect((await phone.call(workerApi.getProfile, {})).worker.pushToken).toBeNull();
  });

  it('is not sent for a muted type, and nor is push', async () => {
    const phone = await withPhone();
    await phone.call(workerApi.updateProfile, { mutedNotices: ['rejected'] });
    await tell(phone, { type: 'rejected' });
    await after({ hours: 1 });
    expect([...relay.received, ...mailbox.received]).toEqual([]);
  });

  it('goes on when another tool has blanked a worker’s muted types', async () => {
    const signedIn = await server.signIn();
    await db.$client.query("UPDATE workers SET muted_notices = '' WHERE id = ?", [
      signedIn.worker.id,
    ]);
    await tell(signedIn);
    await settled();
    expect(mailbox.received).toMatchObject([{ to: signedIn.worker.email }]);
  });

  it('keeps a line break in a title from becoming a header', async () => {
    const signedIn = await server.signIn();
    await tell(signedIn, { title: 'Hired\r\nBcc: other@example.com' });
    await settled();
    expect(mailbox.received).toMatchObject([
      {
        to: signedIn.worker.email,
        subject: 'Hitohi: Hired Bcc: other@example.com · Trade fair reception',
      },
    ]);
  });

  it('is given up for a mailbox that does not exist', async () => {
    await tell(await server.signIn({ email: `gone@${UNKNOWN_DOMAIN}` }));
    await settled();
    expect(await db.$count(outbox)).toBe(0);
  });
});

it.each(['refusing', 'silent'])(
  'hires while every sender is %s, and tells of it later',
  async (condition) => {
    const inboxes = [mailbox, gateway, relay];
    const { call: desk } = await signInCoordinator(server);
    const { id } = await insertJob(db, { workDate: '2027-06-01' });
    const phone = condition === 'silent' ? '+819044440003' : '+819044440004';
    const hires = [await withPhone(), await server.signIn({ phone })];
    const turnedAway = inboxes.map((inbox) => inbox.turnedAway() + 1);
    for (const inbox of inboxes) inbox.setCondition(condition);

    for (const { worker } of hires)
      await desk(consoleApi.assignWorker, { id, workerId: worker.id });
    await server.caller()(workerApi.requestCode, { identifier: phone });
    await expect.poll(() => inboxes.map((inbox) => inbox.turnedAway())).toEqual(turnedAway);
    for (const inbox of inboxes) inbox.setCondition('working');
    await failedOnce(3);
    await after({ minutes: 1 });

    expect(inboxes.map(({ received }) => received.length)).toEqual([1, 1, 1]);
    await expectSoundBooks(
      db,
      hires.map(() => ['applications', { job_id: id, status: 'hired' }]),
    );
  },
);

describe('a sign-in code', () => {
  const ask = (identifier: string) => server.caller()(workerApi.requestCode, { identifier });

  it.each([
    ['waits@example.com', mailbox],
    ['+819044440001', gateway],
  ])('to %s waits unreadable while it is refused, then goes', async (identifier, inbox) => {
    inbox.setCondition('refusing');
    await ask(identifier);
    await failedOnce();
    const [{ sealed }] = await db.select().from(outbox);
    const challenges = JSON.stringify(await db.select().from(signInChallenges));

    inbox.setCondition('working');
    await after({ seconds: 5 });
    const code = codeIn(inbox.received[0]);
    expect(sealed + atob(sealed) + challenges + server.logs.join()).not.toMatch(
      new RegExp(`\\b${code}\\b`),
    );
    expect(await server.caller()(workerApi.verifyCode, { identifier, code })).toBeDefined();
  });

  it('is not sent once it has expired', async () => {
    mailbox.setCondition('refusing');
    await ask('expired@example.com');
    await failedOnce();
    mailbox.setCondition('working');
    await after({ minutes: 10 });
    expect(mailbox.received).toEqual([]);
  });

  it('is texted, and push goes out, while the mail server hangs', async () => {
    mailbox.setCondition('silent');
    const before = mailbox.turnedAway();
    await ask('stuck@example.com');
    await expect.poll(mailbox.turnedAway).toBe(before + 1);

    await ask('+819044440002');
    await tell(await withPhone());
    await expect.poll(() => [gateway.received.length, relay.received.length]).toEqual([1, 1]);
    const isHanging = and(eq(outbox.lane, 'code_mail'), eq(outbox.attempts, 0));
    expect(await db.$count(outbox, isHanging)).toBe(1);

    mailbox.setCondition('working');
    await failedOnce();
    await after({ seconds: 5 });
    expect(mailbox.received).toMatchObject([{ to: 'stuck@example.com' }]);
  });
});
