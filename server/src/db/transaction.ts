import { drizzle } from 'drizzle-orm/mysql2';
import { type Database, NAMING, type PooledDatabase } from './connection';

/** A connection keeps one `Database`, and with it the statements that have been prepared on it. */
const databases = new WeakMap<object, Database>();

export async function inTransaction<Result>(
  pool: PooledDatabase,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.$client.getConnection();
  const db = databases.get(client.connection) ?? drizzle({ client, ...NAMING });
  databases.set(client.connection, db);
  return db.transaction(() => work(db)).finally(() => client.release());
}
