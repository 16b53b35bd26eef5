import { workerApi } from '@hitohi/core/contract/worker';
import { CODE_LIFETIME_MINUTES } from '@hitohi/core/contract/worker/auth';
import { formatMobile } from '@hitohi/core/text/contact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { sendForm } from '../../components/form/binding';
import { useCheckedForm } from '../../components/form/useCheckedForm';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { ResendButton } from './ResendButton';
import type { SentCode } from './sentCode';

interface Props {
  sent: SentCode;
  onVerify: (attempt: { identifier: string; code: string }) => Promise<void>;
  onResend: (identifier: string) => Promise<void>;
  onChange: () => void;
}

export function CodeForm({ sent, onVerify, onResend, onChange }: Props): ReactElement {
  const { t } = useTranslation('signIn');
  const form = useCheckedForm({
    initial: { identifier: sent.identifier, code: '' },
    schema: workerApi.verifyCode.input,
    submit: onVerify,
  });
  return (
    <form.AppForm>
      <Card padding="row">
        <Row wrap justify="end">
          <Text style={styles.sentTo} accessibilityLiveRegion="polite">
            {t(`sentBy_${sent.channel}`, { to: formatMobile(sent.identifier) })}
          </Text>
          <Button kind="quiet" label={t('change')} onPress={onChange} />
        </Row>
      </Card>
      <form.AppField name="code">
        {(field) => (
          <field.Text
            autoFocus
            label={t('code')}
            hint={t('codeHint', { minutes: CODE_LIFETIME_MINUTES })}
            inputMode="numeric"
            autoComplete="one-time-code"
            enterKeyHint="go"
            onSubmitEditing={() => sendForm(form)}
          />
        )}
      </form.AppField>
      <form.Failure />
      <form.Submit label={t('signIn')} />
      <ResendButton sent={sent} onResend={() => onResend(sent.identifier)} />
    </form.AppForm>
  );
}

const styles = StyleSheet.create({ sentTo: { flexGrow: 1, flexBasis: '62%' } });
