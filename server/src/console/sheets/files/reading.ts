/** Turns a CSV file, a workbook or pasted cells into numbered lines of text. */
import { objection, type Objection } from '@hitohi/core/rules/objection';
import {
  MAX_SHEET_ROWS,
  objectToUnpackedSize,
  TOO_MANY_ROWS,
} from '@hitohi/core/rules/sheetLimits';
import Encoding from 'encoding-japanese';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import readXlsxFile, { type Sheet as Worksheet } from 'read-excel-file/universal';
import { asExcelShows } from './excelCells';
import { withLineFeeds } from './lineEnds';
import { withShownValues } from './shownValues';

export interface Line {
  /** As Excel numbers it: empty rows count, and a cell of several lines is one row. */
  number: number;
  cells: string[];
}

export interface Sheet {
  name: string;
  /** Empty ones are left out. */
  lines: Line[];
}

/** What keeps a whole file from being read. */
export class Unreadable extends Error {
  constructor(
    readonly objection: Objection,
    readonly row: number | null = null,
  ) {
    super(objection.message.en);
  }
}

/** The headings are on one of a sheet's first lines. Those above them are titles. */
export const HEADING_REACH = 30;
const LAST_EXCEL_ROW = 1_048_576;
const LONGEST_EXCEL_CELL = 32_767;
const SIGNATURES = { xlsx: '504b0304', xlsOrLocked: 'd0cf11e0' };

const OLD_OR_LOCKED = objection(
  'old_workbook',
  'This is an old .xls workbook, or one with a password. Save it as .xlsx with no password, or as CSV.',
  '古い形式（.xls）か、パスワード付きのブックです。パスワードなしの .xlsx か CSV で保存し直してください。',
);
const BROKEN_WORKBOOK = objection(
  'broken_workbook',
  'This is not an Excel workbook, or it is damaged. Save it again as .xlsx or CSV.',
  'Excelのブックではないか、ファイルが壊れています。.xlsx か CSV で保存し直してください。',
);
const STRAY_QUOTE = objection(
  'stray_quote',
  'A cell in this row begins with a quotation mark (") and does not end with one.',
  'この行に、引用符（"）で始まり、引用符で終わっていないセルがあります。',
);
const RUNAWAY_CELL = objection(
  'cell_too_long',
  'A cell in this row is longer than Excel allows.',
  'この行に、Excelの上限を超える長さのセルがあります。',
);

function addLine(lines: Line[], number: number, given: string[]): void {
  const cells = given.map((cell) => cell.replaceAll('\u00a0', ' ').trim());
  if (cells.some(({ length }) => length > LONGEST_EXCEL_CELL)) {
    throw new Unreadable(RUNAWAY_CELL, number);
  }
  if (cells.some(Boolean)) lines.push({ number, cells });
  if (lines.length > MAX_SHEET_ROWS + HEADING_REACH || number > LAST_EXCEL_ROW) {
    throw new Unreadable(TOO_MANY_ROWS);
  }
}

function readText(bytes: Uint8Array): Sheet {
  const decoded = Encoding.convert(bytes, { from: 'AUTO', to: 'UNICODE', type: 'string' });
  const text = withLineFeeds(decoded).replace(/^\ufeff+/, '');
  const lines: Line[] = [];
  let [number, cursor] = [0, 0];
  Papa.parse<string[]>(text, {
    // Empty lines would count against the true separator. Excel numbers them all the same.
    skipEmptyLines: true,
    // Fast mode would split all of an overlong file before its first row could be counted.
    fastMode: false,
    step: ({ data, errors, meta }) => {
      number += 1 + text.slice(cursor, meta.cursor).search(/[^\n]/);
      cursor = meta.cursor;
      if (errors.some(({ type }) => type === 'Quotes')) throw new Unreadable(STRAY_QUOTE, number);
      addLine(lines, number, data);
    },
  });
  return { name: '', lines };
}

/** From the archive's directory alone. The reader unpacks no more than is declared there. */
function unpackedSize(bytes: Uint8Array): number {
  let total = 0;
  unzipSync(bytes, {
    filter: ({ size, originalSize }) => {
      total += Math.max(size, originalSize);
      return false;
    },
  });
  return total;
}

async function openWorkbook(bytes: Uint8Array): Promise<Worksheet[]> {
  const tooLarge = objectToUnpackedSize(unpackedSize(bytes));
  if (tooLarge) throw new Unreadable(tooLarge);
  return readXlsxFile(withShownValues(bytes));
}

async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  const worksheets = await openWorkbook(bytes).catch((error: unknown) => {
    throw error instanceof Unreadable ? error : new Unreadable(BROKEN_WORKBOOK);
  });
  return worksheets.map(({ sheet: name, data }) => {
    const lines: Line[] = [];
    data.forEach((row, index) => addLine(lines, index + 1, row.map(asExcelShows)));
    return { name, lines };
  });
}

export async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === SIGNATURES.xlsOrLocked) throw new Unreadable(OLD_OR_LOCKED);
  return signature === SIGNATURES.xlsx ? readWorkbook(bytes) : [readText(bytes)];
}
