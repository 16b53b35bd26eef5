import type { Point } from '@hitohi/core/rules/geo';
import Supercluster from 'supercluster';

/** Jobs that are still one pin at this zoom are in one building. */
const STREET_ZOOM = 17;
/** In points: the width of a wage pin, so that no two overlap. */
const PIN_SPACING = 68;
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
    radius: PIN_SPACING / 2 ** fraction,
    extent: 256,
    maxZoom: STREET_ZOOM,
  }).load(
    jobs.map(({ id, lat, lng }) => ({
      type: 'Feature',
      properties: { jobId: id },
      geometry: { type: 'Point', coordinates: [lng, lat] },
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
      lng,
      jobs: jobs.filter(({ id }) => ids.includes(id)),
      splitsAt: splitsAt > STREET_ZOOM ? null : splitsAt,
    };
  });
}
