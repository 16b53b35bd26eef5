import '@tamagui/native/setup-safe-area';
import { RADIUS, SPACE } from '@hitohi/core/theme';
import { createAnimations } from '@tamagui/animations-reanimated';
import { createTamagui, TamaguiProvider } from '@tamagui/core';
import { Toast, toast, type ToastItemRenderProps, useToastItem } from '@tamagui/toast';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed } from '../theme';
import { AboveKeyboard } from './AboveKeyboard';
import { useBottomBars } from './BottomBar';
import { GROWTH_IN, GrowthLimit, useCramped } from './growth';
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

export const TOAST_MS = 5000;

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
  const cramped = useCramped();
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
        {!cramped && <Icon name={icon} ink="onInverse" />}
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

/** Shows the newest toast just above the tabs, the main action or the keyboard. It is drawn once. */
export function Toasts(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const marginBottom = useSafeAreaInsets().bottom + useBottomBars() + SPACE.sm;
  return (
    <TamaguiProvider config={config} defaultTheme="plain">
      <Toast position="bottom-center" duration={TOAST_MS} visibleToasts={1}>
        <View style={styles.window}>
          <AboveKeyboard>
            <View style={[styles.stage, { marginBottom }]}>
              <Toast.Viewport
                portalToRoot={false}
                position="absolute"
                bottom={0}
                width="100%"
                offset={0}
                label={t('messages')}
              >
                <GrowthLimit value={GROWTH_IN.bar}>
                  <Toast.List renderItem={renderToast} />
                </GrowthLimit>
              </Toast.Viewport>
            </View>
          </AboveKeyboard>
        </View>
      </Toast>
    </TamaguiProvider>
  );
}

const useStyles = themed((colours) => ({
  window: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  stage: { flex: 1, pointerEvents: 'box-none' },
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
