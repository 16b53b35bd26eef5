/** A coordinator's review of a work report. */
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { max } from 'date-fns/max';
import type { Application } from '../entities/application';
import type { WorkedTimes, WorkReport } from '../entities/report';
import { legalBreakMinutes } from './breaks';
import { objection, type Objection } from './objection';
import {
  atTrueTimes,
  isClockWrong,
  type Receipt,
  type ReceivedStep,
  trueTimeOf,
} from './phoneClock';
import { dateTypedTimes, workedMinutes } from './report';
import { type Schedule, scheduledMinutes, type ScheduleWithBreak, shiftSpan } from './shift';
import { arrivalOf } from './steps';

export const REPORT_FLAGS = [
  'cancelled_hire',
  'extra_time',
  'no_arrival',
  'late',
  'short_break',
  'wrong_clock',
] as const;
export type ReportFlag = (typeof REPORT_FLAGS)[number];

export interface ReviewFacts extends Pick<Application, 'status'> {
  job: ScheduleWithBreak;
  report: WorkedTimes & Pick<WorkReport, 'arrivedAt'>;
  steps: readonly ReceivedStep[];
  /** One for each time that the report was sent. */
  receipts: readonly Receipt[];
  isNoShow: boolean;
}

/** By the later of the arrival and the reported start. Zero for someone who was on time. */
export function minutesLate(
  job: Schedule,
  { actualStart }: Pick<WorkedTimes, 'actualStart'>,
  arrival: string | null,
): number {
  const { start } = shiftSpan(job);
  return differenceInMinutes(max([start, actualStart, arrival ?? start]), start);
}

/** What deserves a look before the report is approved. */
export function flagsOn(facts: ReviewFacts): ReportFlag[] {
  const { job, report, steps, receipts } = facts;
  const worked = workedMinutes(report);
  const arrival = arrivalOf(atTrueTimes(steps)) ?? report.arrivedAt;
  const raised: Record<ReportFlag, boolean> = {
    cancelled_hire: facts.status !== 'hired',
    extra_time: worked > scheduledMinutes(job),
    // A tap can be made anywhere, so it does not outweigh a coordinator's word.
    no_arrival: arrival === null || facts.isNoShow,
    late: minutesLate(job, report, arrival) > 0,
    short_break: report.breakMinutes < legalBreakMinutes(worked),
    wrong_clock:
      steps.some((tap) => trueTimeOf(tap) !== null) ||
      receipts.some(({ sentAt, receivedAt }) => isClockWrong(sentAt, receivedAt)),
  };
  return REPORT_FLAGS.filter((flag) => raised[flag]);
}

/** Gives dates to the bare times that were typed. */
export function datedTimes(job: Schedule, typed: WorkedTimes): WorkedTimes {
  const { actualStart, actualEnd, breakMinutes } = typed;
  return { ...dateTypedTimes(job, actualStart, actualEnd), breakMinutes };
}

const REPORT_CHANGED = objection(
  'report_changed',
  'This report has changed since you saw it. Check it again.',
  '表示したあとに勤務報告が更新されました。内容をもう一度確認してください。',
);
const ALREADY_APPROVED = objection(
  'already_approved',
  'This report has already been approved.',
  'この勤務報告はすでに承認されています。',
);
const NOT_STARTED = objection(
  'too_early',
  'A report can be filed once the shift has started.',
  '代理入力は勤務の開始時刻から行えます。',
);

/** Nobody approves or overrides times that they have not seen. */
export function objectToUnseen(version: string, seen: readonly string[]): Objection | null {
  return seen.includes(version) ? null : REPORT_CHANGED;
}

export function objectToApproving({ approval }: WorkReport): Objection | null {
  return approval ? ALREADY_APPROVED : null;
}

export function objectToFiling(job: Schedule, now: Date): Objection | null {
  return now < shiftSpan(job).start ? NOT_STARTED : null;
}
