import type { ReactElement, ReactNode } from 'react';
import { Row, Stack } from './Layout';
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
  return (
    <Row accessible>
      <Stack grow gap="none">
        <Text>{label}</Text>
        {Boolean(detail) && (
          <Text size="caption" ink="muted">
            {detail}
          </Text>
        )}
      </Stack>
      {children}
      <Text bold>{amount}</Text>
    </Row>
  );
}
