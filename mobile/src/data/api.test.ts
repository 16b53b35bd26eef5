import { workerApi } from '@hitohi/core/contract/worker';
import { expect, it } from 'vitest';
import { signedInPhone } from './__fixtures__/phone';
import { ok } from './__fixtures__/scriptedServer';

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
