import type { ReactElement, ReactNode } from 'react';
import { useCramped } from './growth';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  label: string;
  /** A fact with no value is left out. */
  value: string | null;
  /** Hours are kept from breaking across lines. Any other value can be copied. */
  isTime?: boolean;
  trailing?: ReactNode;
}

export function FactRow({ icon, label, value, isTime, trailing }: Props): ReactElement | null {
  const cramped = useCramped();
  if (!value) return null;
  return (
    <Row align="start" gap="md">
      {!cramped && <Icon name={icon} />}
      <Stack accessible grow gap="none">
        <Text size="caption" ink="muted">
          {label}
        </Text>
        <Text selectable={!isTime}>{value}</Text>
      </Stack>
      {trailing}
    </Row>
  );
}
