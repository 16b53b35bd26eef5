/** A model of what Japanese Excel is known to do to a CSV file. Excel itself does not run in tests. */
import Encoding from 'encoding-japanese';
import Papa from 'papaparse';

const REWRITES: [RegExp, (...parts: string[]) => string][] = [
  [/^\+?\d{12,}$|^\d+e\d$/i, (cell) => Number(cell).toExponential(5).toUpperCase()],
  [/^[+-]?\d+(\.\d+)?$/, (cell) => String(Number(Number(cell).toPrecision(10)))],
  [/^[=+\-@].+/s, () => '#NAME?'],
  [/^(true|false)$/i, (cell) => cell.toUpperCase()],
  [/^(\d{4})-0?(\d\d?)-0?(\d\d?)$/, (_, year, month, day) => `${year}/${month}/${day}`],
  [
    /^(\d{4})-0?(\d\d?)-0?(\d\d?) 0?(\d\d?:\d\d)$/,
    (_, year, month, day, time) => `${year}/${month}/${day} ${time}`,
  ],
  [/^(\d)-(\d)-(\d)$/, (_, year, month, day) => `200${year}/${month}/${day}`],
  [/^(\d\d?)[-/](\d\d?)$/, (_, month, day) => `${month}月${day}日`],
  [/^0(\d:\d\d)$/, (_, time) => time],
];

function asOpened(cell: string): string {
  const rewrite = REWRITES.find(([pattern]) => pattern.test(cell));
  return rewrite ? cell.replace(...rewrite) : cell;
}

export function inShiftJis(text: string): Buffer {
  return Buffer.from(Encoding.convert(Encoding.stringToCode(text), 'SJIS', 'UNICODE'));
}

export function cellsOf(csv: Uint8Array): string[][] {
  return Papa.parse<string[]>(new TextDecoder().decode(csv), {
    delimiter: ',',
    skipEmptyLines: true,
  }).data;
}

export function savedByExcel(csv: Uint8Array): Buffer {
  return inShiftJis(Papa.unparse(cellsOf(csv).map((row) => row.map(asOpened))));
}
