import * as v from 'valibot';
import { STEP_KINDS } from '../enums';

export const Step = v.object({
  step: v.picklist(STEP_KINDS),
  /** When it was tapped, by the phone's clock. */
  at: v.string(),
  /** How late, for `running_late`. */
  minutes: v.nullable(v.number()),
});
export type Step = v.InferOutput<typeof Step>;

export const WorkedTimes = v.object({
  actualStart: v.string(),
  actualEnd: v.string(),
  breakMinutes: v.number(),
});
export type WorkedTimes = v.InferOutput<typeof WorkedTimes>;

/** The times that a coordinator accepted. They differ from the reported ones only with a reason. */
export const Approval = v.object({
  ...WorkedTimes.entries,
  reason: v.nullable(v.string()),
  approvedAt: v.string(),
});
export type Approval = v.InferOutput<typeof Approval>;

export const WorkReport = v.object({
  id: v.string(),
  applicationId: v.string(),
  arrivedAt: v.nullable(v.string()),
  /** The start of the first tapped break. */
  breakStart: v.nullable(v.string()),
  /** The end of the last tapped break. */
  breakEnd: v.nullable(v.string()),
  ...WorkedTimes.entries,
  comment: v.nullable(v.string()),
  /** When the server first accepted the report. A correction never moves it. */
  submittedAt: v.string(),
  approval: v.nullable(Approval),
});
export type WorkReport = v.InferOutput<typeof WorkReport>;
