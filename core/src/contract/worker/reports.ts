import * as v from 'valibot';
import { Application } from '../../entities/application';
import { WorkReport } from '../../entities/report';
import { STEP_KINDS } from '../../enums';
import { MAX_COMMENT_LENGTH } from '../../rules/report';
import { REQUIRED, say } from '../check';
import * as field from '../fields';
import type { Route } from '../route';

export const lateMinutes = field.between(1, 240, field.integer);

/** The fields of a report that its form shares with its route. The form takes bare times. */
export const reportFields = {
  breakMinutes: field.between(0, 1440, field.integer),
  comment: field.orNull(field.text(MAX_COMMENT_LENGTH)),
  confirmed: field.confirmation,
};

// `at` is the tap and `sentAt` is when the request left, both by the phone's clock.
export const reportRoutes = {
  recordStep: {
    method: 'POST',
    path: '/applications/:id/steps',
    access: 'worker',
    input: v.pipe(
      v.object({
        id: field.id,
        step: v.picklist(STEP_KINDS),
        minutes: field.orNull(lateMinutes),
        at: field.instant,
        sentAt: field.orNull(field.instant),
      }),
      v.forward(
        v.check(({ step, minutes }) => step !== 'running_late' || minutes !== null, say(REQUIRED)),
        ['minutes'],
      ),
    ),
    output: v.object({ application: Application }),
  },
  /** Sending other times later corrects the report, until it is approved. */
  submitReport: {
    method: 'POST',
    path: '/applications/:id/report',
    access: 'worker',
    input: v.object({
      id: field.id,
      actualStart: field.instant,
      actualEnd: field.instant,
      ...reportFields,
      at: field.orNull(field.instant),
      sentAt: field.orNull(field.instant),
    }),
    output: v.object({ application: Application, report: WorkReport }),
  },
} as const satisfies Record<string, Route>;
