import type { SheetFormat } from '@hitohi/core/contract/console/sheets';
import { clamp } from 'es-toolkit';
import Papa from 'papaparse';
import writeXlsxFile, { type Cell as ExcelCell } from 'write-excel-file/node';
import { ALTERED_BY_EXCEL, hasApostrophe, RUN_BY_EXCEL } from './apostrophe';

/** A `Date` is a day, at midnight in UTC. */
export type Cell = string | number | Date | null;

export interface Table {
  name: string;
  headings: string[];
  rows: Cell[][];
}

export interface Contents {
  /** Without its extension. */
  name: string;
  table: Table;
  /** What a workbook holds instead, since it has room for several tables. */
  worksheets?: Table[];
  /** A payroll system or a bank needs `000123` as it is. What returns through Excel needs `'000123`. */
  readBy: 'excel' | 'program';
}

export interface SheetFile {
  name: string;
  type: string;
  bytes: Uint8Array;
}

/** Without it, Japanese Excel reads UTF-8 as Shift_JIS. */
const BYTE_ORDER_MARK = '\ufeff';
const ROWS_MEASURED = 100;

function toCsv({ table, readBy }: Contents): Uint8Array {
  const rows = table.rows.map((row) =>
    row.map((cell) => (cell instanceof Date ? cell.toISOString().slice(0, 10) : cell)),
  );
  const escapeFormulae = readBy === 'excel' ? ALTERED_BY_EXCEL : RUN_BY_EXCEL;
  const text = Papa.unparse([table.headings, ...rows], { escapeFormulae });
  return Buffer.from(`${BYTE_ORDER_MARK}${text}\r\n`);
}

function toExcelCell(cell: Cell): ExcelCell {
  if (cell instanceof Date) return { value: cell, type: Date, format: 'yyyy-mm-dd' };
  if (typeof cell !== 'string') return cell;
  // The text format keeps leading zeros, and `=`, as they are when the cell is edited too.
  return { value: hasApostrophe(cell) ? `'${cell}` : cell, type: String, format: '@' };
}

/** In Excel's unit, of which a Japanese character takes two. */
function widthOf(cells: (Cell | undefined)[]): number {
  const widths = cells.map((cell) =>
    cell instanceof Date ? 10 : String(cell ?? '').replace(/[^ -~]/g, '..').length,
  );
  return clamp(Math.max(...widths) + 3, 10, 48);
}

function toWorkbook({ table, worksheets = [table] }: Contents): Promise<Uint8Array> {
  const sheets = worksheets.map(({ name, headings, rows }) => ({
    sheet: name,
    stickyRowsCount: 1,
    columns: headings.map((heading, at) => ({
      width: widthOf([heading, ...rows.slice(0, ROWS_MEASURED).map((row) => row[at])]),
    })),
    data: [
      headings.map((value): ExcelCell => ({
        value,
        fontWeight: 'bold',
        bottomBorderStyle: 'thin',
      })),
      ...rows.map((row) => row.map(toExcelCell)),
    ],
  }));
  return writeXlsxFile(sheets).toBuffer();
}

const FORMATS = {
  csv: { write: toCsv, type: 'text/csv; charset=utf-8' },
  xlsx: {
    write: toWorkbook,
    type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
};

export async function writeSheetFile(contents: Contents, format: SheetFormat): Promise<SheetFile> {
  const { write, type } = FORMATS[format];
  return { name: `${contents.name}.${format}`, type, bytes: await write(contents) };
}
