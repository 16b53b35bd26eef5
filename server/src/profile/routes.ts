import { workerApi } from '@hitohi/core/contract/worker';
import { retry } from 'es-toolkit';
import { errorCodeOf } from '../db/errors';
import type { WorkerRouter } from '../http/workerRouter';
import type { Store } from '../store/store';
import { getProfile, updateProfile } from './service';

/** Of two who register one push token at once, the later goes again and takes it from the first. */
const AFTER_LOSING_TOKEN = {
  retries: 10,
  shouldRetry: (error: unknown): boolean => errorCodeOf(error) === 'ER_DUP_ENTRY',
};

export function serveProfile(router: WorkerRouter, store: Store): void {
  router.read(workerApi.getProfile, getProfile);
  router.serve(workerApi.updateProfile, ({ caller, input }) =>
    retry(() => store.write((unit) => updateProfile(unit, caller, input)), AFTER_LOSING_TOKEN),
  );
}
