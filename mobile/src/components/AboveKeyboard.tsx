import { type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DisplayContext } from '../device/display';

/** Android draws edge to edge, so it leaves making room for the keyboard to the app, as iOS does. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  const { KeyboardAvoidingView } = use(DisplayContext);
  // The keyboard may cover the margin that a screen keeps for the home bar.
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, pointerEvents: 'box-none' } });
