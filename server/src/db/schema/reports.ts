import { REPORT_AUTHORS } from '@hitohi/core/contract/console/reports';
import type { WorkedTimes } from '@hitohi/core/entities/report';
import { STEP_KINDS } from '@hitohi/core/enums';
import { index, int, mysqlEnum, mysqlTable, unique, varchar } from 'drizzle-orm/mysql-core';
import { ID, instant, jsonText, neverBlank, UTC_NOW } from '../columns';
import { applications } from './applications';

/** Append-only. `at` and `sentAt` are by the phone's clock, and `receivedAt` by the server's. */
export const reportSteps = mysqlTable(
  'report_steps',
  {
    id: varchar(ID).primaryKey(),
    applicationId: varchar(ID)
      .notNull()
      .references(() => applications.id, { onDelete: 'cascade' }),
    step: mysqlEnum(STEP_KINDS).notNull(),
    minutes: int(),
    at: instant().notNull(),
    sentAt: instant(),
    receivedAt: instant().notNull(),
  },
  (table) => [unique('report_steps_tap').on(table.applicationId, table.at, table.step)],
);

export const workReports = mysqlTable(
  'work_reports',
  {
    id: varchar(ID).primaryKey(),
    applicationId: varchar(ID)
      .notNull()
      .unique('work_reports_application')
      .references(() => applications.id),
    arrivedAt: instant(),
    breakStart: instant(),
    breakEnd: instant(),
    actualStart: instant().notNull(),
    actualEnd: instant().notNull(),
    breakMinutes: int().notNull(),
    comment: varchar({ length: 500 }),
    submittedAt: instant().notNull().default(UTC_NOW),
    /** When the worker first submitted it, by the phone's clock. */
    finishedAt: instant(),
    /** The reported times that were last kept as a version. Any others are another tool's. */
    keptTimes: jsonText().$type<WorkedTimes>(),

    // An approved time that is null is as reported.
    approvedAt: instant(),
    approvedStart: instant(),
    approvedEnd: instant(),
    approvedBreakMinutes: int(),
    amendmentReason: varchar({ length: 500 }),
  },
  (table) => [
    index('work_reports_review').on(table.approvedAt, table.submittedAt),
    ...neverBlank(
      table.arrivedAt,
      table.breakStart,
      table.breakEnd,
      table.actualStart,
      table.actualEnd,
      table.submittedAt,
    ),
  ],
);

/** Append-only: every set of times that a report has had. */
export const reportVersions = mysqlTable('report_versions', {
  id: varchar(ID).primaryKey(),
  reportId: varchar(ID)
    .notNull()
    .references(() => workReports.id, { onDelete: 'cascade' }),
  author: mysqlEnum(REPORT_AUTHORS).notNull(),
  coordinatorId: varchar(ID),
  actualStart: instant().notNull(),
  actualEnd: instant().notNull(),
  breakMinutes: int().notNull(),
  /** The worker's comment, or the coordinator's reason. */
  comment: varchar({ length: 500 }),
  sentAt: instant(),
  receivedAt: instant().notNull(),
});

export type StepRow = typeof reportSteps.$inferSelect;
export type ReportRow = typeof workReports.$inferSelect;
export type ReportVersionRow = typeof reportVersions.$inferSelect;
