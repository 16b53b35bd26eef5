import { REQUIRED } from '@hitohi/core/contract/check';
import { SHEET_FIELDS, type SheetField } from '@hitohi/core/contract/console/sheetFields';
import type { ImportError, SheetKind } from '@hitohi/core/contract/console/sheets';
import type { Language } from '@hitohi/core/enums';
import { FIELD_LABELS } from '@hitohi/core/wording/fields';
import type { Phrase } from '@hitohi/core/wording/phrase';
import type { Review } from './review';
import type { ImportTable } from './table';

const QUOTED_CHARACTERS = 40;

function missingColumn(row: number): Phrase {
  return {
    en: `This column is missing, and row ${row} cannot do without it.`,
    ja: `この列がありません。${row}行目の取り込みに必要です。`,
  };
}

function startOf(cell = ''): string {
  const characters = Array.from(cell.slice(0, 4 * QUOTED_CHARACTERS));
  const start = characters.slice(0, QUOTED_CHARACTERS).join('');
  return start === cell ? cell : `${start}…`;
}

/** Places each error by its row and heading. A missing column is named once, not for every row. */
export function listErrors(
  faulty: Review<unknown>['faulty'],
  { headingRow, headings }: ImportTable,
  kind: SheetKind,
  language: Language,
): ImportError[] {
  const missing = new Map<SheetField, ImportError>();
  const inCells = faulty.flatMap(({ row: { number, cells }, errors }) =>
    Object.entries(errors).flatMap(([name, message]): ImportError[] => {
      const field = SHEET_FIELDS[kind].all.find((known) => known === name);
      if (!field) return [{ row: number, column: null, cell: '', message }];
      const column = headings[field] ?? FIELD_LABELS[field][language];
      if (field in headings || message !== REQUIRED[language]) {
        return [{ row: number, column, cell: startOf(cells[field]), message }];
      }
      if (!missing.has(field)) {
        missing.set(field, {
          row: headingRow,
          column,
          cell: '',
          message: missingColumn(number)[language],
        });
      }
      return [];
    }),
  );
  return [...missing.values(), ...inCells];
}
