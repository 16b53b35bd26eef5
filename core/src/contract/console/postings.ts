import * as v from 'valibot';
import { JobPosting } from '../../entities/job';
import { JOB_STATUSES } from '../../enums';
import { say } from '../check';
import * as field from '../fields';
import type { Route } from '../route';
import { filterFields } from '../search';
import { Candidate, PostingSummary } from './applications';
import { reason } from './audit';
import { pageFields, pageOf } from './paging';
import { MAX_SLOTS, PostingEdits, PostingInput } from './postingFields';
import { WorkerName } from './workers';

/** Every group but `past` runs from today on. */
export const POSTING_GROUPS = ['upcoming', ...JOB_STATUSES, 'past'] as const;

/** A keyword is looked for this far back. An older posting is found by its date. */
export const SEARCHED_PAST_DAYS = 90;

const MAX_COPIES = 100;

export const PostingRow = v.object({ ...PostingSummary.entries, waiting: v.number() });
export type PostingRow = v.InferOutput<typeof PostingRow>;

export const Posting = v.object({
  ...JobPosting.entries,
  ...PostingRow.entries,
  code: v.nullable(v.string()),
  preWorkDetails: v.nullable(v.string()),
  /** Changes with the fields that can be edited. Unlike `updatedAt`, a hire leaves it alone. */
  version: v.string(),
});
export type Posting = v.InferOutput<typeof Posting>;

const TermChange = v.object({ label: v.string(), before: v.string(), after: v.string() });
export type TermChange = v.InferOutput<typeof TermChange>;

export const Hire = v.object({
  ...Candidate.entries,
  /** Above the posting's if that was lowered after the hire. */
  hourlyWage: v.number(),
  /** When they read the latest pre-work details. */
  detailsReadAt: v.nullable(v.string()),
  unacknowledged: v.array(TermChange),
});
export type Hire = v.InferOutput<typeof Hire>;

/** `read` and `unread` are about the pre-work details. */
const HIRE_GROUPS = [
  'all',
  'unread',
  'read',
  'unacknowledged',
  'betterPaid',
  'unreported',
] as const;

const HireCounts = v.object(v.entriesFromList(HIRE_GROUPS, v.number()));
export type HireCounts = v.InferOutput<typeof HireCounts>;

export const PostingFile = v.object({ posting: Posting, hires: HireCounts });
export type PostingFile = v.InferOutput<typeof PostingFile>;

const byId = v.object({ id: field.id });
const Edit = v.object({ id: field.id, version: v.string(), ...PostingEdits.entries });

export const Copying = v.object({
  dates: v.pipe(
    v.array(field.date),
    v.nonEmpty(say({ en: 'Choose at least one date.', ja: '日付を1つ以上選んでください。' })),
    v.maxLength(
      MAX_COPIES,
      say({
        en: `Choose at most ${MAX_COPIES} dates.`,
        ja: `一度に選べるのは${MAX_COPIES}日までです。`,
      }),
    ),
    v.transform((dates) => [...new Set(dates)].sort()),
  ),
});

export const OutsideHires = v.object({ count: field.between(0, MAX_SLOTS, field.integer) });

export const postingRoutes = {
  /** The soonest first, or the latest first for `past`. */
  listPostings: {
    method: 'GET',
    path: '/console/api/postings',
    access: 'coordinator',
    input: v.object({
      q: filterFields.q,
      group: v.optional(v.picklist(POSTING_GROUPS), 'upcoming'),
      date: field.orNull(field.date),
      ...pageFields,
    }),
    output: pageOf(PostingRow),
  },
  getPosting: {
    method: 'GET',
    path: '/console/api/postings/:id',
    access: 'coordinator',
    input: byId,
    output: PostingFile,
  },
  /** The first to apply first. */
  listHires: {
    method: 'GET',
    path: '/console/api/postings/:id/hires',
    access: 'coordinator',
    input: v.object({
      id: field.id,
      group: v.optional(v.picklist(HIRE_GROUPS), 'all'),
      ...pageFields,
    }),
    output: pageOf(Hire),
  },
  createPosting: {
    method: 'POST',
    path: '/console/api/postings',
    access: 'coordinator',
    input: PostingInput,
    output: v.object({ id: v.string() }),
  },
  /** Refuses whatever `editPosting` would, and changes nothing. */
  previewEdit: {
    method: 'POST',
    path: '/console/api/postings/:id/preview',
    access: 'coordinator',
    input: Edit,
    output: v.object({
      told: v.array(WorkerName),
      changes: v.array(TermChange),
      /** A lower wage holds only for those who are hired afterwards. */
      lowersWage: v.boolean(),
    }),
  },
  /** A `version` that is no longer the posting's gets a 409. */
  editPosting: {
    method: 'PATCH',
    path: '/console/api/postings/:id',
    access: 'coordinator',
    input: Edit,
    output: v.object({}),
  },
  copyPosting: {
    method: 'POST',
    path: '/console/api/postings/:id/copy',
    access: 'coordinator',
    input: v.object({ id: field.id, ...Copying.entries }),
    output: v.object({ ids: v.array(v.string()) }),
  },
  /** Sets the slots filled to this many more than are hired here, whatever was stored. */
  recordOutsideHires: {
    method: 'POST',
    path: '/console/api/postings/:id/outside-hires',
    access: 'coordinator',
    input: v.object({ id: field.id, ...OutsideHires.entries }),
    output: v.object({}),
  },
  closePosting: {
    method: 'POST',
    path: '/console/api/postings/:id/close',
    access: 'coordinator',
    input: byId,
    output: v.object({}),
  },
  reopenPosting: {
    method: 'POST',
    path: '/console/api/postings/:id/reopen',
    access: 'coordinator',
    input: byId,
    output: v.object({}),
  },
  previewCancellation: {
    method: 'GET',
    path: '/console/api/postings/:id/cancellation',
    access: 'coordinator',
    input: byId,
    output: v.object({ told: v.array(WorkerName) }),
  },
  cancelPosting: {
    method: 'POST',
    path: '/console/api/postings/:id/cancel',
    access: 'coordinator',
    input: v.object({ id: field.id, reason }),
    output: v.object({}),
  },
} as const satisfies Record<string, Route>;
