import { RADIUS, SPACE } from '@hitohi/core/theme';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { themed } from '../theme';
import { type Gap, Stack } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  title?: string;
  /** Drawn edge to edge above the rest, as a map is. */
  media?: ReactNode;
  /** `row` is for an item of a list, and `none` for rows that bring their own. */
  padding?: 'full' | 'row' | 'none';
  gap?: Gap;
  /** On the page's colour, for what no longer needs attention. */
  plain?: boolean;
  /** Shares a row equally with the cards beside it. */
  grow?: boolean;
  onPress?: () => void;
  /** What a screen reader says of a card that can be tapped, in place of its text. */
  spoken?: string;
  children: ReactNode;
}

export function Card({
  title,
  media,
  padding = 'full',
  gap = 'md',
  plain,
  grow,
  onPress,
  spoken,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const frame = [styles.frame, plain && styles.plain, grow && styles.grow];
  const content = (
    <>
      {media}
      <Stack gap={gap} style={styles[padding]}>
        {title !== undefined && <Text heading>{title}</Text>}
        {children}
      </Stack>
    </>
  );
  if (!onPress) return <View style={frame}>{content}</View>;
  return (
    <Tappable aria-label={spoken} style={frame} onPress={onPress}>
      {content}
    </Tappable>
  );
}

const useStyles = themed((colours) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  plain: { backgroundColor: colours.page },
  grow: { flex: 1 },
  full: { padding: SPACE.lg },
  row: { padding: SPACE.md },
  none: { padding: 0 },
}));
