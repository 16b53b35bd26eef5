import { reason } from '@hitohi/core/contract/console/audit';
import type { ReactElement } from 'react';
import * as v from 'valibot';
import { useCommonWords } from '../i18n/common';
import { TextAreaField } from './form/fields';
import { FormDialog, type FormDialogProps } from './form/FormDialog';
import { useCheckedForm } from './form/useCheckedForm';

type ConfirmProps = Omit<FormDialogProps, 'form'>;

const Nothing = v.object({});
const Reasoned = v.object({ reason });

/** Closes once `onConfirm` resolves, and shows why if it rejects. */
export function ConfirmDialog({
  onConfirm,
  ...dialog
}: ConfirmProps & { onConfirm: () => Promise<unknown> }): ReactElement {
  const form = useCheckedForm({
    initial: {},
    schema: Nothing,
    submit: () => onConfirm().then(dialog.onClose),
  });
  return <FormDialog form={form} {...dialog} />;
}

interface ReasonDialogProps extends ConfirmProps {
  /** Says who will read the reason. */
  hint: string;
  onConfirm: (reason: string) => Promise<unknown>;
}

/** A `ConfirmDialog` that asks why. */
export function ReasonDialog({
  hint,
  onConfirm,
  children,
  ...dialog
}: ReasonDialogProps): ReactElement {
  const t = useCommonWords();
  const form = useCheckedForm({
    initial: { reason: '' },
    schema: Reasoned,
    submit: (typed) => onConfirm(typed.reason).then(dialog.onClose),
  });
  return (
    <FormDialog form={form} {...dialog}>
      {children}
      <TextAreaField form={form} name="reason" label={t('reason')} hint={hint} />
    </FormDialog>
  );
}
