import { JOB_CATEGORIES, JOB_STATUSES } from '@hitohi/core/enums';
import { date, index, int, mysqlEnum, mysqlTable, text, varchar } from 'drizzle-orm/mysql-core';
import { AS_STRING, endOfShift, ID, instant, neverBlank, timeOfDay, UTC_NOW } from '../columns';
import { siteColumns } from './sites';

export const jobPostings = mysqlTable(
  'job_postings',
  {
    id: varchar(ID).primaryKey(),
    /** The agency's own code for the posting, by which a spreadsheet row finds it. */
    code: varchar({ length: 64 }).unique('job_postings_code'),
    title: varchar({ length: 255 }).notNull(),
    category: mysqlEnum(JOB_CATEGORIES).notNull(),
    workDate: date(AS_STRING).notNull(),
    startTime: timeOfDay().notNull(),
    endTime: endOfShift().notNull(),
    breakMinutes: int().notNull(),
    meetingTime: timeOfDay(),
    hourlyWage: int().notNull(),
    travelAllowance: int().notNull().default(0),
    ...siteColumns,
    dressCode: varchar({ length: 500 }).notNull().default(''),
    bring: varchar({ length: 500 }).notNull().default(''),
    description: text().notNull(),
    preWorkDetails: text(),
    slotsTotal: int().notNull(),
    slotsFilled: int().notNull().default(0),
    applyDeadline: instant().notNull(),
    status: mysqlEnum(JOB_STATUSES).notNull().default('open'),
    cancelReason: varchar({ length: 500 }),
    createdAt: instant().notNull().default(UTC_NOW),
    /** A trigger moves this forward at every update, whoever makes it. */
    updatedAt: instant().notNull().default(UTC_NOW),
  },
  (table) => [
    index('job_postings_start').on(table.workDate, table.startTime),
    index('job_postings_status_start').on(table.status, table.workDate, table.startTime),
    ...neverBlank(table.status, table.createdAt, table.updatedAt),
  ],
);

export type JobRow = typeof jobPostings.$inferSelect;
