import { workerApi } from '@hitohi/core/contract/worker';
import type { WorkerRouter } from '../http/workerRouter';
import { deleteAlert, listAlerts, saveAlert } from './service';

export function serveAlerts(router: WorkerRouter): void {
  router.read(workerApi.listAlerts, listAlerts);
  router.write(workerApi.saveAlert, saveAlert);
  router.write(workerApi.deleteAlert, deleteAlert);
}
