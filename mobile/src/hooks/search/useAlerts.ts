import { workerApi } from '@hitohi/core/contract/worker';
import { JobAlert } from '@hitohi/core/entities/alert';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import * as v from 'valibot';
import { cachedQuery } from '../../data/queries';
import { useAccount } from '../account/useAccount';
import { type Sending, useSend } from '../useSend';

const ALERTS = 'alerts';

export function useAlerts(): UseQueryResult<JobAlert[]> {
  const { cache, call } = useAccount();
  const load = async (): Promise<JobAlert[]> => (await call(workerApi.listAlerts, {})).alerts;
  return useQuery(cachedQuery(cache, ALERTS, v.array(JobAlert), load));
}

/** Saves or deletes an alert. It counts as done once the list shows it. */
export function useChangeAlerts<
  R extends typeof workerApi.saveAlert | typeof workerApi.deleteAlert,
>(route: R): Sending<R> {
  const queries = useQueryClient();
  return useSend(route, () => queries.invalidateQueries({ queryKey: [ALERTS] }));
}
