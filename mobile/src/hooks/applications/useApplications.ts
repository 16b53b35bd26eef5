import type { CallFailure } from '@hitohi/core/client/failure';
import { workerApi } from '@hitohi/core/contract/worker';
import type { Application } from '@hitohi/core/entities/application';
import type { DateRange } from '@hitohi/core/time/dates';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import {
  applicationsQuery,
  firstKeptDate,
  latestPerJob,
} from '../../data/applications/applications';
import { withQueued } from '../../data/reports/queueItem';
import { useAccount } from '../account/useAccount';
import { useReportQueue } from '../reports/useReportQueue';
import { useAppData } from '../useAppData';
import { useRead } from '../useRead';

export interface Loading<Data> {
  data: Data | undefined;
  error: CallFailure | null;
  refetch: () => Promise<unknown>;
}

/** The worker's recent and coming jobs, with their unsent taps and reports laid over them. */
export function useApplications(): UseQueryResult<Application[]> {
  const { items } = useReportQueue();
  const select = useCallback(
    (held: Application[]) => held.map((application) => withQueued(application, items)),
    [items],
  );
  return useQuery({ ...applicationsQuery(useAccount(), useAppData().now), select });
}

/** The jobs on at least these dates, which may be older than those that the phone keeps. */
export function useApplicationsCovering(dates: DateRange): Loading<Application[]> {
  const kept = useApplications();
  const { items } = useReportQueue();
  const enabled = dates.from < firstKeptDate(useAppData().now());
  const older = useRead(workerApi.listApplications, { ...dates }, { enabled });

  const { data, error, refetch } = enabled ? older : kept;
  const loaded = older.data?.applications.map((application) => withQueued(application, items));
  return { data: data && latestPerJob([...(loaded ?? []), ...(kept.data ?? [])]), error, refetch };
}

/** The worker's latest application to a job, or null if they have none. */
export function useApplicationTo(jobId: string): Loading<Application | null> {
  const kept = useApplications();
  const { items } = useReportQueue();
  const [held] = latestPerJob(kept.data?.filter((other) => other.jobId === jobId) ?? []);
  const { data, error, refetch } = useRead(workerApi.getJob, { id: jobId }, { enabled: !held });

  if (held) return { data: held, error: kept.error, refetch: kept.refetch };
  return { data: data?.application && withQueued(data.application, items), error, refetch };
}
