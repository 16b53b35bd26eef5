import { consoleApi } from '@hitohi/core/contract/console';
import { workerApi } from '@hitohi/core/contract/worker';
import { japanInstant } from '@hitohi/core/time/japan';
import { countBy, range } from 'es-toolkit';
import { v7 as newId } from 'uuid';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { startTestServer } from '../../__fixtures__/testServer';
import { insertApplication, insertJob } from '../../db/__fixtures__/rows';
import { payRequests } from '../../db/schema/payRequests';
import { workReports } from '../../db/schema/reports';
import { signInCoordinator } from '../__fixtures__/coordinator';

const server = await startTestServer();
afterAll(server.stop);

const { db } = server;
const { call } = await signInCoordinator(server);
const at = (time: string) => japanInstant('2027-01-06', time).toISOString();
const codesOf = ({ outcomes }) => outcomes.map(({ refusal }) => refusal?.code ?? 'done');
beforeEach(async () => void (await db.delete(payRequests)));

async function workerWithRequests(statuses: string[]) {
  const { worker, call: phone } = await server.signIn();
  const shared = {
    workerId: worker.id,
    weekStart: '2027-01-04',
    amount: 3000,
    createdAt: at('18:00'),
  };
  const rows = statuses.map((status) => ({
    ...shared,
    id: newId(),
    status,
    settledStatus: status,
  }));
  await db.insert(payRequests).values(rows);
  const told = async () => (await phone(workerApi.listNotices, {})).notices.map(({ body }) => body);
  return { workerId: worker.id, ids: rows.map(({ id }) => id), told };
}

it('says what happened to each row of a bulk action', async () => {
  const { ids } = await workerWithRequests(['requested', 'approved', 'paid', 'refused']);
  expect(codesOf(await call(consoleApi.markPaid, { ids: [...ids, 'gone'] }))).toEqual([
    'not_approved',
    'done',
    'already_paid',
    'already_refused',
    'not_found',
  ]);
  expect(codesOf(await call(consoleApi.approvePay, { ids }))).toEqual([
    'done',
    'already_paid',
    'already_paid',
    'already_refused',
  ]);
});

it('pays once when ten coordinators mark one request at the same moment', async () => {
  const { workerId, ids, told } = await workerWithRequests(['approved']);
  const results = await Promise.all(range(10).map(() => call(consoleApi.markPaid, { ids })));

  expect(countBy(results.flatMap(codesOf), String)).toEqual({ done: 1, already_paid: 9 });
  expect(await told()).toEqual(['¥3,000 was paid.']);
  expect((await call(consoleApi.listAuditLog, { recordId: workerId })).items).toMatchObject([
    { action: 'paid', changes: [{ field: 'status', from: 'approved', to: 'paid' }] },
  ]);
});

it('repeats its answer to a retry, and tells the worker the reason once', async () => {
  const { ids, told } = await workerWithRequests(['approved', 'paid']);
  const refuse = (reason: string) =>
    call(consoleApi.refusePay, { ids, reason }, { idempotencyKey: 'lost reply' });
  await expect(refuse(' ')).rejects.toMatchObject({ fields: { reason: 'This is required.' } });

  const first = await refuse('No bank account');
  expect(codesOf(first)).toEqual(['done', 'already_paid']);
  expect(await refuse('No bank account')).toEqual(first);
  expect(await told()).toEqual([expect.stringContaining('Reason: No bank account')]);
});

it('shows a waiting request beside its week as it stands after an amendment', async () => {
  const { workerId } = await workerWithRequests(['requested', 'paid', 'refused']);
  const job = await insertJob(db, { workDate: '2027-01-06' });
  const { id } = await insertApplication(db, { workerId, jobId: job.id, status: 'hired' });
  await db.insert(workReports).values({
    id,
    applicationId: id,
    actualStart: at('09:00'),
    actualEnd: at('17:00'),
    breakMinutes: 60,
    submittedAt: at('17:05'),
    approvedAt: at('19:00'),
    approvedEnd: at('14:00'),
  });
  const week = async () =>
    (await call(consoleApi.listPayRequests, { status: 'requested' })).items[0].week;
  expect(await week()).toEqual({ earned: 6000, ceiling: 4200, requested: 6000, unapproved: 0 });

  await db.update(workReports).set({ approvedAt: null, approvedEnd: null });
  expect(await week()).toMatchObject({ earned: 10_500, unapproved: 1 });
});

it.each([
  ['requested', (ids: string[]) => ids],
  ['paid', (ids: string[]) => ids.toReversed()],
])('pages through %s requests made at one instant, each once', async (status, inOrder) => {
  const { ids } = await workerWithRequests(range(120).map(() => status));
  const seen = [];
  let after = '';
  while (after !== null) {
    const page = await call(consoleApi.listPayRequests, { status, after });
    seen.push(...page.items.map(({ id }) => id));
    after = page.next;
  }
  expect(seen).toEqual(inOrder(ids));
});

it('stops counting at a hundred', async () => {
  await workerWithRequests(range(120).map(() => 'requested'));
  expect(await call(consoleApi.countWaiting, {})).toMatchObject({ pay: 100 });
});

it.each(['nonsense', 'no.date', '.'])(
  'takes the page %j as bad input, not a fault',
  async (after) => {
    const { status = 200 } = await call(consoleApi.listPayRequests, { after }).catch(
      (failure) => failure,
    );
    expect([200, 400]).toContain(status);
  },
);
