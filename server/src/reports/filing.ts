import type { Step, WorkedTimes } from '@hitohi/core/entities/report';
import { sameTimes } from '@hitohi/core/rules/report';
import { arrivalOf, tappedBreaks } from '@hitohi/core/rules/steps';
import { isNil, omitBy } from 'es-toolkit';
import type { ApplicationRecord } from '../applications/record';
import type { ReportRow, ReportVersionRow } from '../db/schema/reports';
import type { Unit } from '../store/store';

export interface Version extends Omit<ReportVersionRow, 'id' | 'reportId' | 'receivedAt'> {
  /** Now, if left out. */
  receivedAt?: string;
}

const NO_TAPS = { arrivedAt: null, breakStart: null, breakEnd: null };

/**
 * The columns of a report that repeat the taps, for an agency's tools to read. One that has no tap
 * is left out, since such a tool may have filled it in.
 */
export function tapColumns(steps: readonly Step[], finishedAt: string): Partial<ReportRow> {
  const breaks = tappedBreaks(steps, new Date(finishedAt));
  const tapped = {
    arrivedAt: arrivalOf(steps),
    breakStart: breaks.at(0)?.start.toISOString(),
    breakEnd: breaks.at(-1)?.end.toISOString(),
  };
  return omitBy(tapped, isNil);
}

export function wasHired({ status, agreedTerms }: ApplicationRecord): boolean {
  return status === 'hired' || status === 'cancelled_by_agency' || agreedTerms !== null;
}

export function timesOf({ actualStart, actualEnd, breakMinutes }: WorkedTimes): WorkedTimes {
  return { actualStart, actualEnd, breakMinutes };
}

/** What another tool has put in a report, if no version holds it yet. */
export function unkeptVersionOf(report: ReportRow, now: Date): Required<Version> | null {
  if (report.keptTimes && sameTimes(report.keptTimes, report)) return null;
  return {
    ...timesOf(report),
    author: 'tool',
    coordinatorId: null,
    comment: report.comment,
    sentAt: null,
    receivedAt: report.keptTimes ? now.toISOString() : report.submittedAt,
  };
}

async function insertVersion(unit: Unit, reportId: string, version: Version): Promise<void> {
  const receivedAt = unit.now.toISOString();
  await unit.reports.insertVersion({ receivedAt, ...version, id: unit.newId(), reportId });
}

/** Adds a version to a report as it stood, after any that another tool wrote. */
export async function keepVersion(unit: Unit, report: ReportRow, version: Version): Promise<void> {
  const unkept = unkeptVersionOf(report, unit.now);
  if (unkept) {
    await insertVersion(unit, report.id, unkept);
    await unit.reports.update(report.id, { keptTimes: timesOf(report) });
  }
  await insertVersion(unit, report.id, version);
}

/** Writes a locked application's report, or corrects the one that it has, and keeps the version. */
export async function fileReport(
  unit: Unit,
  { id: applicationId, steps, report: earlier }: ApplicationRecord,
  version: Version,
  finishedAt: string | null,
): Promise<ReportRow> {
  const times = timesOf(version);
  const columns = {
    ...times,
    ...tapColumns(steps, times.actualEnd),
    comment: version.author === 'worker' ? version.comment : null,
    keptTimes: times,
  };
  const report: ReportRow = earlier
    ? { ...earlier, ...columns }
    : {
        ...NO_TAPS,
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
  await keepVersion(unit, earlier ?? report, version);
  return report;
}
