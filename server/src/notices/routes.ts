import { workerApi } from '@hitohi/core/contract/worker';
import type { WorkerRouter } from '../http/workerRouter';
import { listNotices, readNotice, readNotices } from './service';

export function serveNotices(router: WorkerRouter): void {
  router.read(workerApi.listNotices, listNotices);
  router.write(workerApi.readNotice, readNotice);
  router.write(workerApi.readNotices, readNotices);
}
