import { type JobPosting, JobSummary } from '@hitohi/core/entities/job';
import { applicationsCloseAt } from '@hitohi/core/rules/posting';
import {
  hasEveryWord,
  type JobSearch,
  searchableText,
  suitsCategoryAndWage,
} from '@hitohi/core/rules/search';
import { foldedWords } from '@hitohi/core/text/fold';
import { isWithin } from '@hitohi/core/time/dates';
import { memoize } from 'es-toolkit';
import * as v from 'valibot';

type Compared = 'id' | 'lat' | 'lng' | 'workDate' | 'startTime' | 'category' | 'hourlyWage';

/** An open posting, with all that a search needs of it worked out beforehand. */
export interface Listing extends Pick<JobSummary, Compared> {
  closesAt: number;
  text: string;
  /**
   * The summary's JSON up to its distance's value, a character for each UTF-8 byte. Encoding costs
   * more than searching, and this form is copied into an answer as it is.
   */
  encoded: string;
}

export interface Hit {
  listing: Listing;
  distanceKm: number;
}

export interface Findings {
  hits: Hit[];
  truncated: boolean;
}

/** One copy of each date, time and category, which then stays in the processor's cache. */
const shared = memoize(<Text extends string>(text: Text) => text);

export function toListing(job: JobPosting): Listing {
  const summary = JSON.stringify(v.parse(JobSummary, job));
  return {
    id: job.id,
    lat: job.lat,
    lng: job.lng,
    workDate: shared(job.workDate),
    startTime: shared(job.startTime),
    category: shared(job.category),
    hourlyWage: job.hourlyWage,
    closesAt: applicationsCloseAt(job).getTime(),
    text: searchableText(job),
    encoded: Buffer.from(`${summary.slice(0, -1)},"distanceKm":`).toString('latin1'),
  };
}

/** Every condition of a search but its area. */
export function filterOf(search: JobSearch, now: Date): (listing: Listing) => boolean {
  const words = foldedWords(search.q);
  const time = now.getTime();
  return (listing) =>
    suitsCategoryAndWage(listing, search) &&
    isWithin(listing.workDate, search) &&
    time < listing.closesAt &&
    hasEveryWord(listing.text, words);
}

/** The body of the answer to a search. */
export function encodeFindings({ hits, truncated }: Findings): Buffer {
  // Appended, not joined, so that the text is copied only once.
  let body = '{"jobs":[';
  hits.forEach(({ listing, distanceKm }, place) => {
    body += `${place > 0 ? ',' : ''}${listing.encoded}${distanceKm}}`;
  });
  return Buffer.from(`${body}],"truncated":${truncated}}`, 'latin1');
}
