import { workerApi } from '@hitohi/core/contract/worker';
import type { Agency } from '@hitohi/core/contract/worker/agency';
import { UNAVAILABLE } from '../http/failures';
import type { WorkerRouter } from '../http/workerRouter';
import { Refusal } from '../refusal';

export function serveAgency(router: WorkerRouter, agency: Agency, isHealthy: () => boolean): void {
  router.servePublic(workerApi.getAgency, () => agency);
  router.servePublic(workerApi.health, () => {
    if (!isHealthy()) throw new Refusal(503, UNAVAILABLE);
    return { status: 'ok' as const };
  });
}
