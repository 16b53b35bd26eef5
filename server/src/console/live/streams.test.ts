import { consoleApi } from '@hitohi/core/contract/console';
import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../../__fixtures__/testServer';
import { insertWorker } from '../../db/__fixtures__/rows';
import { signInCoordinator } from '../__fixtures__/coordinator';

const server = await startTestServer();
const other = await server.startAnother();
afterAll(server.stop);

const { call } = await signInCoordinator(server);

/** An open console on the other server. `hear` resolves false when the stream ends first. */
async function openConsole() {
  const { coordinator, headers } = await signInCoordinator(other);
  const { body } = await fetch(other.url + consoleApi.watchChanges.path, { headers });
  const reader = body.pipeThrough(new TextDecoderStream()).getReader();
  async function hear(wanted: string) {
    const { done, value } = await reader.read();
    return !done && (value.includes(wanted) || hear(wanted));
  }
  return { coordinator, hear };
}

it('signals a row that another tool wrote, and a setting changed on another server', async () => {
  const { hear } = await openConsole();
  await insertWorker(server.db);
  expect(await hear('data: changed')).toBe(true);
  await call(consoleApi.updateSettings, { minimumWage: 1300 });
  expect(await hear('data: changed')).toBe(true);
});

it('ends a removed coordinator’s stream without another signal', async () => {
  const { coordinator, hear } = await openConsole();
  await call(consoleApi.removeCoordinator, { id: coordinator.id });
  expect(await hear('data: changed')).toBe(false);
});

it('lets a server stop while a console is open', async () => {
  const { hear } = await openConsole();
  await other.app.close();
  expect(await hear('data: changed')).toBe(false);
});
