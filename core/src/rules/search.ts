import type { JobPosting, JobSummary } from '../entities/job';
import type { JobCategory } from '../enums';
import { fold, foldedWords } from '../text/fold';
import { type DateRange, daysFrom, isWithin, plusDays } from '../time/dates';
import { type Area, distanceKm, isWithinRadius } from './geo';
import { objection, type Objection } from './objection';
import { objectToPosting } from './posting';

export const DEFAULT_RADIUS_KM = 5;
export const MAX_RESULTS = 200;
export const MAX_SEARCH_DATES = 31;
export const MAX_KEYWORD_LENGTH = 50;

export interface JobFilters {
  q: string;
  /** Empty for every category. */
  category: readonly JobCategory[];
  minWage: number;
}

export interface JobSearch extends Area, DateRange, JobFilters {}

type Searchable = JobSummary & Partial<Pick<JobPosting, 'description'>>;
type Scheduled = Pick<JobSummary, 'workDate' | 'startTime' | 'id'>;
export type WithDistance<Job> = Job & { distanceKm: number };

/** The first date and the 14 after it. */
export function defaultDates(from: string): DateRange {
  return { from, to: plusDays(from, 14) };
}

export function objectToDates(
  { from, to }: DateRange,
  maxDates = MAX_SEARCH_DATES,
): Objection | null {
  if (to < from) {
    return objection(
      'dates_reversed',
      'The last date is before the first.',
      '終了日が開始日より前です。',
      'to',
    );
  }
  if (daysFrom(from, to) >= maxDates) {
    return objection(
      'too_many_dates',
      `Choose at most ${maxDates} days.`,
      `期間は${maxDates}日以内で選んでください。`,
      'to',
    );
  }
  return null;
}

/** What a keyword is looked for in. Line breaks keep a word from matching across two fields. */
export function searchableText(job: Searchable): string {
  return fold(`${job.title}\n${job.siteName}\n${job.description ?? ''}`);
}

export function hasEveryWord(text: string, words: readonly string[]): boolean {
  return words.every((word) => text.includes(word));
}

export function suitsCategoryAndWage(
  job: Pick<JobSummary, 'category' | 'hourlyWage'>,
  { category, minWage }: JobFilters,
): boolean {
  return job.hourlyWage >= minWage && (category.length === 0 || category.includes(job.category));
}

/** The order of postings at the same distance: by start, then by id. */
export function bySoonest(first: Scheduled, second: Scheduled): number {
  if (first.workDate !== second.workDate) return first.workDate < second.workDate ? -1 : 1;
  if (first.startTime !== second.startTime) return first.startTime < second.startTime ? -1 : 1;
  if (first.id !== second.id) return first.id < second.id ? -1 : 1;
  return 0;
}

/**
 * What a search means: filter, sort by distance, then cut. The phone runs this over the postings
 * that it holds, and the server's index must give the same answer.
 */
export function searchJobs<Job extends Searchable>(
  jobs: readonly Job[],
  search: JobSearch,
  now: Date,
): { jobs: WithDistance<Job>[]; truncated: boolean } {
  const words = foldedWords(search.q);
  const hits = jobs
    .filter((job) => isWithin(job.workDate, search) && suitsCategoryAndWage(job, search))
    .map((job) => ({ ...job, distanceKm: distanceKm(search, job) }))
    .filter((job) => isWithinRadius(job.distanceKm, search.radius) && !objectToPosting(job, now))
    .filter((job) => words.length === 0 || hasEveryWord(searchableText(job), words))
    .sort((first, second) => first.distanceKm - second.distanceKm || bySoonest(first, second));
  return { jobs: hits.slice(0, MAX_RESULTS), truncated: hits.length > MAX_RESULTS };
}
