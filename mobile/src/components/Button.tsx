import { RADIUS, SPACE } from '@hitohi/core/theme';
import { type ReactElement, use } from 'react';
import { ActivityIndicator } from 'react-native';
import { type Ink, inkColour, themed, useColours } from '../theme';
import { GrowthLimit, useCramped } from './growth';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const KIND_INKS = {
  primary: 'onAccent',
  secondary: 'accent',
  quiet: 'accent',
  danger: 'onDanger',
  /** Leads to a question, whose answer is the `danger` button. */
  caution: 'danger',
} as const satisfies Record<string, Ink>;

/** Keeps ten Japanese characters on one line of the narrowest phone. */
const MOST_GROWTH = 1.7;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KIND_INKS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row equally with the buttons beside it. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy = false,
  disabled = false,
  grow,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  const ink = disabled ? 'muted' : KIND_INKS[kind];
  const cramped = useCramped();
  const framed = kind !== 'quiet';
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.base,
        styles[kind],
        disabled && framed && styles.disabled,
        cramped && styles.tight,
        grow && styles.grow,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={inkColour(colours, ink)} />}
      {!busy && !cramped && icon && <Icon name={icon} size="sm" ink={ink} />}
      <Text
        bold={framed}
        ink={ink}
        align="center"
        maxFontSizeMultiplier={Math.min(use(GrowthLimit), MOST_GROWTH)}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themed((colours) => ({
  base: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: 'transparent',
  },
  primary: { backgroundColor: colours.accent },
  secondary: { backgroundColor: colours.page, borderColor: colours.border },
  quiet: { paddingHorizontal: SPACE.sm },
  danger: { backgroundColor: colours.danger },
  caution: { backgroundColor: colours.page, borderColor: colours.border },
  disabled: { backgroundColor: colours.surface, borderColor: colours.border, opacity: 0.7 },
  tight: { paddingHorizontal: SPACE.md },
  grow: { flex: 1, paddingHorizontal: SPACE.xs },
}));
