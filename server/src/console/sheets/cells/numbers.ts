/** Adds what only a spreadsheet makes to the numbers that a form takes. */
import { objection, type Objection } from '@hitohi/core/rules/objection';
import { withoutSpaces } from '@hitohi/core/text/typed';

const UNCLEAR_POINT = objection(
  'ambiguous_number',
  'The point could mark thousands or decimals. Write the number without it, as 1500.',
  '「.」が桁区切りか小数点か判断できません。1500 のように入力してください。',
);
const DIGITS_LOST = objection(
  'digits_lost',
  'Excel has rounded this to an exponent, and its last digits are lost. Format the column as text and enter it again.',
  'Excelで指数表記に変換され、下の桁が失われています。列の書式を「文字列」にして入力し直してください。',
);

export function objectToExponent(cell: string): Objection | null {
  return /^\d([.,]\d+)?e\+\d+$/i.test(cell) ? DIGITS_LOST : null;
}

/** `1,500円/時`, `JPY 1500`, `1500,00`, and `なし` for zero. */
export function readAmountCell(cell: string): string | Objection {
  const text = withoutSpaces(cell).replace(/^jpy|(jpy|yen|¥)?(\/(時間?|h|hr|hour))?$/gi, '');
  if (/^(なし|無し?|none|-)$/i.test(text)) return '0';
  if (/^\D?\d{1,3}(\.\d{3})+\D?$/.test(text)) return UNCLEAR_POINT;
  const hasDecimalComma = /^\D?(\d+|\d{1,3}(\.\d{3})+),00?\D?$/.test(text);
  return hasDecimalComma ? text.replace(/\.|,0+/g, '') : text.replace(/['’]/g, ',') || cell;
}

/** `60`, `60 min`, `1:00`, `1時間30分`, `1.5h`. */
export function readMinutesCell(cell: string): string | Objection {
  const text = withoutSpaces(cell).replace(/(?<=\d)m(in(ute)?s?)?$/i, '分');
  const [, hours, minutes = 0] =
    /^(\d{1,2}):([0-5]\d)(?::00)?$/.exec(text) ??
    /^(\d{1,2}(?:\.\d+)?)(?:時間|h|hrs?|hours?)(?:(\d{1,2})分?)?$/i.exec(text) ??
    [];
  return hours ? String(Number(hours) * 60 + Number(minutes)) : readAmountCell(text);
}

export function readHoursCell(cell: string): string {
  return withoutSpaces(cell).replace(/(?<=\d)(時間|h|hours?)$|^(なし|none|-)$/i, '');
}

/** Degrees have no thousands, so a comma among them is a decimal one. */
export function readDegreesCell(cell: string): string {
  return cell.replace(/^(\d+),(\d+)$/, '$1.$2');
}

/** Gives back the first zero, which Excel drops from what it takes for a number. */
export function readPhoneCell(cell: string): string | Objection {
  return (
    objectToExponent(cell) ??
    cell.replace(/^(?=[1-9]\d{8,9}$)/, '0').replace(/^(?=81\d{9,10}$)/, '+')
  );
}
