/** Finds the table in a file: its sheet, its headings and the rows under them. */
import { SHEET_FIELDS, type SheetField } from '@hitohi/core/contract/console/sheetFields';
import type { SheetKind } from '@hitohi/core/contract/console/sheets';
import { objection, type Objection } from '@hitohi/core/rules/objection';
import { MAX_SHEET_ROWS, TOO_MANY_ROWS } from '@hitohi/core/rules/sheetLimits';
import { FIELD_LABELS } from '@hitohi/core/wording/fields';
import { compact, maxBy } from 'es-toolkit';
import { fieldsNamedBy } from '../columns';
import { HEADING_REACH, type Line, type Sheet, Unreadable } from '../files/reading';

/** A field is absent when the file has no column for it, and empty when its cell is. */
export type Cells = Partial<Record<SheetField, string>>;

export interface SheetRow {
  number: number;
  cells: Cells;
  /** It has more cells than there are headings, so they may be under the wrong ones. */
  overflows: boolean;
}

export interface ImportTable {
  headingRow: number;
  headings: Cells;
  rows: SheetRow[];
  ignoredColumns: string[];
  /** Other worksheets that have such headings too. */
  ignoredSheets: string[];
}

interface Candidate {
  sheet: Sheet;
  heading: Line;
  fields: (SheetField | null)[];
  known: number;
}

const EMPTY = objection('empty_file', 'The file is empty.', 'ファイルにデータがありません。');

function noHeadings(kind: SheetKind): Objection {
  const labels = SHEET_FIELDS[kind].needed.slice(0, 3).map((field) => FIELD_LABELS[field]);
  return objection(
    'no_headings',
    `No row has headings such as ${labels.map(({ en }) => `“${en}”`).join(', ')}, each in a column of its own. Check that this is a CSV or .xlsx file of ${kind}, and remove any title lines above the headings.`,
    `${labels.map(({ ja }) => `「${ja}」`).join('')}などの見出しが並んだ行が見つかりません。ファイルの形式（CSV・xlsx）と内容を確認し、見出しの上にタイトル行があれば削除してください。`,
  );
}

function repeatedColumn(first: string, second: string): Objection {
  return objection(
    'repeated_column',
    `Columns ${first} and ${second} are headed as the same field. Remove or rename one.`,
    `${first}列と${second}列の見出しが同じ項目を指しています。どちらかを削除するか、見出しを変更してください。`,
  );
}

function columnLetters(index: number): string {
  const last = String.fromCharCode(65 + (index % 26));
  return index < 26 ? last : columnLetters(Math.floor(index / 26) - 1) + last;
}

function findHeadings(sheet: Sheet, kind: SheetKind): Candidate | undefined {
  const candidates = sheet.lines.slice(0, HEADING_REACH).map((heading) => {
    const fields = fieldsNamedBy(heading.cells, kind);
    return { sheet, heading, fields, known: new Set(compact(fields)).size };
  });
  return maxBy(
    candidates.filter(({ known }) => known > 1),
    ({ known }) => known,
  );
}

function refuseRepeatedColumns({ heading, fields }: Candidate): void {
  const name = (at: number): string => `${columnLetters(at)} (${heading.cells[at]})`;
  fields.forEach((field, at) => {
    const first = fields.indexOf(field);
    if (field && first < at)
      throw new Unreadable(repeatedColumn(name(first), name(at)), heading.number);
  });
}

function tableUnder({ sheet, heading, fields }: Candidate): Omit<ImportTable, 'ignoredSheets'> {
  const byField = ({ cells }: Line): Cells => {
    const named: Cells = {};
    fields.forEach((field, at) => {
      if (field && at < cells.length) named[field] = cells[at];
    });
    return named;
  };
  // Sheets that were printed or joined repeat their headings.
  const lines = sheet.lines.filter(
    ({ number, cells }) =>
      number > heading.number && cells.some((cell, at) => cell !== heading.cells[at]),
  );
  if (lines.length > MAX_SHEET_ROWS) throw new Unreadable(TOO_MANY_ROWS);

  return {
    headingRow: heading.number,
    headings: byField(heading),
    rows: lines.map((line) => ({
      number: line.number,
      cells: byField(line),
      overflows: line.cells.slice(fields.length).some(Boolean),
    })),
    ignoredColumns: heading.cells.flatMap((name, at) => {
      if (fields[at]) return [];
      return name || (lines.some(({ cells }) => cells[at]) ? `(${columnLetters(at)})` : []);
    }),
  };
}

export function findTable(sheets: Sheet[], kind: SheetKind): ImportTable {
  if (sheets.every(({ lines }) => lines.length === 0)) throw new Unreadable(EMPTY);
  const candidates = compact(sheets.map((sheet) => findHeadings(sheet, kind)));
  // A sheet of postings has every column of a site too, among many that a site has not.
  const best = maxBy(candidates, ({ heading, known }) => 2 * known - compact(heading.cells).length);
  if (!best) throw new Unreadable(noHeadings(kind));

  refuseRepeatedColumns(best);
  const others = candidates.filter((candidate) => candidate !== best);
  return { ...tableUnder(best), ignoredSheets: others.map(({ sheet }) => sheet.name) };
}
