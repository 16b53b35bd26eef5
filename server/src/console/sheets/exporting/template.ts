import { SHEET_FIELDS, type SheetField } from '@hitohi/core/contract/console/sheetFields';
import type { SheetKind } from '@hitohi/core/contract/console/sheets';
import type { Language } from '@hitohi/core/enums';
import { FIELD_LABELS, LANGUAGE_LABELS } from '@hitohi/core/wording/fields';
import { CATEGORY_LABELS } from '@hitohi/core/wording/labels';
import { inEachLanguage, type Phrase } from '@hitohi/core/wording/phrase';
import type { Contents, Table } from '../files/writing';
import { TABLE_NAMES, tableOf } from './tables';

/** These are formatted as text in advance, so that Excel keeps the zeros typed into them. */
const PREPARED_ROWS = 500;
const LEADING_ZEROS: SheetField[] = ['registrationNumber', 'phone', 'code', 'sitePhone'];

const GUIDE_HEADINGS = { en: ['Column', 'Needed', 'Example'], ja: ['列', '必須', '記入例'] };
const ALWAYS: Phrase = { en: 'Yes', ja: '必須' };
const ONE_CONTACT: Phrase = { en: 'E-mail or mobile', ja: 'メールか携帯電話のどちらか' };
const UNLESS_KNOWN: Phrase = { en: 'Unless the site is known', ja: '未登録の勤務地のみ' };
const SOMETIMES: Partial<Record<SheetField, Phrase>> = {
  email: ONE_CONTACT,
  phone: ONE_CONTACT,
  lat: UNLESS_KNOWN,
  lng: UNLESS_KNOWN,
};

const anyOf = (labels: Record<string, Phrase>): Phrase =>
  inEachLanguage((language) =>
    Object.values(labels)
      .map((label) => label[language])
      .join(' / '),
  );

const EXAMPLES: Record<SheetField, string | Phrase> = {
  registrationNumber: '000101',
  displayName: { en: 'Mori Aoi', ja: '森 葵' },
  email: 'aoi@example.com',
  phone: '090-1234-5678',
  language: anyOf(LANGUAGE_LABELS),
  weeklyPayEligible: { en: 'Yes / No', ja: '○ / ×' },
  birthDate: '2001-04-15',
  hoursCap: '28',
  siteName: { en: 'Harbour Arena', ja: 'ハーバーアリーナ' },
  address: { en: '1-2-3 Ariake, Koto, Tokyo', ja: '東京都江東区有明1-2-3' },
  lat: '35.6434',
  lng: '139.7942',
  siteContact: { en: 'Ms Tanaka', ja: '田中' },
  sitePhone: '03-1234-5678',
  meetingPoint: { en: 'Staff entrance', ja: '通用口' },
  code: 'A-0101',
  title: { en: 'Concert usher', ja: 'コンサートの会場案内' },
  category: anyOf(CATEGORY_LABELS),
  workDate: '2030-03-04',
  startTime: '09:00',
  endTime: { en: '17:00, or 30:00 for 06:00 next day', ja: '17:00（翌6:00 は 30:00 でも可）' },
  breakMinutes: '60',
  meetingTime: '08:30',
  hourlyWage: '1500',
  travelAllowance: '500',
  dressCode: { en: 'Dark suit', ja: '黒のスーツ' },
  bring: { en: 'Photo ID', ja: '身分証' },
  description: { en: 'Show guests to their seats.', ja: 'お客様を座席までご案内します。' },
  preWorkDetails: { en: 'Sign in at gate 3.', ja: '3番ゲートで受付をしてください。' },
  slotsTotal: '6',
  applyDeadline: '2030-03-03 18:00',
};

function guideTo(kind: SheetKind, language: Language): Table {
  const { all, needed } = SHEET_FIELDS[kind];
  const rows = all.map((field) => {
    const example = EXAMPLES[field];
    return [
      FIELD_LABELS[field][language],
      (needed.includes(field) ? ALWAYS : SOMETIMES[field])?.[language] ?? null,
      typeof example === 'string' ? example : example[language],
    ];
  });
  return { name: TABLE_NAMES.guide[language], headings: GUIDE_HEADINGS[language], rows };
}

/** The examples are on a sheet of their own, where they cannot be imported by mistake. */
export function templateFor(kind: SheetKind, language: Language): Contents {
  const { all } = SHEET_FIELDS[kind];
  const table = tableOf(kind, all, [], language);
  const prepared = all.map((field) => (LEADING_ZEROS.includes(field) ? '' : null));
  return {
    name: `${table.name}_${TABLE_NAMES.template[language]}`,
    table,
    worksheets: [
      { ...table, rows: Array.from({ length: PREPARED_ROWS }, () => prepared) },
      guideTo(kind, language),
    ],
    readBy: 'excel',
  };
}
