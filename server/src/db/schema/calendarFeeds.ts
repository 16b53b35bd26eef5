import { char, mysqlTable, varchar } from 'drizzle-orm/mysql-core';
import { ID } from '../columns';
import { workers } from './workers';

export const calendarFeeds = mysqlTable('calendar_feeds', {
  workerId: varchar(ID)
    .primaryKey()
    .references(() => workers.id, { onDelete: 'cascade' }),
  /** With `AUTH_SECRET` this gives the address's token, so a copy of the table opens no calendar. */
  seed: char({ length: 43 }).notNull(),
  tokenHash: char({ length: 64 }).notNull().unique('calendar_feeds_token'),
});

export type CalendarFeedRow = typeof calendarFeeds.$inferSelect;
