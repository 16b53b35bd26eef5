import { boundsOf } from '@hitohi/core/rules/geo';
import { expect, it, jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import type { MapMarker, MapViewProps } from '../../map';
import { loadMap } from '../__fixtures__/map';
import { GoogleMap } from './GoogleMap';

jest.useFakeTimers();
const moveCamera = jest.spyOn(MapView.prototype, 'animateToRegion').mockReturnValue();
const drawMarker = jest.spyOn(Marker.prototype, 'render');

const AREA = { lat: 35.68, lng: 139.76, radius: 5 };
const camera = boundsOf(AREA);

function pin(id: string, text = '¥1,500'): MapMarker {
  return { id, kind: 'wage', text, label: `Job ${id}`, lat: 35.69, lng: 139.77 };
}

function map(props: Partial<MapViewProps>) {
  return <GoogleMap camera={camera} label="Map" scheme="light" {...props} />;
}

function show(props: Partial<MapViewProps>) {
  render(map(props));
  loadMap();
  act(() => jest.runOnlyPendingTimers());
}

it("draws Google's map with the circle, above the sheet, and never follows the user", () => {
  show({ circle: AREA, ownPosition: AREA, bottomInset: 280 });
  const { props } = screen.UNSAFE_getByType(MapView);
  expect(props).toMatchObject({ provider: 'google', mapPadding: { bottom: 280 } });
  expect(props.showsUserLocation).toBeUndefined();
  expect(screen.UNSAFE_getByType(Circle).props.radius).toBe(5000);
});

it('moves only once it is ready, and then only for a new camera', () => {
  render(map({}));
  expect(moveCamera).not.toHaveBeenCalled();
  loadMap();
  screen.rerender(map({ bottomInset: 100, scheme: 'dark' }));
  expect(moveCamera).toHaveBeenCalledTimes(1);
  screen.rerender(map({ camera: { ...camera } }));
  expect(moveCamera).toHaveBeenCalledTimes(2);
});

it('reports the zoom and whether the user moved the map', () => {
  const onRegionChange = jest.fn();
  show({ onRegionChange });
  expect(onRegionChange).toHaveBeenLastCalledWith(expect.objectContaining({ byUser: false }));

  // At zoom 9 the world is 131,072 points wide.
  const longitudeDelta = (360 * 400) / 131_072;
  const region = { latitude: 35, longitude: 139, latitudeDelta: 2, longitudeDelta };
  fireEvent(screen.UNSAFE_getByType(MapView), 'regionChangeComplete', region, { isGesture: true });
  expect(onRegionChange).toHaveBeenLastCalledWith({
    centre: { lat: 35, lng: 139 },
    bounds: expect.objectContaining({ south: 34, north: 36 }),
    zoom: expect.closeTo(9),
    byUser: true,
  });
});

it('gives the id of a pressed pin', () => {
  const onMarkerPress = jest.fn();
  show({ markers: [pin('a'), pin('b')], onMarkerPress });
  fireEvent.press(screen.getByLabelText('Job b'), { stopPropagation: jest.fn() });
  expect(onMarkerPress.mock.calls).toEqual([['b']]);
});

it('redraws only the pin that changed, and keeps the pins in their order', () => {
  show({ markers: [pin('a'), pin('b'), pin('c')] });
  drawMarker.mockClear();
  screen.rerender(map({ markers: [pin('c', '¥1,600'), pin('a'), pin('b')] }));

  expect(drawMarker).toHaveBeenCalledTimes(1);
  const tracking = () =>
    screen.UNSAFE_getAllByType(Marker).map(({ props }) => props.tracksViewChanges);
  expect(tracking()).toEqual([false, false, true]);
  act(() => jest.runOnlyPendingTimers());
  expect(tracking()).toEqual([false, false, false]);
});

it('lets touches through when it is only a picture', () => {
  show({ interactive: false });
  expect(screen.getByLabelText('Map').props.pointerEvents).toBe('none');
});
