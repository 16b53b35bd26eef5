import { PAY_STATUSES } from '@hitohi/core/enums';
import { date, index, int, mysqlEnum, mysqlTable, varchar } from 'drizzle-orm/mysql-core';
import { AS_STRING, ID, instant, neverBlank, UTC_NOW } from '../columns';
import { workers } from './workers';

export const payRequests = mysqlTable(
  'pay_requests',
  {
    id: varchar(ID).primaryKey(),
    workerId: varchar(ID)
      .notNull()
      .references(() => workers.id),
    weekStart: date(AS_STRING).notNull(),
    amount: int().notNull(),
    status: mysqlEnum(PAY_STATUSES).notNull().default('requested'),
    refusalReason: varchar({ length: 500 }),
    createdAt: instant().notNull().default(UTC_NOW),
    /** When it first left in a file for the bank run. */
    exportedAt: instant(),
    paidAt: instant(),
    /** The status that the worker has been told of. */
    settledStatus: mysqlEnum(PAY_STATUSES).notNull().default('requested'),
  },
  (table) => [
    index('pay_requests_worker').on(table.workerId, table.createdAt),
    index('pay_requests_status').on(table.status, table.createdAt),
    index('pay_requests_created').on(table.createdAt),
    ...neverBlank(table.status, table.weekStart, table.createdAt),
  ],
);

export type PayRequestRow = typeof payRequests.$inferSelect;
