import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../device/display';

/** How far each part follows the phone's text size. What stays on screen leaves room for the rest. */
export const GROWTH_IN = { page: 2, bar: 1.5, grid: 1.4, tools: 1.3, tabs: 1.15 };

/** Caps every text, field and icon under it. */
export const GrowthLimit = createContext(GROWTH_IN.page);

export function useGrowth(): number {
  return Math.min(useFontScale(), use(GrowthLimit));
}

/** The width of a phone that would hold as many words at the usual text size. */
export function useRoom(): number {
  return useWindowDimensions().width / useGrowth();
}

/** Whether a row has no room to spare, as on the smallest phones. */
export function useNarrow(): boolean {
  return useRoom() < 360;
}

/** Whether the text is so large for this phone that words need the whole width of a row. */
export function useCramped(): boolean {
  return useRoom() < 280;
}
