import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Stack } from './Layout';
import { Text } from './Text';

interface Props {
  value: string;
  label: string;
  note?: string;
  accent?: boolean;
}

/** A large number over its label. It shrinks to fit, since a number must not break in two. */
export function Figure({ value, label, note, accent }: Props): ReactElement {
  return (
    <Stack accessible gap="none" style={styles.figure}>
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
export function FigureCard(figure: Props): ReactElement {
  return (
    <Card grow padding="row">
      <Figure {...figure} />
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { maxWidth: '100%' } });
