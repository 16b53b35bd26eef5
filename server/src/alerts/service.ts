import type { Input, Output } from '@hitohi/core/contract/route';
import type { WorkerApi } from '@hitohi/core/contract/worker';
import { objectToAlert } from '@hitohi/core/rules/jobAlerts';
import { found, refuseConflict } from '../refusal';
import type { Unit } from '../store/store';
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
