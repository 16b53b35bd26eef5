import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/States';
import { showToast } from '../../components/Toasts';
import { useAppData } from '../../hooks/useAppData';
import { secondsUntilResend, type SentCode } from './sentCode';

interface Props {
  sent: SentCode;
  onResend: () => Promise<void>;
}

export function ResendButton({ sent, onResend }: Props): ReactElement {
  const { t } = useTranslation('signIn');
  const resend = useMutation({ mutationFn: onResend, onSuccess: () => showToast(t('resent')) });

  // The wait is read off the clock, since timers stop while the worker is in their mail app.
  const { now } = useAppData();
  const [time, setTime] = useState(now);
  useEffect(() => {
    const timer = setInterval(() => setTime(now()), 1000);
    return () => clearInterval(timer);
  }, [now]);
  const seconds = secondsUntilResend(sent, time);

  return (
    <>
      <Button
        kind="secondary"
        label={seconds > 0 ? t('resendIn', { seconds }) : t('resend')}
        disabled={seconds > 0}
        busy={resend.isPending}
        onPress={resend.mutate}
      />
      <FailureBanner error={resend.error} onRetry={resend.mutate} />
    </>
  );
}
