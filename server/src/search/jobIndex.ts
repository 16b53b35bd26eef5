import type { JobPosting } from '@hitohi/core/entities/job';
import { type Area, distanceKm, isWithinRadius, type Point } from '@hitohi/core/rules/geo';
import { objectToPosting } from '@hitohi/core/rules/posting';
import { bySoonest, type JobSearch, MAX_RESULTS } from '@hitohi/core/rules/search';
import { remove as takeOut } from 'es-toolkit';
import RBush, { type BBox } from 'rbush';
import { boxAround, boxAt } from './box';
import { filterOf, type Findings, type Hit, type Listing, toListing } from './listing';

/** The open postings, in memory. A search gives what core's `searchJobs` gives. */
export interface JobIndex {
  /** Adds or replaces a posting, or takes it out if nobody can apply to it. */
  put: (job: JobPosting, now: Date) => void;
  remove: (id: string) => void;
  /** Frees the postings whose deadline has passed. No search finds them either way. */
  sweep: (now: Date) => void;
  clear: () => void;
  placeOf: (id: string) => Point | undefined;
  search: (search: JobSearch, now: Date) => Findings;
}

/** The postings at one coordinate, which share a distance from any centre. */
interface Spot extends BBox, Point {
  listings: Listing[];
}

const FIRST_RING_KM = 0.5;
const RING_GROWTH = 1.6;

function byNearest(first: Hit, second: Hit): number {
  return first.distanceKm - second.distanceKm || bySoonest(first.listing, second.listing);
}

/** Nearest first. It looks in widening rings, so a search that fills up early looks no further. */
function* spotsIn(tree: RBush<Spot>, area: Area): Generator<{ spot: Spot; km: number }> {
  for (let inner = -1; inner < area.radius;) {
    const radius = Math.min(area.radius, Math.max(FIRST_RING_KM, inner * RING_GROWTH));
    yield* tree
      .search(boxAround({ lat: area.lat, lng: area.lng, radius }))
      .map((spot) => ({ spot, km: distanceKm(area, spot) }))
      .filter(({ km }) => isWithinRadius(km, radius) && !isWithinRadius(km, inner))
      .sort((first, second) => first.km - second.km);
    inner = radius;
  }
}

export function createJobIndex(): JobIndex {
  const tree = new RBush<Spot>();
  const spotOf = new Map<string, Spot>();

  function spotAt({ lat, lng }: Point): Spot {
    const box = boxAt({ lat, lng });
    const [known] = tree.search(box);
    if (known) return known;
    const spot = { lat, lng, listings: [], ...box };
    tree.insert(spot);
    return spot;
  }

  function removeFrom(spot: Spot, isGone: (listing: Listing) => boolean): void {
    for (const { id } of takeOut(spot.listings, isGone)) spotOf.delete(id);
    if (spot.listings.length === 0) tree.remove(spot);
  }

  function remove(id: string): void {
    const spot = spotOf.get(id);
    if (spot) removeFrom(spot, (listing) => listing.id === id);
  }

  return {
    put(job, now) {
      remove(job.id);
      if (objectToPosting(job, now)) return;
      const spot = spotAt(job);
      spot.listings.push(toListing(job));
      spotOf.set(job.id, spot);
    },
    remove,
    sweep(now) {
      for (const spot of tree.all()) removeFrom(spot, ({ closesAt }) => closesAt <= now.getTime());
    },
    clear() {
      tree.clear();
      spotOf.clear();
    },
    placeOf: (id) => spotOf.get(id),
    search(search, now) {
      const suits = filterOf(search, now);
      const hits: Hit[] = [];
      for (const { spot, km } of spotsIn(tree, search)) {
        if (hits.length > MAX_RESULTS && km !== hits.at(-1)?.distanceKm) break;
        for (const listing of spot.listings) {
          if (suits(listing)) hits.push({ listing, distanceKm: km });
        }
      }
      return {
        hits: hits.sort(byNearest).slice(0, MAX_RESULTS),
        truncated: hits.length > MAX_RESULTS,
      };
    },
  };
}
