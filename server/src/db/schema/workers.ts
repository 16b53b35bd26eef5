import { LANGUAGES, PUSH_PLATFORMS } from '@hitohi/core/enums';
import {
  boolean,
  char,
  date,
  double,
  index,
  int,
  mysqlEnum,
  mysqlTable,
  varchar,
} from 'drizzle-orm/mysql-core';
import { AS_STRING, ID, instant, nameList, neverBlank, UTC_NOW } from '../columns';

export const workers = mysqlTable(
  'workers',
  {
    id: varchar(ID).primaryKey(),
    registrationNumber: varchar({ length: 64 }).notNull().unique('workers_registration_number'),
    authSubject: varchar({ length: 254 }),
    displayName: varchar({ length: 200 }).notNull(),
    email: varchar({ length: 254 }).unique('workers_email'),
    phone: varchar({ length: 20 }).unique('workers_phone'),
    language: mysqlEnum(LANGUAGES).notNull().default('ja'),
    homeLat: double(),
    homeLng: double(),
    homeLabel: varchar({ length: 200 }),
    pushToken: varchar({ length: 512 }).unique('workers_push_token'),
    pushPlatform: mysqlEnum(PUSH_PLATFORMS),
    /** The sign-in that registered the push token. Ending that one, and no other, ends push. */
    pushSessionId: char({ length: 64 }),
    mutedNotices: nameList(),
    weeklyPayEligible: boolean().notNull().default(false),
    suspended: boolean().notNull().default(false),
    birthDate: date(AS_STRING),
    hoursCap: int(),
    createdAt: instant().notNull().default(UTC_NOW),
  },
  (table) => [
    index('workers_auth_subject').on(table.authSubject),
    ...neverBlank(table.language, table.birthDate, table.createdAt),
  ],
);

export type WorkerRow = typeof workers.$inferSelect;
