import type { AnyFormApi } from '@tanstack/react-form';
import { type ReactElement, useState } from 'react';
import { useCommonWords } from '../../i18n/common';
import { Button } from '../Button';
import { Dialog, DialogButtons, type DialogProps } from '../Dialog';
import { DiscardDialog, DiscardGuard } from './DiscardGuard';
import { Form, FormFailure, SubmitButton } from './Form';

export interface FormDialogProps extends DialogProps {
  form: AnyFormApi;
  submitLabel: string;
  /** A red button, for what cannot be undone. */
  destructive?: boolean;
}

/** A form with its buttons and failure. It asks before it closes on anything unsaved. */
export function FormDialog({
  form,
  submitLabel,
  destructive = false,
  onClose,
  children,
  ...dialog
}: FormDialogProps): ReactElement {
  const t = useCommonWords();
  const [isAsking, setAsking] = useState(false);
  const close = (): void => (form.state.isDefaultValue ? onClose() : setAsking(true));

  return (
    <Dialog {...dialog} onClose={close}>
      <Form form={form}>
        {children}
        <DialogButtons above={<FormFailure form={form} />}>
          {/* Beside "Cancel job", a "Cancel" button would read as the same thing. */}
          <Button onClick={close}>{t(destructive ? 'back' : 'cancel')}</Button>
          <SubmitButton form={form} look={destructive ? 'destructive' : 'primary'}>
            {submitLabel}
          </SubmitButton>
        </DialogButtons>
      </Form>
      <DiscardGuard form={form} />
      {isAsking && <DiscardDialog onKeep={() => setAsking(false)} onDiscard={onClose} />}
    </Dialog>
  );
}
