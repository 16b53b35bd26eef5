import { type ReactElement, type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of a FlashList that can shrink. The list throws on a layout event that
 * arrives after its row has moved up or gone (Shopify/flash-list#2291), so this hands each event to
 * the row's current handler, or to none.
 */
export function ListCell({ onLayout, ...cell }: ViewProps & { ref?: Ref<View> }): ReactElement {
  const handler = useRef(onLayout);
  useLayoutEffect(() => {
    handler.current = onLayout;
    return () => {
      handler.current = undefined;
    };
  }, [onLayout]);
  return <View {...cell} onLayout={(event) => handler.current?.(event)} />;
}
