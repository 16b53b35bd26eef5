import {
  objectToNoShow,
  type AttendanceFacts,
  attendanceFactsOf,
} from '@hitohi/core/rules/attendance';
import { atTrueTimes } from '@hitohi/core/rules/phoneClock';
import type { ApplicationRecord } from '../../applications/record';
import { jobAsOwed, toWorkDay } from '../../applications/view';
import { ifSound } from '../../jobs/soundness';

export function toAttendanceFacts(record: ApplicationRecord): AttendanceFacts {
  const hire = {
    ...toWorkDay(record),
    job: jobAsOwed(record),
    steps: atTrueTimes(record.steps),
    decidedAt: record.decidedAt,
    acknowledgedTerms: record.acknowledgedTerms,
  };
  return attendanceFactsOf(hire, record.noShowAt !== null);
}

export function canFlagNoShow(record: ApplicationRecord, now: Date): boolean {
  if (record.status !== 'hired' || record.noShowAt !== null || !ifSound(record.job)) return false;
  return objectToNoShow(toAttendanceFacts(record), now) === null;
}
