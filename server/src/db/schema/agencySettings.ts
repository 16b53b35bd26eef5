import { int, mysqlTable, varchar } from 'drizzle-orm/mysql-core';
import { ID } from '../columns';

/** One row, written when an administrator first changes a setting. */
export const agencySettings = mysqlTable('agency_settings', {
  id: varchar(ID).primaryKey(),
  minimumWage: int().notNull(),
});
