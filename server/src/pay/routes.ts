import { workerApi } from '@hitohi/core/contract/worker';
import type { WorkerRouter } from '../http/workerRouter';
import { getWeeklyPay, listPayRequests, requestPay } from './service';

export function servePay(router: WorkerRouter): void {
  router.read(workerApi.getWeeklyPay, getWeeklyPay);
  router.read(workerApi.listPayRequests, listPayRequests);
  router.write(workerApi.requestPay, requestPay);
}
