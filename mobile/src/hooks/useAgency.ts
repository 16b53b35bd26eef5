import { workerApi } from '@hitohi/core/contract/worker';
import { Agency } from '@hitohi/core/contract/worker/agency';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { cachedQuery } from '../data/queries';
import { useAppData } from './useAppData';

/** Kept on the phone, since the agency's number is needed most where there is no data signal. */
export function useAgency(): UseQueryResult<Agency> {
  const { phoneRecords, call } = useAppData();
  return useQuery(cachedQuery(phoneRecords, 'agency', Agency, () => call(workerApi.getAgency, {})));
}
