/** Money, in whole yen: floor each shift, add, floor the share, subtract, never below zero. */
import type { Application } from '../entities/application';
import type { PayRequest, WeeklyPay } from '../entities/pay';
import type { WorkedTimes } from '../entities/report';
import { isWithin, weekOf } from '../time/dates';
import { japanDate } from '../time/japan';
import { formatYen } from '../wording/format';
import { objection, type Objection } from './objection';
import { workedMinutes } from './report';
import { scheduledMinutes, type ScheduleWithBreak } from './shift';

export const ADVANCE_PERCENT = 70;
export const MIN_PAY_REQUEST = 1000;

type PaidSchedule = ScheduleWithBreak & { hourlyWage: number };

export function payFor(hourlyWage: number, minutes: number): number {
  return Math.floor((hourlyWage * minutes) / 60);
}

export function estimatedPay(job: PaidSchedule): number {
  return payFor(job.hourlyWage, scheduledMinutes(job));
}

/** Amending a report to no time at all is how a coordinator says that the worker never came. */
export function allowanceFor(travelAllowance: number, minutes: number): number {
  return minutes > 0 ? travelAllowance : 0;
}

export interface ReportedPay {
  minutes: number;
  pay: number;
  /** Time reported beyond the schedule, and what it adds once a coordinator approves it. */
  waitingMinutes: number;
  waitingPay: number;
}

/** The one estimate of a reported shift, which every screen shows. */
export function reportedPay(
  job: PaidSchedule,
  report: WorkedTimes & { approval?: WorkedTimes | null },
): ReportedPay {
  const claimed = workedMinutes(report.approval ?? report);
  const minutes = report.approval ? claimed : Math.min(claimed, scheduledMinutes(job));
  const pay = payFor(job.hourlyWage, minutes);
  return {
    minutes,
    pay,
    waitingMinutes: claimed - minutes,
    waitingPay: payFor(job.hourlyWage, claimed) - pay,
  };
}

/** A report for a cancelled hire earns nothing until a coordinator approves it. */
export function earnsPay({ status, report }: Pick<Application, 'status' | 'report'>): boolean {
  return report !== null && (status === 'hired' || report.approval !== null);
}

export interface PayFacts {
  eligible: boolean;
  applications: readonly Pick<Application, 'id' | 'status' | 'job' | 'report'>[];
  requests: PayRequest[];
}

/** A shift counts in the week in which its report was first accepted. */
export function weeklyPay({ eligible, applications, requests }: PayFacts, now: Date): WeeklyPay {
  const week = weekOf(japanDate(now));
  const shifts = applications.filter(earnsPay).flatMap(({ id, job, report }) => {
    if (!report || !isWithin(japanDate(report.submittedAt), week)) return [];
    const { minutes, pay } = reportedPay(job, report);
    const { title, workDate } = job;
    return [{ applicationId: id, jobId: job.id, title, workDate, minutes, estimatedPay: pay }];
  });
  const earned = shifts.reduce((total, shift) => total + shift.estimatedPay, 0);
  const ceiling = Math.floor((earned * ADVANCE_PERCENT) / 100);
  const requested = requests
    .filter((request) => request.weekStart === week.from && request.status !== 'refused')
    .reduce((total, request) => total + request.amount, 0);
  const limit = eligible ? Math.max(0, ceiling - requested) : 0;
  return { eligible, weekStart: week.from, earned, ceiling, requested, limit, shifts, requests };
}

const NOT_ELIGIBLE = objection(
  'not_eligible',
  'Weekly pay is not set up for your registration. Please ask the agency.',
  '週払いの対象になっていません。派遣会社にお問い合わせください。',
);
const ALREADY_TODAY = objection(
  'already_requested_today',
  'You can make one request a day. Try again tomorrow.',
  '申請は1日1回までです。明日以降に申請してください。',
);

/** Why no amount can be requested today. A refused request was still that day's request. */
export function objectToRequestingPay(pay: WeeklyPay, now: Date): Objection | null {
  if (!pay.eligible) return NOT_ELIGIBLE;
  const today = japanDate(now);
  return pay.requests.some(({ createdAt }) => japanDate(createdAt) === today)
    ? ALREADY_TODAY
    : null;
}

export function objectToPayAmount(amount: number, limit: number): Objection | null {
  if (amount <= limit) return null;
  const most = formatYen(limit);
  return objection(
    'over_limit',
    `You can request up to ${most} this week.`,
    `今週申請できるのは${most}までです。`,
    'amount',
  );
}
