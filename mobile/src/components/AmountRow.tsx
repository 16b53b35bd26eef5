import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SplitRow } from './SplitRow';
import { Text } from './Text';

interface Props {
  label: string;
  detail?: string | null;
  amount: string;
  /** A badge. It comes before the amount, so that amounts line up. */
  children?: ReactNode;
}

/** One line of a statement: what it is for on the left, and its figure on the right. */
export function AmountRow({ label, detail, amount, children }: Props): ReactElement {
  const end = (
    <>
      {children}
      <Text bold style={children !== undefined && styles.column}>
        {amount}
      </Text>
    </>
  );
  return (
    <SplitRow accessible end={end}>
      <Text>{label}</Text>
      {Boolean(detail) && (
        <Text size="caption" ink="muted">
          {detail}
        </Text>
      )}
    </SplitRow>
  );
}

// As wide as five digits of yen, so that the badges line up too.
const styles = StyleSheet.create({ column: { minWidth: 66, textAlign: 'right' } });
