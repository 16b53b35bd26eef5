export interface Point {
  lat: number;
  lng: number;
}

/** A circle on the map. The radius is in km. */
export interface Area extends Point {
  radius: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;

/** The haversine distance. */
export function distanceKm(from: Point, to: Point): number {
  const northward = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const eastward = Math.sin(((to.lng - from.lng) * RADIANS) / 2);
  const squaredHalfChord =
    northward ** 2 + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * eastward ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(squaredHalfChord)));
}

/** A millimetre, so that rounding cannot push a point on the edge out of its circle. */
const EDGE_KM = 1e-6;

export function isWithinRadius(km: number, radius: number): boolean {
  return km <= radius + EDGE_KM;
}

/** A box that holds the whole circle, edge included. */
export function boundsOf({ lat, lng, radius }: Area): Bounds {
  const angle = (radius + 2 * EDGE_KM) / EARTH_RADIUS_KM;
  const height = angle / RADIANS;
  const width = Math.asin(Math.min(1, Math.sin(angle) / Math.cos(lat * RADIANS))) / RADIANS;
  return { south: lat - height, west: lng - width, north: lat + height, east: lng + width };
}
