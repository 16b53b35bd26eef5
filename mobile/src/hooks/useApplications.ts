import type { Application } from '@hitohi/core/entities/application';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { applicationsQuery } from '../data/applications';
import { withQueued } from '../data/queueItem';
import { useAccount } from './useAccount';
import { useAppData } from './useAppData';
import { useReportQueue } from './useReportQueue';

/** The worker's recent and coming jobs, with their unsent taps and reports laid over them. */
export function useApplications(): UseQueryResult<Application[]> {
  const { items } = useReportQueue();
  const select = useCallback(
    (held: Application[]) => held.map((application) => withQueued(application, items)),
    [items],
  );
  return useQuery({ ...applicationsQuery(useAccount(), useAppData().now), select });
}
