import { drizzle, type MySql2Database } from 'drizzle-orm/mysql2';
import { createPool, type Pool } from 'mysql2/promise';

/** The pool, or one transaction on it. */
export type Database = MySql2Database;
export type PooledDatabase = Database & { $client: Pool };

/** Below a client's timeout, so that a row locked by another tool gives a 503 and not a hang. */
const LOCK_WAIT_SECONDS = 8;

export function connect(databaseUrl: string, lockWaitSeconds = LOCK_WAIT_SECONDS): PooledDatabase {
  const client = createPool({ uri: databaseUrl, charset: 'utf8mb4_bin', timezone: 'Z' });
  client.pool.on('connection', (connection) => {
    // A rule must see what was committed before its lock was granted. Under REPEATABLE READ it
    // would see the snapshot of its transaction's first read.
    for (const setting of [
      'SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED',
      `SET SESSION innodb_lock_wait_timeout = ${lockWaitSeconds}`,
    ]) {
      connection.query(setting, (error) => error && connection.destroy());
    }
  });
  return drizzle({ client, casing: 'snake_case' });
}
