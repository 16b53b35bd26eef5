import type { WorkerApi } from '@hitohi/core/contract/worker';
import type { JobAlert } from '@hitohi/core/entities/alert';
import { japanDate } from '@hitohi/core/time/japan';
import { useNavigation } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { alertsQuery, choicesOfAlert } from '../../data/search/alerts';
import { BACK_IF_OPEN, type Navigation } from '../../navigation/params';
import { useAccount } from '../account/useAccount';
import { useAppData } from '../useAppData';
import { type Sending, useSend } from '../useSend';
import { useChoose } from './useSearchChoices';

export function useAlerts(): UseQueryResult<JobAlert[]> {
  return useQuery(alertsQuery(useAccount()));
}

/** Saves or deletes an alert. It counts as done once the list shows it. */
export function useChangeAlerts<R extends WorkerApi['saveAlert' | 'deleteAlert']>(
  route: R,
): Sending<R> {
  const { queries } = useAppData();
  const { queryKey } = alertsQuery(useAccount());
  return useSend(route, () => queries.invalidateQueries({ queryKey }));
}

export function useSearchByAlert(): (alert: JobAlert) => void {
  const navigation = useNavigation<Navigation>();
  const { now } = useAppData();
  const choose = useChoose();
  return useCallback(
    (alert) => {
      choose(choicesOfAlert(alert, japanDate(now())));
      navigation.navigate('Tabs', { screen: 'Search' }, BACK_IF_OPEN);
    },
    [choose, now, navigation],
  );
}
