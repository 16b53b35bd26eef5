import type { Application } from '@hitohi/core/entities/application';
import { Step, WorkedTimes } from '@hitohi/core/entities/report';
import { arrivalOf } from '@hitohi/core/rules/steps';
import * as v from 'valibot';

const ReportEntry = v.object({ ...WorkedTimes.entries, comment: v.nullable(v.string()) });
export type ReportEntry = v.InferOutput<typeof ReportEntry>;

/** A tap, or a work report. */
const QueueEntry = v.union([v.omit(Step, ['at']), ReportEntry]);
export type QueueEntry = v.InferOutput<typeof QueueEntry>;

export const QueueItem = v.object({
  /** Also its idempotency key, so that the server takes it once however often it is sent. */
  id: v.string(),
  /** Its place in the queue. The time cannot say, because a phone's clock can be set back. */
  order: v.number(),
  applicationId: v.string(),
  at: v.string(),
  entry: QueueEntry,
  /** Why the server would not take it. */
  refusal: v.nullable(v.string()),
  /** True when the phone's storage failed, so that it lasts only while the app is open. */
  unsaved: v.boolean(),
});
export type QueueItem = v.InferOutput<typeof QueueItem>;

export function isUnsent({ refusal }: QueueItem): boolean {
  return refusal === null;
}

export function isReport(item: QueueItem): item is QueueItem & { entry: ReportEntry } {
  return !('step' in item.entry);
}

function withItem(application: Application, { id, at, entry }: QueueItem): Application {
  if ('step' in entry) {
    // The server has the tap already when only its reply was lost.
    if (application.steps.some((held) => held.step === entry.step && held.at === at)) {
      return application;
    }
    const steps = [...application.steps, { ...entry, at }];
    return { ...application, steps, arrivedAt: arrivalOf(steps) };
  }

  const earlier = application.report ?? {
    id,
    applicationId: application.id,
    arrivedAt: application.arrivedAt,
    breakStart: null,
    breakEnd: null,
    submittedAt: at,
    approval: null,
  };
  return { ...application, reportState: 'completed', report: { ...earlier, ...entry } };
}

/** The application as it will be once the server has what is waiting in the queue. */
export function withQueued(application: Application, items: readonly QueueItem[]): Application {
  return items
    .filter((item) => item.applicationId === application.id && isUnsent(item))
    .reduce(withItem, application);
}

/** A report that the server would not take. It stays, as typed, until another replaces it. */
export function refusedReport(
  applicationId: string,
  items: readonly QueueItem[],
): (QueueItem & { entry: ReportEntry }) | undefined {
  return items
    .filter((item) => item.applicationId === applicationId && !isUnsent(item))
    .filter(isReport)
    .at(-1);
}

/** Whether the worker has since made another report of the same job. */
export function isCorrected(item: QueueItem, items: readonly QueueItem[]): boolean {
  const later = items.filter(
    ({ applicationId, order }) => applicationId === item.applicationId && order > item.order,
  );
  return isReport(item) && later.some(isReport);
}
