import type { ApplicationRow } from '@hitohi/server/db/schema/applications';
import type { CalendarFeedRow } from '@hitohi/server/db/schema/calendarFeeds';
import type { IdempotencyKeyRow } from '@hitohi/server/db/schema/idempotencyKeys';
import type { JobAlertRow } from '@hitohi/server/db/schema/jobAlerts';
import type { JobRow } from '@hitohi/server/db/schema/jobPostings';
import type { NoticeRow } from '@hitohi/server/db/schema/notices';
import type { PayRequestRow } from '@hitohi/server/db/schema/payRequests';
import type { ReportRow, ReportVersionRow, StepRow } from '@hitohi/server/db/schema/reports';
import type { ChallengeRow, SessionRow } from '@hitohi/server/db/schema/signIn';
import type { WorkerRow } from '@hitohi/server/db/schema/workers';
import { difference } from 'es-toolkit';

interface Rows {
  workers: WorkerRow;
  jobs: JobRow;
  applications: ApplicationRow;
  steps: StepRow;
  reports: ReportRow;
  reportVersions: ReportVersionRow;
  payRequests: PayRequestRow;
  notices: NoticeRow;
  alerts: JobAlertRow;
  idempotencyKeys: IdempotencyKeyRow;
  sessions: SessionRow;
  challenges: ChallengeRow & { id: string };
  calendarFeeds: CalendarFeedRow & { id: string };
}

export type TableName = keyof Rows;
export type Row<Name extends TableName> = Rows[Name];

/** Arrays and rows are replaced and never changed, so a shallow copy is a snapshot. */
export class Tables {
  constructor(private arrays: { [Name in TableName]?: readonly Row<Name>[] } = {}) {}

  all<Name extends TableName>(name: Name): readonly Row<Name>[] {
    return this.arrays[name] ?? [];
  }

  find<Name extends TableName>(name: Name, id: string): Row<Name> | undefined {
    return this.all(name).find((row) => row.id === id);
  }

  insert<Name extends TableName>(name: Name, ...rows: Row<Name>[]): void {
    this.replace(name, this.all(name).concat(rows));
  }

  update<Name extends TableName>(name: Name, id: string, changes: Partial<Row<Name>>): void {
    const given = Object.entries(changes).filter(([, value]) => value !== undefined);
    this.replace(
      name,
      this.all(name).map((row) => (row.id === id ? { ...row, ...Object.fromEntries(given) } : row)),
    );
  }

  remove(name: TableName, id: string): void {
    this.replace(
      name,
      this.all(name).filter((row) => row.id !== id),
    );
  }

  snapshot(): Tables {
    return new Tables(this.arrays);
  }

  restore(snapshot: Tables): void {
    this.arrays = snapshot.arrays;
  }

  /** The rows that were inserted or updated after the snapshot was taken. */
  changedSince<Name extends TableName>(snapshot: Tables, name: Name): Row<Name>[] {
    return difference(this.all(name), snapshot.all(name));
  }

  private replace<Name extends TableName>(name: Name, rows: readonly Row<Name>[]): void {
    this.arrays = { ...this.arrays, [name]: rows };
  }
}
