/** Turns a row's cells into what a form would have sent, and checks it with the form's schema. */
import { check, type Checked, type FieldErrors } from '@hitohi/core/contract/check';
import type { SheetField } from '@hitohi/core/contract/console/sheetFields';
import type { Language } from '@hitohi/core/enums';
import { objection, type Objection } from '@hitohi/core/rules/objection';
import type { SaveRequest } from '../../planning';
import type { Value } from '../cells/kinds';
import { COLUMN_KINDS, type Values } from '../columns';
import { withoutApostrophe } from '../files/apostrophe';
import { withLineFeeds } from '../files/lineEnds';
import type { Match, Schemas } from './importer';

const EXCEL_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|NUM|NULL|SPILL|CALC|DIV\/0)!|#{3,})$/;

const FAILED_FORMULA = objection(
  'failed_formula',
  'This is an error that Excel shows in place of a value. Correct the cell.',
  '値の代わりにExcelのエラーが入っています。セルを修正してください。',
);

/** Undefined leaves the field out: as it is on a known record, and at its default on a new one. */
function readCell(field: SheetField, { cells, stored }: Match): Value | Objection | undefined {
  const given = cells[field];
  if (given === undefined || (given === '' && !stored)) return undefined;

  const { read, compare } = COLUMN_KINDS[field];
  const cell = withoutApostrophe(given);
  if (stored && compare) {
    const before = withLineFeeds(String(stored[field] ?? '')).trim();
    const verdict = given === before || compare(cell, before);
    if (verdict) return verdict === true ? undefined : verdict;
  }
  if (EXCEL_ERROR.test(given)) return FAILED_FORMULA;
  return cell && read(cell);
}

function checkTyped<Input>(
  schemas: Schemas<Input>,
  id: string | null,
  typed: Values,
  language: Language,
): Checked<SaveRequest<Input>> {
  if (id === null) {
    const whole = check(schemas.whole, typed, language);
    return whole.ok ? { ok: true, value: { id, edits: whole.value } } : whole;
  }
  const edits = check(schemas.edits, typed, language);
  return edits.ok ? { ok: true, value: { id, edits: edits.value } } : edits;
}

export function requestFor<Input>(
  match: Match,
  fields: readonly SheetField[],
  schemas: Schemas<Input>,
  language: Language,
): Checked<SaveRequest<Input>> {
  const typed: Values = {};
  const unread: FieldErrors = {};
  for (const field of fields) {
    const reading = readCell(field, match);
    if (typeof reading === 'object') unread[field] = reading.message[language];
    else if (reading !== undefined) typed[field] = reading;
  }

  const checked = checkTyped(schemas, match.stored?.id ?? null, typed, language);
  if (Object.keys(unread).length === 0) return checked;
  return { ok: false, fields: { ...(!checked.ok && checked.fields), ...unread } };
}
