import { SHEET_FIELDS, type SheetField } from '@hitohi/core/contract/console/sheetFields';
import type { SheetKind } from '@hitohi/core/contract/console/sheets';
import { FIELD_LABELS } from '@hitohi/core/wording/fields';
import { bareName, CELL_KINDS, type CellKind, type Value } from './cells/kinds';

/** A worker, site or posting, as far as a spreadsheet can name its fields. */
export type Values = Partial<Record<SheetField, Value | null>>;

const { amount, date, degrees, name, text, time } = CELL_KINDS;

export const COLUMN_KINDS: Record<SheetField, CellKind> = {
  registrationNumber: name,
  displayName: name,
  email: text,
  phone: CELL_KINDS.mobile,
  language: CELL_KINDS.language,
  weeklyPayEligible: CELL_KINDS.yesOrNo,
  birthDate: date,
  hoursCap: CELL_KINDS.hours,

  siteName: name,
  address: text,
  lat: degrees,
  lng: degrees,
  siteContact: name,
  sitePhone: CELL_KINDS.phone,
  meetingPoint: text,

  code: name,
  title: name,
  category: CELL_KINDS.category,
  workDate: date,
  startTime: time,
  endTime: time,
  breakMinutes: CELL_KINDS.minutes,
  meetingTime: time,
  hourlyWage: amount,
  travelAllowance: amount,
  dressCode: text,
  bring: text,
  description: text,
  preWorkDetails: text,
  slotsTotal: amount,
  applyDeadline: CELL_KINDS.moment,
};

/** Headings that agencies' own sheets use. Each gives way to a field's name or label. */
const OTHER_HEADINGS: Partial<Record<SheetField, string[]>> = {
  registrationNumber: ['Worker number', 'スタッフ番号', 'スタッフコード', '登録No'],
  displayName: ['Full name', '名前', 'スタッフ名'],
  email: ['メール', 'Eメール'],
  phone: ['Phone number', 'Mobile', 'Tel', '電話番号', '携帯番号', '携帯電話', '電話'],
  birthDate: ['Birthday', '誕生日'],
  siteName: ['勤務地名', '勤務先', '就業場所', '現場名', '現場'],
  address: ['所在地'],
  lng: ['Lon'],
  code: ['案件番号', '案件No', 'コード'],
  title: ['タイトル'],
  workDate: ['Date', '日付', '就業日'],
  startTime: ['Start', '開始', '開始時間'],
  endTime: ['End', '終了', '終了時間'],
  breakMinutes: ['Break', '休憩', '休憩時間（分）'],
  meetingTime: ['集合時間'],
  description: ['業務内容'],
  slotsTotal: ['人数', '定員'],
  applyDeadline: ['Deadline', '締切', '応募期限'],
};

/** A unit or remark that does not change what a column holds. */
const REMARK = /[(（【[](円|名|人|必須|任意|yen|jpy|required|optional)[)）】\]]/gi;

/** The field that each heading names, or null for a column to ignore. */
export function fieldsNamedBy(headings: string[], kind: SheetKind): (SheetField | null)[] {
  const bare = headings.map((heading) => bareName(heading.replace(REMARK, '')));
  const fields = new Map<string, SheetField>();
  for (const field of SHEET_FIELDS[kind].all) {
    const own = [field, ...Object.values(FIELD_LABELS[field])].map(bareName);
    const isNamed = own.some((heading) => bare.includes(heading));
    for (const heading of isNamed ? own : (OTHER_HEADINGS[field] ?? []).map(bareName)) {
      fields.set(heading, field);
    }
  }
  return bare.map((heading) => fields.get(heading) ?? null);
}
