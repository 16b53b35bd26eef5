import { type AnyFormApi, type AnyFormState, useStore } from '@tanstack/react-form';
import type { ReactElement, ReactNode } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { useCommonWords } from '../../i18n/common';
import { Button } from '../Button';
import { Dialog, DialogButtons } from '../Dialog';

interface DiscardDialogProps {
  onKeep: () => void;
  onDiscard: () => void;
}

export function DiscardDialog({ onKeep, onDiscard }: DiscardDialogProps): ReactElement {
  const t = useCommonWords();
  return (
    <Dialog title={t('discardTitle')} description={t('discardBody')} onClose={onKeep}>
      <DialogButtons>
        <Button onClick={onKeep}>{t('keepEditing')}</Button>
        <Button look="destructive" onClick={onDiscard}>
          {t('discard')}
        </Button>
      </DialogButtons>
    </Dialog>
  );
}

const askFirst = (event: BeforeUnloadEvent): void => event.preventDefault();

function LeaveQuestion({ form }: { form: AnyFormApi }): ReactNode {
  // A form that has just been saved may go on to open its record.
  const blocker = useBlocker(() => !form.state.isSubmitting);
  useBeforeUnload(askFirst);
  return (
    blocker.state === 'blocked' && (
      <DiscardDialog onKeep={() => blocker.reset()} onDiscard={() => blocker.proceed()} />
    )
  );
}

/** Asks before a link, Back or closing the tab throws away what was typed. */
export function DiscardGuard({ form }: { form: AnyFormApi }): ReactNode {
  const isUnsaved = useStore(form.store, (state: AnyFormState) => !state.isDefaultValue);
  return isUnsaved && <LeaveQuestion form={form} />;
}
