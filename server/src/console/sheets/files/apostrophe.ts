/**
 * Excel runs or rewrites some text as it opens a CSV file. An apostrophe in front stops that, stays
 * there when the file is saved, and is taken off again by an import.
 */
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}';
const FIGURES = '[\\d０-９\\s.,:/%()$¥￥\\\\．，：／％（）－年月日時分秒+-]';
const WORD_AMONG_FIGURES = `(?:${MONTH}|[ap]m?|[ehrst]|令和|平成|昭和)`;

const STARTS_A_FORMULA = '[=+\\-@＝＋－＠\\t\\r]';
const PHONE_NUMBER = '0\\d{1,4}-\\d{3,4}-\\d{4}$';
const NUMBER_DATE_OR_TIME = `(?!${PHONE_NUMBER})(?=.*[\\d０-９])${FIGURES}*(?:${WORD_AMONG_FIGURES}${FIGURES}*)?$`;
const CONSTANT = '(?:true|false|#[\\w#/!?]+)$';

// Text that already has apostrophes in front gets one more, so that taking one off is always right.
export const RUN_BY_EXCEL = new RegExp(`^'*\\s*${STARTS_A_FORMULA}`);
export const ALTERED_BY_EXCEL = new RegExp(
  `${RUN_BY_EXCEL.source}|^'*(?!')(?:${NUMBER_DATE_OR_TIME}|${CONSTANT})`,
  'i',
);

export function hasApostrophe(cell: string): boolean {
  return cell.startsWith("'") && ALTERED_BY_EXCEL.test(cell);
}

export function withoutApostrophe(cell: string): string {
  return hasApostrophe(cell) ? cell.slice(1).trim() : cell;
}
