import { encodeCall } from '@hitohi/core/client/call';
import { check } from '@hitohi/core/contract/check';
import { consoleApi } from '@hitohi/core/contract/console';
import { UPLOAD_TYPE } from '@hitohi/core/contract/console/sheets';
import { CLOSE_BAD_MESSAGE, Watch } from '@hitohi/core/contract/live';
import { RefusalBody } from '@hitohi/core/contract/refusal';
import { sendsBody } from '@hitohi/core/contract/route';
import { workerApi } from '@hitohi/core/contract/worker';
import { maxBy, partition, range, uniq } from 'es-toolkit';
import * as v from 'valibot';
import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../__fixtures__/testServer';
import { signInCoordinator } from '../console/__fixtures__/coordinator';
import { insertJob, TOKYO_STATION } from '../db/__fixtures__/rows';
import { agencySettings } from '../db/schema/agencySettings';
import { listen } from '../live/__fixtures__/client';
import { expectSoundBooks } from './__fixtures__/books';
import { createDice } from './__fixtures__/dice';
import { oddValuesFor } from './__fixtures__/oddValues';
import { CONSOLE_CALLS, WORKER_CALLS } from './__fixtures__/validCalls';

const server = await startTestServer();
afterAll(server.stop);
afterEach(async () => {
  await server.db.delete(agencySettings);
  // The books expect a hire behind every filled slot.
  await server.db.execute(
    "UPDATE job_postings SET slots_filled = 0, status = 'open' WHERE title = 'Filled outside'",
  );
});

/** Of the values that pass a field's checks. Raising these makes a slow and thorough run. */
const DRAWS_A_FIELD = { read: 12, write: 1 };
const CLOSE_TOO_LARGE = 1009;

const BAD_BODIES = [
  ['application/json', '{"id":'],
  ['application/json', '[]'],
  ['application/json', '{"__proto__":{"role":"administrator"}}'],
  ['application/json', '['.repeat(100_000) + ']'.repeat(100_000)],
  ['application/json; charset=utf-16', Buffer.from('{}', 'utf16le')],
  ['application/x-www-form-urlencoded', 'confirmed=true'],
  ['multipart/form-data', Buffer.from([0xff, 0xfe, 0])],
  ['not a type', '{}'],
];

const UPLOAD = [UPLOAD_TYPE, 'siteName,lat,lng\nHall,35.68,139.76'];
const isUpload = ({ path }) => path === consoleApi.importSheet.path;
/** An upload's body is its file, so its fields travel as a read's do. */
const asEncoded = (route) => (isUpload(route) ? { ...route, method: 'GET' } : route);
/** Too slow to call often, so the one input that gets through is already extreme. */
const startsThread = ({ path }) => /\/(imports|exports)\/[^/]+$/.test(path);

const routes = [
  [workerApi, WORKER_CALLS],
  [consoleApi, CONSOLE_CALLS],
].flatMap(([api, calls]) =>
  Object.entries(api).map(([name, route]) => ({ ...route, makeInput: calls[name] })),
);

/** A caller and rows of its own, so that what one call changes cannot turn the next away early. */
async function prepare(route) {
  const [signedIn, atDesk] = await Promise.all([server.signIn(), signInCoordinator(server)]);
  const input = (await route.makeInput?.({ ...signedIn, server, desk: atDesk.call })) ?? {};
  const headers = { ...atDesk.headers, Authorization: `Bearer ${signedIn.token}` };

  async function send(spoiled = {}, badBody?) {
    const { url, body } = encodeCall(asEncoded(route), { ...input, ...spoiled });
    const [type, bytes] =
      badBody ?? (isUpload(route) ? UPLOAD : ['application/json', JSON.stringify(body)]);
    const response = await fetch(server.url + url, {
      method: route.method,
      headers: { ...headers, 'Content-Type': type },
      body: bytes,
    });
    const { status, ok } = response;
    if (!ok) return { status, ok, answer: await response.json() };
    await (route.path === consoleApi.watchChanges.path ? response.body.cancel() : response.text());
    return { status, ok };
  }
  return { input, send };
}

function isClear({ status, ok, answer }) {
  if (ok) return true;
  const namesField = () => Object.keys(answer.error.fields ?? {}).length > 0;
  return status < 500 && v.is(RefusalBody, answer) && (status !== 400 || namesField());
}

/**
 * Every odd value meets the route's checks here. Most of those that are then sent have passed
 * them, since only they can reach a rule or the database.
 */
function spoil(route, input, field: string) {
  const fitsAddress = (value) => value?.toString !== 1 && /^\P{Surrogate}{0,600}$/u.test(value);
  const isInBody = sendsBody(asEncoded(route)) && !route.path.includes(`:${field}`);
  const candidates = oddValuesFor(input[field]).map((value, place) => ({ value, place }));
  const [passing, refused] = partition(
    candidates.filter(({ value }) => isInBody || fitsAddress(value)),
    ({ value }) => check(route.input, { ...input, [field]: value }, 'ja').ok,
  );
  const { pick } = createDice(`${route.method} ${route.path} ${field}`);
  const gettingThrough = [
    passing[0],
    maxBy(passing, ({ value }) => JSON.stringify([value]).length),
    ...range(DRAWS_A_FIELD[route.method === 'GET' ? 'read' : 'write']).map(() => pick(passing)),
  ];
  const chosen = [pick(refused), ...(startsThread(route) ? [] : gettingThrough)];
  return uniq(chosen.flatMap((one) => one?.place ?? []));
}

describe('one spoiled field, or a body that is no JSON object, gets a clear answer from', () => {
  it.each(routes)(
    '$method $path',
    async (route) => {
      let { input, send } = await prepare(route);
      const unclear = [];

      for (const field of Object.keys(route.input.entries)) {
        for (const place of spoil(route, input, field)) {
          const spoiled = { [field]: oddValuesFor(input[field])[place] };
          const reply = await send(spoiled);
          if (!isClear(reply))
            unclear.push(`${reply.status} ${JSON.stringify(spoiled).slice(0, 99)}`);
          if (reply.ok && route.method !== 'GET') ({ input, send } = await prepare(route));
        }
      }
      for (const body of sendsBody(route) ? BAD_BODIES : []) {
        const reply = await send({}, body);
        if (reply.ok || !isClear(reply))
          unclear.push(`${reply.status} ${String(body).slice(0, 99)}`);
      }

      expect(unclear).toEqual([]);
      expect(await send(), 'the input that was spoiled').toEqual({ status: 200, ok: true });
    },
    120_000,
  );
});

it.each(Object.keys(Watch.entries))('takes or refuses any %s in a watch', async (field) => {
  const { token } = await server.signIn();
  const bystander = await listen(server.url, token, TOKYO_STATION);
  for (const value of oddValuesFor(null)) {
    const client = await listen(server.url, token);
    const closed = await Promise.race([
      client.closed,
      client.watch({ ...TOKYO_STATION, [field]: value }),
    ]);
    if (closed && closed.code !== CLOSE_TOO_LARGE) {
      expect(closed).toEqual({ code: CLOSE_BAD_MESSAGE, reason: expect.stringContaining(field) });
    }
    client.socket.close();
  }

  const { id } = await insertJob(server.db, { workDate: '2027-01-09' });
  await expect.poll(() => bystander.heard('job').map(({ job }) => job.id)).toContain(id);
});

it('has sound books after all of it, and no background work has failed', async () => {
  await expectSoundBooks(server.db);
  expect(server.logs.filter((line) => /failed"|nonsense/.test(line))).toEqual([]);
});
