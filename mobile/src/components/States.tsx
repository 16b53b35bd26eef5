import { CallFailure } from '@hitohi/core/client/failure';
import { SPACE, type ToneName } from '@hitohi/core/theme';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { explain } from '../i18n/explain';
import { useColours } from '../theme';
import { Banner } from './Banner';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Layout';
import { Text } from './Text';

interface EmptyProps {
  icon?: IconName;
  tone?: ToneName;
  /** One sentence that says what to do next. */
  message: string;
  /** A button that does it. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, message, children }: EmptyProps): ReactElement {
  return (
    <Stack gap="md" style={styles.centred}>
      {icon && <IconTile large icon={icon} tone={tone} />}
      <Text ink="muted" align="center" accessibilityLiveRegion="polite">
        {message}
      </Text>
      {children}
    </Stack>
  );
}

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const colours = useColours();
  return (
    <Stack aria-busy gap="md" style={styles.centred}>
      <ActivityIndicator aria-hidden color={colours.accent} />
      <Text ink="muted" align="center">
        {message ?? t('loading')}
      </Text>
    </Stack>
  );
}

interface FailureProps {
  error: unknown;
  onRetry: () => unknown;
}

/** In place of content that could not be loaded. */
function ErrorState({ error, onRetry }: FailureProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="alert-circle-outline" tone="slate" message={explain(error)}>
      <Button kind="secondary" icon="refresh" label={t('retry')} onPress={onRetry} />
    </EmptyState>
  );
}

/** In place of content that has not come: the wait, or why it failed. */
export function NotLoaded(failure: FailureProps): ReactElement {
  return failure.error ? <ErrorState {...failure} /> : <LoadingState />;
}

/** Beside content that stays. It offers Retry only where trying again can help. */
export function FailureBanner({ error, onRetry }: FailureProps): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  const isFinal = error instanceof CallFailure && !error.retryable;
  return (
    <Banner tone="red" message={explain(error)}>
      {!isFinal && <Button kind="secondary" icon="refresh" label={t('retry')} onPress={onRetry} />}
    </Banner>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
});
