import * as v from 'valibot';
import { Application } from '../../entities/application';
import { JobSummary } from '../../entities/job';
import { APPLICATION_STATUSES } from '../../enums';
import * as field from '../fields';
import type { Route } from '../route';
import { filterFields } from '../search';
import { reason } from './audit';
import { bulkFields, BulkResult, RowOutcome } from './bulk';
import { pageFields, pageOf } from './paging';
import { RegisteredWorker, TrackRecord } from './workers';

export const PostingSummary = v.object({
  ...JobSummary.entries,
  /** The column in which another tool wrote nonsense. The other fields are then just as stored. */
  nonsense: v.nullable(v.string()),
});
export type PostingSummary = v.InferOutput<typeof PostingSummary>;

/** An application with what a coordinator needs to decide it. */
export const Candidate = v.object({
  ...v.pick(Application, ['id', 'message', 'status', 'reportState', 'createdAt']).entries,
  job: PostingSummary,
  worker: v.pick(RegisteredWorker, [
    'id',
    'registrationNumber',
    'displayName',
    'phone',
    'hoursCap',
  ]),
  record: TrackRecord,
  /** Why a pending applicant cannot be hired now. */
  obstacle: RowOutcome.entries.refusal,
  /** A pending applicant's other shifts on that date, hired or applied for. */
  sameDay: v.array(v.pick(JobSummary, ['startTime', 'endTime'])),
});
export type Candidate = v.InferOutput<typeof Candidate>;

export const applicationRoutes = {
  /** The soonest job first, on one date or from today on. */
  listApplications: {
    method: 'GET',
    path: '/console/api/applications',
    access: 'coordinator',
    input: v.object({
      status: v.optional(v.picklist(APPLICATION_STATUSES), 'pending'),
      date: field.orNull(field.date),
      q: filterFields.q,
      ...pageFields,
    }),
    output: pageOf(Candidate),
  },
  /** A posting's applicants who are not hired, the first to apply first. */
  listApplicants: {
    method: 'GET',
    path: '/console/api/postings/:id/applicants',
    access: 'coordinator',
    input: v.object({
      id: field.id,
      group: v.optional(v.picklist(['waiting', 'ended']), 'waiting'),
      ...pageFields,
    }),
    output: pageOf(Candidate),
  },
  hire: {
    method: 'POST',
    path: '/console/api/applications/hire',
    access: 'coordinator',
    input: v.object(bulkFields),
    output: BulkResult,
  },
  reject: {
    method: 'POST',
    path: '/console/api/applications/reject',
    access: 'coordinator',
    input: v.object(bulkFields),
    output: BulkResult,
  },
  cancelHire: {
    method: 'POST',
    path: '/console/api/applications/:id/cancel-hire',
    access: 'coordinator',
    input: v.object({ id: field.id, reason }),
    output: v.object({}),
  },
  /** One decision, whose refusal is a 409. */
  hireOne: {
    method: 'POST',
    path: '/console/api/applications/:id/hire',
    access: 'coordinator',
    input: v.object({ id: field.id }),
    output: v.object({}),
  },
  /** Rejects everyone who waits for a posting that takes no more applications. */
  rejectRest: {
    method: 'POST',
    path: '/console/api/postings/:id/reject-rest',
    access: 'coordinator',
    input: v.object({ id: field.id }),
    output: v.object({ count: v.number() }),
  },
  /** Hires a worker who phoned in, whether or not they have applied. */
  assignWorker: {
    method: 'POST',
    path: '/console/api/postings/:id/assign',
    access: 'coordinator',
    input: v.object({ id: field.id, workerId: field.id }),
    output: v.object({}),
  },
} as const satisfies Record<string, Route>;
