import { workerApi } from '@hitohi/core/contract/worker';
import { formatMobile } from '@hitohi/core/text/contact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sendForm } from '../../components/form/binding';
import { useCheckedForm } from '../../components/form/useCheckedForm';

interface Props {
  last: string | undefined;
  onSend: (identifier: string) => Promise<void>;
}

export function IdentifierForm({ last = '', onSend }: Props): ReactElement {
  const { t } = useTranslation('signIn');
  const form = useCheckedForm({
    initial: { identifier: formatMobile(last) },
    schema: workerApi.requestCode.input,
    submit: ({ identifier }) => onSend(identifier),
  });
  return (
    <form.AppForm>
      <form.AppField name="identifier">
        {(field) => (
          <field.Text
            label={t('identifier')}
            hint={t('identifierHint')}
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={() => sendForm(form)}
          />
        )}
      </form.AppField>
      <form.Failure />
      <form.Submit label={t('sendCode')} />
    </form.AppForm>
  );
}
