import type { ReactElement } from 'react';
import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (message === undefined) return null;
  return (
    <Text role="alert" accessibilityLiveRegion="polite" size="caption" ink="danger">
      {message}
    </Text>
  );
}
