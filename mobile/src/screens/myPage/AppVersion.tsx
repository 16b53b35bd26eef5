import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Text } from '../../components/Text';

export function AppVersion(): ReactElement {
  return (
    <Text size="caption" ink="muted" align="center">
      Hitohi {Constants.expoConfig?.version}
    </Text>
  );
}
