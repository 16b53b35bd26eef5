import { type AnyFieldApi, useStore } from '@tanstack/react-form';
import { type ReactElement, type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import type { TextInput } from 'react-native';
import { Button, type ButtonProps } from '../Button';
import { Checkbox } from '../Checkbox';
import { FailureBanner } from '../States';
import { TextField, type TextFieldProps } from '../TextField';
import { sendForm, useFieldContext, useFormContext } from './binding';

function errorOf(field: AnyFieldApi): string | undefined {
  const errors: unknown[] = field.state.meta.errors;
  return errors.find((error) => typeof error === 'string');
}

/** The first field that a submit finds wrong takes the focus, which scrolls it into view. */
function useFocusOnRefusal({ form, name }: AnyFieldApi): RefObject<TextInput | null> {
  const input = useRef<TextInput>(null);
  const verdicts = useStore(
    form.store,
    (state) => state.submissionAttempts - Number(state.isSubmitting),
  );
  const focusIfFirst = useEffectEvent(() => {
    const [first] =
      Object.entries(form.state.fieldMeta).find(([, meta]) => meta?.isValid === false) ?? [];
    if (first === name) input.current?.focus();
  });
  useEffect(() => focusIfFirst(), [verdicts]);
  return input;
}

/** Blur is not reported: it would clear a failure just as the worker reaches for its Retry. */
export function BoundText(props: Omit<TextFieldProps, 'value' | 'error'>): ReactElement {
  const field = useFieldContext<string>();
  return (
    <TextField
      ref={useFocusOnRefusal(field)}
      value={field.state.value}
      error={errorOf(field)}
      onChangeText={field.handleChange}
      {...props}
    />
  );
}

export function BoundCheckbox({ label }: { label: string }): ReactElement {
  const field = useFieldContext<boolean>();
  return (
    <Checkbox
      label={label}
      checked={field.state.value}
      error={errorOf(field)}
      onChange={field.handleChange}
    />
  );
}

export function BoundSubmit(props: Omit<ButtonProps, 'onPress' | 'busy'>): ReactElement {
  const form = useFormContext();
  const busy = useStore(form.store, (state) => state.isSubmitting);
  return <Button busy={busy} onPress={() => sendForm(form)} {...props} />;
}

/** Why the last submit failed, when no one field is to blame. */
export function BoundFailure(): ReactElement {
  const form = useFormContext();
  const failed = useStore(form.store, (state): unknown => state.errorMap.onSubmit);
  const error = failed instanceof Object && 'error' in failed ? failed.error : null;
  return <FailureBanner error={error} onRetry={() => sendForm(form)} />;
}
