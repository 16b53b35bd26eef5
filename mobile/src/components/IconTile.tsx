import { RADIUS, type ToneName } from '@hitohi/core/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themed, useToneStyles } from '../theme';
import { useCramped } from './growth';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  /** The accent's tint, if left out. */
  tone?: ToneName;
  large?: boolean;
}

/** A small tile only decorates its row, so it gives its room up to large text. */
export function IconTile({ icon, tone, large }: Props): ReactElement | null {
  const styles = useStyles();
  const tones = useToneStyles();
  const cramped = useCramped();
  if (cramped && !large) return null;
  return (
    <View
      style={[
        styles.tile,
        tone && tones[tone],
        tone === 'slate' && styles.slate,
        large && styles.large,
      ]}
    >
      <Icon name={icon} ink={tone ?? 'accent'} size={large ? 'xl' : 'md'} />
    </View>
  );
}

const useStyles = themed((colours) => ({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colours.accentTint,
  },
  // Slate's own fill would vanish against a card.
  slate: { backgroundColor: colours.tones.slate.border },
  large: { width: 64, height: 64, borderRadius: RADIUS.sheet },
}));
