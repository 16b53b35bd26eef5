import { getTableName } from 'drizzle-orm';
import { RateLimiterMySQL } from 'rate-limiter-flexible';
import type { PooledDatabase } from '../db/connection';
import { rateLimits } from '../db/schema/signIn';
import type { CreateLimiter } from './limits';

/** Counts are kept in the database, so a limit holds across servers and restarts. */
export function mysqlLimiter(db: PooledDatabase, databaseUrl: string): CreateLimiter {
  return (limit) =>
    new RateLimiterMySQL({
      ...limit,
      storeClient: db.$client.pool,
      storeType: 'pool',
      dbName: decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
}
