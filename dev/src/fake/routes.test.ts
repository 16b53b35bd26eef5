import { workerApi as api } from '@hitohi/core/contract/worker';
import { afterAll, afterEach, expect, test } from 'vitest';
import { startServer } from '../contract/__fixtures__/servers';
import { fakeApi } from '../controls';
import { SAMPLE_WORKERS } from '../sample/accounts';

const server = await startServer('the fake');
const { call } = await server.signIn({ id: SAMPLE_WORKERS.main.id });
afterEach(() => call(fakeApi.setFault, { fault: 'none' }));
afterAll(() => server.stop());

test('a conflict refuses a change without making it, and lets the item be reloaded', async () => {
  const { id } = await server.addJob();
  await call(fakeApi.setFault, { fault: 'conflict' });
  await expect(call(api.applyToJob, { id, confirmed: true })).rejects.toHaveProperty('status', 409);
  expect(await call(api.getJob, { id })).toHaveProperty('application', null);
});

test('a delay lets a later health check overtake a call', async () => {
  await call(fakeApi.setFault, { fault: 'delay' });
  const delayed = call(api.getAgency, {});
  expect(await Promise.race([delayed, call(api.health, {})])).toEqual({ status: 'ok' });
  expect(await delayed).toHaveProperty('name');
});

test('a timeout leaves a call unanswered while the server looks healthy', async () => {
  await call(fakeApi.setFault, { fault: 'timeout' });
  const unanswered = fetch(server.url + api.getAgency.path, { signal: AbortSignal.timeout(300) });
  await expect(unanswered).rejects.toHaveProperty('name', 'TimeoutError');
  expect(await call(api.health, {})).toEqual({ status: 'ok' });
});

test('the panel lists a pending application and hires it', async () => {
  const job = await server.addJob();
  await call(api.applyToJob, { id: job.id, confirmed: true });
  const [waiting] = (await call(fakeApi.getState, {})).pending;
  await call(fakeApi.decide, { id: waiting.id, status: 'hired' });

  expect(await call(api.getJob, { id: job.id })).toMatchObject({
    job: { slotsFilled: 1 },
    application: { status: 'hired' },
  });
  expect(await call(fakeApi.getState, {})).toHaveProperty('pending', []);
});
