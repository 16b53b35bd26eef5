import { workerApi } from '@hitohi/core/contract/worker';
import type { WorkerRouter } from '../http/workerRouter';
import { acknowledgeChanges, applyToJob, listApplications, withdrawApplication } from './service';

export function serveApplications(router: WorkerRouter): void {
  router.read(workerApi.listApplications, listApplications);
  router.write(workerApi.applyToJob, applyToJob);
  router.write(workerApi.withdrawApplication, withdrawApplication);
  router.write(workerApi.acknowledgeChanges, acknowledgeChanges);
}
