import { CallFailure } from '@hitohi/core/client/failure';
import { check, type FieldErrors } from '@hitohi/core/contract/check';
import type { Objection } from '@hitohi/core/rules/objection';
import {
  type AnyFormApi,
  createFormHook,
  type FormValidateFn,
  revalidateLogic,
} from '@tanstack/react-form';
import type * as v from 'valibot';
import { currentLanguage } from '../../i18n/language';
import { fieldContext, formContext } from './binding';
import { BoundCheckbox, BoundFailure, BoundSubmit, BoundText } from './parts';

const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { Text: BoundText, Checkbox: BoundCheckbox },
  formComponents: { Submit: BoundSubmit, Failure: BoundFailure },
});

type No = undefined;

/** The library takes a type for each moment at which it can validate. Ours use one of them. */
export type CheckedForm<Typed> = ReturnType<
  typeof useAppForm<Typed, No, No, No, No, No, No, No, FormValidateFn<Typed>, No, No, unknown>
>;

interface Options<Typed, Clean> {
  initial: Typed;
  /** The contract's own schema, so that the form and the server say the same. */
  schema: v.GenericSchema<unknown, Clean>;
  /** A rule of core, asked once the schema passes. Its objection shows at the field that it names. */
  object?: (clean: Clean) => Objection | null;
  /** What it throws shows at the fields that the server names, or else in `form.Failure`. */
  submit: (clean: Clean) => Promise<unknown> | void;
}

function showFailure(form: AnyFormApi, error: unknown): void {
  const fields = error instanceof CallFailure ? error.fields : {};
  const shownAtField = Object.keys(fields).some((name) => form.getFieldMeta(name) !== undefined);
  // The error is boxed, because the library takes apart any object that has `fields`.
  form.setErrorMap({ onSubmit: { form: shownAtField ? undefined : { error }, fields } });
}

/** A form that stays quiet until it is first submitted, and then checks as the worker types. */
export function useCheckedForm<Typed, Clean>({
  initial,
  schema,
  object,
  submit,
}: Options<Typed, Clean>): CheckedForm<Typed> {
  const onDynamic: FormValidateFn<Typed> = ({ value }): { fields: FieldErrors } | undefined => {
    const checked = check(schema, value, currentLanguage());
    if (!checked.ok) return { fields: checked.fields };
    const objection = object?.(checked.value);
    if (objection?.field === undefined) return undefined;
    return { fields: { [objection.field]: objection.message[currentLanguage()] } };
  };

  return useAppForm({
    defaultValues: initial,
    validationLogic: revalidateLogic(),
    validators: { onDynamic },
    onSubmit: async ({ value, formApi }) => {
      const checked = check(schema, value, currentLanguage());
      if (!checked.ok) return;
      try {
        const objection = object?.(checked.value);
        if (objection) {
          const message = objection.message[currentLanguage()];
          throw new CallFailure(409, { code: objection.code, message });
        }
        await submit(checked.value);
      } catch (error) {
        showFailure(formApi, error);
      }
    },
  });
}
