/** What a coordinator knows of a hired worker on the day, and how soon it needs them. */
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { max } from 'date-fns/max';
import type { Application } from '../entities/application';
import { objection, type Objection } from './objection';
import { meetingInstant, shiftSpan } from './shift';
import { arrivalOf, arrivalOpensAt, lastTap, stateOnSite } from './steps';
import { awaitsAcknowledgement } from './terms';

/** In the board's order. Silence is never absence, since a basement has no signal. */
export const ATTENDANCE_STATES = [
  'no_report',
  'no_show',
  'running_late',
  'report_pending',
  'unconfirmed',
  'confirmed',
  'on_break',
  'arrived',
  'finished',
] as const;
export type AttendanceState = (typeof ATTENDANCE_STATES)[number];

export interface Attendance {
  state: AttendanceState;
  /** The tap behind `arrived` or `on_break`. */
  since: string | null;
  /** How overdue for `no_report` while the shift runs, and how late for `running_late`. */
  minutes: number | null;
  needsAttention: boolean;
}

/** All that is known of a hire, whatever the time is. */
export interface AttendanceFacts {
  dueAt: Date;
  endsAt: Date;
  isConfirmed: boolean;
  /** The last that they said of being late, and until when it explains their silence. */
  delay: { minutes: number; until: Date } | null;
  /** `since` is null for a state that was phoned in. */
  onSite: { state: 'arrived' | 'on_break'; since: string | null } | null;
  hasReported: boolean;
  isNoShow: boolean;
  hasUnseenChange: boolean;
}

type Hire = Pick<
  Application,
  'status' | 'reportState' | 'job' | 'decidedAt' | 'acknowledgedTerms' | 'steps'
>;

function onSiteOf(hire: Hire): AttendanceFacts['onSite'] {
  const state = stateOnSite(hire);
  if (state === 'on_break') return { state, since: lastTap(hire, 'break_start')?.at ?? null };
  return state === 'none' ? null : { state: 'arrived', since: arrivalOf(hire.steps) };
}

export function attendanceFactsOf(hire: Hire, isNoShow: boolean): AttendanceFacts {
  const { job } = hire;
  const dueAt = max([meetingInstant(job), arrivalOpensAt(job), hire.decidedAt ?? 0]);
  const late = lastTap(hire, 'running_late');
  return {
    dueAt,
    endsAt: shiftSpan(job).end,
    isConfirmed: lastTap(hire, 'coming') !== undefined,
    delay: late?.minutes
      ? { minutes: late.minutes, until: addMinutes(max([dueAt, late.at]), late.minutes) }
      : null,
    onSite: onSiteOf(hire),
    hasReported: hire.reportState === 'completed',
    isNoShow,
    hasUnseenChange: awaitsAcknowledgement(hire),
  };
}

export function hasShownUp(facts: AttendanceFacts): boolean {
  return facts.hasReported || facts.onSite !== null;
}

const hasEnded = (facts: AttendanceFacts, now: Date): boolean =>
  now.getTime() > facts.endsAt.getTime();

function stateAt(facts: AttendanceFacts, now: Date): AttendanceState {
  if (facts.hasReported) return 'finished';
  if (facts.onSite) return hasEnded(facts, now) ? 'report_pending' : facts.onSite.state;
  if (facts.isNoShow) return 'no_show';
  if (hasEnded(facts, now) || now >= (facts.delay?.until ?? facts.dueAt)) return 'no_report';
  if (facts.delay) return 'running_late';
  return facts.isConfirmed ? 'confirmed' : 'unconfirmed';
}

/** A no-show matters while someone could step in, and again if the worker says that they came. */
function needsAttention(state: AttendanceState, facts: AttendanceFacts, now: Date): boolean {
  if (state === 'no_show') return !hasEnded(facts, now);
  const isAwaited = state === 'no_report' || state === 'running_late' || state === 'report_pending';
  return isAwaited || facts.isNoShow || facts.hasUnseenChange;
}

function minutesOf(state: AttendanceState, facts: AttendanceFacts, now: Date): number | null {
  if (state === 'running_late') return facts.delay?.minutes ?? null;
  const isOverdue = state === 'no_report' && !hasEnded(facts, now);
  return isOverdue ? differenceInMinutes(now, facts.dueAt) : null;
}

export function attendanceAt(facts: AttendanceFacts, now: Date): Attendance {
  const state = stateAt(facts, now);
  return {
    state,
    since: facts.onSite?.state === state ? facts.onSite.since : null,
    minutes: minutesOf(state, facts, now),
    needsAttention: needsAttention(state, facts, now),
  };
}

/** The lowest comes first on the board. */
export function rankOf(attendance: Attendance): number {
  const rank = ATTENDANCE_STATES.indexOf(attendance.state);
  return attendance.needsAttention ? rank : rank + ATTENDANCE_STATES.length;
}

const HAS_SHOWN_UP = objection(
  'has_shown_up',
  'This worker has reported that they came.',
  'このスタッフからは出勤の報告が届いています。',
);
const NOT_YET_DUE = objection(
  'too_early',
  'This worker is not due on site yet.',
  'まだ集合時刻になっていません。',
);
const TOO_LATE_TO_REPLACE = objection(
  'shift_ended',
  'The shift has ended, so nobody can step in.',
  '勤務時間が終了しているため、交代できません。',
);

export function objectToNoShow(facts: AttendanceFacts, now: Date): Objection | null {
  if (hasShownUp(facts)) return HAS_SHOWN_UP;
  return now < facts.dueAt ? NOT_YET_DUE : null;
}

export function objectToReplacing(facts: AttendanceFacts, now: Date): Objection | null {
  if (hasShownUp(facts)) return HAS_SHOWN_UP;
  return hasEnded(facts, now) ? TOO_LATE_TO_REPLACE : null;
}
