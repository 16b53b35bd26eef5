import { RADIUS, SPACE } from '@hitohi/core/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { themed } from '../theme';
import { Button } from './Button';
import { GROWTH_IN, GrowthLimit, useCramped } from './growth';
import { Stack } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** For an action that takes something away. */
  danger?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog(dialog: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Overlay place="centre" visible={dialog.visible} label={dialog.title} onClose={dialog.onCancel}>
      <Stack gap="xl" style={[styles.dialog, useCramped() && styles.tight]}>
        <ScrollView tabIndex={0} style={styles.snug} contentContainerStyle={styles.words}>
          <Text heading size="heading">
            {dialog.title}
          </Text>
          <Text ink="muted">{dialog.message}</Text>
        </ScrollView>
        <GrowthLimit value={GROWTH_IN.bar}>
          <Stack>
            <Button
              kind={dialog.danger ? 'danger' : 'primary'}
              label={dialog.confirmLabel}
              busy={dialog.busy}
              onPress={dialog.onConfirm}
            />
            <Button
              kind="secondary"
              label={dialog.cancelLabel ?? t('cancel')}
              onPress={dialog.onCancel}
            />
          </Stack>
        </GrowthLimit>
      </Stack>
    </Overlay>
  );
}

const useStyles = themed((colours) => ({
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    padding: SPACE.xl,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  tight: { gap: SPACE.md, padding: SPACE.lg },
  snug: { flexGrow: 0 },
  words: { gap: SPACE.sm },
}));
