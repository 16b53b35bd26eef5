import * as v from 'valibot';
import { JobPosting, JobSummary } from '../../entities/job';
import { ATTENDANCE_STATES } from '../../rules/attendance';
import * as field from '../fields';
import type { Route } from '../route';
import { filterFields } from '../search';
import { pageFields, pageOf } from './paging';
import { Hire } from './postings';
import { WorkerContact } from './reports';

export const BOARD_GROUPS = ['everyone', 'attention', ...ATTENDANCE_STATES] as const;
export type BoardGroup = (typeof BOARD_GROUPS)[number];

export const BoardRow = v.object({
  ...v.pick(Hire, ['id', 'unacknowledged']).entries,
  worker: WorkerContact,
  job: v.object({
    ...JobSummary.entries,
    ...v.pick(JobPosting, ['meetingTime', 'sitePhone']).entries,
  }),
  /** Its times are the true ones, however wrong the phone's clock is. */
  attendance: v.object({
    state: v.picklist(ATTENDANCE_STATES),
    since: v.nullable(v.string()),
    minutes: v.nullable(v.number()),
    needsAttention: v.boolean(),
  }),
  wrongClock: v.boolean(),
  noShow: v.boolean(),
  canFlagNoShow: v.boolean(),
  /** How many applicants wait for this job. Zero once nobody can replace this worker. */
  standby: v.number(),
  awaitsApproval: v.boolean(),
});
export type BoardRow = v.InferOutput<typeof BoardRow>;

export const DayFigures = v.object({
  date: v.string(),
  isToday: v.boolean(),
  ...v.entriesFromList(['hired', 'arrived', 'runningLate', 'noReport', 'unfilled'], v.number()),
});
export type DayFigures = v.InferOutput<typeof DayFigures>;

/** Today, if left out. */
const date = field.orNull(field.date);
const onHire = {
  method: 'POST',
  access: 'coordinator',
  input: v.object({ id: field.id }),
  output: v.object({}),
} as const;

export const todayRoutes = {
  /** A day's hires, with the night before's. Those who need attention come first. */
  listBoard: {
    method: 'GET',
    path: '/console/api/today',
    access: 'coordinator',
    input: v.object({
      date,
      group: v.optional(v.picklist(BOARD_GROUPS), 'everyone'),
      q: filterFields.q,
      ...pageFields,
    }),
    output: pageOf(BoardRow),
  },
  getDayFigures: {
    method: 'GET',
    path: '/console/api/today/figures',
    access: 'coordinator',
    input: v.object({ date }),
    output: DayFigures,
  },
  flagNoShow: { ...onHire, path: '/console/api/applications/:id/no-show' },
  undoNoShow: { ...onHire, path: '/console/api/applications/:id/undo-no-show' },
  /** Cancels the hire and hires the applicant, or does neither. */
  replaceHire: {
    ...onHire,
    path: '/console/api/applications/:id/replace',
    input: v.object({ id: field.id, standbyId: field.id }),
  },
} as const satisfies Record<string, Route>;
