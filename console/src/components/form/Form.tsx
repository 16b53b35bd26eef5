import { type AnyFormApi, useStore } from '@tanstack/react-form';
import type { ReactElement, ReactNode } from 'react';
import { Banner } from '../Banner';
import { Button, type ButtonProps } from '../Button';

interface FormProps {
  form: AnyFormApi;
}

async function send(form: AnyFormApi, element: HTMLFormElement): Promise<void> {
  if (form.state.isSubmitting) return;
  // A half-filled date reads as empty, and would be saved as no date at all.
  const halfFilled = [...element.querySelectorAll('input')].find(
    ({ validity }) => validity.badInput,
  );
  if (halfFilled) return void halfFilled.reportValidity();

  // An earlier verdict would block the form, though the server may now say otherwise.
  form.setErrorMap({ onDynamic: { fields: {} }, onSubmit: { fields: {} } });
  await form.handleSubmit();
  requestAnimationFrame(() => element.querySelector<HTMLElement>('[aria-invalid=true]')?.focus());
}

/** For a form on a page, together with `DiscardGuard`. Most forms are a `FormDialog` instead. */
export function Form({ form, children }: FormProps & { children: ReactNode }): ReactElement {
  return (
    <form
      noValidate
      className="flex flex-col gap-4"
      onSubmit={(event) => {
        event.preventDefault();
        // React passes an event up through a portal, to the form that opened this one.
        event.stopPropagation();
        void send(form, event.currentTarget);
      }}
    >
      {children}
    </form>
  );
}

export function SubmitButton({
  form,
  ...button
}: FormProps & Omit<ButtonProps, 'form'>): ReactElement {
  const busy = useStore(form.store, (state) => state.isSubmitting);
  return <Button type="submit" look="primary" busy={busy} {...button} />;
}

/** Why the last submit failed, when no one field is to blame. */
export function FormFailure({ form }: FormProps): ReactNode {
  const failure = useStore(form.store, (state): unknown => state.errorMap.onSubmit);
  return typeof failure === 'string' && <Banner tone="red">{failure}</Banner>;
}

/** Fields side by side, where there is room. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return <div className="grid gap-4 sm:auto-cols-fr sm:grid-flow-col">{children}</div>;
}
