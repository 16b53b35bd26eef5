import { fireEvent, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';

/** Sends what a phone does once its map is laid out, 400 points wide, and loaded. */
export function loadMap(): void {
  const view = screen.UNSAFE_getByType(MapView).find(({ type }) => typeof type === 'string');
  fireEvent(view, 'layout', { nativeEvent: { layout: { width: 400, height: 700 } } });
  fireEvent(view, 'mapReady');
}
