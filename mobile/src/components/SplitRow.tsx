import type { ReactElement, ReactNode } from 'react';
import { Row, Stack } from './Layout';
import { useCramped } from './useCramped';

interface Props {
  /** A figure, a badge or a small control. */
  end: ReactNode;
  align?: 'start' | 'center' | 'end' | 'baseline';
  /** Read out as one by a screen reader. */
  accessible?: boolean;
  children: ReactNode;
}

/** Words with something short after them, which goes under them once large text needs the room. */
export function SplitRow({ end, align, accessible, children }: Props): ReactElement {
  const cramped = useCramped();
  const Frame = cramped ? Stack : Row;
  return (
    <Frame accessible={accessible} gap={cramped ? 'xs' : 'sm'} align={cramped ? 'stretch' : align}>
      <Stack grow={!cramped} gap="none">
        {children}
      </Stack>
      {Boolean(end) && <Row wrap={cramped}>{end}</Row>}
    </Frame>
  );
}
