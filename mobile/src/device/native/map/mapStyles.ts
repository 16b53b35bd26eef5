import { COLOURS } from '@hitohi/core/theme';
import type { MapStyleElement } from 'react-native-maps';

/** Shops' pins and road shields would compete with the wages. Stations stay. */
const CALM: MapStyleElement[] = [
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  { featureType: 'road', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
];

function paint(featureType: string, elementType: string, color: string): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

/** Dark is a style of ours, because Android takes Google's own only when the map is first made. */
export const MAP_STYLES: Record<keyof typeof COLOURS, MapStyleElement[]> = {
  light: CALM,
  dark: [
    paint('all', 'geometry', COLOURS.dark.surface),
    paint('all', 'labels.text.fill', COLOURS.dark.muted),
    paint('all', 'labels.text.stroke', COLOURS.dark.page),
    paint('road', 'geometry', COLOURS.dark.border),
    paint('transit.line', 'geometry', COLOURS.dark.inverse),
    paint('water', 'geometry', COLOURS.dark.tones.sky.fill),
    ...CALM,
  ],
};
