import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/mysql2';
import { migrate as applyMigrations } from 'drizzle-orm/mysql2/migrator';
import { type Connection, createConnection, type RowDataPacket } from 'mysql2/promise';
import { StartupProblem } from '../startupProblem';
import { errorCodeOf, withoutParameters } from './errors';

const MIGRATIONS = {
  migrationsFolder: fileURLToPath(new URL('./migrations', import.meta.url)),
  migrationsTable: 'schema_migrations',
};

const TRIGGER_ADVICE: Record<string, string> = {
  ER_BINLOG_CREATE_ROUTINE_NEED_SUPER:
    'MySQL does not let this user create triggers while the binary log is on. As an administrator, run `SET PERSIST log_bin_trust_function_creators = 1` (`SET GLOBAL` on MariaDB), then start again.',
  ER_TABLEACCESS_DENIED_ERROR:
    'The user in DATABASE_URL lacks the TRIGGER privilege on its database. Grant it, then start again.',
};

const CONNECTION_ADVICE: Record<string, string> = {
  ECONNREFUSED: 'No MySQL server answers at that address. Start it, or correct the host and port.',
  ER_BAD_DB_ERROR: 'Its database does not exist. Create it with CREATE DATABASE.',
  PUBLIC_KEY_RETRIEVAL_NOT_ALLOWED:
    'MySQL wants the password sent safely. Add `?ssl={"verifyIdentity":true}` to use TLS or, on a private network, `?allowPublicKeyRetrieval=true`.',
};

async function openConnection(databaseUrl: string): Promise<Connection> {
  try {
    return await createConnection(databaseUrl);
  } catch (error) {
    const advice = CONNECTION_ADVICE[errorCodeOf(error) ?? ''] ?? String(error);
    throw new StartupProblem(`DATABASE_URL does not work. ${advice}`, { cause: error });
  }
}

async function isUpToDate(connection: Connection): Promise<boolean> {
  const { migrationsTable } = MIGRATIONS;
  const [tables] = await connection.query<RowDataPacket[]>('SHOW TABLES LIKE ?', [migrationsTable]);
  if (tables.length === 0) return false;
  const [applied] = await connection.query<RowDataPacket[]>('SELECT id FROM ??', [migrationsTable]);
  return applied.length >= readMigrationFiles(MIGRATIONS).length;
}

/**
 * MySQL cannot roll a migration back, so a refusal halfway would leave half a schema. It checks
 * permission before it looks for the table, which makes a trigger on no table a harmless trial.
 */
async function checkTriggersAllowed(connection: Connection): Promise<void> {
  try {
    await connection.query('CREATE TRIGGER trial BEFORE INSERT ON no_such_table FOR EACH ROW DO 0');
  } catch (error) {
    const advice = TRIGGER_ADVICE[errorCodeOf(error) ?? ''];
    if (advice) throw new StartupProblem(advice);
  }
}

/** Without its triggers a database would seem to work, while no change reached any phone. */
async function checkTriggersPresent(connection: Connection): Promise<void> {
  const [triggers] = await connection.query<RowDataPacket[]>('SHOW TRIGGERS');
  if (triggers.length > 0) return;
  throw new StartupProblem(
    'The database in DATABASE_URL shows no triggers. Restore it from a backup that has them, and grant its user the TRIGGER privilege.',
  );
}

async function applyNewMigrations(connection: Connection): Promise<void> {
  try {
    await applyMigrations(drizzle({ client: connection }), MIGRATIONS);
  } catch (error) {
    throw new StartupProblem(
      `The database in DATABASE_URL could not be migrated: ${String(withoutParameters(error))}. If an upgrade was cut short, restore the backup from before it. If the first start was, drop the database and create it again.`,
      { cause: error },
    );
  }
}

/** Brings the schema up to date. Servers that start together take turns. */
export async function migrate(databaseUrl: string): Promise<void> {
  const connection = await openConnection(databaseUrl);
  try {
    await connection.query("SELECT GET_LOCK(SHA2(CONCAT('hitohi:', DATABASE()), 256), 3600)");
    if (await isUpToDate(connection)) return await checkTriggersPresent(connection);
    await checkTriggersAllowed(connection);
    await applyNewMigrations(connection);
  } finally {
    await connection.end();
  }
}
