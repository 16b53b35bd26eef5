import { SPACE } from '@hitohi/core/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColours } from '../theme';
import { AboveKeyboard } from './AboveKeyboard';
import { GROWTH_IN, GrowthLimit } from './growth';

const MOTIONS = {
  centre: { animationIn: 'fadeIn', animationOut: 'fadeOut' },
  bottom: { animationIn: 'slideInUp', animationOut: 'slideOutDown' },
} as const;

const MOTION_MS = 200;

interface Props {
  visible: boolean;
  label: string;
  place: keyof typeof MOTIONS;
  /** A tap outside, Android's back button, or a screen reader's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** The one place that knows react-native-modal. Screens use `ConfirmDialog` or `Sheet`. */
export function Overlay({ visible, label, place, onClose, children }: Props): ReactElement {
  const colours = useColours();
  const { width, height } = useSafeAreaFrame();
  // A modal is a window of its own, in which a SafeAreaView finds no insets.
  const { top, bottom } = useSafeAreaInsets();
  const safe = { marginTop: top, marginBottom: place === 'centre' ? bottom : 0 };
  return (
    <Modal
      {...MOTIONS[place]}
      aria-label={label}
      isVisible={visible}
      animationInTiming={MOTION_MS}
      animationOutTiming={MOTION_MS}
      backdropTransitionInTiming={MOTION_MS}
      backdropTransitionOutTiming={MOTION_MS}
      deviceWidth={width}
      deviceHeight={height}
      backdropColor={colours.backdrop}
      backdropOpacity={1}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onAccessibilityEscape={onClose}
      style={styles.window}
    >
      <AboveKeyboard>
        <View style={[styles.stage, styles[place], safe]}>
          <GrowthLimit value={GROWTH_IN.page}>{children}</GrowthLimit>
        </View>
      </AboveKeyboard>
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: { margin: 0 },
  stage: { flex: 1, pointerEvents: 'box-none' },
  centre: {
    padding: SPACE.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bottom: { justifyContent: 'flex-end', paddingTop: SPACE.md },
});
