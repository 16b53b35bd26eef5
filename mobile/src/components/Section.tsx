import { SPACE } from '@hitohi/core/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from './Layout';
import { Text } from './Text';

/** A heading that stands nearer to what it names than to what came before. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack style={styles.section}>
      <Text heading>{title}</Text>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACE.sm } });
