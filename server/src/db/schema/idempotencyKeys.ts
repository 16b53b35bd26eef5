import { char, index, mysqlTable } from 'drizzle-orm/mysql-core';
import { instant, jsonText } from '../columns';

export const idempotencyKeys = mysqlTable(
  'idempotency_keys',
  {
    /** A hash of the caller's id and their key. */
    id: char({ length: 64 }).primaryKey(),
    requestHash: char({ length: 64 }).notNull(),
    answer: jsonText(),
    createdAt: instant().notNull(),
  },
  (table) => [index('idempotency_keys_created').on(table.createdAt)],
);

export type IdempotencyKeyRow = typeof idempotencyKeys.$inferSelect;
