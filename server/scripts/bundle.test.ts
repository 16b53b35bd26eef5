import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { workerApi } from '@hitohi/core/contract/worker';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { callerAt, TEST_ENVIRONMENT } from '../src/__fixtures__/testServer';
import { createEmptyDatabase } from '../src/db/__fixtures__/testDatabase';
import { codeIn } from '../src/delivery/__fixtures__/inbox';
import { startMailbox } from '../src/delivery/__fixtures__/mailbox';
import { bundleServer, SERVER_FOLDER } from './bundle';

const run = promisify(execFile);
// Inside the workspace, where the bundle finds its packages.
const cwd = join(SERVER_FOLDER, '.runs', randomUUID());
const MAIN = 'main.js';

await bundleServer(cwd);
const [database, mailbox] = await Promise.all([createEmptyDatabase(), startMailbox()]);
afterAll(() => Promise.all([database.drop(), mailbox.close(), rm(cwd, { recursive: true })]));

const settings = {
  ...TEST_ENVIRONMENT,
  DATABASE_URL: database.url,
  SMTP_URL: mailbox.url,
  PORT: 0,
};
const lines = Object.entries(settings).map(([name, value]) => `${name}="${value}"\n`);
await writeFile(join(cwd, '.env'), lines);

it('stops with the name of a bad setting, which the environment puts before .env', async () => {
  const env = { AUTH_SECRET: 'short' };
  await expect(run(process.execPath, [MAIN], { cwd, env })).rejects.toMatchObject({
    code: 1,
    stderr: 'AUTH_SECRET must be 32 characters or more.\n',
  });
});

it('serves from an empty database with nobody registered, and stops on SIGTERM', async () => {
  const server = spawn(process.execPath, [MAIN], { cwd, env: {} });
  onTestFinished(() => void server.kill('SIGKILL'));
  let output = '';
  for (const stream of [server.stdout, server.stderr])
    stream.on('data', (text) => (output += text));
  await expect.poll(() => output, { timeout: 45_000 }).toContain('listening');

  const call = callerAt(/http:[^"]+/.exec(output)[0]);
  const identifier = 'first@example.com';
  const arrival = mailbox.next(({ to }) => to === identifier);
  await call(workerApi.requestCode, { identifier });
  const code = codeIn(await arrival);
  expect(await call(workerApi.verifyCode, { identifier, code })).toEqual({ registered: false });

  server.kill('SIGTERM');
  expect(await once(server, 'exit')).toEqual([0, null]);
});
