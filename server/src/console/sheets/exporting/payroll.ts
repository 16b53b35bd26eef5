import type { WorkedTimes } from '@hitohi/core/entities/report';
import { objection, type Objection } from '@hitohi/core/rules/objection';
import { type ApprovedShift, payrollTotal, withPayrollFigures } from '@hitohi/core/rules/payroll';
import type { DateRange } from '@hitohi/core/time/dates';
import type { Phrase } from '@hitohi/core/wording/phrase';
import { groupBy, pick, sortBy, uniq } from 'es-toolkit';
import type { ApplicationRecord } from '../../../applications/record';
import { jobAsOwed } from '../../../applications/view';
import type { JobRow } from '../../../db/schema/jobPostings';
import { refuseConflict } from '../../../refusal';
import { toWorkReport } from '../../../reports/view';
import { inBatches } from '../../batches';
import type { ConsoleUnit } from '../../unit';
import type { Contents, Table } from '../files/writing';
import { exportedCode } from '../postingCodes';
import { listPayrollIds, sumAdvancesPaid } from '../repository';
import { type Column, type Exported, type TABLE_NAMES, tableOf } from './tables';

const LINE_LABELS = {
  approved: { en: 'Approved', ja: '承認済み' },
  unapproved: { en: 'Unapproved', ja: '未承認' },
  unreported: { en: 'Unreported', ja: '未報告' },
  total: { en: 'Total', ja: '合計' },
} satisfies Record<string, Phrase>;

type Line = Exported & { line: keyof typeof LINE_LABELS };

interface Shift extends Omit<ApprovedShift, 'approval'> {
  workerId: string;
  approval: WorkedTimes | null;
  line: Line;
}

const WORKER = ['registrationNumber', 'displayName'] as const;
const TIMES = ['actualStart', 'actualEnd', 'breakMinutes'] as const;
const MINUTES = ['approvedMinutes', 'nightMinutes', 'overtimeMinutes'] as const;
const SHIFT: Column[] = [...WORKER, 'workDate', 'code', 'title', 'siteName', ...TIMES];
const PAID_SHIFT: Column[] = [...SHIFT, ...MINUTES, 'hourlyWage', 'basePay', 'travelAllowance'];
const TOTAL: Column[] = [
  ...WORKER,
  ...MINUTES,
  'basePay',
  'travelAllowance',
  'advancesPaid',
  'unapprovedShifts',
  'unreportedShifts',
];

function unsoundPosting({ title, workDate }: JobRow): Objection {
  return objection(
    'nonsense',
    `“${title}” on ${workDate} holds an impossible value. Correct that posting first.`,
    `${workDate} の「${title}」に不正な値があります。先に案件を修正してください。`,
  );
}

function toShift(record: ApplicationRecord): Shift {
  const job = jobAsOwed(record);
  const report = record.report && toWorkReport(record.report);
  const approval = report?.approval ?? null;
  const outstanding = report ? 'unapproved' : 'unreported';
  return {
    ...pick(record, ['workerId', 'steps']),
    job: pick(job, ['workDate', 'hourlyWage', 'travelAllowance']),
    approval,
    line: {
      line: approval ? 'approved' : outstanding,
      code: exportedCode(job),
      ...pick(job, ['workDate', 'title', 'siteName', 'hourlyWage']),
      ...(report && pick(approval ?? report, TIMES)),
    },
  };
}

/** One worker's approved shifts, then those that are outstanding, then their total. */
function linesFor(shifts: Shift[], advancesPaid: number): Line[] {
  const paid = withPayrollFigures(
    shifts.flatMap(({ approval, ...shift }) => (approval ? { ...shift, approval } : [])),
  );
  const outstanding = shifts.filter(({ approval }) => !approval).map(({ line }) => line);
  const count = (kind: Line['line']): number =>
    outstanding.filter(({ line }) => line === kind).length;
  return [
    ...paid.map(({ line, figures }) => ({ ...line, ...figures })),
    ...outstanding,
    {
      line: 'total',
      ...payrollTotal(paid),
      advancesPaid,
      unapprovedShifts: count('unapproved'),
      unreportedShifts: count('unreported'),
    },
  ];
}

async function readShifts(unit: ConsoleUnit, ids: string[]): Promise<Shift[]> {
  const records = await unit.applications.list({ ids });
  // A posting that holds nonsense is left out of lists, and its shifts must not go unpaid unseen.
  const leftOut = ids.find((id) => !records.some((record) => record.id === id));
  const application = leftOut && (await unit.applications.findRow(leftOut));
  if (application) {
    const job = await unit.jobs.find(application.jobId);
    refuseConflict(job ? unsoundPosting(job) : null);
  }
  return records.map(toShift);
}

async function readLines(unit: ConsoleUnit, period: DateRange): Promise<Line[]> {
  const shifts = await inBatches(await listPayrollIds(unit.db, period), (ids) =>
    readShifts(unit, ids),
  );
  const shiftsOf = new Map(Object.entries(groupBy(shifts, ({ workerId }) => workerId)));
  const advances = await sumAdvancesPaid(unit.db, period);
  const workerIds = uniq([...shiftsOf.keys(), ...advances.keys()]);
  const workers = await inBatches(workerIds, (ids) => unit.workers.findMany(ids));
  return sortBy(workers, ['registrationNumber']).flatMap((worker) =>
    linesFor(shiftsOf.get(worker.id) ?? [], advances.get(worker.id) ?? 0).map((line) => ({
      ...line,
      ...pick(worker, WORKER),
    })),
  );
}

/** A workbook has a sheet for each kind of line. CSV has one table, whose first column tells them apart. */
export async function payrollContents(unit: ConsoleUnit, period: DateRange): Promise<Contents> {
  const { language } = unit;
  const lines = await readLines(unit, period);

  function tableWith(name: keyof typeof TABLE_NAMES, columns: Column[], kinds: string[]): Table {
    const records = lines
      .filter(({ line }) => kinds.includes(line))
      .map((record) => ({ ...record, line: LINE_LABELS[record.line][language] }));
    return tableOf(name, columns, records, language);
  }

  const table = tableWith(
    'payroll',
    uniq(['line', ...PAID_SHIFT, ...TOTAL]),
    Object.keys(LINE_LABELS),
  );
  return {
    name: `${table.name}_${period.from}_${period.to}`,
    table,
    worksheets: [
      tableWith('totals', TOTAL, ['total']),
      tableWith('shifts', PAID_SHIFT, ['approved']),
      tableWith('outstanding', ['line', ...SHIFT], ['unapproved', 'unreported']),
    ],
    readBy: 'program',
  };
}
