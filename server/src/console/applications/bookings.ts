import { datesAround } from '@hitohi/core/rules/apply';
import { objectToHiring, type TitledBooking } from '@hitohi/core/rules/hiring';
import type { Objection } from '@hitohi/core/rules/objection';
import type { Schedule } from '@hitohi/core/rules/shift';
import type { DateRange } from '@hitohi/core/time/dates';
import { groupBy } from 'es-toolkit';
import type { ApplicationRecord } from '../../applications/record';
import type { Database } from '../../db/connection';
import type { WorkerRow } from '../../db/schema/workers';
import { ifSound, objectToNonsense } from '../../jobs/soundness';
import { toWorkReport } from '../../reports/view';
import { lookUpIn } from '../../rowsById';
import type { MysqlUnit } from '../../store/mysqlStore';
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

/** Gives the function that says why one of these applications cannot be hired now. */
export async function readObstacles(
  unit: MysqlUnit,
  records: ApplicationRecord[],
  workers: WorkerRow[],
): Promise<(record: ApplicationRecord) => Objection | null> {
  const waiting = records.filter(({ status, job }) => status === 'pending' && ifSound(job));
  const bookingsOf = await readBookings(unit.db, waiting);
  const workerOf = lookUpIn(workers);
  return ({ status, job, workerId }) => {
    const facts = {
      status,
      job,
      worker: workerOf(workerId),
      bookings: bookingsOf(workerId),
    };
    return objectToNonsense(job) ?? objectToHiring(facts, unit.now);
  };
}
