import {
  bigint,
  char,
  date,
  index,
  int,
  mysqlEnum,
  mysqlTable,
  primaryKey,
  varchar,
} from 'drizzle-orm/mysql-core';
import { AS_STRING, ID, instant, jsonText } from '../columns';
import { workers } from './workers';

const AUDIENCES = ['worker', 'coordinator'] as const;

/** One row for each identifier that is being proved. Its lock is what makes tries take turns. */
export const signInChallenges = mysqlTable(
  'sign_in_challenges',
  {
    audience: mysqlEnum(AUDIENCES).notNull(),
    identifier: varchar({ length: 254 }).notNull(),
    /** Newest first. */
    codes: jsonText().$type<{ hash: string; expiresAt: string }[]>().notNull(),
    sentAt: instant(),
    wrongTries: int().notNull(),
    /** The date in Japan that the two counts below belong to. */
    day: date(AS_STRING).notNull(),
    sentThatDay: int().notNull(),
    wrongThatDay: int().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.audience, table.identifier] }),
    index('sign_in_challenges_day').on(table.day),
  ],
);

export const workerSessions = mysqlTable(
  'worker_sessions',
  {
    /** A hash of the token. */
    id: char({ length: 64 }).primaryKey(),
    workerId: varchar(ID)
      .notNull()
      .references(() => workers.id, { onDelete: 'cascade' }),
    /** A hash of the worker's e-mail address and number. The session ends when they differ. */
    contactHash: char({ length: 64 }).notNull(),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index('worker_sessions_last_used').on(table.lastUsedAt)],
);

/** rate-limiter-flexible writes these columns by position. */
export const rateLimits = mysqlTable(
  'rate_limits',
  {
    key: varchar({ length: 255 }).primaryKey(),
    points: int().notNull(),
    /** Milliseconds since 1970. */
    expire: bigint({ mode: 'number', unsigned: true }),
  },
  (table) => [index('rate_limits_expire').on(table.expire)],
);

export type ChallengeRow = typeof signInChallenges.$inferSelect;
export type SessionRow = typeof workerSessions.$inferSelect;
