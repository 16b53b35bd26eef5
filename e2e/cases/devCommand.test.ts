import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { REPOSITORY } from '@hitohi/dev/launch/tools';
import { SAMPLE_STAFF } from '@hitohi/dev/sample/accounts';
import { loopbackUrl } from '@hitohi/dev/standIns/frontDoor';
import getPort from 'get-port';
import { expect, onTestFinished } from 'vitest';
import { test } from '../harness/test';

/** Metro is stopped here while it may be writing its cache, so it does not get the usual one. */
const TMPDIR = join(tmpdir(), 'hitohi-dev-test');
mkdirSync(TMPDIR, { recursive: true });

/** In a process group of its own, as a terminal would run it. */
function run(script: string, args: (string | number)[], env = {}) {
  const child = spawn('npm', ['run', '--silent', script, '--', ...args.map(String)], {
    cwd: REPOSITORY,
    env: { ...process.env, TMPDIR, ...env },
    detached: true,
  });
  let printed = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (printed += text));
  // Every part shares this output, so it closes only when the last of them has ended.
  const ended = once(child, 'close');
  const pressCtrlC = async () => {
    if (!child.stderr.closed) process.kill(-child.pid, 'SIGINT');
    await ended;
  };
  onTestFinished(pressCtrlC);
  return { printed: () => printed, ended, pressCtrlC };
}

const freePort = () => getPort({ host: '127.0.0.1' });
const noDatabase = async () => ({ DATABASE_URL: `mysql://root@127.0.0.1:${await freePort()}` });
const UNTIL_STARTED = { timeout: 100_000 };

test('E05 npm run dev prints one address, where a mailed code signs in, and ends on Ctrl-C', async ({
  agency,
}) => {
  const suffix = `test_${randomBytes(6).toString('hex')}`;
  onTestFinished(() => agency.sql('DROP DATABASE IF EXISTS ??', `hitohi_dev_${suffix}`));
  const port = await freePort();
  const dev = run('dev', ['--port', port, '--suffix', suffix]);
  await expect.poll(dev.printed, UNTIL_STARTED).toContain('Ctrl-C');
  expect(dev.printed().match(/http\S+/g)).toEqual([loopbackUrl(port)]);

  const { page } = await agency.openAddress(loopbackUrl(port));
  const frame = page.getByTitle('The console').contentFrame();
  const mails = page.getByRole('region', { name: 'Mailbox' }).getByRole('listitem');
  const { login } = SAMPLE_STAFF.administrator;
  await frame.getByLabel('E-mail address').fill(login);
  await frame.getByRole('button', { name: 'Send code' }).click();
  const code = await mails.filter({ hasText: login }).getByRole('button').innerText();
  await frame.getByLabel('6-digit code').fill(code);
  await frame.getByRole('button', { name: 'Sign in' }).click();
  await frame.getByRole('button', { name: 'Menu' }).click();
  await frame.getByRole('menuitem', { name: 'Workers' }).click();
  await expect(frame.getByText('W-0101')).toBeVisible();

  await page.goto('about:blank');
  await dev.pressCtrlC();
  await expect(fetch(loopbackUrl(port))).rejects.toThrow();
}, 240_000);

test('E06 npm run dev:fake needs no database', async () => {
  const port = await freePort();
  const fake = run('dev:fake', ['--port', port], await noDatabase());
  await expect.poll(fake.printed, UNTIL_STARTED).toContain(loopbackUrl(port));

  const state = await (await fetch(`${loopbackUrl(port)}/dev/fake/state`)).json();
  expect(state.pending).not.toEqual([]);
});

test('E07 a taken port and a missing database each get one sentence', async ({ agency }) => {
  const { port } = new URL(agency.server.url);
  const taken = run('dev', ['--port', port]);
  const missing = run('dev', ['--port', await freePort()], await noDatabase());

  expect((await taken.ended)[0]).toBe(1);
  expect(taken.printed()).toMatch(/^Port \d+ is taken: choose another with .*--port.*\.\n$/);
  expect((await missing.ended)[0]).toBe(1);
  expect(missing.printed()).toMatch(/^No MySQL server answers at .* DATABASE_URL .*\.\n$/);
});
