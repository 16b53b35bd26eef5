import type { ConsoleApi } from '@hitohi/core/contract/console';
import type { Input, Output } from '@hitohi/core/contract/route';
import type { WorkedTimes } from '@hitohi/core/entities/report';
import { objectToTimes, workedMinutes } from '@hitohi/core/rules/report';
import {
  datedTimes,
  objectToApproving,
  objectToFiling,
  objectToUnseen,
} from '@hitohi/core/rules/review';
import type { ApplicationRecord } from '../../applications/record';
import type { ReportRow } from '../../db/schema/reports';
import { notify } from '../../notices/service';
import { found, refuseConflict, refuseInput } from '../../refusal';
import { fileReport, keepVersion, timesOf, type Version } from '../../reports/filing';
import { changeApplication } from '../../settlement/service';
import { lockRecord } from '../applications/service';
import { changesBetween } from '../audit/service';
import { auditShift, clearNoShow } from '../today/service';
import type { ConsoleUnit } from '../unit';
import { timesEntered } from './news';
import { readFile } from './reading';

/** The times are copied, so that they stand even if another tool edits the report afterwards. */
function approvalOf(times: WorkedTimes, reason: string | null, now: Date): Partial<ReportRow> {
  return {
    approvedAt: now.toISOString(),
    approvedStart: times.actualStart,
    approvedEnd: times.actualEnd,
    approvedBreakMinutes: times.breakMinutes,
    amendmentReason: reason,
  };
}

/** Someone whose hours are approved did come, so this also undoes a no-show. */
export async function approveReport(
  unit: ConsoleUnit,
  id: string,
  { versions: seen }: Input<ConsoleApi['approveReports']>,
): Promise<void> {
  const record = await lockRecord(unit, id);
  const { timesheet } = await readFile(unit, record);
  const report = found(timesheet.report);
  refuseConflict(objectToApproving(report) ?? objectToUnseen(timesheet.version, seen));

  await unit.reports.update(report.id, approvalOf(report, null, unit.now));
  const changes = changesBetween(null, { ...timesOf(report) });
  await auditShift(unit, record, { action: 'approved', subject: 'report', changes });
  await clearNoShow(unit, record);
}

/** An amendment leaves the worker's own times in the report, beside the approved ones. */
async function addVersion(
  unit: ConsoleUnit,
  record: ApplicationRecord,
  version: Version,
): Promise<ReportRow> {
  if (!record.report) return fileReport(unit, record, version, null);
  await keepVersion(unit, record.report, version);
  return record.report;
}

export async function enterTimes(
  unit: ConsoleUnit,
  { id, version: seen, reason, ...typed }: Input<ConsoleApi['enterTimes']>,
): Promise<Output<ConsoleApi['enterTimes']>> {
  const record = await lockRecord(unit, id);
  const { job, workerId } = record;
  const { timesheet } = await readFile(unit, record);
  const before = timesheet.report?.approval ?? timesheet.report;
  const times = datedTimes(job, typed);
  refuseConflict(objectToUnseen(timesheet.version, [seen]));
  if (!before) refuseConflict(objectToFiling(job, unit.now));
  refuseInput(objectToTimes(job, times, unit.now));

  const report = await addVersion(unit, record, {
    ...times,
    author: 'coordinator',
    coordinatorId: unit.actor.id,
    comment: reason,
    sentAt: null,
  });
  await unit.reports.update(report.id, approvalOf(times, reason, unit.now));
  await notify(unit, [{ ...timesEntered(job, before, times, reason), workerId, jobId: job.id }]);
  await auditShift(unit, record, {
    action: before ? 'amended' : 'filed',
    subject: 'report',
    changes: changesBetween(before, { ...times }),
    reason,
  });
  const settle = workedMinutes(times) > 0 ? clearNoShow : changeApplication;
  await settle(unit, { ...record, report });
  return {};
}
