import { CallFailure } from '@hitohi/core/client/failure';
import { check, type FieldErrors } from '@hitohi/core/contract/check';
import type { Objection } from '@hitohi/core/rules/objection';
import {
  type AnyFormApi,
  type FormValidateFn,
  revalidateLogic,
  useForm,
} from '@tanstack/react-form';
import { useState } from 'react';
import * as v from 'valibot';
import { useLanguage } from '../../i18n/language';

type No = undefined;

/** The library takes a type for each moment at which it can validate. Ours use one of them. */
export type CheckedForm<Typed> = ReturnType<
  typeof useForm<Typed, No, No, No, No, No, No, No, FormValidateFn<Typed>, No, No, unknown>
>;

interface Options<Typed, Clean> {
  /** Read once, so that a live refresh never changes what is being typed. */
  initial: Typed;
  /** For a form that stays on its page: it follows `initial` until someone types in it. */
  live?: boolean;
  /** The contract's own schema. */
  schema: v.GenericSchema<unknown, Clean>;
  /** A rule of core, asked once the schema passes. Its objection shows at the field that it names. */
  object?: (clean: Clean) => Objection | null;
  /** A route takes the input as typed. What this throws shows at its fields, or in `FormFailure`. */
  submit: (typed: Typed, clean: Clean) => unknown;
}

/** A form that stays quiet until it is first submitted, and then checks at each keystroke. */
export function useCheckedForm<Typed, Clean>(options: Options<Typed, Clean>): CheckedForm<Typed> {
  const language = useLanguage();
  const [saved, setSaved] = useState(options.initial);

  const onDynamic: FormValidateFn<Typed> = ({ value }): { fields: FieldErrors } | undefined => {
    const checked = check(options.schema, value, language);
    if (!checked.ok) return { fields: checked.fields };
    const { field, message } = options.object?.(checked.value) ?? {};
    return field && message ? { fields: { [field]: message[language] } } : undefined;
  };

  return useForm({
    defaultValues: options.live ? options.initial : saved,
    validationLogic: revalidateLogic(),
    validators: { onDynamic },
    onSubmit: async ({ value, formApi }) => {
      try {
        await options.submit(value, v.parse(options.schema, value));
        setSaved(value);
        formApi.reset(value);
      } catch (error) {
        showFailure(formApi, error);
      }
    },
  });
}

/** A message for a field that is not on screen goes to the banner, so that none is lost. */
function showFailure(form: AnyFormApi, error: unknown): void {
  if (!(error instanceof Error)) throw error;
  const fields = error instanceof CallFailure ? error.fields : {};
  const names = Object.keys(fields);
  const unplaced = names.filter((name) => !form.getFieldInfo(name).instance);
  const banner =
    names.length === 0 ? error.message : unplaced.map((name) => fields[name]).join(' ');
  form.setErrorMap({ onSubmit: { form: banner || undefined, fields } });
}
