import type { Bounds, Point } from '@hitohi/core/rules/geo';
import type { LatLng, Region } from 'react-native-maps';
import type { MapRegion } from '../../map';

const WORLD_WIDTH_AT_ZOOM_0 = 256;

export function toLatLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toPoint({ latitude, longitude }: LatLng): Point {
  return { lat: latitude, lng: longitude };
}

export function toRegion({ south, west, north, east }: Bounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function fromRegion(region: Region, mapWidth: number, byUser: boolean): MapRegion {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  return {
    centre: toPoint(region),
    bounds: {
      south: latitude - latitudeDelta / 2,
      west: longitude - longitudeDelta / 2,
      north: latitude + latitudeDelta / 2,
      east: longitude + longitudeDelta / 2,
    },
    zoom: Math.log2(((360 / longitudeDelta) * mapWidth) / WORLD_WIDTH_AT_ZOOM_0),
    byUser,
  };
}
