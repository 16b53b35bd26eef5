/** The hours and base pay that a payroll system needs. Premiums, tax and insurance are its job. */
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { Terms } from '../entities/job';
import type { Step, WorkedTimes } from '../entities/report';
import { allowanceFor, payFor } from './pay';
import { workedMinutes } from './report';
import { nightSpans, type Span } from './shift';
import { tappedBreaks } from './steps';

const STATUTORY_DAY_MINUTES = 8 * 60;

export interface ApprovedShift {
  /** With the wage that this worker is owed. */
  job: Pick<Terms, 'workDate' | 'hourlyWage' | 'travelAllowance'>;
  approval: WorkedTimes;
  steps: readonly Step[];
}

export interface PayrollFigures {
  approvedMinutes: number;
  nightMinutes: number;
  overtimeMinutes: number;
  basePay: number;
  travelAllowance: number;
}

function minutesInBoth(these: readonly Span[], those: readonly Span[]): number {
  let total = 0;
  for (const one of these) {
    for (const other of those) {
      const start = startOfMinute(max([one.start, other.start]));
      const end = startOfMinute(min([one.end, other.end]));
      total += Math.max(0, differenceInMinutes(end, start));
    }
  }
  return total;
}

/**
 * Minutes worked between 22:00 and 05:00. Tapped breaks lie where they were tapped, unless they add
 * up to more than the approved break. The rest of the break is taken from daytime first, so that
 * not knowing when it was never costs the worker a premium.
 */
export function nightMinutes({ approval, steps }: Omit<ApprovedShift, 'job'>): number {
  const shift = { start: new Date(approval.actualStart), end: new Date(approval.actualEnd) };
  const nights = nightSpans(shift);
  const tapped = tappedBreaks(steps, shift.end);
  const placed = minutesInBoth(tapped, [shift]) <= approval.breakMinutes ? tapped : [];
  const atMost = minutesInBoth(nights, [shift]) - minutesInBoth(nights, placed);
  return Math.min(atMost, workedMinutes(approval));
}

/**
 * Adds the figures to one worker's shifts, in the order worked. Shifts of one work date share its
 * eight hours, so the minutes past them fall on the later shift.
 */
export function withPayrollFigures<Shift extends ApprovedShift>(
  shifts: readonly Shift[],
): (Shift & { figures: PayrollFigures })[] {
  const minutesOn = new Map<string, number>();
  const startOf = ({ approval }: Shift): number => Date.parse(approval.actualStart);
  return [...shifts]
    .sort((first, second) => startOf(first) - startOf(second))
    .map((shift) => {
      const { workDate, hourlyWage, travelAllowance } = shift.job;
      const approvedMinutes = workedMinutes(shift.approval);
      const thatDay = (minutesOn.get(workDate) ?? 0) + approvedMinutes;
      minutesOn.set(workDate, thatDay);
      const figures = {
        approvedMinutes,
        nightMinutes: nightMinutes(shift),
        overtimeMinutes: Math.min(approvedMinutes, Math.max(0, thatDay - STATUTORY_DAY_MINUTES)),
        basePay: payFor(hourlyWage, approvedMinutes),
        travelAllowance: allowanceFor(travelAllowance, approvedMinutes),
      };
      return { ...shift, figures };
    });
}

export function payrollTotal(shifts: readonly { figures: PayrollFigures }[]): PayrollFigures {
  const sum = (name: keyof PayrollFigures): number =>
    shifts.reduce((total, { figures }) => total + figures[name], 0);
  return {
    approvedMinutes: sum('approvedMinutes'),
    nightMinutes: sum('nightMinutes'),
    overtimeMinutes: sum('overtimeMinutes'),
    basePay: sum('basePay'),
    travelAllowance: sum('travelAllowance'),
  };
}
