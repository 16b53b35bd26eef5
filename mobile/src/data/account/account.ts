import type { Call } from '@hitohi/core/client/call';
import { createLiveConnection, type LiveConnection } from '@hitohi/core/client/live';
import { LIVE_PATH } from '@hitohi/core/contract/live';
import type { Worker } from '@hitohi/core/entities/worker';
import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import { type ApiParts, createApi } from '../api';
import { keepApplication, keepingApplications } from '../applications/applications';
import type { DataParts } from '../parts';
import { catchUp, poll, retryFailedReloads } from '../queries';
import { createReportQueue, type ReportQueue } from '../reports/reportQueue';
import { createSearchChoices, type SearchChoices } from '../search/searchChoices';
import {
  type KeyValueStorage,
  openRecordStore,
  type RecordStore,
  type RecordLimits,
} from '../storage';
import { keepWorker } from './profile';

/** Android allows about 2 MB a value and 6 MB in all, and the queue must always find room. */
const CACHE_LIMITS: RecordLimits = { record: 650_000, total: 1_600_000 };

/** All that belongs to the worker who is signed in. It is made at sign-in and ends with it. */
export interface Account {
  /** The registration as it was when the account opened. */
  worker: Worker;
  /** Says who is signed in. It is apart from the cache, whose damage must sign nobody out. */
  profile: RecordStore;
  call: Call;
  /** Emptied when the sign-in ends. */
  cache: RecordStore;
  live: LiveConnection;
  queue: ReportQueue;
  searchChoices: StoreApi<SearchChoices>;
  close: () => Promise<void>;
}

interface SignIn extends Pick<Account, 'worker' | 'profile'> {
  token: string;
  onSignedOut: () => void;
}

export function openCache(storage: KeyValueStorage, workerId: string): Promise<RecordStore> {
  return openRecordStore(storage, `cache/${workerId}`, CACHE_LIMITS);
}

export async function openAccount(
  parts: DataParts & ApiParts,
  queries: QueryClient,
  { token, worker, profile, onSignedOut }: SignIn,
): Promise<Account> {
  const [cache, queueRecords] = await Promise.all([
    openCache(parts.storage, worker.id),
    openRecordStore(parts.storage, `queue/${worker.id}`),
  ]);
  const live = createLiveConnection({
    token,
    after: parts.after,
    openSocket: () => parts.openSocket(parts.apiUrl.replace(/^http/, 'ws') + LIVE_PATH),
    onPoll: () => void poll(queries),
    onDrop: parts.recheckConnection,
    onSignedOut,
  });
  const onConflict = (): void => void queries.invalidateQueries();
  const api = createApi(parts, { token, onSignedOut, onConflict });
  const call = keepingApplications(api, queries, live);
  const queue = createReportQueue(queueRecords, call, parts);

  live.listen((event) => {
    if (event.type === 'application') keepApplication(queries, event.application);
    if (event.type === 'worker') keepWorker(queries, event.worker);
    if (event.type === 'ping') void retryFailedReloads(queries);
    if (event.type === 'ready' || event.type === 'resync') void catchUp(queries);
    if (event.type === 'ready') {
      parts.recheckConnection();
      void queue.flush();
    }
  });

  return {
    worker,
    profile,
    call,
    cache,
    live,
    queue,
    searchChoices: createSearchChoices(),
    async close() {
      live.stop();
      queue.stop();
      await Promise.all([profile.destroy(), cache.destroy()]);
    },
  };
}
