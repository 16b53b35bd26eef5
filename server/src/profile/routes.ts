import { workerApi } from '@hitohi/core/contract/worker';
import type { WorkerRouter } from '../http/workerRouter';
import type { Store } from '../store/store';
import { getProfile, updateProfile } from './service';

export function serveProfile(router: WorkerRouter, store: Store): void {
  router.read(workerApi.getProfile, getProfile);
  router.serve(workerApi.updateProfile, ({ caller, input }) =>
    store.write((unit) => updateProfile(unit, caller, input)),
  );
}
