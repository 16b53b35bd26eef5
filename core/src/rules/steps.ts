/** The taps of a working day: which one is allowed when, and what state they add up to. */
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import { subMinutes } from 'date-fns/subMinutes';
import type { Application } from '../entities/application';
import type { Step } from '../entities/report';
import type { ReportState, StepKind } from '../enums';
import { plusDays } from '../time/dates';
import { japanInstant, type Moment } from '../time/japan';
import { objection, type Objection } from './objection';
import { type Schedule, shiftSpan, type Span } from './shift';

export type WorkDay = Pick<Application, 'status' | 'reportState' | 'steps'> & { job: Schedule };

const ARRIVAL_LEAD_MINUTES = 60;

const NOT_HIRED = objection(
  'not_hired',
  'You are not hired for this job.',
  'このお仕事には採用されていません。',
);
const NOT_YET_EVE = objection(
  'too_early',
  'You can send this from the day before the job.',
  '勤務日の前日から送信できます。',
);
const NOT_YET_ARRIVAL = objection(
  'too_early',
  `You can report arrival from ${ARRIVAL_LEAD_MINUTES} minutes before the start.`,
  `到着は開始の${ARRIVAL_LEAD_MINUTES}分前から報告できます。`,
);
const NOT_YET_STARTED = objection(
  'too_early',
  'You can report your work once the shift has started.',
  '勤務報告は開始時刻から送信できます。',
);
const SHIFT_ENDED = objection(
  'too_late',
  'The shift has ended. Send your work report instead.',
  '勤務時間は終了しています。勤務報告を送信してください。',
);
const ALREADY_ARRIVED = objection(
  'out_of_order',
  'You have already reported your arrival.',
  '到着はすでに報告済みです。',
);
const NOT_ARRIVED = objection(
  'out_of_order',
  'Report your arrival first.',
  '先に到着を報告してください。',
);
const ALREADY_ON_BREAK = objection(
  'out_of_order',
  'You are already on a break.',
  'すでに休憩中です。',
);
const NOT_ON_BREAK = objection(
  'out_of_order',
  'No break has been started.',
  '休憩が開始されていません。',
);
const ALREADY_FINISHED = objection(
  'already_reported',
  'Your work report has already been sent.',
  '勤務報告はすでに送信済みです。',
);

const STATE_AFTER: Partial<Record<StepKind, ReportState>> = {
  arrived: 'arrived',
  break_start: 'on_break',
  break_end: 'working',
};

/** Where the taps alone leave the worker, whatever the clock says. */
export function stateByTaps(steps: readonly Step[]): ReportState {
  return steps.reduce<ReportState>((state, { step }) => {
    // Two phones can each send an arrival, and the later one must not end a break.
    const isSecondArrival = step === 'arrived' && state !== 'none';
    return isSecondArrival ? state : (STATE_AFTER[step] ?? state);
  }, 'none');
}

/** Until the first tap, a state that the agency recorded stands, such as an arrival that was phoned in. */
export function stateOnSite({ reportState, steps }: WorkDay): ReportState {
  const tapped = stateByTaps(steps);
  const isRecorded = Object.values(STATE_AFTER).includes(reportState);
  return tapped === 'none' && isRecorded ? reportState : tapped;
}

/** `report_pending` follows from the clock, so a phone without a connection shows it too. */
export function reportStateAt(day: WorkDay, now: Date): ReportState {
  if (day.reportState === 'completed') return 'completed';
  if (day.status === 'hired' && now > shiftSpan(day.job).end) return 'report_pending';
  return stateOnSite(day);
}

export function arrivalOpensAt(job: Schedule): Date {
  return subMinutes(shiftSpan(job).start, ARRIVAL_LEAD_MINUTES);
}

function eveOf({ workDate }: Schedule): Date {
  return japanInstant(plusDays(workDate, -1));
}

/** The latest tap of a kind. One from before the eve was about a date that has since been changed. */
export function lastTap({ steps, job }: WorkDay, kind: StepKind): Step | undefined {
  const tap = steps.filter(({ step }) => step === kind).at(-1);
  return tap && new Date(tap.at) >= eveOf(job) ? tap : undefined;
}

/** Judges a tap at the moment `at`, against the day as it stood then. */
export function objectToStep(day: WorkDay, step: StepKind, at: Date): Objection | null {
  if (day.status !== 'hired') return NOT_HIRED;
  if (day.reportState === 'completed') return ALREADY_FINISHED;

  const state = stateOnSite(day);
  if (step === 'break_end') return state === 'on_break' ? null : NOT_ON_BREAK;
  if (at > shiftSpan(day.job).end) return SHIFT_ENDED;
  if (step === 'break_start') {
    if (state === 'none') return NOT_ARRIVED;
    return state === 'on_break' ? ALREADY_ON_BREAK : null;
  }
  if (stateByTaps(day.steps) !== 'none') return ALREADY_ARRIVED;
  if (step === 'arrived') return at < arrivalOpensAt(day.job) ? NOT_YET_ARRIVAL : null;
  return at < eveOf(day.job) ? NOT_YET_EVE : null;
}

/** "Finished work" needs no earlier tap, so a dead battery never makes a shift unreportable. */
export function objectToFinishing(
  day: Pick<WorkDay, 'status' | 'job'>,
  at: Date,
): Objection | null {
  if (day.status !== 'hired') return NOT_HIRED;
  return at < shiftSpan(day.job).start ? NOT_YET_STARTED : null;
}

/** A tap counts from when it was made, however late it arrives, but never from the future. */
export function judgedAt(tappedAt: Moment, receivedAt: Date): Date {
  const tapped = new Date(tappedAt);
  return tapped < receivedAt ? tapped : receivedAt;
}

export function arrivalOf(steps: readonly Step[]): string | null {
  return steps.find(({ step }) => step === 'arrived')?.at ?? null;
}

/** The tapped breaks. Finishing work closes one that is still open. */
export function tappedBreaks(steps: readonly Step[], finishedAt: Date): Span[] {
  const taps = steps.filter(({ step }) => step === 'break_start' || step === 'break_end');
  return taps.flatMap((tap, index) => {
    if (tap.step !== 'break_start') return [];
    const start = new Date(tap.at);
    const end = new Date(taps[index + 1]?.at ?? finishedAt);
    return [{ start, end: end > start ? end : start }];
  });
}

/** By the clock's minutes, so that it agrees with the times that the timeline shows. */
export function tappedBreakMinutes(steps: readonly Step[], finishedAt: Date): number {
  return tappedBreaks(steps, finishedAt).reduce(
    (total, { start, end }) =>
      total + differenceInMinutes(startOfMinute(end), startOfMinute(start)),
    0,
  );
}
