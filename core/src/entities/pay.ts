import * as v from 'valibot';
import { PAY_STATUSES } from '../enums';

export const PayRequest = v.object({
  id: v.string(),
  workerId: v.string(),
  weekStart: v.string(),
  amount: v.number(),
  status: v.picklist(PAY_STATUSES),
  refusalReason: v.nullable(v.string()),
  createdAt: v.string(),
  paidAt: v.nullable(v.string()),
});
export type PayRequest = v.InferOutput<typeof PayRequest>;

/** A reported shift that counts towards this week's limit. */
export const PayShift = v.object({
  applicationId: v.string(),
  jobId: v.string(),
  title: v.string(),
  workDate: v.string(),
  minutes: v.number(),
  estimatedPay: v.number(),
});
export type PayShift = v.InferOutput<typeof PayShift>;

export const WeeklyPay = v.object({
  eligible: v.boolean(),
  weekStart: v.string(),
  /** The estimated pay of `shifts`. */
  earned: v.number(),
  /** The share of `earned` that can be advanced. */
  ceiling: v.number(),
  /** Asked for this week and not refused. */
  requested: v.number(),
  /** What is left to request. */
  limit: v.number(),
  shifts: v.array(PayShift),
  /** Newest first, earlier weeks included. */
  requests: v.array(PayRequest),
});
export type WeeklyPay = v.InferOutput<typeof WeeklyPay>;
