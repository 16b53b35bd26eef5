import { expect, it } from 'vitest';
import { at } from '../__fixtures__/examples';
import { workerApi } from '../contract/worker';
import { CallFailure } from './failure';
import { createSender } from './sender';

const LOST = null;

/** Gives the key that each try carried. Keys count from 1. */
async function keysOf(...tries) {
  const keys = [];
  let [made, status, now] = [0];
  const call = async (_route, _input, { idempotencyKey }) => {
    keys.push(idempotencyKey);
    if (status !== 200) throw new CallFailure(status, { code: 'failed', message: 'Failed' });
  };
  const send = createSender(call, workerApi.requestPay, { newId: () => ++made, now: () => now });
  for (const [amount, answer = 200, time = '09:00'] of tries) {
    [status, now] = [answer, at(time)];
    await Promise.allSettled([send({ amount })]);
  }
  return keys;
}

it.each([LOST, 503])('repeats the key for the same input after %s', async (status) => {
  expect(await keysOf([3000, status], [2000, 409], [3000])).toEqual([1, 2, 1]);
});

it.each([200, 409])('takes a new key after %s', async (status) => {
  expect(await keysOf([3000, status], [3000])).toEqual([1, 2]);
});

it('never replays a lost write over a later one that succeeded', async () => {
  expect(await keysOf([3000, LOST], [2000], [3000])).toEqual([1, 2, 3]);
});

it('takes the same input an hour later as a new request, not as a retry', async () => {
  expect(await keysOf([3000, LOST], [3000, 200, '10:00'])).toEqual([1, 2]);
});
