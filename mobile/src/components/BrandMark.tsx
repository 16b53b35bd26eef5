import { BRAND, RADIUS } from '@hitohi/core/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** A half sun over one stroke: 一日, "one day". */
export function BrandMark(): ReactElement {
  return (
    <View aria-hidden style={styles.sky}>
      <View style={styles.sun} />
      <View style={styles.horizon} />
    </View>
  );
}

const styles = StyleSheet.create({
  sky: {
    width: 64,
    height: 64,
    alignItems: 'center',
    gap: 4,
    paddingTop: 22,
    borderRadius: 14,
    backgroundColor: BRAND.sky,
  },
  sun: {
    width: 30,
    height: 15,
    borderTopLeftRadius: 15,
    borderTopRightRadius: 15,
    backgroundColor: BRAND.sun,
  },
  horizon: { width: 40, height: 5, borderRadius: RADIUS.pill, backgroundColor: BRAND.horizon },
});
