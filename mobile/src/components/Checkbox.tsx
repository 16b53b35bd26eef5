import type { ReactElement } from 'react';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  error?: string;
}

export function Checkbox({ label, checked, onChange, error }: Props): ReactElement {
  return (
    <Stack gap="none">
      <Tappable
        role="checkbox"
        aria-label={label}
        aria-checked={checked}
        onPress={() => onChange(!checked)}
      >
        <Row>
          {checked ? (
            <Icon name="checkbox" size="lg" ink="accent" />
          ) : (
            <Icon name="square-outline" size="lg" ink={error ? 'danger' : 'muted'} />
          )}
          <Text grow>{label}</Text>
        </Row>
      </Tappable>
      <FieldError message={error} />
    </Stack>
  );
}
