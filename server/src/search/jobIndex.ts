import type { JobPosting } from '@hitohi/core/entities/job';
import type { Point } from '@hitohi/core/rules/geo';
import { objectToPosting } from '@hitohi/core/rules/posting';
import type { JobSearch } from '@hitohi/core/rules/search';
import { boxAt } from './box';
import { type Findings, type Listing, toListing } from './listing';
import { findNearest } from './nearest';
import { Spot, SpotTree } from './spot';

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

export function createJobIndex(): JobIndex {
  const tree = new SpotTree();
  const byId = new Map<string, { listing: Listing; spot: Spot }>();

  function spotAt(place: Point): Spot {
    const [known] = tree.search(boxAt(place));
    if (known) return known;
    const spot = new Spot(place.lat, place.lng);
    tree.insert(spot);
    return spot;
  }

  function remove(id: string): void {
    const held = byId.get(id);
    if (!held) return;
    byId.delete(id);
    held.spot.remove(held.listing);
    if (held.spot.listings.length === 0) tree.remove(held.spot);
  }

  return {
    put(job, now) {
      remove(job.id);
      if (objectToPosting(job, now)) return;
      const [listing, spot] = [toListing(job), spotAt(job)];
      spot.add(listing);
      byId.set(job.id, { listing, spot });
    },
    remove,
    sweep(now) {
      for (const [id, { listing }] of byId) if (listing.closesAt <= now.getTime()) remove(id);
    },
    clear() {
      tree.clear();
      byId.clear();
    },
    placeOf: (id) => byId.get(id)?.spot,
    search: (search, now) => findNearest(tree, search, now),
  };
}
