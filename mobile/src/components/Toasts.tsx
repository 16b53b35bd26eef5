import '@tamagui/native/setup-safe-area';
import { RADIUS, SPACE } from '@hitohi/core/theme';
import { createAnimations } from '@tamagui/animations-reanimated';
import { createTamagui, TamaguiProvider } from '@tamagui/core';
import { Toast, toast, type ToastItemRenderProps, useToastItem } from '@tamagui/toast';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { themed } from '../theme';
import { HEADER_HEIGHT } from './HeaderBar';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { OFFLINE_BANNER_HEIGHT } from './OfflineBanner';
import { Tappable } from './Tappable';
import { Text } from './Text';

// Tamagui only moves the toasts. Their look comes from our own theme.
const config = createTamagui({
  animations: createAnimations({}),
  tokens: {},
  themes: { plain: {} },
});

export const TOAST_MS = 5000;

/** Under the header, so that a toast covers neither the way back nor a screen's main action. */
const TOP = HEADER_HEIGHT + SPACE.sm;

interface Extras {
  detail?: string;
  icon?: IconName;
  /** What a tap opens. Without it, a tap only puts the toast away. */
  onPress?: () => void;
}

export function showToast(message: string, extras: Extras = {}): void {
  toast(message, { jsx: <ToastCard message={message} {...extras} /> });
  // A phone's screen reader does not notice a view that merely appears.
  AccessibilityInfo.announceForAccessibility(message);
}

export function showProblem(message: string): void {
  showToast(message, { icon: 'alert-circle' });
}

export function clearToasts(): void {
  toast.dismiss();
}

function ToastCard({
  message,
  detail,
  icon = 'checkmark-circle',
  onPress,
}: Extras & { message: string }): ReactElement {
  const styles = useStyles();
  const { handleClose } = useToastItem();
  return (
    <Tappable
      style={styles.card}
      onPress={() => {
        handleClose();
        onPress?.();
      }}
    >
      <Row gap="md">
        <Icon name={icon} ink="onInverse" />
        <Stack grow gap="none">
          <Text bold={detail !== undefined} ink="onInverse">
            {message}
          </Text>
          {detail !== undefined && (
            <Text size="caption" ink="onInverse" numberOfLines={2}>
              {detail}
            </Text>
          )}
        </Stack>
        {onPress && <Icon name="chevron-forward" ink="onInverse" />}
      </Row>
    </Tappable>
  );
}

function renderToast({ toast: shown, index }: ToastItemRenderProps): ReactElement {
  return (
    <Toast.Item toast={shown} index={index}>
      {shown.jsx}
    </Toast.Item>
  );
}

/** Where toasts appear. It is drawn once, over everything else, and shows the newest alone. */
export function Toasts({ offline }: { offline: boolean }): ReactElement {
  const { t } = useTranslation();
  const offset = { top: TOP + (offline ? OFFLINE_BANNER_HEIGHT : 0), left: 0, right: 0 };
  return (
    <TamaguiProvider config={config} defaultTheme="plain">
      <Toast position="top-center" duration={TOAST_MS} visibleToasts={1}>
        <Toast.Viewport portalToRoot={false} width="100%" offset={offset} label={t('messages')}>
          <Toast.List renderItem={renderToast} />
        </Toast.Viewport>
      </Toast>
    </TamaguiProvider>
  );
}

const useStyles = themed((colours) => ({
  card: {
    marginHorizontal: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colours.page,
    backgroundColor: colours.inverse,
  },
}));
