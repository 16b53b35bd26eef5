import { eq } from 'drizzle-orm';
import type { Database } from '../db/connection';
import { type JobAlertRow, jobAlerts } from '../db/schema/jobAlerts';

export interface AlertRepository {
  /** Oldest first. */
  list: (workerId: string) => Promise<JobAlertRow[]>;
  insert: (row: JobAlertRow) => Promise<void>;
  remove: (id: string) => Promise<void>;
}

export function alertRepository(db: Database): AlertRepository {
  return {
    list: (workerId) =>
      db.select().from(jobAlerts).where(eq(jobAlerts.workerId, workerId)).orderBy(jobAlerts.id),
    async insert(row) {
      await db.insert(jobAlerts).values(row);
    },
    async remove(id) {
      await db.delete(jobAlerts).where(eq(jobAlerts.id, id));
    },
  };
}
