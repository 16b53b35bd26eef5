import * as v from 'valibot';
import { JobPosting } from './job';

export const MAX_JOB_ALERTS = 5;

/** A saved search. A posting that comes to match it gives a `job_alert` notice. */
export const JobAlert = v.object({
  id: v.string(),
  /** A place that the worker chose, or null to follow their home area. Never the GPS position. */
  place: v.nullable(v.object({ label: v.string(), lat: v.number(), lng: v.number() })),
  radius: v.number(),
  q: v.string(),
  /** Empty for every category. */
  category: v.array(JobPosting.entries.category),
  minWage: v.number(),
  createdAt: v.string(),
});
export type JobAlert = v.InferOutput<typeof JobAlert>;
