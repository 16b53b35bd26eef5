import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColours } from '../theme';

/** A scroll view's `refreshControl`. It spins for a pull alone, and not for a background reload. */
export function usePullToRefresh(
  reload: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colours = useColours();
  const [pulled, setPulled] = useState(false);
  if (!reload) return undefined;
  return (
    <RefreshControl
      refreshing={pulled}
      onRefresh={() => {
        setPulled(true);
        void reload().finally(() => setPulled(false));
      }}
      tintColor={colours.muted}
      colors={[colours.accent]}
      progressBackgroundColor={colours.surface}
    />
  );
}
