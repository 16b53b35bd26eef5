import * as v from 'valibot';
import { Application } from '../../entities/application';
import { Step, WorkedTimes } from '../../entities/report';
import { REPORT_FLAGS } from '../../rules/review';
import * as field from '../fields';
import type { Route } from '../route';
import { filterFields } from '../search';
import { reportFields } from '../worker/reports';
import { PostingSummary } from './applications';
import { reason } from './audit';
import { bulkFields, BulkResult, MAX_BULK_ROWS } from './bulk';
import { pageFields, pageOf } from './paging';
import { RegisteredWorker, WorkerName } from './workers';

export const REPORT_GROUPS = ['waiting', 'unreported', 'approved'] as const;
export type ReportGroup = (typeof REPORT_GROUPS)[number];

/** A keyword, and the taps of a cancelled hire, are looked for this far back, or on one date. */
export const RECENT_DAYS = 45;

/** `tool` is whatever else writes to the agency's database. */
export const REPORT_AUTHORS = ['worker', 'coordinator', 'tool'] as const;

export const WorkerContact = v.object({
  ...WorkerName.entries,
  phone: RegisteredWorker.entries.phone,
});

export const Tap = v.object({
  ...Step.entries,
  /** When it really happened, if the phone's clock was wrong. */
  trueAt: v.nullable(v.string()),
  receivedAt: v.string(),
});
export type Tap = v.InferOutput<typeof Tap>;

/** One hire's scheduled, tapped and reported times. It goes by its application's id. */
export const Timesheet = v.object({
  ...v.pick(Application, ['id', 'status', 'report']).entries,
  worker: WorkerContact,
  /** With the wage that this worker is owed. */
  job: PostingSummary,
  taps: v.array(Tap),
  noShow: v.boolean(),
  canFlagNoShow: v.boolean(),
  flags: v.array(v.picklist(REPORT_FLAGS)),
  /** The times differ from those that were first sent. */
  corrected: v.boolean(),
  /** Changes with the report, its approval and its flags. */
  version: v.string(),
});
export type Timesheet = v.InferOutput<typeof Timesheet>;

export const ReportVersion = v.object({
  ...WorkedTimes.entries,
  author: v.picklist(REPORT_AUTHORS),
  coordinatorName: v.nullable(v.string()),
  /** The worker's comment, or the coordinator's reason. */
  comment: v.nullable(v.string()),
  receivedAt: v.string(),
});
export type ReportVersion = v.InferOutput<typeof ReportVersion>;

/** Each time takes the date that puts it nearest to the schedule. */
export const TimesForm = v.object({
  actualStart: field.time,
  actualEnd: field.time,
  breakMinutes: reportFields.breakMinutes,
  reason,
});

export const reportRoutes = {
  /** Those that wait come oldest first, and any other list newest first. */
  listTimesheets: {
    method: 'GET',
    path: '/console/api/reports',
    access: 'coordinator',
    input: v.object({
      group: v.optional(v.picklist(REPORT_GROUPS), 'waiting'),
      date: field.orNull(field.date),
      q: filterFields.q,
      ...pageFields,
    }),
    output: pageOf(Timesheet),
  },
  getTimesheet: {
    method: 'GET',
    path: '/console/api/reports/:id',
    access: 'coordinator',
    input: v.object({ id: field.id }),
    /** The oldest version first. */
    output: v.object({ timesheet: Timesheet, versions: v.array(ReportVersion) }),
  },
  /** Refuses a report whose `version` is no longer among those that the coordinator saw. */
  approveReports: {
    method: 'POST',
    path: '/console/api/reports/approve',
    access: 'coordinator',
    input: v.object({
      ...bulkFields,
      versions: v.pipe(v.array(v.string()), v.maxLength(MAX_BULK_ROWS)),
    }),
    output: BulkResult,
  },
  /** Amends a report, or files one for the worker. Either way, these times are then approved. */
  enterTimes: {
    method: 'POST',
    path: '/console/api/reports/:id/times',
    access: 'coordinator',
    input: v.object({ id: field.id, version: v.string(), ...TimesForm.entries }),
    output: v.object({}),
  },
} as const satisfies Record<string, Route>;
