import { millisecondsInSecond } from 'date-fns/constants';
import { drizzle, type MySql2Database } from 'drizzle-orm/mysql2';
import { createPool, type Pool } from 'mysql2/promise';
import { watchedSockets } from './sockets';

/** The pool, or one transaction on it. */
export type Database = MySql2Database;
export type PooledDatabase = Database & { $client: Pool };

export const NAMING = { casing: 'snake_case' } as const;

/** Below a client's timeout, so that a row locked by another tool gives a 503 and not a hang. */
const LOCK_WAIT_SECONDS = 8;
/** For work on which no phone is waiting. */
export const PATIENT_LOCK_WAIT_SECONDS = 120;

/** An unused connection says goodbye before its silence would be taken for a fault. */
const POOL = { connectionLimit: 10, maxIdle: 9, idleTimeout: 6000, gracefulEnd: true };

/** A statement may take a second longer than the usual wait for a lock, or than a longer one. */
export function connect(databaseUrl: string, lockWaitSeconds = LOCK_WAIT_SECONDS): PooledDatabase {
  const silenceSeconds = Math.max(lockWaitSeconds, LOCK_WAIT_SECONDS) + 1;
  const client = createPool({
    ...POOL,
    uri: databaseUrl,
    charset: 'utf8mb4_bin',
    timezone: 'Z',
    stream: watchedSockets(silenceSeconds * millisecondsInSecond),
  });
  client.pool.on('connection', (connection) => {
    for (const setting of [
      // A rule must see what was committed before its lock was granted. Under REPEATABLE READ it
      // would see the snapshot of its transaction's first read.
      'SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED',
      // Values are escaped with backslashes, which a server's NO_BACKSLASH_ESCAPES would undo.
      "SET SESSION sql_mode = 'STRICT_ALL_TABLES'",
      `SET SESSION innodb_lock_wait_timeout = ${lockWaitSeconds}`,
      // A server that vanishes in mid-transaction would otherwise hold its locks for eight hours.
      `SET SESSION wait_timeout = ${2 * silenceSeconds}`,
    ]) {
      connection.query(setting, (error) => error && connection.destroy());
    }
  });
  return drizzle({ client, ...NAMING });
}
