import { pickBy } from 'es-toolkit';
import * as v from 'valibot';

/** Only what changed is checked and sent, so a value that another tool wrote blocks no edit. */
export function changedFrom<Typed extends Record<string, unknown>>(
  initial: Typed,
  typed: Typed,
): Partial<Typed> {
  return pickBy(typed, (value, name) => value !== initial[name]);
}

/** A schema for the whole form that checks only the part which is sent. */
export function checkingOnly<Typed, Clean>(
  sentOf: (typed: Typed) => unknown,
  schema: v.GenericSchema<unknown, Clean>,
): v.GenericSchema<unknown, Clean> {
  return v.pipe(v.any(), v.transform(sentOf), schema);
}
