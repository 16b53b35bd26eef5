import { ROLES } from '@hitohi/core/contract/console/coordinators';
import { char, mysqlEnum, mysqlTable, varchar } from 'drizzle-orm/mysql-core';
import { ID, instant } from '../columns';

export const coordinators = mysqlTable('coordinators', {
  id: varchar(ID).primaryKey(),
  name: varchar({ length: 100 }).notNull(),
  email: varchar({ length: 254 }).notNull().unique('coordinators_email'),
  role: mysqlEnum(ROLES).notNull(),
  /** The row stays, so that the reports which they amended keep their name. */
  removedAt: instant(),
});

export const coordinatorSessions = mysqlTable('coordinator_sessions', {
  /** A hash of the cookie's token. */
  id: char({ length: 64 }).primaryKey(),
  coordinatorId: varchar(ID)
    .notNull()
    .references(() => coordinators.id, { onDelete: 'cascade' }),
  expiresAt: instant().notNull(),
});

export type CoordinatorRow = typeof coordinators.$inferSelect;
export type CoordinatorSessionRow = typeof coordinatorSessions.$inferSelect;
