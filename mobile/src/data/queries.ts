/** Server data in memory: how it is read, kept for offline use, and changed by live events. */
import type { Call } from '@hitohi/core/client/call';
import type { CallFailure } from '@hitohi/core/client/failure';
import type { Output, RawInput, Route } from '@hitohi/core/contract/route';
import { type DataTag, QueryClient, type QueryKey, queryOptions } from '@tanstack/react-query';
import * as v from 'valibot';
import type { RecordStore } from './storage';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: CallFailure;
    queryMeta: { save?: (data: unknown) => void };
  }
}

export interface ServerQuery<Data> {
  queryKey: DataTag<QueryKey, Data, CallFailure>;
  queryFn: () => Promise<Data>;
}

export interface CachedQuery<Data> extends ServerQuery<Data> {
  initialData: () => Data | undefined;
}

type Patch = (data: unknown) => unknown;

/** For each query that is loading, the patches made since its request left. */
const patchesInFlight = new WeakMap<object, Patch[]>();

export function createQueries(): QueryClient {
  const queries = new QueryClient({
    defaultOptions: {
      // A call is tried even when the phone seems offline, and its failure is shown with Retry.
      mutations: { networkMode: 'always' },
      queries: {
        networkMode: 'always',
        retry: false,
        // Whatever may have missed a change invalidates, so age alone is rarely a reason to load.
        staleTime: 30_000,
        async persister(load, context, query) {
          const patches: Patch[] = [];
          patchesInFlight.set(query, patches);
          const reply = await load(context);
          return patches.reduce((data, patch) => patch(data), reply);
        },
      },
    },
  });

  const saved = new WeakMap<object, unknown>();
  queries.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const { query } = event;
    if (saved.get(query) !== query.state.data) query.meta?.save?.(query.state.data);
    saved.set(query, query.state.data);
  });
  return queries;
}

/**
 * Changes what every query under a key holds. A reply that is on its way may be older than the
 * change, so it is patched too: a patch must be harmless on data that already has it.
 */
export function patchQueries<Data>(
  queries: QueryClient,
  queryKey: DataTag<QueryKey, Data, CallFailure> | QueryKey,
  patch: (data: Data) => Data,
): void {
  for (const query of queries.getQueryCache().findAll({ queryKey })) {
    const { fetchStatus, dataUpdatedAt, isInvalidated } = query.state;
    if (fetchStatus === 'fetching') patchesInFlight.get(query)?.push(patch as Patch);
    // One change says nothing of the rest, so stale data stays stale.
    queries.setQueryData<Data>(query.queryKey, (data) => data && patch(data), {
      updatedAt: isInvalidated ? 0 : dataUpdatedAt,
    });
  }
}

/** Loads everything again, after a time in which changes may have been missed. */
export async function catchUp(queries: QueryClient): Promise<void> {
  // A first load is left to finish, so that its screen fills, but it may predate the changes.
  const firstLoads = queries
    .getQueryCache()
    .findAll({ fetchStatus: 'fetching', predicate: ({ state }) => state.data === undefined });
  await queries.invalidateQueries();
  await queries.invalidateQueries({ predicate: (query) => firstLoads.includes(query) });
}

/** It waits for a slow reply instead of asking anew, and leaves a Retry button on its screen. */
export function poll(queries: QueryClient): Promise<void> {
  return queries.invalidateQueries(
    { predicate: ({ state }) => state.data !== undefined },
    { cancelRefetch: false },
  );
}

/** Nothing polls while the socket is up, so a reload that failed would leave old data on screen. */
export function retryFailedReloads(queries: QueryClient): Promise<void> {
  return queries.invalidateQueries(
    { predicate: ({ state }) => state.data !== undefined && state.error?.retryable === true },
    { cancelRefetch: false },
  );
}

/** A route's answer, held in memory only. */
export function routeQuery<R extends Route>(
  call: Call,
  route: R,
  input: RawInput<R>,
): ServerQuery<Output<R>> {
  const queryFn = (): Promise<Output<R>> => call(route, input);
  const queryKey: QueryKey = [route.path, input];
  return { ...queryOptions({ queryKey, queryFn }), queryFn };
}

/**
 * Data that is also stored on the phone, and shows from there until a reply comes. When there is
 * no room for it, its `essentials` are kept instead.
 */
export function cachedQuery<Data>(
  records: RecordStore,
  name: string,
  schema: v.GenericSchema<unknown, Data>,
  queryFn: () => Promise<Data>,
  essentials?: (data: Data) => Data,
): CachedQuery<Data> {
  async function save(data: unknown): Promise<void> {
    if ((await records.write(name, data)) || !essentials) return;
    await records.write(name, essentials(v.parse(schema, data)));
  }

  const queryKey: QueryKey = [name];
  const options = queryOptions({
    queryKey,
    queryFn,
    initialDataUpdatedAt: 0,
    gcTime: Infinity,
    meta: { save: (data) => void save(data) },
  });
  return { ...options, queryFn, initialData: () => records.read(name, schema) };
}
