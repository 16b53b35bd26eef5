import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../device/display';

/** A little under the narrowest phone at the usual text size. */
const LEAST_ROOM = 280;

/** Whether the text is so large for this phone that words need the whole width of a row. */
export function useCramped(): boolean {
  return useWindowDimensions().width / useFontScale() < LEAST_ROOM;
}
