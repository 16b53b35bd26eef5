import { RADIUS, SPACE, type ToneName } from '@hitohi/core/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToneStyles } from '../theme';
import { Text } from './Text';

export function Badge({ label, tone = 'slate' }: { label: string; tone?: ToneName }): ReactElement {
  const tones = useToneStyles();
  return (
    <View style={[styles.badge, tones[tone]]}>
      <Text size="caption" ink={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: RADIUS.badge,
  },
});
