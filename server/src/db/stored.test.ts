import { readdir, readFile } from 'node:fs/promises';
import { createConnection } from 'mysql2/promise';
import { expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../__fixtures__/testServer';
import { createEmptyDatabase } from './__fixtures__/testDatabase';

// For each version, a dump of a small database and what that version's routes answered from it.
const STORED = new URL('./__fixtures__/stored/', import.meta.url);
const dumps = (await readdir(STORED)).filter((name) => name.endsWith('.sql'));
const read = (name) => readFile(new URL(name, STORED), 'utf8');

async function restore(dump) {
  const { url, drop } = await createEmptyDatabase();
  onTestFinished(drop);
  const connection = await createConnection({ uri: url, multipleStatements: true });
  onTestFinished(() => connection.end());
  // DELIMITER is a command of the mysql client, which the server does not know.
  await connection.query(dump.replace(/^DELIMITER .*$/gm, '').replace(/;;$/gm, ';'));
  return { url, connection };
}

it.each(dumps)('opens the database in %s whole, and goes on following it', async (name) => {
  const { now, callers } = JSON.parse(await read(name.replace(/sql$/, 'json')));
  const { url, connection } = await restore(await read(name));
  const server = await startTestServer({ now, environment: { DATABASE_URL: url } });
  onTestFinished(server.stop);
  const get = async (path, { headers }) => (await fetch(server.url + path, { headers })).json();

  for (const caller of callers) {
    for (const [path, answer] of Object.entries(caller.answers)) {
      expect(await get(path, caller), path).toMatchObject(answer);
    }
  }

  const [worker] = callers;
  await connection.query("UPDATE applications SET status = 'hired' WHERE status = 'pending'");
  await expect
    .poll(() => get('/notices', worker))
    .toMatchObject({ unread: worker.answers['/notices'].unread + 1 });
});
