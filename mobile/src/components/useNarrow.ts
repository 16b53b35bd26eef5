import { useWindowDimensions } from 'react-native';

const USUAL_WIDTH = 360;

/** Whether this is one of the smallest phones, on which a row has no room to spare. */
export function useNarrow(): boolean {
  return useWindowDimensions().width < USUAL_WIDTH;
}
