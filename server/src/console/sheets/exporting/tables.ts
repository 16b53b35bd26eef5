import type { Language } from '@hitohi/core/enums';
import { FIELD_LABELS } from '@hitohi/core/wording/fields';
import type { Phrase } from '@hitohi/core/wording/phrase';
import { CELL_KINDS, type CellKind, type Value, writeCell } from '../cells/kinds';
import { COLUMN_KINDS } from '../columns';
import type { Table } from '../files/writing';

const HEADINGS = {
  ...FIELD_LABELS,
  requestId: { en: 'Request ID', ja: '申請ID' },
  weekStart: { en: 'Week of', ja: '対象週' },
  amount: { en: 'Amount', ja: '金額' },
  createdAt: { en: 'Requested at', ja: '申請日時' },
  paidAt: { en: 'Paid at', ja: '振込日時' },

  line: { en: 'Row type', ja: '区分' },
  approvedMinutes: { en: 'Approved minutes', ja: '承認済み労働時間（分）' },
  nightMinutes: { en: 'Night minutes', ja: '深夜労働（分）' },
  overtimeMinutes: { en: 'Minutes past 8 hours', ja: '8時間超の労働（分）' },
  basePay: { en: 'Base pay', ja: '基本給' },
  advancesPaid: { en: 'Advances paid', ja: '週払い済み額' },
  unapprovedShifts: { en: 'Unapproved shifts', ja: '未承認の件数' },
  unreportedShifts: { en: 'Unreported shifts', ja: '未報告の件数' },
} satisfies Record<string, Phrase>;

export type Column = keyof typeof HEADINGS;
export type Exported = Partial<Record<Column, Value | null>>;

const { date, moment, text } = CELL_KINDS;
const KINDS: Partial<Record<Column, CellKind>> = {
  ...COLUMN_KINDS,
  weekStart: date,
  createdAt: moment,
  paidAt: moment,
  actualStart: moment,
  actualEnd: moment,
};

/** Of files and worksheets. */
export const TABLE_NAMES = {
  workers: { en: 'Workers', ja: 'スタッフ' },
  sites: { en: 'Sites', ja: '勤務地' },
  postings: { en: 'Postings', ja: '案件' },
  payRequests: { en: 'Pay requests', ja: '週払い申請' },
  payroll: { en: 'Payroll', ja: '給与データ' },
  totals: { en: 'Totals', ja: 'スタッフ別合計' },
  shifts: { en: 'Shifts', ja: '勤務明細' },
  outstanding: { en: 'Outstanding', ja: '未承認・未報告' },
  template: { en: 'template', ja: 'テンプレート' },
  guide: { en: 'Guide', ja: '記入例' },
} satisfies Record<string, Phrase>;

/** Only the named columns are written, so nothing else on a record can leak into a file. */
export function tableOf(
  name: keyof typeof TABLE_NAMES,
  columns: readonly Column[],
  records: Exported[],
  language: Language,
): Table {
  return {
    name: TABLE_NAMES[name][language],
    headings: columns.map((column) => HEADINGS[column][language]),
    rows: records.map((record) =>
      columns.map((column) => writeCell(KINDS[column] ?? text, record[column] ?? null, language)),
    ),
  };
}
