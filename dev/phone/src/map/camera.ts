import type { Bounds } from '@hitohi/core/rules/geo';
import type { MapRegion } from '@hitohi/mobile/device/map';
import { latLngBounds, type Map as Leaflet } from 'leaflet';

export function fitCamera(map: Leaflet, camera: Bounds, bottomInset: number): void {
  map.fitBounds(latLngBounds([camera.south, camera.west], [camera.north, camera.east]), {
    paddingBottomRight: [0, bottomInset],
    animate: false,
  });
}

export function regionInView(map: Leaflet, bottomInset: number, byUser: boolean): MapRegion {
  const size = map.getSize().subtract([0, bottomInset]);
  const { lat: north, lng: west } = map.containerPointToLatLng([0, 0]);
  const { lat: south, lng: east } = map.containerPointToLatLng(size);
  const { lat, lng } = map.containerPointToLatLng(size.divideBy(2));
  return {
    centre: { lat, lng },
    bounds: { south, west, north, east },
    zoom: map.getZoom(),
    byUser,
  };
}
