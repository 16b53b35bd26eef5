import type { Step } from '@hitohi/core/entities/report';
import { arrivalOf, tappedBreaks } from '@hitohi/core/rules/steps';
import type { ApplicationRecord } from '../applications/record';
import type { ReportRow, ReportVersionRow } from '../db/schema/reports';
import type { Unit } from '../store/store';

type Version = Omit<ReportVersionRow, 'id' | 'reportId' | 'receivedAt'>;

/** The columns of a report that repeat the taps, for an agency's tools to read. */
export function tapColumns(
  steps: readonly Step[],
  finishedAt: string,
): Pick<ReportRow, 'arrivedAt' | 'breakStart' | 'breakEnd'> {
  const breaks = tappedBreaks(steps, new Date(finishedAt));
  return {
    arrivedAt: arrivalOf(steps),
    breakStart: breaks.at(0)?.start.toISOString() ?? null,
    breakEnd: breaks.at(-1)?.end.toISOString() ?? null,
  };
}

export async function keepVersion(unit: Unit, reportId: string, version: Version): Promise<void> {
  const receivedAt = unit.now.toISOString();
  await unit.reports.insertVersion({ ...version, id: unit.newId(), reportId, receivedAt });
}

/** Writes a locked application's report, or corrects the one that it has, and keeps the version. */
export async function fileReport(
  unit: Unit,
  { id: applicationId, steps, report: earlier }: ApplicationRecord,
  version: Version,
  finishedAt: string | null,
): Promise<ReportRow> {
  const { coordinatorId, sentAt, ...reported } = version;
  const columns = { ...reported, ...tapColumns(steps, reported.actualEnd) };
  const report: ReportRow = earlier
    ? { ...earlier, ...columns }
    : {
        ...columns,
        id: unit.newId(),
        applicationId,
        submittedAt: unit.now.toISOString(),
        finishedAt,
        approvedAt: null,
        approvedStart: null,
        approvedEnd: null,
        approvedBreakMinutes: null,
        amendmentReason: null,
      };
  await (earlier ? unit.reports.update(report.id, columns) : unit.reports.insert(report));
  await keepVersion(unit, report.id, version);
  return report;
}
