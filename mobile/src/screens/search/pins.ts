import type { Point } from '@hitohi/core/rules/geo';
import Supercluster from 'supercluster';

/** Jobs that are still one pin at this zoom are in one building. */
const STREET_ZOOM = 17;
/** In points: how far apart pins are kept. A wage pin is wider than it is tall. */
const SPACING = { across: 72, down: 48 };
/** supercluster keeps a round distance, so it is given a map squeezed from the sides. */
const SQUEEZE = SPACING.down / SPACING.across;
/** In points, from the worker's dot to the middle of a cluster that only touches it. */
const DOT_CLEARANCE = 32;
const TILE_SIZE = 256;
const WORLD: [number, number, number, number] = [-180, -90, 180, 90];

export interface Pin<Job> extends Point {
  /** Made from its jobs, so that a pin keeps its identity while others come and go. */
  id: string;
  jobs: Job[];
  /** The zoom at which it comes apart, or null if zooming in would not help. */
  splitsAt: number | null;
}

/** Groups jobs into pins at a zoom. Each pin's jobs keep the order in which they were given. */
export function pinsAt<Job extends Point & { id: string }>(
  zoom: number,
  jobs: readonly Job[],
): Pin<Job>[] {
  // supercluster knows only whole zooms, so the fraction goes into a smaller radius.
  const fraction = zoom % 1;
  const index = new Supercluster<{ jobId: string }>({
    radius: SPACING.down / 2 ** fraction,
    extent: TILE_SIZE,
    maxZoom: STREET_ZOOM,
  }).load(
    jobs.map(({ id, lat, lng }) => ({
      type: 'Feature',
      properties: { jobId: id },
      geometry: { type: 'Point', coordinates: [lng * SQUEEZE, lat] },
    })),
  );
  return index.getClusters(WORLD, Math.min(zoom, STREET_ZOOM)).map(({ properties, geometry }) => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    const isCluster = 'cluster_id' in properties;
    const ids = isCluster
      ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.jobId)
      : [properties.jobId];
    const splitsAt = isCluster
      ? index.getClusterExpansionZoom(properties.cluster_id) + fraction
      : Infinity;
    return {
      id: ids.sort()[0] ?? '',
      lat,
      lng: lng / SQUEEZE,
      jobs: jobs.filter(({ id }) => ids.includes(id)),
      splitsAt: splitsAt > STREET_ZOOM ? null : splitsAt,
    };
  });
}

/** A cluster stands on no site of its own, so it can step aside for the worker's dot. */
export function clearOf<Job>(position: Point, zoom: number, pin: Pin<Job>): Pin<Job> {
  const lngPerPoint = 360 / (TILE_SIZE * 2 ** zoom);
  const latPerPoint = lngPerPoint * Math.cos((position.lat * Math.PI) / 180);
  const east = (pin.lng - position.lng) / lngPerPoint;
  const north = (pin.lat - position.lat) / latPerPoint;
  if (pin.splitsAt === null || Math.hypot(east, north) >= DOT_CLEARANCE) return pin;

  const bearing = Math.atan2(north, east);
  return {
    ...pin,
    lat: position.lat + DOT_CLEARANCE * Math.sin(bearing) * latPerPoint,
    lng: position.lng + DOT_CLEARANCE * Math.cos(bearing) * lngPerPoint,
  };
}
