import { randomBytes } from 'node:crypto';
import { createConnection, PromiseConnection } from 'mysql2/promise';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { createEmptyDatabase } from './__fixtures__/testDatabase';
import { migrate } from './migrate';

async function openEmptyDatabase(whenDone = onTestFinished) {
  const { url, drop } = await createEmptyDatabase();
  const connection = await createConnection(url);
  whenDone(() => connection.end().finally(drop));
  const query = async (statement: string, values = []) =>
    (await connection.query(statement, values))[0];
  return { url, query };
}

const shared = await openEmptyDatabase(afterAll);
const ownGrants = JSON.stringify(await shared.query('SHOW GRANTS'));
const mayMakeUsers = /(ALL PRIVILEGES|CREATE USER)[^"]* ON \*\.\*[^"]*GRANT OPTION/.test(ownGrants);
const [{ needsSuper }] = await shared.query(
  'SELECT @@log_bin AND NOT @@log_bin_trust_function_creators AS needsSuper',
);

/** A fresh database, and its address for a password user who has only these privileges on it. */
async function databaseGranting(privileges: string) {
  const { url, query } = await openEmptyDatabase();
  const asUser = new URL(url);
  const name = asUser.pathname.slice(1);
  const password = `Aa1-${randomBytes(12).toString('hex')}`;
  await query("CREATE USER ?@'%' IDENTIFIED BY ?", [name, password]);
  onTestFinished(() => query("DROP USER ?@'%'", [name]));
  await query(`GRANT ${privileges} ON ??.* TO ?@'%'`, [name, name]);

  Object.assign(asUser, { username: name, password });
  asUser.searchParams.set('allowPublicKeyRetrieval', 'true');
  return { url: asUser.href, query };
}

it('lets servers that start together take turns, and notices lost triggers later', async () => {
  const { url, query } = shared;
  await Promise.all([migrate(url), migrate(url), migrate(url)]);
  const applied = await query('SELECT COUNT(*) AS times FROM schema_migrations GROUP BY hash');
  expect(new Set(applied.map((migration) => migration.times))).toEqual(new Set([1]));

  for (const { Trigger } of await query('SHOW TRIGGERS')) await query('DROP TRIGGER ??', [Trigger]);
  await expect(migrate(url)).rejects.toThrow('shows no triggers');
});

it('names DATABASE_URL when it opens no database', async () => {
  const { url, drop } = await createEmptyDatabase();
  await drop();
  await expect(migrate(url)).rejects.toThrow(/^DATABASE_URL does not work\./);
});

it('says how to recover from a migration that was cut short, and drops nothing', async () => {
  const { url, query } = await openEmptyDatabase();
  await query("CREATE TABLE applications AS SELECT 'a-1' AS id");
  await expect(migrate(url)).rejects.toThrow(/'applications' already exists.*restore the backup/);
  expect(await query('SELECT id FROM applications')).toEqual([{ id: 'a-1' }]);
});

/** For a test user who cannot make another: MySQL is made to raise its refusal of any trigger. */
async function databaseRefusingTriggers(errno: number) {
  const { query } = PromiseConnection.prototype;
  const refusal = `SIGNAL SQLSTATE 'HY000' SET MYSQL_ERRNO = ${errno}`;
  const spy = vi.spyOn(PromiseConnection.prototype, 'query');
  spy.mockImplementation(function (statement, ...rest) {
    return query.call(this, /^CREATE TRIGGER/.test(statement) ? refusal : statement, ...rest);
  });
  onTestFinished(() => spy.mockRestore());
  return openEmptyDatabase();
}

// Which refusal can be staged depends on the server, whose settings a test must not change.
const [privileges, errno, advice] = needsSuper
  ? ['ALL', 1419, 'log_bin_trust_function_creators']
  : ['SELECT, INSERT, UPDATE, DELETE, CREATE, ALTER, INDEX, REFERENCES', 1142, 'TRIGGER privilege'];

it('stops a user who may not create triggers before any change', async () => {
  const { url, query } = await (mayMakeUsers
    ? databaseGranting(privileges)
    : databaseRefusingTriggers(errno));
  await expect(migrate(url)).rejects.toThrow(advice);
  expect(await query('SHOW TABLES')).toEqual([]);
});
