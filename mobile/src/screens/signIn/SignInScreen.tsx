import { SPACE } from '@hitohi/core/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { BrandMark } from '../../components/BrandMark';
import { useNarrow } from '../../components/growth';
import { Row, Stack } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSession } from '../../hooks/account/useSession';
import { useBackButton } from '../../hooks/useBackButton';
import { useOnline } from '../../hooks/useOnline';
import { CodeForm } from './CodeForm';
import { IdentifierForm } from './IdentifierForm';
import { LanguageChips } from './LanguageChips';
import { RegistrationButton, RegistrationRequired } from './Registration';
import { useSignInSteps } from './useSignInSteps';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('signIn');
  const { expired } = useSession();
  const online = useOnline();
  const { step, sent, sendCode, verify, startOver } = useSignInSteps();
  useBackButton(step !== 'identifier', startOver);
  // Side by side, they leave the field and its button above a small phone's keyboard.
  const Brand = useNarrow() ? Row : Stack;

  return (
    <Screen kind="bare">
      <Stack gap="md" style={styles.column}>
        <Brand gap="md">
          <BrandMark />
          <Text heading size="display">
            Hitohi
          </Text>
        </Brand>
        {step === 'identifier' && (
          <Text ink="muted" style={styles.tagline}>
            {t('tagline')}
          </Text>
        )}
        {expired && step === 'identifier' && <Banner tone="orange" message={t('expired')} />}
        {!online && <Banner tone="slate" icon="cloud-offline-outline" message={t('offline')} />}
        {step === 'identifier' && <IdentifierForm last={sent?.identifier} onSend={sendCode} />}
        {step === 'code' && sent && (
          <CodeForm sent={sent} onVerify={verify} onResend={sendCode} onChange={startOver} />
        )}
        {step === 'unregistered' && sent ? (
          <RegistrationRequired identifier={sent.identifier} onChange={startOver} />
        ) : (
          <RegistrationButton kind="quiet" label={t('howToRegister')} />
        )}
      </Stack>
      <LanguageChips />
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.lg,
  },
  tagline: { marginBottom: SPACE.xl },
});
