/** What changes to postings would do to the people who have applied to them. */
import type { WorkerName } from '@hitohi/core/contract/console/workers';
import { objectToRescheduling } from '@hitohi/core/rules/hiring';
import type { Objection } from '@hitohi/core/rules/objection';
import { changedTopics } from '@hitohi/core/rules/terms';
import { groupBy, pick } from 'es-toolkit';
import type { ApplicationRecord } from '../../applications/record';
import type { JobRow } from '../../db/schema/jobPostings';
import { ifSound } from '../../jobs/soundness';
import { lookUpIn } from '../../rowsById';
import { consequencesOf } from '../../settlement/consequences';
import { readBookings, toBooking } from '../applications/bookings';
import { lockWorkers } from '../applications/repository';
import type { ConsoleUnit } from '../unit';

interface Impact {
  told: WorkerName[];
  objections: Objection[];
}

/** A live application to a posting as it would be, which remembers the posting as it is. */
interface Affected extends ApplicationRecord {
  was: JobRow;
}

function isRescheduled({ was, job }: Affected): boolean {
  return changedTopics(was, job).some((topic) => topic === 'shift' || topic === 'break');
}

/**
 * Gives the impact of each posting, by its id. The changes are judged together, so that two of a
 * worker's jobs can trade places, and cannot both move onto the same hours.
 */
export async function readImpact(
  unit: ConsoleUnit,
  affected: Affected[],
): Promise<(jobId: string) => Impact> {
  const workers = await lockWorkers(
    unit.db,
    affected.map(({ workerId }) => workerId),
  );
  const workerOf = lookUpIn(workers);
  const moved = affected.filter(isRescheduled);
  const bookingsOf = await readBookings(unit.db, moved);
  const movedByWorker = groupBy(moved, ({ workerId }) => workerId);
  const affectedByJob = groupBy(affected, ({ jobId }) => jobId);

  function objectToMove({ workerId, status, was, job }: Affected): Objection[] {
    const [bookings, moves = []] = [bookingsOf(workerId), movedByWorker[workerId]];
    const staying = bookings.filter((other) => !moves.some(({ jobId }) => jobId === other.job.id));
    const reason = objectToRescheduling({
      worker: workerOf(workerId),
      status,
      before: ifSound(was) ? { job: was, bookings } : null,
      after: { job, bookings: [...staying, ...moves.map(toBooking)] },
    });
    return reason ? [{ ...reason, field: 'startTime' }] : [];
  }

  return (jobId) => {
    const records = affectedByJob[jobId] ?? [];
    return {
      told: records
        .filter((record) => consequencesOf(record, unit.now).told.length > 0)
        .map(({ workerId }) =>
          pick(workerOf(workerId), ['id', 'registrationNumber', 'displayName']),
        ),
      objections: records.filter(isRescheduled).flatMap(objectToMove),
    };
  };
}
