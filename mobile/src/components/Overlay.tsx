import { SPACE } from '@hitohi/core/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useColours } from '../theme';
import { AboveKeyboard } from './AboveKeyboard';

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
  return (
    <Modal
      {...MOTIONS[place]}
      aria-label={label}
      isVisible={visible}
      animationInTiming={MOTION_MS}
      animationOutTiming={MOTION_MS}
      backdropTransitionInTiming={MOTION_MS}
      backdropTransitionOutTiming={MOTION_MS}
      backdropColor={colours.backdrop}
      backdropOpacity={1}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onAccessibilityEscape={onClose}
      style={styles.window}
    >
      <AboveKeyboard>
        <View style={[styles.stage, styles[place]]}>{children}</View>
      </AboveKeyboard>
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: { margin: 0 },
  stage: { flex: 1, pointerEvents: 'box-none' },
  centre: {
    marginHorizontal: SPACE.xl,
    marginVertical: SPACE.xxl,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bottom: { justifyContent: 'flex-end' },
});
