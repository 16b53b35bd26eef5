/** A key that Excel has rewritten would add a duplicate, or overwrite another record. */
import { objection, type Objection } from '@hitohi/core/rules/objection';
import { groupBy, memoize } from 'es-toolkit';
import { lettersLost } from '../cells/kinds';
import { objectToExponent } from '../cells/numbers';
import { hasApostrophe, withoutApostrophe } from '../files/apostrophe';
import { isFragile, isSavedFormOf } from '../files/shiftJis';

const NUMERIC = /^\d+(\.\d+)?$/;
const EXCEL_DATE =
  /^(\d+月\d+日|\d{4}年\d+月|\d{4}\/\d+\/\d+|\d\d?-[JFMASOND][a-z]{2}|[JFMASOND][a-z]{2}-\d\d)$/;

const BECAME_A_DATE = objection(
  'became_a_date',
  "Excel seems to have turned this code into a date. Format the column as text and enter it again. If it is right, put an apostrophe (') before it.",
  "Excelでコードが日付に変換されたようです。列の書式を「文字列」にして入力し直してください。このままでよい場合は、先頭に「'」を付けてください。",
);

function zerosLost(original: string, code: string): Objection {
  const [en, ja] = original.startsWith('0') ? ['leading', '先頭'] : ['last', '末尾'];
  return objection(
    'zeros_lost',
    `Excel seems to have dropped the ${en} zeros of ${original}. Format the column as text and enter it again. If ${code} is really meant, write '${code}.`,
    `Excelで「${original}」の${ja}の0が消えたようです。列の書式を「文字列」にして入力し直してください。別の番号であれば「'${code}」と入力してください。`,
  );
}

/** A posting code or registration number, as it would be stored. */
export function codeIn(cell = ''): string {
  return withoutApostrophe(cell).normalize('NFKC');
}

function isNumeric(code: string): boolean {
  return NUMERIC.test(code);
}

/** Gives the function that says why a cell's code cannot be trusted. An apostrophe vouches for it. */
export function distrustCodes(
  known: string[],
  inFile: string[],
): (cell?: string) => Objection | null {
  const listed = new Set(inFile);
  // A code that the file also holds in full has not been damaged.
  const unlisted = known.filter((code) => !listed.has(code));
  const byNumber = groupBy(unlisted.filter(isNumeric), (code) => String(Number(code)));
  const originalOf = findOriginals(unlisted);

  return (cell = '') => {
    if (hasApostrophe(cell)) return null;
    if (EXCEL_DATE.test(cell)) return BECAME_A_DATE;
    const padded = isNumeric(cell) && byNumber[cell]?.[0];
    if (padded) return zerosLost(padded, cell);
    const original = originalOf(cell);
    return original ? lettersLost(original) : objectToExponent(cell);
  };
}

/** Gives the function that finds the name which saving as Shift_JIS turned into a cell's text. */
export function findOriginals(names: string[]): (cell: string) => string | undefined {
  const fragile = names.filter(isFragile);
  return memoize((cell: string) => fragile.find((name) => isSavedFormOf(name, cell)));
}
