import type { ReactElement } from 'react';
import { Card } from './Card';
import { Stack } from './Layout';
import { Text } from './Text';

interface Props {
  value: string;
  label: string;
  note?: string;
  accent?: boolean;
  /** Shares a row equally with the figures beside it. */
  grow?: boolean;
}

/** A large number over its label. It shrinks to fit, since a number must not break in two. */
export function Figure({ value, label, note, accent, grow }: Props): ReactElement {
  return (
    <Stack accessible gap="none" grow={grow}>
      <Text
        bold
        size="figure"
        ink={accent ? 'accent' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
      <Text size="caption" ink="muted">
        {label}
      </Text>
      {note !== undefined && (
        <Text size="caption" ink="muted">
          {note}
        </Text>
      )}
    </Stack>
  );
}

/** One of the cards in `Columns`. */
export function FigureCard(figure: Omit<Props, 'grow'>): ReactElement {
  return (
    <Card grow padding="row">
      <Figure {...figure} />
    </Card>
  );
}
