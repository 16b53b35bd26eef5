import type { Application } from '../entities/application';
import type { JobPosting } from '../entities/job';
import type { PayRequest } from '../entities/pay';
import type { WorkReport } from '../entities/report';
import { type DateRange, isWithin } from '../time/dates';
import { allowanceFor, earnsPay, reportedPay, type ReportedPay } from './pay';
import { bySoonest } from './search';

interface Earned extends ReportedPay {
  allowance: number;
}

export interface ShiftEarnings {
  job: JobPosting;
  report: WorkReport;
  /** Null while a report for a cancelled hire waits for a coordinator. */
  earned: Earned | null;
}

export interface Earnings {
  shifts: ShiftEarnings[];
  total: Earned;
}

/** Null for a shift that has not been reported. */
export function shiftEarnings(application: Application): ShiftEarnings | null {
  const { job, report } = application;
  if (!report) return null;
  const pay = reportedPay(job, report);
  const earned = { ...pay, allowance: allowanceFor(job.travelAllowance, pay.minutes) };
  return { job, report, earned: earnsPay(application) ? earned : null };
}

/** The reported shifts on these work dates, in order, and what they add up to. */
export function earningsIn(dates: DateRange, applications: readonly Application[]): Earnings {
  const shifts = applications
    .filter(({ job }) => isWithin(job.workDate, dates))
    .flatMap((application) => shiftEarnings(application) ?? [])
    .sort((first, second) => bySoonest(first.job, second.job));
  const sum = (figure: keyof Earned): number =>
    shifts.reduce((total, { earned }) => total + (earned?.[figure] ?? 0), 0);

  return {
    shifts,
    total: {
      minutes: sum('minutes'),
      pay: sum('pay'),
      waitingMinutes: sum('waitingMinutes'),
      waitingPay: sum('waitingPay'),
      allowance: sum('allowance'),
    },
  };
}

export function advancesPaid(requests: readonly PayRequest[]): number {
  return requests.reduce(
    (total, { status, amount }) => total + (status === 'paid' ? amount : 0),
    0,
  );
}
