import * as field from '@hitohi/core/contract/fields';
import { reportFields } from '@hitohi/core/contract/worker/reports';
import type { WorkedTimes } from '@hitohi/core/entities/report';
import { dateTypedTimes } from '@hitohi/core/rules/report';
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

const ReportFields = v.object({ actualStart: field.time, actualEnd: field.time, ...reportFields });

/** Reads the form, and gives each bare time its date. */
export function reportSchema(job: Schedule): v.GenericSchema<unknown, ReportEntry> {
  return v.pipe(
    ReportFields,
    v.transform(({ actualStart, actualEnd, breakMinutes, comment }) => ({
      ...dateTypedTimes(job, actualStart, actualEnd),
      breakMinutes,
      comment,
    })),
  );
}

/** The times of a form that is still being filled in, or null while they cannot be read. */
export function timesSoFar(job: Schedule, typed: TypedReport): WorkedTimes | null {
  const read = v.safeParse(reportSchema(job), { ...typed, comment: '', confirmed: true });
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
