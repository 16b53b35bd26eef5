import { TOUCH_TARGET } from '@hitohi/core/theme';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps, StyleSheet, type ViewProps } from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'onPress'>, Pick<ViewProps, 'style'> {
  onPress: () => void;
}

/** What every control is made of: a role, room for a thumb, and a pressed state. */
export function Tappable({ role = 'button', onPress, style, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
});
