import * as v from 'valibot';
import { Application } from '../../entities/application';
import { JobHit, JobPosting } from '../../entities/job';
import * as field from '../fields';
import type { Route } from '../route';
import { areaFields, filterFields } from '../search';

export const jobRoutes = {
  searchJobs: {
    method: 'GET',
    path: '/jobs',
    access: 'worker',
    input: v.object({
      ...areaFields,
      /** Today, if left out. */
      from: v.optional(field.date),
      /** Fourteen days after `from`, if left out. */
      to: v.optional(field.date),
      ...filterFields,
    }),
    output: v.object({ jobs: v.array(JobHit), truncated: v.boolean() }),
  },
  getJob: {
    method: 'GET',
    path: '/jobs/:id',
    access: 'worker',
    input: v.object({ id: field.id }),
    /** `application` is the caller's latest to this job. */
    output: v.object({ job: JobPosting, application: v.nullable(Application) }),
  },
} as const satisfies Record<string, Route>;
