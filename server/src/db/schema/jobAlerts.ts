import type { JobCategory } from '@hitohi/core/enums';
import { bigint, double, index, int, mysqlTable, varchar } from 'drizzle-orm/mysql-core';
import { ID, instant, jsonText, UTC_NOW } from '../columns';
import { workers } from './workers';

export const jobAlerts = mysqlTable(
  'job_alerts',
  {
    id: varchar(ID).primaryKey(),
    workerId: varchar(ID)
      .notNull()
      .references(() => workers.id, { onDelete: 'cascade' }),
    // All three are null for an alert that follows the home area.
    label: varchar({ length: 200 }),
    lat: double(),
    lng: double(),
    radius: int().notNull(),
    q: varchar({ length: 50 }).notNull(),
    category: jsonText().$type<JobCategory[]>().notNull(),
    minWage: int().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('job_alerts_place').on(table.lat, table.lng)],
);

/** Written by triggers: postings that became open and are yet to be matched against the alerts. */
export const jobOpenings = mysqlTable('job_openings', {
  id: bigint({ mode: 'number' }).autoincrement().primaryKey(),
  jobId: varchar(ID).notNull(),
  createdAt: instant().notNull().default(UTC_NOW),
});

export type JobAlertRow = typeof jobAlerts.$inferSelect;
