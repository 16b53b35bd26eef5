import { at } from '@hitohi/core/__fixtures__/examples';
import { monthOf } from '@hitohi/core/time/dates';
import { afterAll, expect, it } from 'vitest';
import { workReports } from '../db/schema/reports';
import { settlePayRequest } from '../settlement/service';
import { createTestStore } from '../store/__fixtures__/testStore';
import { getWeeklyPay, listPayRequests, requestPay } from './service';

const { db, drop, runAt, addJob, addApplication, noticesOf } = await createTestStore();
afterAll(drop);

const EVENING = at('20:00');

async function workerWhoEarned8000() {
  const { id, workerId } = await addApplication(
    await addJob({ endTime: '15:00', hourlyWage: 1600 }),
    'hired',
  );
  const [actualStart, actualEnd] = ['09:00', '15:00'].map((time) => at(time).toISOString());
  await db.insert(workReports).values({
    id,
    applicationId: id,
    actualStart,
    actualEnd,
    breakMinutes: 60,
    submittedAt: actualEnd,
  });
  return workerId;
}

it('makes one request of twenty sent at once', async () => {
  const workerId = await workerWhoEarned8000();
  const outcomes = await Promise.allSettled(
    Array.from({ length: 20 }, () => runAt(EVENING, requestPay, workerId, { amount: 2000 })),
  );

  expect(outcomes.filter(({ reason }) => reason?.status === 409)).toHaveLength(19);
  expect(await runAt(EVENING, getWeeklyPay, workerId)).toMatchObject({
    limit: 3600,
    requests: [{ amount: 2000 }],
  });
});

it('does not spend the day on a request that is over the limit', async () => {
  const workerId = await workerWhoEarned8000();
  await expect(runAt(EVENING, requestPay, workerId, { amount: 6000 })).rejects.toMatchObject({
    details: { limit: 5600 },
  });
  expect((await runAt(EVENING, requestPay, workerId, { amount: 5600 })).request.weekStart).toBe(
    '2027-01-04',
  );
});

it('tells the worker of each change of status, once', async () => {
  const workerId = await workerWhoEarned8000();
  const { request } = await runAt(EVENING, requestPay, workerId, { amount: 5000 });
  for (const status of ['requested', 'approved', 'approved', 'paid']) {
    await db.$client.query('UPDATE pay_requests SET status = ? WHERE id = ?', [status, request.id]);
    await runAt(EVENING, settlePayRequest, request.id);
  }
  expect((await noticesOf(request)).map(({ title }) => title)).toEqual([
    'You are hired',
    'Weekly pay approved',
    'Weekly pay paid',
  ]);
});

it('lists a paid request under the month in which it was paid, as the payroll file does', async () => {
  const workerId = await workerWhoEarned8000();
  const { request } = await runAt(EVENING, requestPay, workerId, { amount: 5000 });
  const countsByMonth = () =>
    Promise.all(
      ['2027-01-01', '2027-02-01'].map(
        async (date) =>
          (await runAt(EVENING, listPayRequests, workerId, monthOf(date))).requests.length,
      ),
    );
  expect(await countsByMonth()).toEqual([1, 0]);

  await db.$client.query("UPDATE pay_requests SET status = 'paid' WHERE id = ?", [request.id]);
  await runAt(at('00:00', '2027-02-01'), settlePayRequest, request.id);
  expect(await countsByMonth()).toEqual([0, 1]);
});
