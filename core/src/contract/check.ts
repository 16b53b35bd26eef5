import * as v from 'valibot';
import type { Language } from '../enums';
import { languageOf, type Phrase } from '../wording/phrase';

/** The first message for each field that is wrong, by the field's dotted path. */
export type FieldErrors = Record<string, string>;

export type Checked<Value> = { ok: true; value: Value } | { ok: false; fields: FieldErrors };

export const REQUIRED: Phrase = { en: 'This is required.', ja: '入力してください。' };
const NOT_VALID: Phrase = { en: 'This value is not valid.', ja: 'この値は使用できません。' };

/** A valibot message in the language of the check that is running. */
export function say(phrase: Phrase): (issue: { lang?: string | undefined }) => string {
  return (issue) => phrase[languageOf(issue.lang)];
}

/** Runs a schema. A form and the server both check with this, so they give the same messages. */
export function check<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
  language: Language,
): Checked<v.InferOutput<Schema>> {
  const result = v.safeParse(schema, input, {
    lang: language,
    abortPipeEarly: true,
    message: (issue) => (issue.input === undefined ? REQUIRED : NOT_VALID)[language],
  });
  if (result.success) return { ok: true, value: result.output };

  const fields: FieldErrors = {};
  for (const issue of result.issues) fields[v.getDotPath(issue) ?? 'body'] ??= issue.message;
  return { ok: false, fields };
}
