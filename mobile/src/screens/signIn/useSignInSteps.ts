import { CallFailure } from '@hitohi/core/client/failure';
import { workerApi } from '@hitohi/core/contract/worker';
import { useState } from 'react';
import { useSession } from '../../hooks/account/useSession';
import { useAppData } from '../../hooks/useAppData';
import { useSend } from '../../hooks/useSend';
import { secondsUntilResend, type SentCode } from './sentCode';

interface SignInSteps {
  step: 'identifier' | 'code' | 'unregistered';
  sent: SentCode | null;
  sendCode: (identifier: string) => Promise<void>;
  verify: (attempt: { identifier: string; code: string }) => Promise<void>;
  startOver: () => void;
}

export function useSignInSteps(): SignInSteps {
  const { now } = useAppData();
  const { signIn } = useSession();
  const requestCode = useSend(workerApi.requestCode);
  const verifyCode = useSend(workerApi.verifyCode);
  const [step, setStep] = useState<SignInSteps['step']>('identifier');
  const [sent, setSent] = useState<SentCode | null>(null);

  return {
    step,
    sent,
    startOver() {
      // Learning that there is no registration has used the code up.
      if (step === 'unregistered') setSent(null);
      setStep('identifier');
    },
    async sendCode(identifier) {
      // Someone who went back only to check their typing returns to the code that is on its way.
      const onItsWay = sent?.identifier === identifier && secondsUntilResend(sent, now()) > 0;
      if (!onItsWay) {
        const { channel } = await requestCode
          .mutateAsync({ identifier })
          .catch((failure: unknown) => {
            // The code went out, but its reply was lost or the app was closed meanwhile.
            const wentOut = failure instanceof CallFailure && failure.code === 'resend_too_soon';
            if (wentOut && step === 'identifier') return { channel: 'unknown' } as const;
            throw failure;
          });
        setSent({ identifier, channel, sentAt: now() });
      }
      setStep('code');
    },
    async verify(attempt) {
      const reply = await verifyCode.mutateAsync(attempt);
      if (reply.registered) await signIn(reply);
      else setStep('unregistered');
    },
  };
}
