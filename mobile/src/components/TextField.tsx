import { countCharacters } from '@hitohi/core/text/fold';
import type { ReactElement, ReactNode } from 'react';
import { FieldError } from './FieldError';
import { useNarrow } from './growth';
import { Row, Stack } from './Layout';
import { SplitRow } from './SplitRow';
import { Text } from './Text';
import { TextBox, type TextBoxProps } from './TextBox';

export interface TextFieldProps extends Omit<TextBoxProps, 'invalid'> {
  hint?: string;
  error?: string;
  /** Shows a counter. Typing past it is flagged and never cut off, so that a paste loses nothing. */
  limit?: number;
  /** A control beside the box, such as a chip that fills it in. */
  accessory?: ReactNode;
  /** Shares a row equally with the fields beside it. */
  grow?: boolean;
}

export function TextField({
  hint,
  error,
  limit,
  accessory,
  grow,
  ...box
}: TextFieldProps): ReactElement {
  const length = countCharacters(box.value.trim());
  // Where room is short, the keyboard hides what follows the box.
  const errorLeads = useNarrow();
  return (
    <Stack gap="xs" grow={grow}>
      <Row align="end">
        <Text bold grow>
          {box.label}
        </Text>
        {limit !== undefined && (
          <Text size="caption" ink={length > limit ? 'danger' : 'muted'}>
            {length}/{limit}
          </Text>
        )}
      </Row>
      {errorLeads && <FieldError message={error} />}
      <SplitRow end={accessory}>
        <TextBox accessibilityHint={error ?? hint} invalid={error !== undefined} {...box} />
      </SplitRow>
      {!errorLeads && <FieldError message={error} />}
      {hint !== undefined && (
        <Text size="caption" ink="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
