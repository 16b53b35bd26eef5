import { datesAround } from '@hitohi/core/rules/apply';
import type { TitledBooking } from '@hitohi/core/rules/hiring';
import type { Schedule } from '@hitohi/core/rules/shift';
import type { DateRange } from '@hitohi/core/time/dates';
import { groupBy } from 'es-toolkit';
import type { Database } from '../../db/connection';
import { ifSound } from '../../jobs/soundness';
import { toWorkReport } from '../../reports/view';
import { type BookingRow, listBookings } from './repository';

export function toBooking({ status, job, report }: BookingRow): TitledBooking {
  return { status, job, report: report && toWorkReport(report) };
}

/** Reads what else each worker has on around their jobs, and gives the function that looks it up. */
export async function readBookings(
  db: Database,
  around: { workerId: string; job: Schedule }[],
): Promise<(workerId: string) => TitledBooking[]> {
  const ranges = new Map<string, DateRange>();
  const soonestFirst = around.toSorted((one, other) =>
    one.job.workDate.localeCompare(other.job.workDate),
  );
  for (const { workerId, job } of soonestFirst) {
    const { from, to } = datesAround(job);
    ranges.set(workerId, { from: ranges.get(workerId)?.from ?? from, to });
  }
  const rows = await listBookings(
    db,
    [...ranges].map(([workerId, range]) => ({ workerId, ...range })),
  );
  const byWorker = groupBy(
    rows.filter(({ job }) => ifSound(job)),
    (row) => row.workerId,
  );
  return (workerId) => byWorker[workerId]?.map(toBooking) ?? [];
}
