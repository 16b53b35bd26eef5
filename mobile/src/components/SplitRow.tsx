import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCramped } from './growth';
import { Row, Stack } from './Layout';

interface Props {
  /** A figure, a badge or a small control. */
  end: ReactNode;
  align?: 'start' | 'center' | 'end' | 'baseline';
  /** Read out as one by a screen reader. */
  accessible?: boolean;
  children: ReactNode;
}

/** Words with something short after them, which goes under them once large text needs the room. */
export function SplitRow({ end, align = 'center', accessible, children }: Props): ReactElement {
  const cramped = useCramped();
  return (
    <Stack
      style={!cramped && styles.row}
      accessible={accessible}
      gap={cramped ? 'xs' : 'sm'}
      align={cramped ? 'stretch' : align}
    >
      <Stack grow={!cramped} gap="none">
        {children}
      </Stack>
      {Boolean(end) && <Row wrap={cramped}>{end}</Row>}
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
