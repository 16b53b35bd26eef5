import { hash } from 'node:crypto';
import type { Timesheet } from '@hitohi/core/contract/console/reports';
import { trueTimeOf } from '@hitohi/core/rules/phoneClock';
import { sameTimes } from '@hitohi/core/rules/report';
import { flagsOn } from '@hitohi/core/rules/review';
import type { ApplicationRecord } from '../../applications/record';
import { jobAsOwed } from '../../applications/view';
import type { ReportVersionRow } from '../../db/schema/reports';
import type { WorkerRow } from '../../db/schema/workers';
import { nonsenseIn } from '../../jobs/soundness';
import { timesOf } from '../../reports/filing';
import { toWorkReport } from '../../reports/view';
import { canFlagNoShow } from '../today/view';

function versionOf({ id, report, flags }: Pick<Timesheet, 'id' | 'report' | 'flags'>): string {
  const seen = [id, flags, report && [timesOf(report), report.comment, report.approval]];
  return hash('sha256', JSON.stringify(seen), 'base64url');
}

export function toTimesheet(
  record: ApplicationRecord,
  worker: WorkerRow,
  versions: ReportVersionRow[],
  now: Date,
): Timesheet {
  const { id, status, job, steps } = record;
  const report = record.report && toWorkReport(record.report);
  const isNoShow = record.noShowAt !== null;
  const flags = report ? flagsOn({ status, job, steps, report, receipts: versions, isNoShow }) : [];
  return {
    id,
    status,
    worker,
    job: { ...jobAsOwed(record), nonsense: nonsenseIn(job) },
    taps: steps.map((tap) => ({ ...tap, trueAt: trueTimeOf(tap) })),
    report,
    noShow: isNoShow,
    canFlagNoShow: canFlagNoShow(record, now),
    flags,
    corrected: report !== null && !sameTimes(versions[0] ?? report, report),
    version: versionOf({ id, report, flags }),
  };
}
