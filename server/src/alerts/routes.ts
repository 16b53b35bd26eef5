import { workerApi } from '@hitohi/core/contract/worker';
import type { WorkerRouter } from '../http/workerRouter';
import { deleteAlert, listAlertedJobs, listAlerts, saveAlert } from './service';

export function serveAlerts(router: WorkerRouter): void {
  router.read(workerApi.listAlerts, listAlerts);
  router.write(workerApi.saveAlert, saveAlert);
  router.write(workerApi.deleteAlert, deleteAlert);
  router.read(workerApi.listAlertedJobs, listAlertedJobs);
}
