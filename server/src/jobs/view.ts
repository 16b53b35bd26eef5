import { JobPosting } from '@hitohi/core/entities/job';
import * as v from 'valibot';
import type { JobRow } from '../db/schema/jobPostings';

/** A posting as any worker may see it, which is without its pre-work details. */
export function toJobPosting(row: JobRow): JobPosting {
  return v.parse(JobPosting, row);
}
