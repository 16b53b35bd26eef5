import { distanceKm, isWithinRadius } from '@hitohi/core/rules/geo';
import { bySoonest, type JobSearch, MAX_RESULTS } from '@hitohi/core/rules/search';
import { clamp } from 'es-toolkit';
import { boxAround } from './box';
import { filterOf, type Findings, type Hit } from './listing';
import { sieveOf } from './sieve';
import type { Spot, SpotTree } from './spot';

const FIRST_RING_KM = 1;

/** Aims a little past the radius that would fill the answer, were postings spread evenly. */
function nextRing(inner: number, found: number): number {
  return Math.max(FIRST_RING_KM, inner * clamp(1.2 * Math.sqrt(MAX_RESULTS / found), 1.3, 5));
}

function byNearest(first: Hit, second: Hit): number {
  return first.distanceKm - second.distanceKm || bySoonest(first.listing, second.listing);
}

/** Looks in widening rings, so that a search which fills up early looks no further. */
export function findNearest(tree: SpotTree, search: JobSearch, now: Date): Findings {
  const { lat, lng } = search;
  const sieve = sieveOf(search);
  const suits = filterOf(search, now);
  const hits: Hit[] = [];

  function spotsBetween(inner: number, radius: number): { spot: Spot; km: number }[] {
    const circle = { lat, lng, radius };
    return tree
      .search(boxAround(circle))
      .map((spot) => ({ spot, km: distanceKm(circle, spot) }))
      .filter(({ km }) => isWithinRadius(km, radius) && !isWithinRadius(km, inner))
      .filter(({ spot }) => spot.sift(sieve) !== -1)
      .sort((first, second) => first.km - second.km);
  }

  function collect(spot: Spot, km: number): void {
    const enough = hits.length + MAX_RESULTS + 1;
    for (let at = spot.sift(sieve); at !== -1; at = spot.sift(sieve, at + 1)) {
      const listing = spot.listings[at];
      if (listing && suits(listing)) hits.push({ listing, distanceKm: km });
      if (hits.length === enough) return;
    }
  }

  for (let inner = -1; inner < search.radius && hits.length <= MAX_RESULTS;) {
    const outer = Math.min(search.radius, nextRing(inner, hits.length));
    for (const { spot, km } of spotsBetween(inner, outer)) {
      if (hits.length > MAX_RESULTS && km !== hits.at(-1)?.distanceKm) break;
      collect(spot, km);
    }
    inner = outer;
  }
  return { hits: hits.sort(byNearest).slice(0, MAX_RESULTS), truncated: hits.length > MAX_RESULTS };
}
