import * as v from 'valibot';
import { Application } from '../../entities/application';
import { JobSummary } from '../../entities/job';
import { Worker } from '../../entities/worker';
import { LANGUAGES } from '../../enums';
import * as field from '../fields';
import type { Route } from '../route';
import { filterFields } from '../search';
import { reason } from './audit';
import { pageFields, pageOf } from './paging';

export const WORKER_GROUPS = ['all', 'weekly_pay', 'suspended', 'no_email'] as const;
export type WorkerGroup = (typeof WORKER_GROUPS)[number];

const HOURS_IN_SEVEN_DAYS = 168;

/** What a coordinator records of a worker, in the form or in a spreadsheet. */
export const Registration = v.object({
  registrationNumber: v.pipe(v.string(), v.normalize('NFKC'), field.requiredText(64)),
  displayName: field.requiredText(200),
  email: field.orNull(field.email),
  phone: field.orNull(field.mobile),
  language: v.picklist(LANGUAGES),
  weeklyPayEligible: v.boolean(),
  birthDate: field.orNull(field.date),
  hoursCap: field.orNull(field.between(1, HOURS_IN_SEVEN_DAYS, field.integer)),
});
export type Registration = v.InferOutput<typeof Registration>;

export const WorkerName = v.pick(Worker, ['id', 'registrationNumber', 'displayName']);
export type WorkerName = v.InferOutput<typeof WorkerName>;

/** A worker as coordinators see them, which is never with a home area. */
export const RegisteredWorker = v.object({
  ...WorkerName.entries,
  ...v.pick(Worker, ['language', 'weeklyPayEligible', 'suspended', 'birthDate', 'hoursCap'])
    .entries,
  email: v.nullable(v.string()),
  phone: v.nullable(v.string()),
  createdAt: v.string(),
  /** False when a code has no way to reach them. */
  canSignIn: v.boolean(),
});
export type RegisteredWorker = v.InferOutput<typeof RegisteredWorker>;

export const TrackRecord = v.object({
  shiftsDone: v.number(),
  upcoming: v.number(),
  noShows: v.number(),
});
export type TrackRecord = v.InferOutput<typeof TrackRecord>;

export const WorkerFile = v.object({
  worker: RegisteredWorker,
  record: TrackRecord,
  signInPaused: v.boolean(),
  signedInPhones: v.number(),
  /** Coming hires that their age or cap forbids, as when it was recorded after the hire. */
  overLimits: v.array(v.object({ job: JobSummary, message: v.string() })),
});
export type WorkerFile = v.InferOutput<typeof WorkerFile>;

const byId = v.object({ id: field.id });

export const workerRoutes = {
  /** By registration number. */
  listWorkers: {
    method: 'GET',
    path: '/console/api/workers',
    access: 'coordinator',
    input: v.object({
      q: filterFields.q,
      group: v.optional(v.picklist(WORKER_GROUPS), 'all'),
      ...pageFields,
    }),
    output: pageOf(RegisteredWorker),
  },
  getWorker: {
    method: 'GET',
    path: '/console/api/workers/:id',
    access: 'coordinator',
    input: byId,
    output: WorkerFile,
  },
  /** The latest shift first. */
  listWorkerJobs: {
    method: 'GET',
    path: '/console/api/workers/:id/jobs',
    access: 'coordinator',
    input: v.object({ id: field.id, ...pageFields }),
    output: pageOf(v.object({ ...Application.entries, noShow: v.boolean() })),
  },
  registerWorker: {
    method: 'POST',
    path: '/console/api/workers',
    access: 'coordinator',
    input: Registration,
    output: v.object({ id: v.string() }),
  },
  /** A field that is left out stays as it is, so two coordinators' edits do not undo each other. */
  editWorker: {
    method: 'PATCH',
    path: '/console/api/workers/:id',
    access: 'coordinator',
    input: v.object({ id: field.id, ...v.partial(Registration).entries }),
    output: v.object({}),
  },
  suspendWorker: {
    method: 'POST',
    path: '/console/api/workers/:id/suspend',
    access: 'coordinator',
    input: v.object({ id: field.id, reason }),
    output: v.object({}),
  },
  reinstateWorker: {
    method: 'POST',
    path: '/console/api/workers/:id/reinstate',
    access: 'coordinator',
    input: byId,
    output: v.object({}),
  },
  liftSignInPause: {
    method: 'POST',
    path: '/console/api/workers/:id/lift-pause',
    access: 'coordinator',
    input: byId,
    output: v.object({}),
  },
  /** For a lost phone: ends every sign-in of the worker, and push. */
  signOutWorker: {
    method: 'POST',
    path: '/console/api/workers/:id/sign-out',
    access: 'coordinator',
    input: byId,
    output: v.object({}),
  },
} as const satisfies Record<string, Route>;
