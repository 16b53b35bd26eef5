import type { Call } from '@hitohi/core/client/call';
import { workerApi } from '@hitohi/core/contract/worker';
import { Worker } from '@hitohi/core/entities/worker';
import type { QueryClient } from '@tanstack/react-query';
import { type CachedQuery, cachedQuery, patchQueries } from '../queries';
import type { RecordStore } from '../storage';

export const SIGNED_IN_WORKER = 'worker';

export function profileQuery({
  profile,
  call,
}: {
  profile: RecordStore;
  call: Call;
}): CachedQuery<Worker> {
  return cachedQuery(profile, SIGNED_IN_WORKER, Worker, async () => {
    const { worker } = await call(workerApi.getProfile, {});
    return worker;
  });
}

export function keepWorker(queries: QueryClient, worker: Worker): void {
  patchQueries<Worker>(queries, [SIGNED_IN_WORKER], (held) =>
    held.id === worker.id ? worker : held,
  );
}
