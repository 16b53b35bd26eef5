import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Ink } from '../theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  ink?: Ink;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, ink, disabled }: Props): ReactElement {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Icon name={icon} size="lg" ink={ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  disabled: { opacity: 0.3 },
});
