import '@tamagui/native/setup-safe-area';
import { RADIUS, SPACE } from '@hitohi/core/theme';
import { createAnimations } from '@tamagui/animations-reanimated';
import { createTamagui, TamaguiProvider } from '@tamagui/core';
import { Toast, toast, type ToastItemRenderProps } from '@tamagui/toast';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { themed } from '../theme';
import { HEADER_HEIGHT } from './HeaderBar';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

// Tamagui only moves the toasts. Their look comes from our own theme.
const config = createTamagui({
  animations: createAnimations({}),
  tokens: {},
  themes: { plain: {} },
});

/** Under the header, so that a toast covers neither the way back nor a screen's main action. */
const OFFSET = { top: HEADER_HEIGHT + SPACE.sm, left: SPACE.lg, right: SPACE.lg };

interface Extras {
  detail?: string;
  icon?: IconName;
  /** What a tap opens. Without it, a tap only puts the toast away. */
  onPress?: () => void;
}

export function showToast(message: string, extras: Extras = {}): void {
  const { detail, icon = 'checkmark-circle', onPress } = extras;
  toast(message, {
    description: detail,
    icon: <Icon name={icon} ink="onInverse" />,
    action: onPress && { label: message, onClick: () => onPress() },
  });
}

export function showProblem(message: string): void {
  showToast(message, { icon: 'alert-circle' });
}

export function clearToasts(): void {
  toast.dismiss();
}

function ToastCard({ toast: shown, index, handleClose }: ToastItemRenderProps): ReactElement {
  const styles = useStyles();
  const { icon, title, description, action } = shown;
  const open = (): void => {
    handleClose();
    action?.onClick?.(undefined as never);
  };
  return (
    <Toast.Item toast={shown} index={index}>
      <Tappable onPress={open} style={styles.card}>
        <Row gap="md">
          {icon}
          <Stack grow gap="none">
            {typeof title === 'string' && (
              <Text bold={description !== undefined} ink="onInverse">
                {title}
              </Text>
            )}
            {typeof description === 'string' && (
              <Text size="caption" ink="onInverse" numberOfLines={2}>
                {description}
              </Text>
            )}
          </Stack>
          {action && <Icon name="chevron-forward" ink="onInverse" />}
        </Row>
      </Tappable>
    </Toast.Item>
  );
}

/** Where toasts appear. It is drawn once, over everything else. */
export function Toasts(): ReactElement {
  const { t } = useTranslation();
  return (
    <TamaguiProvider config={config} defaultTheme="plain">
      <Toast position="top-center" duration={5000} gap={SPACE.sm} visibleToasts={3}>
        <Toast.Viewport portalToRoot={false} offset={OFFSET} label={t('messages')}>
          <Toast.List renderItem={(item) => <ToastCard {...item} />} />
        </Toast.Viewport>
      </Toast>
    </TamaguiProvider>
  );
}

const useStyles = themed((colours) => ({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: colours.inverse,
  },
}));
