import { boundsOf, distanceKm, type Point } from '@hitohi/core/rules/geo';
import { gazetteer } from './gazetteer';
import type { Place, PlaceKind } from './place';

const WALK_KM = 2;
const DISTRICT_KM = 30;

function nearestOf(kind: PlaceKind, point: Point, radius: number): Place | undefined {
  const { south, north } = boundsOf({ ...point, radius });
  return gazetteer()
    .filter(({ place }) => place.kind === kind && place.lat > south && place.lat < north)
    .map(({ place }) => ({ place, km: distanceKm(point, place) }))
    .filter(({ km }) => km <= radius)
    .sort((first, second) => first.km - second.km)[0]?.place;
}

/** What to call a spot: a station within a walk, or else the nearest municipality's centre. */
export function nearestPlace(point: Point): Place | null {
  return (
    nearestOf('station', point, WALK_KM) ?? nearestOf('municipality', point, DISTRICT_KM) ?? null
  );
}
