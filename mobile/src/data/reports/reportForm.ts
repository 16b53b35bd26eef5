import { say } from '@hitohi/core/contract/check';
import * as field from '@hitohi/core/contract/fields';
import { reportFields } from '@hitohi/core/contract/worker/reports';
import type { WorkedTimes } from '@hitohi/core/entities/report';
import { objectToTimes } from '@hitohi/core/rules/report';
import { datedTimes } from '@hitohi/core/rules/review';
import type { Schedule, ScheduleWithBreak } from '@hitohi/core/rules/shift';
import { japanTime } from '@hitohi/core/time/japan';
import * as v from 'valibot';
import type { ReportEntry } from './queueItem';

export interface TypedReport {
  actualStart: string;
  actualEnd: string;
  breakMinutes: string;
  comment: string;
  confirmed: boolean;
}

const { breakMinutes, ...remarks } = reportFields;

function timesSchema(job: Schedule): v.GenericSchema<unknown, WorkedTimes> {
  return v.pipe(
    v.object({ actualStart: field.time, actualEnd: field.time, breakMinutes }),
    v.transform((typed) => datedTimes(job, typed)),
  );
}

/** The times are judged apart from the rest, so that an unticked box hides no mistake in them. */
export function reportSchema(
  job: Schedule,
  now: () => Date,
): v.GenericSchema<unknown, ReportEntry> {
  const judged = v.rawCheck<WorkedTimes>(({ dataset, addIssue }) => {
    const objection = dataset.typed && objectToTimes(job, dataset.value, now());
    if (!objection) return;
    const { value } = dataset;
    addIssue({
      message: say(objection.message),
      path: [{ type: 'unknown', origin: 'value', input: value, key: objection.field, value }],
    });
  });
  return v.pipe(
    v.intersect([v.pipe(timesSchema(job), judged), v.object(remarks)]),
    v.transform(({ confirmed, ...entry }) => entry),
  );
}

/** The times of a form that is still being filled in, or null while they cannot be read. */
export function timesSoFar(job: Schedule, typed: TypedReport): WorkedTimes | null {
  const read = v.safeParse(timesSchema(job), typed);
  return read.success ? read.output : null;
}

/** From the schedule, or from an earlier report that is being corrected. */
export function prefillReport(job: ScheduleWithBreak, earlier: ReportEntry | null): TypedReport {
  return {
    actualStart: earlier ? japanTime(earlier.actualStart) : job.startTime,
    actualEnd: earlier ? japanTime(earlier.actualEnd) : job.endTime,
    breakMinutes: String((earlier ?? job).breakMinutes),
    comment: earlier?.comment ?? '',
    confirmed: false,
  };
}
