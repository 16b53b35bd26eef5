import { RADIUS, SPACE } from '@hitohi/core/theme';
import type { ReactElement } from 'react';
import { themed } from '../theme';
import { useCramped, useNarrow } from './growth';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for any of several. */
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  icon?: IconName;
  /** Shows its icon alone, so that it neither covers nor crushes its neighbours. */
  folded?: boolean;
  /** Shares a row with the chips beside it, so that a short set leaves none alone on a line. */
  grow?: boolean;
  trailingIcon?: IconName;
  /** For a screen reader, where the label alone says too little. */
  spoken?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  selected = false,
  icon,
  folded = false,
  grow,
  trailingIcon,
  spoken = label,
}: Props): ReactElement {
  const styles = useStyles();
  const narrow = useNarrow();
  const cramped = useCramped();
  const ink = selected ? 'accent' : 'text';
  return (
    <Tappable
      role={role}
      aria-label={spoken}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={[styles.target, grow && styles.grow]}
    >
      <Row
        gap="xs"
        justify="center"
        style={[
          styles.pill,
          narrow && !cramped && styles.tight,
          grow && !cramped && styles.shared,
          folded && styles.tight,
          selected && styles.selected,
        ]}
      >
        {icon && <Icon name={icon} size={folded ? 'md' : 'sm'} ink={ink} />}
        {!folded && (
          <Text size="caption" bold={selected} ink={ink}>
            {label}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size="sm" ink={ink} />}
      </Row>
    </Tappable>
  );
}

const useStyles = themed((colours) => ({
  target: { maxWidth: '100%', paddingVertical: SPACE.xs },
  pill: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    borderColor: colours.border,
    backgroundColor: colours.page,
  },
  grow: { flexGrow: 1 },
  shared: { paddingHorizontal: SPACE.xs },
  tight: { paddingHorizontal: SPACE.sm },
  selected: { borderColor: colours.accent, backgroundColor: colours.accentTint },
}));
