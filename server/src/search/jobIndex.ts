import type { JobPosting } from '@hitohi/core/entities/job';
import type { Point } from '@hitohi/core/rules/geo';
import { objectToPosting } from '@hitohi/core/rules/posting';
import type { JobSearch } from '@hitohi/core/rules/search';
import RBush from 'rbush';
import { boxAt } from './box';
import { Cell, cellCentreOf } from './cell';
import { type Findings, type Listing, toListing } from './listing';
import { findNearest } from './nearest';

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
  const tree = new RBush<Cell>();
  const byId = new Map<string, { listing: Listing; cell: Cell }>();

  function cellAt(place: Point): Cell {
    const centre = cellCentreOf(place);
    const [known] = tree.search(boxAt(centre));
    if (known) return known;
    const cell = new Cell(centre);
    tree.insert(cell);
    return cell;
  }

  function remove(id: string): void {
    const held = byId.get(id);
    if (!held) return;
    byId.delete(id);
    held.cell.remove(held.listing);
    if (held.cell.listings.length === 0) tree.remove(held.cell);
  }

  return {
    put(job, now) {
      remove(job.id);
      if (objectToPosting(job, now)) return;
      const [listing, cell] = [toListing(job), cellAt(job)];
      cell.add(listing);
      byId.set(job.id, { listing, cell });
    },
    remove,
    sweep(now) {
      for (const [id, { listing }] of byId) if (listing.closesAt <= now.getTime()) remove(id);
    },
    clear() {
      tree.clear();
      byId.clear();
    },
    placeOf: (id) => byId.get(id)?.listing,
    search: (search, now) => findNearest(tree, search, now),
  };
}
