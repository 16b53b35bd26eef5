import { encodeCall } from '@hitohi/core/client/call';
import { consoleApi } from '@hitohi/core/contract/console';
import { accessRoutes } from '@hitohi/core/contract/console/access';
import { sheetRoutes } from '@hitohi/core/contract/console/sheets';
import { eq } from 'drizzle-orm';
import { omit, partition } from 'es-toolkit';
import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../__fixtures__/testServer';
import { auditLog } from '../db/schema/auditLog';
import { CONSOLE_CALLS } from '../faults/__fixtures__/validCalls';
import { signInCoordinator } from './__fixtures__/coordinator';

const server = await startTestServer();
afterAll(server.stop);
const { call: desk } = await signInCoordinator(server);

const HOME = { homeLabel: 'Kichijoji', homeLat: 35.70319, homeLng: 139.57977 };

/** Each of these changes something. */
const CALLS = {
  ...CONSOLE_CALLS,
  editSite: async (stage) => ({ ...(await CONSOLE_CALLS.getSite(stage)), address: 'Kiba 5' }),
  editWorker: ({ worker }) => ({ id: worker.id, hoursCap: 28 }),
  updateSettings: () => ({ minimumWage: 1230 }),
  async undoNoShow(stage) {
    const hire = await CONSOLE_CALLS.flagNoShow(stage);
    await desk(consoleApi.flagNoShow, hire);
    return hire;
  },
  async reinstateWorker({ worker: { id } }) {
    await desk(consoleApi.suspendWorker, { id, reason: 'Papers' });
    return { id };
  },
  async rejectRest(stage) {
    const { jobId: id } = await CONSOLE_CALLS.hireOne(stage);
    await desk(consoleApi.closePosting, { id });
    return { id };
  },
  async repinPostings() {
    const { id, siteName } = await desk(consoleApi.addSite, CONSOLE_CALLS.addSite());
    await desk(consoleApi.createPosting, { ...CONSOLE_CALLS.createPosting(), siteName });
    return { id };
  },
};

// Signing in and spreadsheets have these checks among their own tests.
const [writes, reads] = partition(
  Object.keys(
    omit(consoleApi, [...Object.keys({ ...accessRoutes, ...sheetRoutes }), 'watchChanges']),
  ),
  (name) => consoleApi[name].method !== 'GET' && name !== 'previewEdit',
);

/** Takes the answer as it is sent, since a client drops the fields that it does not know. */
async function callAsNewCoordinator(name: string) {
  const route = consoleApi[name];
  const stage = CALLS[name] && { ...(await server.signIn(HOME)), server, desk };
  const { url, body } = encodeCall(route, (await CALLS[name]?.(stage)) ?? {});
  const { coordinator, headers } = await signInCoordinator(server);
  const response = await fetch(server.url + url, {
    method: route.method,
    headers: { ...headers, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  expect(response.status).toBe(200);
  expect(await response.text()).not.toMatch(/"home|Kichijoji|35\.70319|139\.57977/);
  return server.db.select().from(auditLog).where(eq(auditLog.actorId, coordinator.id));
}

it.each(writes)('%s is in the audit log, with no home area', async (name) => {
  const entries = await callAsNewCoordinator(name);
  expect(entries).not.toEqual([]);
  expect(JSON.stringify(entries)).not.toMatch(/"home|Kichijoji/);
});

// After the writes, so that every list has rows.
it.each(reads)('%s logs nothing, and shows no home area', async (name) => {
  expect(await callAsNewCoordinator(name)).toEqual([]);
});
