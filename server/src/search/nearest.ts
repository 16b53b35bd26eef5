import { distanceKm, isWithinRadius } from '@hitohi/core/rules/geo';
import { bySoonest, type JobSearch, MAX_RESULTS } from '@hitohi/core/rules/search';
import { clamp } from 'es-toolkit';
import quickselect from 'quickselect';
import type RBush from 'rbush';
import { boxAround } from './box';
import type { Cell } from './cell';
import { filterOf, type Findings, type Hit } from './listing';
import { placeAt, sieveOf } from './sieve';

const FIRST_RING_KM = 1;

/** Aims a little past the radius that would fill the answer, were postings spread evenly. */
function nextRing(inner: number, found: number): number {
  return Math.max(FIRST_RING_KM, inner * clamp(1.1 * Math.sqrt(MAX_RESULTS / found), 1.2, 3));
}

function byNearest(first: Hit, second: Hit): number {
  return first.distanceKm - second.distanceKm || bySoonest(first.listing, second.listing);
}

/** Looks in widening rings, so that a search which fills up early looks no further. */
export function findNearest(cells: RBush<Cell>, search: JobSearch, now: Date): Findings {
  const centre = { lat: search.lat, lng: search.lng };
  const mayMatch = sieveOf(search);
  const matches = filterOf(search, now);
  const hits: Hit[] = [];

  function collectRing(inner: number, outer: number): void {
    const box = boxAround({ lat: centre.lat, lng: centre.lng, radius: outer });
    for (const cell of cells.search(box)) {
      for (let row = 0; row < cell.listings.length; row++) {
        if (!mayMatch(cell, row, box)) continue;
        const km = distanceKm(centre, placeAt(cell, row));
        const listing =
          isWithinRadius(km, outer) && !isWithinRadius(km, inner) && cell.listings[row];
        if (listing && matches(listing)) hits.push({ listing, distanceKm: km });
      }
    }
  }

  for (let inner = -1; inner < search.radius && hits.length <= MAX_RESULTS;) {
    const outer = Math.min(search.radius, nextRing(inner, hits.length));
    collectRing(inner, outer);
    inner = outer;
  }
  const truncated = hits.length > MAX_RESULTS;
  if (truncated) quickselect(hits, MAX_RESULTS, 0, hits.length - 1, byNearest);
  return { hits: hits.slice(0, MAX_RESULTS).sort(byNearest), truncated };
}
