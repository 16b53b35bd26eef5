/** How each kind of value is read from a cell and written to one. The contract then checks it. */
import type { FieldChange } from '@hitohi/core/contract/console/audit';
import type { Language } from '@hitohi/core/enums';
import { objection, type Objection } from '@hitohi/core/rules/objection';
import { formatMobile } from '@hitohi/core/text/contact';
import { fold } from '@hitohi/core/text/fold';
import { isRealDate } from '@hitohi/core/time/dates';
import { japanDate, japanTime } from '@hitohi/core/time/japan';
import { LANGUAGE_LABELS } from '@hitohi/core/wording/fields';
import { CATEGORY_LABELS } from '@hitohi/core/wording/labels';
import type { Phrase } from '@hitohi/core/wording/phrase';
import { isSavedFormOf, lostFrom } from '../files/shiftJis';
import type { Cell } from '../files/writing';
import { readDateCell, readMomentCell, readTimeCell } from './dates';
import {
  readAmountCell,
  readDegreesCell,
  readHoursCell,
  readMinutesCell,
  readPhoneCell,
} from './numbers';

export type Value = NonNullable<FieldChange['to']>;

export interface CellKind {
  read: (cell: string) => Value | Objection;
  write?: (value: Value, language: Language) => Cell;
  /** True if the cell is the stored value after a trip through Excel, or why it cannot replace it. */
  compare?: (cell: string, stored: string) => boolean | Objection;
}

/** Half a metre. Excel keeps about ten digits of a number in a CSV file. */
const ROUNDING_DEGREES = 0.000005;

/** The form in which headings and choices are compared: no case, width, spacing or punctuation. */
export function bareName(name: string): string {
  return fold(name).replace(/[\s\p{Cf}\p{Variation_Selector}_.:/・*※()[\]【】-]/gu, '');
}

export function lettersLost(original: string): Objection {
  const start = Array.from(original).slice(0, 40).join('');
  return objection(
    'letters_lost',
    `Excel has put ? for characters of “${start}” that Shift_JIS lacks. Enter them again, and save as .xlsx or CSV UTF-8.`,
    `「${start}」のうち、Shift_JISにない文字がExcelで「?」に置き換わっています。入力し直して、.xlsx か CSV UTF-8 で保存してください。`,
  );
}

function compareText(cell: string, stored: string): boolean | Objection {
  if (isSavedFormOf(stored, cell)) return true;
  return lostFrom(stored, cell) ? lettersLost(stored) : false;
}

/** A lone dash is a spelling too. */
const spellingOf = (cell: string): string => bareName(cell) || fold(cell);

const isSame = (cell: string, stored: string): boolean => cell === stored;

/** Takes each value by its own name, by its label in either language, or by another spelling. */
function choice(
  labels: Record<string, Phrase>,
  spellings: Record<string, string[]>,
): Required<Pick<CellKind, 'read' | 'write'>> {
  const values = new Map(
    Object.entries(labels).flatMap(([value, { en, ja }]) =>
      [value, en, ja, ...(spellings[value] ?? [])].map(
        (name) => [spellingOf(name), value] as const,
      ),
    ),
  );
  const named = Object.values(labels);
  const unknown = objection(
    'unknown_choice',
    `Write one of these: ${named.map(({ en }) => en).join(', ')}.`,
    `${named.map(({ ja }) => `「${ja}」`).join('')}のいずれかを入力してください。`,
  );
  return {
    read: (cell) => values.get(spellingOf(cell)) ?? unknown,
    write: (value, language) => labels[String(value)]?.[language] ?? String(value),
  };
}

const trueOrFalse = choice(
  { true: { en: 'Yes', ja: '○' }, false: { en: 'No', ja: '×' } },
  {
    true: ['1', 'y', 't', '〇', '◯', '⭕', '✓', '✔', 'はい', '可', 'あり', '有', '有り', '対象'],
    false: ['0', 'n', 'f', '✕', '✖', '❌', '-', 'いいえ', '不可', 'なし', '無', '無し', '対象外'],
  },
);

export const CELL_KINDS = {
  text: { read: String, compare: compareText },
  /** Text by which someone or something is known, so that lost letters are never passed over. */
  name: {
    read: String,
    compare: (cell, stored) =>
      /\p{Letter}/u.test(lostFrom(stored, cell)) ? lettersLost(stored) : compareText(cell, stored),
  },
  phone: { read: readPhoneCell, compare: isSame },
  mobile: { read: readPhoneCell, compare: isSame, write: (value) => formatMobile(String(value)) },
  amount: { read: readAmountCell, compare: isSame },
  minutes: { read: readMinutesCell, compare: isSame },
  hours: { read: readHoursCell, compare: isSame },
  degrees: {
    read: readDegreesCell,
    compare: (cell, stored) =>
      Math.abs(Number(readDegreesCell(cell)) - Number(stored)) < ROUNDING_DEGREES,
  },
  time: { read: readTimeCell },
  date: {
    read: readDateCell,
    write: (value) => (isRealDate(String(value)) ? new Date(String(value)) : String(value)),
  },
  moment: {
    read: readMomentCell,
    write: (value) => {
      const instant = String(value);
      return Number.isNaN(Date.parse(instant))
        ? instant
        : `${japanDate(instant)} ${japanTime(instant)}`;
    },
  },
  category: choice(CATEGORY_LABELS, {
    event_staff: ['Event', 'イベント'],
    promo_distribution: ['Promotional item distribution', 'サンプリング', '配布'],
    demonstrator: ['Product demonstration', '試食販売', '実演販売', 'デモンストレーター'],
    office_work: ['Office', '事務'],
  }),
  language: choice(LANGUAGE_LABELS, { ja: ['jp'] }),
  yesOrNo: {
    ...trueOrFalse,
    read: (cell) => {
      const answer = trueOrFalse.read(cell);
      return typeof answer === 'string' ? answer === 'true' : answer;
    },
  },
} satisfies Record<string, CellKind>;

export function writeCell({ write }: CellKind, value: Value | null, language: Language): Cell {
  if (value === null) return null;
  if (write) return write(value, language);
  return typeof value === 'number' ? value : String(value);
}
