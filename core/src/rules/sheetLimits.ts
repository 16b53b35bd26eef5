import { formatCount } from '../wording/format';
import { objection, type Objection } from './objection';

export const MAX_FILE_MEGABYTES = 20;
export const MAX_SHEET_ROWS = 50_000;
const MAX_UNPACKED_MEGABYTES = 100;
const MEGABYTE = 1024 * 1024;

const FILE_TOO_LARGE = objection(
  'too_large',
  `The file is larger than ${MAX_FILE_MEGABYTES} MB. Split it into smaller files.`,
  `ファイルが${MAX_FILE_MEGABYTES}MBを超えています。複数のファイルに分けてください。`,
);
const WORKBOOK_TOO_LARGE = objection(
  'too_large',
  `The workbook unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB. Copy the rows to a new workbook, or save them as CSV.`,
  `ブックの展開後のサイズが${MAX_UNPACKED_MEGABYTES}MBを超えています。必要な行を新しいブックにコピーするか、CSVで保存してください。`,
);
export const TOO_MANY_ROWS = objection(
  'too_large',
  `The file has more than ${formatCount(MAX_SHEET_ROWS)} rows. Split it into smaller files.`,
  `${formatCount(MAX_SHEET_ROWS)}行を超えています。複数のファイルに分けてください。`,
);

export function objectToFileSize(bytes: number): Objection | null {
  return bytes > MAX_FILE_MEGABYTES * MEGABYTE ? FILE_TOO_LARGE : null;
}

export function objectToUnpackedSize(bytes: number): Objection | null {
  return bytes > MAX_UNPACKED_MEGABYTES * MEGABYTE ? WORKBOOK_TOO_LARGE : null;
}
