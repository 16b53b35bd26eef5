import type { JobPosting } from '@hitohi/core/entities/job';
import { MAX_RESULTS } from '@hitohi/core/rules/search';
import { chunk, difference, groupBy, uniq } from 'es-toolkit';
import type { Applicant } from '../applications/repository';
import { createJobIndex, type JobIndex } from '../search/jobIndex';
import type { SavedSearch } from './savedSearches';

const [EARLIEST, LATEST] = ['0000-01-01', '9999-12-31'];
const NAMED_IN_NOTICE = 3;
/** An import writes this many ids for each of thousands of workers. */
export const LISTED_WITH_NOTICE = 30;
const ITEMS_PER_TURN = 50;

/** What one worker's alerts find between them. */
export interface Match {
  workerId: string;
  /** The nearest first. One more than a notice lists, to show that there are others. */
  jobIds: string[];
  /** The nearest few. */
  named: JobPosting[];
  /** Counting stops, as a search does, once it is past `MAX_RESULTS`. */
  count: number;
}

function findAll(
  index: JobIndex,
  searches: SavedSearch[],
  now: Date,
): { jobIds: string[]; truncated: boolean } {
  const findings = searches.map((search) =>
    index.search({ from: EARLIEST, to: LATEST, ...search }, now),
  );
  const hits = findings
    .flatMap((found) => found.hits)
    .sort((first, second) => first.distanceKm - second.distanceKm);
  return {
    jobIds: uniq(hits.map((hit) => hit.listing.id)),
    truncated: findings.some((found) => found.truncated),
  };
}

/**
 * Runs each saved search over an index of only the new postings, so an alert matches exactly what
 * its search would show. A job that the worker has applied to before is no news to them.
 */
export async function matchAlerts(
  given: { jobs: JobPosting[]; searches: SavedSearch[]; applicants: Applicant[] },
  now: Date,
  betweenTurns: () => Promise<unknown>,
): Promise<Match[]> {
  const index = createJobIndex();
  for (const turn of chunk(given.jobs, ITEMS_PER_TURN)) {
    for (const job of turn) index.put(job, now);
    await betweenTurns();
  }

  const jobById = new Map(given.jobs.map((job) => [job.id, job]));
  const applicationsOf = groupBy(given.applicants, (applicant) => applicant.workerId);
  const searchesOf = groupBy(given.searches, (search) => search.workerId);
  const matches: Match[] = [];
  for (const turn of chunk(Object.entries(searchesOf), ITEMS_PER_TURN)) {
    for (const [workerId, searches] of turn) {
      const { jobIds, truncated } = findAll(index, searches, now);
      const fresh = difference(jobIds, applicationsOf[workerId]?.map(({ jobId }) => jobId) ?? []);
      const named = fresh.slice(0, NAMED_IN_NOTICE).flatMap((id) => jobById.get(id) ?? []);
      if (named.length > 0) {
        const count = truncated ? MAX_RESULTS + 1 : fresh.length;
        matches.push({ workerId, jobIds: fresh.slice(0, LISTED_WITH_NOTICE + 1), named, count });
      }
    }
    await betweenTurns();
  }
  return matches;
}
