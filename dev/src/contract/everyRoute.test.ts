import { encodeCall } from '@hitohi/core/client/call';
import { sendsBody } from '@hitohi/core/contract/route';
import { workerApi as api } from '@hitohi/core/contract/worker';
import { callerAt } from '@hitohi/server/__fixtures__/testServer';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { GOOD_CALLS } from './__fixtures__/goodCalls';
import { at, type ContractServer, SERVERS, startServer } from './__fixtures__/servers';

const ROUTES = Object.entries(api);
const SIGNED_IN = ROUTES.filter(([, { access }]) => access === 'worker');
const BY_ID = ROUTES.filter(([, { path }]) => path.includes(':id'));
const BY_OWN_ID = BY_ID.filter(([, { path }]) => !path.startsWith('/jobs'));
const WITH_BODY = ROUTES.filter(([, route]) => sendsBody(route));
const KEYED = SIGNED_IN.filter(([, route]) => route.method === 'POST' && route !== api.signOut);

describe.each(SERVERS)('on %s', (backing) => {
  let server: ContractServer;
  beforeAll(async () => void (server = await startServer(backing)));
  beforeEach(() => server.setClock(at('08:00')));
  afterAll(() => server.stop());

  test.each(ROUTES)(
    '%s names each field that is spoilt, and then takes the good call',
    async (name, route) => {
      const { call, input } = await GOOD_CALLS[name](server);
      for (const field of Object.keys(input).filter((key) => key !== 'id')) {
        await expect(call(route, { ...input, [field]: false })).rejects.toMatchObject({
          status: 400,
          fields: { [field]: expect.any(String) },
        });
      }
      // The caller rejects an answer that does not fit the contract.
      await expect(call(route, input)).resolves.toBeTypeOf('object');
    },
  );

  test.each(SIGNED_IN)('%s refuses a missing or unknown token', async (_name, route) => {
    for (const token of [undefined, 'unknown']) {
      await expect(callerAt(server.url, token)(route, { id: 'any' })).rejects.toMatchObject({
        status: 401,
      });
    }
  });

  test.each(BY_ID)('%s finds nothing under an unknown id', async (name, route) => {
    const { call, input } = await GOOD_CALLS[name](server);
    await expect(call(route, { ...input, id: '存在しない' })).rejects.toMatchObject({
      status: 404,
    });
  });

  test.each(BY_OWN_ID)(
    "%s neither finds nor changes another worker's item",
    async (name, route) => {
      const { call, input } = await GOOD_CALLS[name](server);
      const readAll = () =>
        Promise.all(
          [api.listApplications, api.listNotices, api.listAlerts].map((list) => call(list, {})),
        );
      const before = await readAll();
      const stranger = await server.signIn();

      await expect(stranger.call(route, input)).rejects.toMatchObject({ status: 404 });
      expect(await readAll()).toEqual(before);
    },
  );

  test.each(WITH_BODY)('%s refuses a body that is not a JSON object', async (_name, route) => {
    const { token } = await server.signIn();
    for (const body of ['{"unfinished":', '[1]']) {
      const response = await fetch(server.url + encodeCall(route, { id: 'any' }).url, {
        method: route.method,
        headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
        body,
      });
      expect(response.status).toBe(400);
      expect(await response.json()).toHaveProperty('error.fields.body');
    }
  });

  test.each(KEYED)('%s repeats its answer for the same Idempotency-Key', async (name, route) => {
    const { call, input } = await GOOD_CALLS[name](server);
    // Every worker here sends the same key, which must not give one of them another's answer.
    const send = () => call(route, input, { idempotencyKey: 'one key' });
    const [first, atOnce] = await Promise.all([send(), send()]);
    server.setClock(at('18:00'));

    expect(atOnce).toEqual(first);
    expect(await send()).toEqual(first);
  });
});
