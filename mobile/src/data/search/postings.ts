/** Search results as they change live, and the postings that the phone keeps for offline use. */
import { JobHit, JobPosting, JobSummary } from '@hitohi/core/entities/job';
import { objectToPosting } from '@hitohi/core/rules/posting';
import { type JobSearch, MAX_RESULTS, searchJobs } from '@hitohi/core/rules/search';
import * as v from 'valibot';
import type { RecordStore } from '../storage';

const FOUND = 'postings';
const OPENED = 'opened-postings';
const MOST_FOUND = 2 * MAX_RESULTS;
const MOST_OPENED = 30;

export interface Results {
  jobs: JobHit[];
  truncated: boolean;
}

export function withoutPosting(results: Results, jobId: string): Results {
  return { ...results, jobs: results.jobs.filter(({ id }) => id !== jobId) };
}

/** Adds, changes or drops one posting, as the server would if it were asked again. */
export function withPosting(
  results: Results,
  job: JobPosting,
  search: JobSearch,
  now: Date,
): Results {
  const hits = v.parse(v.array(JobHit), searchJobs([job], search, now).jobs);
  // The others may have matched the keyword in a description, which a summary does not carry.
  const merged = searchJobs(
    [...withoutPosting(results, job.id).jobs, ...hits],
    { ...search, q: '' },
    now,
  );
  return { jobs: merged.jobs, truncated: results.truncated || merged.truncated };
}

/** Results carry no description, so offline a keyword is looked for only in those that were opened. */
export function readFound(cache: RecordStore): (JobSummary & { description?: string })[] {
  const descriptions = new Map(readOpened(cache).map((job) => [job.id, job.description]));
  const found = cache.read(FOUND, v.array(JobSummary)) ?? [];
  return found.map((job) => ({ ...job, description: descriptions.get(job.id) }));
}

/** Stores no distance and orders by id, since three distances give a position away. */
export function keepFound(
  cache: RecordStore,
  { jobs }: Results,
  search: JobSearch,
  now: Date,
): void {
  const held = readFound(cache);
  // What this search would have found before, and did not now, is gone.
  const replaced = new Set([...jobs, ...searchJobs(held, search, now).jobs].map(({ id }) => id));
  const others = held.filter((job) => !replaced.has(job.id) && !objectToPosting(job, now));
  const kept = v.parse(v.array(JobSummary), [...jobs, ...others].slice(0, MOST_FOUND));
  void cache.write(
    FOUND,
    kept.sort((first, second) => (first.id < second.id ? -1 : 1)),
  );
}

export function readOpened(cache: RecordStore): JobPosting[] {
  return cache.read(OPENED, v.array(JobPosting)) ?? [];
}

export function keepOpened(cache: RecordStore, job: JobPosting): void {
  const others = readOpened(cache).filter(({ id }) => id !== job.id);
  void cache.write(OPENED, [job, ...others].slice(0, MOST_OPENED));
}
