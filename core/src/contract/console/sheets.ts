import * as v from 'valibot';
import { PAY_STATUSES } from '../../enums';
import { say } from '../check';
import * as field from '../fields';
import { RefusalBody } from '../refusal';
import type { Route } from '../route';
import { FieldChange } from './audit';
import { WorkerName } from './workers';

export const SHEET_KINDS = ['workers', 'sites', 'postings'] as const;
export type SheetKind = (typeof SHEET_KINDS)[number];

export const SHEET_FORMATS = ['xlsx', 'csv'] as const;
export type SheetFormat = (typeof SHEET_FORMATS)[number];

export const IMPORT_OUTCOMES = ['added', 'changed', 'unchanged'] as const;
export type ImportOutcome = (typeof IMPORT_OUTCOMES)[number];

/** An import's body is the file itself, so its other fields travel in the path and query. */
export const UPLOAD_TYPE = 'application/octet-stream';

/** The start of a list that may be very long. */
export interface Excerpt<Item> {
  count: number;
  first: Item[];
}

function excerptOf<Item>(
  item: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Excerpt<Item>> {
  return v.object({ count: v.number(), first: v.array(item) });
}

export const ImportError = v.object({
  /** As Excel numbers it. Null when the whole file is at fault. */
  row: v.nullable(v.number()),
  /** As the file heads it. */
  column: v.nullable(v.string()),
  /** The start of what the cell holds. */
  cell: v.string(),
  message: v.string(),
});
export type ImportError = v.InferOutput<typeof ImportError>;

export const ImportedRow = v.object({
  row: v.number(),
  name: v.string(),
  /** What tells it from others of that name. */
  detail: v.string(),
  /** Empty unless the row is a changed one. */
  changes: v.array(FieldChange),
});
export type ImportedRow = v.InferOutput<typeof ImportedRow>;

export const ImportReport = v.object({
  saved: v.boolean(),
  /** Stands for everything that saving would do. */
  fingerprint: v.string(),
  added: excerptOf(ImportedRow),
  changed: excerptOf(ImportedRow),
  unchanged: excerptOf(ImportedRow),
  errors: excerptOf(ImportError),
  notified: excerptOf(v.object({ ...WorkerName.entries, about: v.array(v.string()) })),
  ignoredColumns: v.array(v.string()),
  ignoredSheets: v.array(v.string()),
});
export type ImportReport = v.InferOutput<typeof ImportReport>;

export const ImportProgress = v.object({
  stage: v.picklist(['reading', 'checking', 'saving']),
  done: v.number(),
  total: v.number(),
});
export type ImportProgress = v.InferOutput<typeof ImportProgress>;

export const ImportLine = v.union([
  v.object({ progress: ImportProgress }),
  v.object({ report: ImportReport }),
  RefusalBody,
]);
export type ImportLine = v.InferOutput<typeof ImportLine>;

/** Work dates, with both ends included. */
const periodFields = { from: field.date, to: field.date };
const format = v.picklist(SHEET_FORMATS);

const ENDS_TOO_EARLY = say({
  en: 'The last date must not be before the first.',
  ja: '終了日は開始日以降の日付にしてください。',
});

const periodFile = v.pipe(
  v.object({ ...periodFields, format }),
  v.forward(
    v.check(({ from, to }) => from <= to, ENDS_TOO_EARLY),
    ['to'],
  ),
);

/** The answer is a file. */
const download = { method: 'GET', access: 'coordinator', output: v.unknown() } as const;

export const sheetRoutes = {
  /**
   * Previews a file, or saves it if `fingerprint` is that of a preview which still holds. The answer
   * is a stream of `ImportLine`s in JSON: progress, and last a report or a refusal.
   */
  importSheet: {
    method: 'POST',
    path: '/console/api/imports/:kind',
    access: 'coordinator',
    input: v.object({
      kind: v.picklist(SHEET_KINDS),
      fileName: field.requiredText(255),
      fingerprint: v.optional(v.string()),
    }),
    output: v.unknown(),
  },
  downloadTemplate: {
    ...download,
    path: '/console/api/imports/:kind/template',
    input: v.object({ kind: v.picklist(SHEET_KINDS), format }),
  },
  exportWorkers: { ...download, path: '/console/api/exports/workers', input: v.object({ format }) },
  exportSites: { ...download, path: '/console/api/exports/sites', input: v.object({ format }) },
  exportPostings: { ...download, path: '/console/api/exports/postings', input: periodFile },
  exportPayRequests: {
    ...download,
    path: '/console/api/exports/pay-requests',
    input: v.object({ status: v.picklist(PAY_STATUSES), format }),
  },
  exportPayroll: { ...download, path: '/console/api/exports/payroll', input: periodFile },
  /** How ready a period is for payroll. */
  countPayrollShifts: {
    method: 'GET',
    path: '/console/api/exports/payroll/shifts',
    access: 'coordinator',
    input: v.object(periodFields),
    output: v.object({ approved: v.number(), unapproved: v.number(), unreported: v.number() }),
  },
} as const satisfies Record<string, Route>;
