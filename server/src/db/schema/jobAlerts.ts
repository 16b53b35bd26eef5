import type { JobCategory } from '@hitohi/core/enums';
import { double, int, mysqlTable, varchar } from 'drizzle-orm/mysql-core';
import { ID, instant, jsonText } from '../columns';
import { workers } from './workers';

export const jobAlerts = mysqlTable('job_alerts', {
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
});

export type JobAlertRow = typeof jobAlerts.$inferSelect;
