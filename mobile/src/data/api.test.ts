import { at } from '@hitohi/core/__fixtures__/examples';
import { workerApi } from '@hitohi/core/contract/worker';
import { expect, it } from 'vitest';
import { signedInPhone } from './__fixtures__/phone';
import { ok, refusal } from './__fixtures__/scriptedServer';
import { createSender } from './api';

const ROUTE = 'POST /notices/read';
const DONE = ok({ unread: 0 });

it('sends the token, the chosen language and a key with a POST', async () => {
  const { phone, server } = await signedInPhone();
  server.on(ROUTE, () => DONE);
  phone.app.preferences.setState({ language: 'ja' });
  await phone.account.call(workerApi.readNotices, {});
  expect(server.heard(ROUTE)[0].headers).toMatchObject({
    authorization: 'Bearer token-of-worker',
    'accept-language': 'ja',
    'idempotency-key': expect.stringMatching(/^[\da-f-]{36}$/),
  });
});

it.each([
  { after: 'a lost reply', answer: 'lost', jobId: 'same', keys: 1 },
  { after: 'a 503', answer: refusal(503), jobId: 'same', keys: 1 },
  { after: 'a lost reply', answer: 'lost', jobId: 'other', keys: 2 },
  { after: 'a 409', answer: refusal(409), jobId: 'same', keys: 2 },
  { after: 'success', answer: DONE, jobId: 'same', keys: 2 },
])('uses $keys key(s) in all for $jobId input after $after', async ({ answer, jobId, keys }) => {
  const { phone, server } = await signedInPhone();
  server.on(ROUTE, () => answer);
  const send = createSender(phone.account.call, workerApi.readNotices, phone.app);
  await Promise.allSettled([send({ jobId: 'same' })]);
  await Promise.allSettled([send({ jobId })]);

  const sent = server.heard(ROUTE).map(({ headers }) => headers['idempotency-key']);
  expect(sent).toHaveLength(2);
  expect(new Set(sent).size).toBe(keys);
});

it('takes the same amount on the next day as a new request, not as a retry', async () => {
  const { phone, server } = await signedInPhone();
  const send = createSender(phone.account.call, workerApi.requestPay, phone.app);
  await Promise.allSettled([send({ amount: 3000 })]);
  phone.now = at('08:30', '2027-01-09');
  await Promise.allSettled([send({ amount: 3000 })]);

  const sent = server.heard('POST /pay').map(({ headers }) => headers['idempotency-key']);
  expect(new Set(sent).size).toBe(2);
});
