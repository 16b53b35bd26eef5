import { SHEET_FIELDS } from '@hitohi/core/contract/console/sheetFields';
import type { SheetFormat, SheetKind } from '@hitohi/core/contract/console/sheets';
import type { PayStatus } from '@hitohi/core/enums';
import { closesAtStart } from '@hitohi/core/rules/drafting';
import { objection } from '@hitohi/core/rules/objection';
import { MAX_SHEET_ROWS } from '@hitohi/core/rules/sheetLimits';
import type { DateRange } from '@hitohi/core/time/dates';
import { japanDate, japanTime } from '@hitohi/core/time/japan';
import { formatCount } from '@hitohi/core/wording/format';
import { PAY_STATUS_LABELS } from '@hitohi/core/wording/labels';
import { refuseInput } from '../../../refusal';
import { audit, changesBetween } from '../../audit/service';
import type { ConsoleUnit } from '../../unit';
import type { Values } from '../columns';
import { type Contents, type SheetFile, writeSheetFile } from '../files/writing';
import { exportedCode } from '../postingCodes';
import { listPostingsIn, listRequests, listSites, listWorkers, markExported } from '../repository';
import { payrollContents } from './payroll';
import { type Column, tableOf } from './tables';

export type ExportRequest = { format: SheetFormat } & (
  | { subject: 'workers' | 'sites' }
  | ({ subject: 'postings' | 'payroll' } & DateRange)
  | { subject: 'pay_requests'; status: PayStatus }
);

const BANK_RUN: Column[] = [
  'registrationNumber',
  'displayName',
  'amount',
  'weekStart',
  'status',
  'createdAt',
  'paidAt',
  'requestId',
];

const TOO_MANY_POSTINGS = objection(
  'too_large',
  `These dates have more than ${formatCount(MAX_SHEET_ROWS)} postings, which is too many to import again. Choose fewer dates.`,
  `この期間の案件は${formatCount(MAX_SHEET_ROWS)}件を超えるため、再度取り込むことができません。期間を短くしてください。`,
);

function importable({ language }: ConsoleUnit, kind: SheetKind, records: Values[]): Contents {
  const table = tableOf(kind, SHEET_FIELDS[kind].all, records, language);
  return { name: table.name, table, readBy: 'excel' };
}

async function postingContents(unit: ConsoleUnit, period: DateRange): Promise<Contents> {
  const jobs = await listPostingsIn(unit.db, period, MAX_SHEET_ROWS + 1);
  if (jobs.length > MAX_SHEET_ROWS) refuseInput(TOO_MANY_POSTINGS);
  const records = jobs.map((job) => ({
    ...job,
    code: exportedCode(job),
    // Left blank, it goes on following the start if that is edited.
    applyDeadline: closesAtStart(job) ? null : job.applyDeadline,
  }));
  const contents = importable(unit, 'postings', records);
  return { ...contents, name: `${contents.name}_${period.from}_${period.to}` };
}

async function bankRunContents(
  { db, language, now }: ConsoleUnit,
  status: PayStatus,
): Promise<Contents> {
  const label = PAY_STATUS_LABELS[status][language];
  const records = (await listRequests(db, status)).map(({ request, ...worker }) => ({
    ...request,
    ...worker,
    requestId: request.id,
    status: label,
  }));
  const ids = records.map(({ id }) => id);
  if (status === 'approved') await markExported(db, ids, now);

  const table = tableOf('payRequests', BANK_RUN, records, language);
  // Dated, so that an earlier run's file is not taken for this one.
  const stamp = `${japanDate(now)}_${japanTime(now).replace(':', '')}`;
  return { name: `${table.name}_${label}_${stamp}`, table, readBy: 'program' };
}

async function contentsOf(unit: ConsoleUnit, request: ExportRequest): Promise<Contents> {
  switch (request.subject) {
    case 'workers':
      return importable(unit, 'workers', await listWorkers(unit.db));
    case 'sites':
      return importable(unit, 'sites', await listSites(unit.db));
    case 'postings':
      return postingContents(unit, request);
    case 'pay_requests':
      return bankRunContents(unit, request.status);
    case 'payroll':
      return payrollContents(unit, request);
  }
}

/** Personal data leaves with an export, so it is in the audit log. */
export async function exportSheet(unit: ConsoleUnit, request: ExportRequest): Promise<SheetFile> {
  const contents = await contentsOf(unit, request);
  const file = await writeSheetFile(contents, request.format);
  await audit(unit, {
    action: 'exported',
    subject: 'spreadsheet',
    subjectId: request.subject,
    label: file.name,
    changes: changesBetween(null, { rowsExported: contents.table.rows.length }),
  });
  return file;
}
