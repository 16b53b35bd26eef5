import { type Bounds, boundsOf, type Point } from '@hitohi/core/rules/geo';
import type { MapRegion } from '../../device/map';

/** What a map shows before there is anywhere to centre on. */
export const GREATER_TOKYO = boundsOf({ lat: 35.68, lng: 139.73, radius: 20 });

/** The camera for a map of the same size as `region`, at another centre and zoom. */
export function cameraOn({ lat, lng }: Point, region: MapRegion, zoom = region.zoom): Bounds {
  const { south, west, north, east } = region.bounds;
  const half = 2 ** (region.zoom - zoom) / 2;
  const [height, width] = [(north - south) * half, (east - west) * half];
  return { south: lat - height, west: lng - width, north: lat + height, east: lng + width };
}
