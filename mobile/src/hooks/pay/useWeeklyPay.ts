import { workerApi } from '@hitohi/core/contract/worker';
import { WeeklyPay } from '@hitohi/core/entities/pay';
import { japanDate } from '@hitohi/core/time/japan';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { cachedQuery } from '../../data/queries';
import { useAccount } from '../account/useAccount';
import { useLiveEvents } from '../useLive';
import { useNow } from '../useNow';

/** Loads again whenever the limit may have moved: a report, a decision, or a new day. */
export function useWeeklyPay(): UseQueryResult<WeeklyPay> {
  const { cache, call } = useAccount();
  const pay = useQuery(
    cachedQuery(cache, 'weekly-pay', WeeklyPay, () => call(workerApi.getWeeklyPay, {})),
  );
  const { refetch } = pay;
  const today = japanDate(useNow());

  useEffect(() => void refetch({ cancelRefetch: false }), [refetch, today]);
  useLiveEvents(({ type }) => {
    if (type === 'application' || type === 'notice' || type === 'worker') void refetch();
  });
  return pay;
}
