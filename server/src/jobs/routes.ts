import { workerApi } from '@hitohi/core/contract/worker';
import type { WorkerRouter } from '../http/workerRouter';
import { getJob } from './service';

export function serveJobs(router: WorkerRouter): void {
  router.read(workerApi.getJob, getJob);
}
