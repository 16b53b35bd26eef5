import { Languages } from 'lucide-react';
import { Dialog } from 'radix-ui';
import { type ReactElement, useState } from 'react';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import mark from '../mark.svg';
import { AddressStep, CodeStep } from './SignInSteps';
import { useOtherLanguage } from './useOtherLanguage';
import { useWords } from './wording';

/** A dialog that fills the window, so that it also covers, and takes the focus from, an open one. */
export function SignIn({ earlierEmail }: { earlierEmail: string | undefined }): ReactElement {
  const t = useWords();
  const otherLanguage = useOtherLanguage();
  const [{ email, isSent }, setProgress] = useState({ email: earlierEmail ?? '', isSent: false });

  return (
    <Dialog.Root open>
      <Dialog.Portal>
        <Dialog.Content className="fixed inset-0 z-45 flex overflow-y-auto bg-page p-4 outline-none">
          <div className="m-auto flex w-full max-w-sm flex-col gap-5 pb-10">
            <div className="flex flex-col items-center text-center">
              <img src={mark} alt="" className="mb-4 size-14" />
              <Dialog.Title asChild>
                <h1 className="text-title font-bold">{t('signIn')}</h1>
              </Dialog.Title>
              <Dialog.Description className="text-muted">{t('signInLead')}</Dialog.Description>
            </div>
            {earlierEmail && <Banner tone="sky">{t('signInEnded')}</Banner>}
            <div className="rounded-card border bg-surface p-5">
              {isSent ? (
                <CodeStep email={email} onBack={() => setProgress({ email, isSent: false })} />
              ) : (
                <AddressStep
                  email={email}
                  onSent={(to) => setProgress({ email: to, isSent: true })}
                />
              )}
            </div>
            <Button
              look="link"
              icon={Languages}
              lang={otherLanguage.tag}
              className="self-center"
              onClick={otherLanguage.choose}
            >
              {otherLanguage.name}
            </Button>
          </div>
        </Dialog.Content>
      </Dialog.Portal>
    </Dialog.Root>
  );
}
