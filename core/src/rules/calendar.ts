import type { DayMark } from '../enums';
import { datesIn, monthOf, weekOf } from '../time/dates';
import { reportStateAt, type WorkDay } from './steps';

/** The dot of an application. Rejected, withdrawn and cancelled ones have none. */
export function dayMarkOf(application: WorkDay, now: Date): DayMark | null {
  if (application.status === 'pending') return 'applied';
  if (application.status !== 'hired') return null;
  const state = reportStateAt(application, now);
  return state === 'report_pending' || state === 'completed' ? state : 'hired';
}

/** The month that holds `date`, as rows of seven dates from Monday to Sunday. */
export function monthGrid(date: string): string[][] {
  const month = monthOf(date);
  const dates = datesIn({ from: weekOf(month.from).from, to: weekOf(month.to).to });
  return Array.from({ length: dates.length / 7 }, (_, row) => dates.slice(row * 7, row * 7 + 7));
}
