import type { CallFailure } from '@hitohi/core/client/failure';
import { workerApi } from '@hitohi/core/contract/worker';
import type { Application } from '@hitohi/core/entities/application';
import type { JobPosting } from '@hitohi/core/entities/job';
import { objectToApplying } from '@hitohi/core/rules/apply';
import type { Objection } from '@hitohi/core/rules/objection';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { latestPerJob } from '../../data/applications/applications';
import { patchQueries, routeQuery } from '../../data/queries';
import { keepOpened, readOpened } from '../../data/search/postings';
import { useAccount } from '../account/useAccount';
import { useWorker } from '../account/useWorker';
import { useApplications } from '../applications/useApplications';
import { useAppData } from '../useAppData';
import { useLiveEvents, useWatchJob } from '../useLive';
import { useNow } from '../useNow';

export interface Posting {
  job: JobPosting;
  /** The worker's latest to this job. */
  application: Application | null;
  /** Why they cannot apply now. */
  objection: Objection | null;
}

interface Loading {
  posting: Posting | null;
  error: CallFailure | null;
  reload: () => Promise<unknown>;
}

/** One posting, kept live while it is open, and readable offline afterwards. */
export function usePosting(jobId: string): Loading {
  const { call, cache } = useAccount();
  const { queries } = useAppData();
  const worker = useWorker();
  const now = useNow();
  const bookings = useApplications().data ?? [];
  const query = routeQuery(call, workerApi.getJob, { id: jobId });

  // The socket follows one job, so a screen that was covered loads again when it returns.
  const focused = useIsFocused();
  useWatchJob(focused ? jobId : null);
  const { data, error, refetch } = useQuery({
    ...query,
    enabled: focused,
    staleTime: 0,
    initialData() {
      const job = readOpened(cache).find(({ id }) => id === jobId);
      return job && { job, application: null };
    },
  });

  useLiveEvents((event) => {
    if (event.type === 'job' && event.job.id === jobId) {
      patchQueries<{ job: JobPosting }>(queries, query.queryKey, (held) => ({
        ...held,
        job: event.job,
      }));
    }
    if (event.type === 'job_removed' && event.jobId === jobId) void refetch();
  });

  const posted = data?.job;
  useEffect(() => posted && keepOpened(cache, posted), [cache, posted]);

  const [held] = latestPerJob(bookings.filter((booking) => booking.jobId === jobId));
  const application = held ?? data?.application ?? null;
  // A hired worker's own copy has the wage that they were promised.
  const job = application?.status === 'hired' ? application.job : (posted ?? application?.job);
  const posting =
    job && error?.status !== 404
      ? { job, application, objection: objectToApplying({ job, worker, bookings }, now) }
      : null;
  return { posting, error, reload: refetch };
}
