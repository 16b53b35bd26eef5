import { type AnyFormApi, createFormHookContexts } from '@tanstack/react-form';

export const { fieldContext, formContext, useFieldContext, useFormContext } =
  createFormHookContexts();

/** Submits afresh. An earlier verdict would block the form, though time may have overturned it. */
export function sendForm(form: AnyFormApi): void {
  if (form.state.isSubmitting) return;
  form.setErrorMap({ onDynamic: { fields: {} }, onSubmit: { fields: {} } });
  void form.handleSubmit();
}
