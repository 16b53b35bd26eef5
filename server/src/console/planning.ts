/** Postings and sites are saved in two steps: a plan, which is also the preview, and its writing. */
import type { FieldErrors } from '@hitohi/core/contract/check';
import type { Language } from '@hitohi/core/enums';
import type { Objection } from '@hitohi/core/rules/objection';
import { chunk, groupBy, isEqual, mapValues, pickBy } from 'es-toolkit';
import { errorCodeOf } from '../db/errors';
import { Refusal } from '../refusal';
import { ROWS_PER_STATEMENT } from './batches';
import type { ConsoleUnit } from './unit';

/** A new record, or edits to a stored one. */
export type SaveRequest<Input> = { id: null; edits: Input } | { id: string; edits: Partial<Input> };

export interface Planned<Fields> {
  id: string;
  outcome: 'added' | 'changed' | 'unchanged';
  before: Fields | null;
  after: Fields;
  /** Each names its field. A plan with any cannot be written. */
  objections: Objection[];
}

export function outcomeOf<Fields>(
  before: Fields | null,
  after: Fields,
): Planned<Fields>['outcome'] {
  if (before === null) return 'added';
  return isEqual(before, after) ? 'unchanged' : 'changed';
}

export function changedValues<Fields extends Record<string, unknown>>({
  id,
  before,
  after,
}: Planned<Fields>): { id: string; values: Partial<Fields> } {
  return { id, values: pickBy(after, (value, name) => value !== before?.[name]) };
}

export function byField(objections: Objection[], language: Language): FieldErrors {
  return mapValues(
    groupBy(objections, ({ field = 'body' }) => field),
    (atField) => atField.map(({ message }) => message[language]).join(' '),
  );
}

/** A 409 that puts every objection beside its field. */
export function refuseAll(objections: Objection[], language: Language): void {
  const [first] = objections;
  if (!first) return;
  throw new Refusal(409, first, { fields: byField(objections, language) });
}

/** Takes a plan that was made in the same transaction, or a part of one. */
export async function writePlan<Plan extends Planned<unknown>>(
  unit: ConsoleUnit,
  plan: Plan[],
  taken: Objection,
  writeBatch: (unit: ConsoleUnit, batch: Plan[]) => Promise<void>,
): Promise<void> {
  refuseAll(
    plan.flatMap(({ objections }) => objections),
    unit.language,
  );
  const due = plan.filter(({ outcome }) => outcome !== 'unchanged');
  for (const batch of chunk(due, ROWS_PER_STATEMENT)) {
    await writeBatch(unit, batch).catch((error: unknown) => {
      // A unique key decides when another coordinator takes a name or code after the plan was made.
      throw errorCodeOf(error) === 'ER_DUP_ENTRY' ? new Refusal(409, taken) : error;
    });
  }
}
