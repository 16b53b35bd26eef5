import type { Terms } from '@hitohi/core/entities/job';
import { APPLICATION_STATUSES, REPORT_STATES } from '@hitohi/core/enums';
import { index, int, mysqlEnum, mysqlTable, text, varchar } from 'drizzle-orm/mysql-core';
import { ID, instant, jsonText, neverBlank, UTC_NOW } from '../columns';
import { jobPostings } from './jobPostings';
import { workers } from './workers';

export const applications = mysqlTable(
  'applications',
  {
    id: varchar(ID).primaryKey(),
    workerId: varchar(ID)
      .notNull()
      .references(() => workers.id),
    jobId: varchar(ID)
      .notNull()
      .references(() => jobPostings.id),
    message: varchar({ length: 200 }),
    status: mysqlEnum(APPLICATION_STATUSES).notNull().default('pending'),
    reportState: mysqlEnum(REPORT_STATES).notNull().default('none'),
    createdAt: instant().notNull().default(UTC_NOW),
    decidedAt: instant(),
    /** When a coordinator flagged that the worker never came. It stops the reminder. */
    noShowAt: instant(),

    // Settlement keeps the columns below. They remember what has been acted on, so it acts once.
    settledStatus: mysqlEnum(APPLICATION_STATUSES),
    /** The terms that the next `job_changed` notice compares with. */
    settledTerms: jsonText().$type<Terms>(),
    sentDetails: text(),
    remindedAt: instant(),
    agreedTerms: jsonText().$type<Terms>(),
    acknowledgedTerms: jsonText().$type<Terms>(),
    /** The highest wage that the posting has had since the hire. */
    hiredWage: int(),
    /** When the clock next changes something: the end of the shift, then the reminder. */
    dueAt: instant(),
    /** The posting's start, copied here so that lists of applications can be indexed by it. */
    shiftStart: instant(),
    /** Likewise its report's `submittedAt`, so that a week's pay reads no older shift. */
    reportedAt: instant(),
  },
  (table) => [
    index('applications_worker').on(table.workerId, table.shiftStart),
    index('applications_job').on(table.jobId, table.workerId),
    index('applications_queue').on(table.status, table.shiftStart, table.jobId),
    // A worker's record is counted from this alone, without reading a row.
    index('applications_record').on(
      table.workerId,
      table.status,
      table.reportState,
      table.shiftStart,
      table.noShowAt,
    ),
    index('applications_status_start').on(table.status, table.shiftStart),
    index('applications_unreported').on(
      table.status,
      table.reportState,
      table.noShowAt,
      table.shiftStart,
    ),
    index('applications_reported').on(table.workerId, table.reportedAt, table.status),
    index('applications_due').on(table.dueAt),
    ...neverBlank(table.status, table.reportState, table.createdAt, table.decidedAt),
  ],
);

export type ApplicationRow = typeof applications.$inferSelect;
