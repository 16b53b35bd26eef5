import * as v from 'valibot';
import { PayRequest, WeeklyPay } from '../../entities/pay';
import { PAY_STATUSES } from '../../enums';
import * as field from '../fields';
import type { Route } from '../route';
import { reason } from './audit';
import { bulkFields, BulkResult } from './bulk';
import { pageFields, pageOf } from './paging';
import { WorkerName } from './workers';

const PayWeek = v.object({
  ...v.pick(WeeklyPay, ['earned', 'ceiling', 'requested']).entries,
  /** How many of the reports behind `earned` are still only the worker's word. */
  unapproved: v.number(),
});
export type PayWeek = v.InferOutput<typeof PayWeek>;

export const PayRow = v.object({
  ...PayRequest.entries,
  worker: WorkerName,
  /** When it first left in a file for the bank run. */
  exportedAt: v.nullable(v.string()),
  /**
   * The request's week as it stands now, since a report may have been amended after the request.
   * Null once the request is paid or refused.
   */
  week: v.nullable(PayWeek),
});
export type PayRow = v.InferOutput<typeof PayRow>;

export const payRoutes = {
  /** Those that wait for a coordinator come oldest first, and any other list newest first. */
  listPayRequests: {
    method: 'GET',
    path: '/console/api/pay-requests',
    access: 'coordinator',
    input: v.object({
      status: v.optional(v.picklist(PAY_STATUSES)),
      workerId: v.optional(field.id),
      ...pageFields,
    }),
    output: pageOf(PayRow),
  },
  approvePay: {
    method: 'POST',
    path: '/console/api/pay-requests/approve',
    access: 'coordinator',
    input: v.object(bulkFields),
    output: BulkResult,
  },
  refusePay: {
    method: 'POST',
    path: '/console/api/pay-requests/refuse',
    access: 'coordinator',
    input: v.object({ ...bulkFields, reason }),
    output: BulkResult,
  },
  markPaid: {
    method: 'POST',
    path: '/console/api/pay-requests/mark-paid',
    access: 'coordinator',
    input: v.object(bulkFields),
    output: BulkResult,
  },
} as const satisfies Record<string, Route>;
