import type { ConsoleApi } from '@hitohi/core/contract/console';
import type { WorkerFile } from '@hitohi/core/contract/console/workers';
import type { Input, Output } from '@hitohi/core/contract/route';
import { toApplication } from '../../applications/view';
import { hasLapsed, isPaused } from '../../auth/service';
import { found } from '../../refusal';
import { inOrderOf } from '../../rowsById';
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
