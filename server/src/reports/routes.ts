import { workerApi } from '@hitohi/core/contract/worker';
import type { WorkerRouter } from '../http/workerRouter';
import { recordStep, submitReport } from './service';

export function serveReports(router: WorkerRouter): void {
  router.write(workerApi.recordStep, recordStep);
  router.write(workerApi.submitReport, submitReport);
}
