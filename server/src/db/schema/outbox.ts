import { bigint, index, int, mysqlEnum, mysqlTable, text, varchar } from 'drizzle-orm/mysql-core';
import { ID, instant } from '../columns';

/** Each lane is worked by itself, so that one that is down or busy holds up no other. */
export const LANES = ['code_mail', 'code_sms', 'notice_push', 'notice_mail'] as const;
export type Lane = (typeof LANES)[number];

/** Messages that have still to leave. A row is deleted once it is sent or no longer wanted. */
export const outbox = mysqlTable(
  'outbox',
  {
    id: bigint({ mode: 'number', unsigned: true }).autoincrement().primaryKey(),
    lane: mysqlEnum(LANES).notNull(),
    noticeId: varchar(ID),
    /** A message that holds a sign-in code, encrypted under `AUTH_SECRET`. */
    sealed: text(),
    attempts: int().notNull().default(0),
    dueAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index('outbox_due').on(table.lane, table.dueAt),
    index('outbox_notice').on(table.noticeId),
  ],
);

export type OutboxRow = typeof outbox.$inferSelect;
export type NewOutboxRow = typeof outbox.$inferInsert;
