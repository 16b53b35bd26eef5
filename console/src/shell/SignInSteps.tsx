import { CallFailure } from '@hitohi/core/client/failure';
import { consoleApi } from '@hitohi/core/contract/console';
import { CODE_LIFETIME_MINUTES } from '@hitohi/core/contract/worker/auth';
import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { TextField } from '../components/form/fields';
import { Form, FormFailure, SubmitButton } from '../components/form/Form';
import { useCheckedForm } from '../components/form/useCheckedForm';
import { call } from '../data/api';
import { useWrite } from '../data/useWrite';
import { useAction } from '../hooks/useAction';
import { useFieldLabels } from '../i18n/fields';
import { useWords } from './wording';

/** A code that was sent a moment ago, as before a reload, is still good. */
function unlessJustSent(error: unknown): void {
  if (!(error instanceof CallFailure && error.code === 'resend_too_soon')) throw error;
}

export function AddressStep({
  email,
  onSent,
}: {
  email: string;
  onSent: (email: string) => void;
}): ReactElement {
  const t = useWords();
  const labelOf = useFieldLabels();
  const form = useCheckedForm({
    initial: { email },
    schema: consoleApi.requestCode.input,
    submit: (typed, clean) =>
      call(consoleApi.requestCode, typed)
        .catch(unlessJustSent)
        .then(() => onSent(clean.email)),
  });
  return (
    <Form form={form}>
      <TextField
        form={form}
        name="email"
        label={labelOf('email')}
        inputMode="email"
        autoComplete="email"
        autoFocus
      />
      <FormFailure form={form} />
      <SubmitButton form={form}>{t('sendCode')}</SubmitButton>
    </Form>
  );
}

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const t = useWords();
  const resend = useAction(consoleApi.requestCode, t('resent'));
  const form = useCheckedForm({
    initial: { email, code: '' },
    schema: consoleApi.verifyCode.input,
    submit: useWrite(consoleApi.verifyCode),
  });
  return (
    <Form form={form}>
      <p>{t('codeSent', { email, minutes: CODE_LIFETIME_MINUTES })}</p>
      <TextField
        form={form}
        name="code"
        label={t('code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <FormFailure form={form} />
      <SubmitButton form={form}>{t('verify')}</SubmitButton>
      <div className="flex flex-wrap justify-between gap-x-4 text-caption">
        <Button look="link" onClick={onBack}>
          {t('otherAddress')}
        </Button>
        <Button look="link" busy={resend.isPending} onClick={() => resend.mutate({ email })}>
          {t('resend')}
        </Button>
      </div>
    </Form>
  );
}
