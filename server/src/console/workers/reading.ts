import type { ConsoleApi } from '@hitohi/core/contract/console';
import type { WorkerFile } from '@hitohi/core/contract/console/workers';
import type { Input, Output } from '@hitohi/core/contract/route';
import { shiftSpan } from '@hitohi/core/rules/shift';
import { objectToWorkLimits } from '@hitohi/core/rules/workLimits';
import { plusDays } from '@hitohi/core/time/dates';
import { japanDate } from '@hitohi/core/time/japan';
import { toApplication } from '../../applications/view';
import { hasLapsed, isPaused } from '../../auth/service';
import type { WorkerRow } from '../../db/schema/workers';
import { found } from '../../refusal';
import { inOrderOf } from '../../rowsById';
import { toBooking } from '../applications/bookings';
import type { ConsoleUnit } from '../unit';
import type { Directory } from './directory';
import { pageOfApplicationIds, readTrackRecords } from './repository';
import { toRegisteredWorker } from './view';

export async function listWorkers(
  unit: ConsoleUnit,
  filter: Input<ConsoleApi['listWorkers']>,
  directory: Directory,
  hasSms: boolean,
): Promise<Output<ConsoleApi['listWorkers']>> {
  const { items: ids, next } = await directory(unit.db, filter);
  const rows = inOrderOf(ids, await unit.workers.findMany(ids));
  return { items: rows.map((row) => toRegisteredWorker(row, hasSms)), next };
}

async function listOverLimits(
  { applications, language, now }: ConsoleUnit,
  worker: WorkerRow,
): Promise<WorkerFile['overLimits']> {
  // Last night's shift may still be running, and the six days before it count towards its cap.
  const from = plusDays(japanDate(now), -7);
  const records = await applications.list({ workerId: worker.id, from });
  const bookings = records.map(toBooking);
  return records
    .filter(({ status, job }) => status === 'hired' && shiftSpan(job).end > now)
    .flatMap(({ job }) => {
      const objection = objectToWorkLimits(worker, job, bookings);
      return objection ? { job, message: objection.message[language] } : [];
    });
}

export async function getWorker(
  unit: ConsoleUnit,
  id: string,
  hasSms: boolean,
): Promise<WorkerFile> {
  const row = found(await unit.workers.find(id));
  const recordOf = await readTrackRecords(unit.db, [id], unit.now);
  const sessions = await unit.sessions.list([id]);
  return {
    worker: toRegisteredWorker(row, hasSms),
    record: recordOf(id),
    signInPaused: await isPaused(unit, row),
    signedInPhones: sessions.filter((session) => !hasLapsed(session, row, unit.now)).length,
    overLimits: await listOverLimits(unit, row),
  };
}

export async function listWorkerJobs(
  unit: ConsoleUnit,
  input: Input<ConsoleApi['listWorkerJobs']>,
): Promise<Output<ConsoleApi['listWorkerJobs']>> {
  const { items, next } = await pageOfApplicationIds(unit.db, input);
  const earliestFirst = await unit.applications.list({ ids: items.map(({ id }) => id) });
  return {
    items: earliestFirst
      .toReversed()
      .map((record) => ({ ...toApplication(record, unit.now), noShow: record.noShowAt !== null })),
    next,
  };
}
