import type { Input, Output } from '@hitohi/core/contract/route';
import type { WorkerApi } from '@hitohi/core/contract/worker';
import { objectToAlert } from '@hitohi/core/rules/jobAlerts';
import { objectToPosting } from '@hitohi/core/rules/posting';
import { ifSound } from '../jobs/soundness';
import { found, ownedBy, refuseConflict } from '../refusal';
import { inOrderOf } from '../rowsById';
import type { Unit } from '../store/store';
import { LISTED_WITH_NOTICE } from './matching';
import { toJobAlert } from './view';

const HOME_AREA = { label: null, lat: null, lng: null };

export async function listAlerts(
  unit: Unit,
  workerId: string,
): Promise<Output<WorkerApi['listAlerts']>> {
  return { alerts: (await unit.alerts.list(workerId)).map(toJobAlert) };
}

export async function saveAlert(
  unit: Unit,
  workerId: string,
  { place, ...filters }: Input<WorkerApi['saveAlert']>,
): Promise<Output<WorkerApi['saveAlert']>> {
  const worker = found(await unit.workers.lock(workerId));
  const saved = await unit.alerts.list(workerId);
  refuseConflict(objectToAlert({ place, worker, savedCount: saved.length }));

  const row = {
    id: unit.newId(),
    workerId,
    ...(place ?? HOME_AREA),
    ...filters,
    createdAt: unit.now.toISOString(),
  };
  await unit.alerts.insert(row);
  return { alert: toJobAlert(row) };
}

export async function deleteAlert(
  unit: Unit,
  workerId: string,
  { id }: Input<WorkerApi['deleteAlert']>,
): Promise<Output<WorkerApi['deleteAlert']>> {
  const own = await unit.alerts.list(workerId);
  await unit.alerts.remove(found(own.find((alert) => alert.id === id)).id);
  return {};
}

export async function listAlertedJobs(
  unit: Unit,
  workerId: string,
  { id }: Input<WorkerApi['listAlertedJobs']>,
): Promise<Output<WorkerApi['listAlertedJobs']>> {
  const jobIds = ownedBy(workerId, await unit.notices.find(id)).jobIds ?? [];
  const listed = jobIds.slice(0, LISTED_WITH_NOTICE);
  const jobs = inOrderOf(listed, await unit.jobs.findMany(listed));
  return {
    jobs: jobs.filter((job) => ifSound(job) && !objectToPosting(job, unit.now)),
    truncated: jobIds.length > listed.length,
  };
}
