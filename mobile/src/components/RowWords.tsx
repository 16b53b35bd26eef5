import type { ReactElement } from 'react';
import { Stack } from './Layout';
import { Text } from './Text';

/** A row's label over its muted detail, taking whatever width the rest of the row leaves. */
export function RowWords({ label, detail }: { label: string; detail?: string }): ReactElement {
  return (
    <Stack grow gap="none">
      <Text>{label}</Text>
      {detail !== undefined && (
        <Text size="caption" ink="muted">
          {detail}
        </Text>
      )}
    </Stack>
  );
}
