import * as v from 'valibot';
import { APPLICATION_STATUSES, REPORT_STATES } from '../enums';
import { JobPosting, Terms } from './job';
import { Step, WorkReport } from './report';

/** An application with all that My job shows, so that one cached record opens offline. */
export const Application = v.object({
  id: v.string(),
  workerId: v.string(),
  jobId: v.string(),
  message: v.nullable(v.string()),
  status: v.picklist(APPLICATION_STATUSES),
  reportState: v.picklist(REPORT_STATES),
  createdAt: v.string(),
  decidedAt: v.nullable(v.string()),
  /** The posting as it applies to this worker: its wage never falls once they are hired. */
  job: JobPosting,
  /** Null unless the worker is hired. */
  preWorkDetails: v.nullable(v.string()),
  /** The terms at the moment of hire. */
  agreedTerms: v.nullable(Terms),
  /** The terms that the hired worker last accepted. Whatever differs in `job` is news to them. */
  acknowledgedTerms: v.nullable(Terms),
  arrivedAt: v.nullable(v.string()),
  /** In the order of their tap times. */
  steps: v.array(Step),
  report: v.nullable(WorkReport),
});
export type Application = v.InferOutput<typeof Application>;
