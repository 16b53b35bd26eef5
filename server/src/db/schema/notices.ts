import { NOTICE_TYPES } from '@hitohi/core/enums';
import { index, mediumtext, mysqlEnum, mysqlTable, varchar } from 'drizzle-orm/mysql-core';
import { ID, instant, jsonText, neverBlank, UTC_NOW } from '../columns';
import { workers } from './workers';

export const notices = mysqlTable(
  'notices',
  {
    id: varchar(ID).primaryKey(),
    workerId: varchar(ID)
      .notNull()
      .references(() => workers.id, { onDelete: 'cascade' }),
    type: mysqlEnum(NOTICE_TYPES).notNull(),
    jobId: varchar(ID),
    title: varchar({ length: 255 }).notNull(),
    body: mediumtext().notNull(),
    readAt: instant(),
    createdAt: instant().notNull().default(UTC_NOW),
    /** When it was handed to the outbox. Null on a new notice, whoever inserted it. */
    queuedAt: instant(),
    /** The postings of a job alert about several, the nearest first. */
    jobIds: jsonText().$type<string[]>(),
  },
  (table) => [
    index('notices_worker').on(table.workerId, table.createdAt),
    index('notices_unread').on(table.workerId, table.readAt),
    index('notices_job').on(table.jobId, table.type),
    index('notices_queued').on(table.queuedAt),
    ...neverBlank(table.createdAt),
  ],
);

export type NoticeRow = typeof notices.$inferSelect;
