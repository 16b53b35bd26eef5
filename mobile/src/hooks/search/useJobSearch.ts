import type { CallFailure } from '@hitohi/core/client/failure';
import { workerApi } from '@hitohi/core/contract/worker';
import type { JobSummary } from '@hitohi/core/entities/job';
import { bySoonest, type JobSearch, MAX_RESULTS, searchJobs } from '@hitohi/core/rules/search';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { patchQueries } from '../../data/queries';
import {
  keepFound,
  readFound,
  type Results,
  withoutPosting,
  withPosting,
} from '../../data/search/postings';
import { useAccount } from '../account/useAccount';
import { useAppData } from '../useAppData';
import { useLiveEvents, useWatchArea } from '../useLive';
import { useNow } from '../useNow';
import { useOnline } from '../useOnline';

/** It has no distance while there is no centre to measure from. */
export type FoundJob = JobSummary & { distanceKm?: number };

export interface Found {
  /** Changes with the search, so that its list can start again from the top. */
  searchId: string;
  jobs: readonly FoundJob[];
  truncated: boolean;
  /** False while the jobs are those that the phone has kept. */
  answered: boolean;
  loading: boolean;
  error: CallFailure | null;
  retry: () => unknown;
}

/** Each search has a query of its own, so a slow old reply cannot replace a newer one. */
export function useJobSearch(search: JobSearch | null): Found {
  const { call, cache } = useAccount();
  const { queries, now } = useAppData();
  const online = useOnline();
  const searchId = JSON.stringify(search);
  const queryKey = [workerApi.searchJobs.path, searchId];

  useWatchArea(search);
  const query = useQuery({
    queryKey,
    queryFn: search
      ? () => call(workerApi.searchJobs, { ...search, category: [...search.category] })
      : skipToken,
    placeholderData: search ? keepPreviousData : undefined,
    // Only the search on screen hears of changes, so no other is worth holding.
    gcTime: 0,
  });
  const { error, isPlaceholderData, isLoading, refetch } = query;
  // The last search's results bridge a short wait. They do not stand in for a search that fails.
  const data =
    isPlaceholderData && (!online || query.errorUpdateCount > 0) ? undefined : query.data;

  useLiveEvents((event) => {
    if (search && event.type === 'job') {
      patchQueries<Results>(queries, queryKey, (held) =>
        withPosting(held, event.job, search, now()),
      );
    }
    if (event.type === 'job_removed') {
      patchQueries<Results>(queries, queryKey, (held) => withoutPosting(held, event.jobId));
    }
  });

  // When one leaves a list that was cut, only the server knows which posting comes next.
  const hasGap = data !== undefined && data.truncated && data.jobs.length < MAX_RESULTS;
  useEffect(() => {
    if (hasGap) void refetch();
  }, [hasGap, refetch]);

  // Storing hundreds of postings is slow, so live changes are stored by the minute, not one by one.
  const minute = useNow();
  const keep = useEffectEvent(() => {
    if (search && data && !isPlaceholderData) keepFound(cache, data, search, now());
  });
  useEffect(() => keep(), [query.dataUpdatedAt, minute]);

  const results = useMemo(() => {
    if (data) return data;
    const kept = readFound(cache);
    return search
      ? searchJobs(kept, search, now())
      : { jobs: kept.sort(bySoonest), truncated: false };
  }, [data, cache, search, now]);

  return {
    ...results,
    searchId,
    answered: data !== undefined,
    loading: isLoading || isPlaceholderData,
    error,
    retry: refetch,
  };
}
