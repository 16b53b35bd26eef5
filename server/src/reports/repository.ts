import { eq } from 'drizzle-orm';
import type { Database } from '../db/connection';
import {
  type ReportRow,
  reportSteps,
  type ReportVersionRow,
  reportVersions,
  type StepRow,
  workReports,
} from '../db/schema/reports';

/** Reports and steps are read with their application, and written under its lock. */
export interface ReportRepository {
  insertStep: (row: StepRow) => Promise<void>;
  insert: (row: ReportRow) => Promise<void>;
  update: (id: string, changes: Partial<ReportRow>) => Promise<void>;
  insertVersion: (row: ReportVersionRow) => Promise<void>;
}

export function reportRepository(db: Database): ReportRepository {
  return {
    async insertStep(row) {
      await db.insert(reportSteps).values(row);
    },
    async insert(row) {
      await db.insert(workReports).values(row);
    },
    async update(id, changes) {
      await db.update(workReports).set(changes).where(eq(workReports.id, id));
    },
    async insertVersion(row) {
      await db.insert(reportVersions).values(row);
    },
  };
}
