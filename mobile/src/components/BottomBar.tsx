import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { create } from 'zustand';
import { GROWTH_IN, GrowthLimit } from './growth';

/** The height of the bars of the screen that is in front. */
export const useBottomBars = create(() => 0);

/** The tabs or a screen's main action. Toasts stay above it. */
export function BottomBar({
  growth = GROWTH_IN.bar,
  ...bar
}: ViewProps & { growth?: number }): ReactElement {
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      useBottomBars.setState((total) => total + height);
      return () => useBottomBars.setState((total) => total - height);
    }, [height]),
  );
  return (
    <GrowthLimit value={growth}>
      <View {...bar} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} />
    </GrowthLimit>
  );
}
