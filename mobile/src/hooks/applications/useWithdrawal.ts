import { workerApi } from '@hitohi/core/contract/worker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConfirmDialogProps } from '../../components/ConfirmDialog';
import { showToast } from '../../components/Toasts';
import { useSend } from '../useSend';

interface Withdrawal {
  ask: () => void;
  /** For a `ConfirmDialog`. */
  dialog: ConfirmDialogProps;
  /** For a `FailureBanner`. */
  failure: { error: unknown; onRetry: () => void };
}

export function useWithdrawal(applicationId: string): Withdrawal {
  const { t } = useTranslation('withdrawal');
  const [asking, setAsking] = useState(false);
  const withdraw = useSend(workerApi.withdrawApplication, () => showToast(t('done')));
  const close = (): void => setAsking(false);
  const send = (): void => withdraw.mutate({ id: applicationId }, { onSettled: close });

  return {
    ask: () => setAsking(true),
    dialog: {
      visible: asking,
      danger: true,
      busy: withdraw.isPending,
      title: t('question'),
      message: t('consequence'),
      confirmLabel: t('withdraw'),
      cancelLabel: t('keep'),
      onConfirm: send,
      onCancel: close,
    },
    failure: { error: withdraw.error, onRetry: send },
  };
}
