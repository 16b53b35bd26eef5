import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { UPLOAD_TYPE } from '@hitohi/core/contract/console/sheets';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { bundleServer, SERVER_FOLDER } from '../../../scripts/bundle';
import { startTestServer } from '../../__fixtures__/testServer';
import { sites } from '../../db/schema/sites';
import { workers } from '../../db/schema/workers';
import { signInCoordinator } from '../__fixtures__/coordinator';

const server = await startTestServer();
afterAll(server.stop);
const { headers } = await signInCoordinator(server);

function upload(body, query = '') {
  return fetch(`${server.url}/console/api/imports/sites?fileName=sites.csv${query}`, {
    method: 'POST',
    headers: { ...headers, 'Content-Type': UPLOAD_TYPE },
    body,
  });
}

const linesOf = async (answer) => (await answer.text()).trim().split('\n').map(JSON.parse);

it('previews a file, then saves it and tells how far it has come', async () => {
  const rows = Array.from({ length: 600 }, (_, n) => `Site ${n},35.6,139.7`);
  const file = ['siteName,lat,lng', ...rows].join('\n');
  const { report } = (await linesOf(await upload(file))).at(-1);
  expect(report).toMatchObject({ saved: false, added: { count: 600 } });
  expect(await server.db.$count(sites)).toBe(0);

  const lines = await linesOf(await upload(file, `&fingerprint=${report.fingerprint}`));
  const saving = lines.filter(({ progress }) => progress?.stage === 'saving');
  expect(saving.map(({ progress }) => progress.done)).toEqual([250, 500, 600]);
  expect(lines.at(-1).report.saved).toBe(true);
  expect(await server.db.$count(sites)).toBe(600);
  expect(server.logs.filter((line) => /"level":[45]0.*"reqId"/.test(line))).toEqual([]);
});

it('refuses a file past 20 MB', async () => {
  const answer = await server.app.inject({
    method: 'POST',
    url: '/console/api/imports/sites?fileName=sites.csv',
    headers: { ...headers, 'Content-Type': UPLOAD_TYPE },
    body: Buffer.alloc(20 * 2 ** 20 + 1),
  });
  expect(answer.statusCode).toBe(413);
  expect(answer.json().error.message).toContain('20 MB');
});

it('imports by the built command, from the folder in which npm was run', async () => {
  const built = join(SERVER_FOLDER, '.runs', randomUUID());
  const INIT_CWD = join(built, 'elsewhere');
  onTestFinished(() => rm(built, { recursive: true }));
  await bundleServer(built);
  await mkdir(INIT_CWD);

  async function run(text, ...flags) {
    await writeFile(join(INIT_CWD, 'new.csv'), text);
    const env = { DATABASE_URL: server.databaseUrl, INIT_CWD };
    const words = ['importSheet.js', 'workers', 'new.csv', ...flags];
    const { stdout, code = 0 } = await promisify(execFile)(process.execPath, words, {
      cwd: built,
      env,
    }).catch((failure) => failure);
    return [code, JSON.parse(stdout)];
  }

  const counts = { added: 1, changed: 0, unchanged: 0 };
  const good = '登録番号,氏名,電話番号\n007,森 葵,9000000001';
  expect(await run(good, '--dry-run')).toEqual([0, { ...counts, errors: [] }]);
  const error = {
    row: 3,
    column: '電話番号',
    message: expect.stringContaining('“12”: Enter a mobile'),
  };
  expect(await run(`${good}\n008,林 蓮,12`)).toEqual([1, { ...counts, errors: [error] }]);
  expect(await server.db.$count(workers)).toBe(0);
  expect(await run(good)).toEqual([0, { ...counts, errors: [] }]);
  expect(await server.db.$count(workers)).toBe(1);
});
