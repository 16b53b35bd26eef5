import type { ConsoleApi } from '@hitohi/core/contract/console';
import type { Candidate } from '@hitohi/core/contract/console/applications';
import type { Page } from '@hitohi/core/contract/console/paging';
import type { Input } from '@hitohi/core/contract/route';
import { objectToHiring, shiftsOnSameDay } from '@hitohi/core/rules/hiring';
import { japanDate } from '@hitohi/core/time/japan';
import { uniq } from 'es-toolkit';
import { toWorkDay } from '../../applications/view';
import { ifSound, nonsenseIn, objectToNonsense } from '../../jobs/soundness';
import { lookUpIn } from '../../rowsById';
import type { ConsoleUnit } from '../unit';
import { readTrackRecords } from '../workers/repository';
import { readBookings } from './bookings';
import { findRecords, pageOfApplicants, pageOfQueue } from './repository';

/** Fills a page of application ids with the applications and the workers behind them. */
export async function readCandidates(
  unit: ConsoleUnit,
  page: Page<{ id: string }>,
): Promise<Page<Candidate>> {
  const ids = page.items.map(({ id }) => id);
  const records = await findRecords(unit.db, ids);
  const workerIds = uniq(records.map(({ workerId }) => workerId));
  const waiting = records.filter(({ status, job }) => status === 'pending' && ifSound(job));
  const [workerOf, trackRecordOf, bookingsOf] = await Promise.all([
    unit.workers.findMany(workerIds).then(lookUpIn),
    readTrackRecords(unit.db, workerIds, unit.now),
    readBookings(unit.db, waiting),
  ]);
  const items = records.map((record) => {
    const { status, job, workerId } = record;
    const isWaiting = status === 'pending';
    const facts = { status, job, worker: workerOf(workerId), bookings: bookingsOf(workerId) };
    const obstacle = isWaiting ? (objectToNonsense(job) ?? objectToHiring(facts, unit.now)) : null;
    return {
      ...record,
      reportState: toWorkDay(record).reportState,
      job: { ...job, nonsense: nonsenseIn(job) },
      worker: facts.worker,
      record: trackRecordOf(workerId),
      obstacle: obstacle && { code: obstacle.code, message: obstacle.message[unit.language] },
      sameDay: isWaiting ? shiftsOnSameDay(facts) : [],
    };
  });
  return { ...page, items };
}

export async function listApplications(
  unit: ConsoleUnit,
  filter: Input<ConsoleApi['listApplications']>,
): Promise<Page<Candidate>> {
  return readCandidates(unit, await pageOfQueue(unit.db, filter, japanDate(unit.now)));
}

export async function listApplicants(
  unit: ConsoleUnit,
  filter: Input<ConsoleApi['listApplicants']>,
): Promise<Page<Candidate>> {
  return readCandidates(unit, await pageOfApplicants(unit.db, filter));
}
