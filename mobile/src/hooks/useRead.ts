import type { Output, RawInput, Route } from '@hitohi/core/contract/route';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { routeQuery } from '../data/queries';
import { useAccount } from './account/useAccount';

/** Loads a route when its screen opens, and again whenever a change may have been missed. */
export function useRead<R extends Route>(
  route: R,
  input: RawInput<R>,
  { enabled = true } = {},
): UseQueryResult<Output<R>> {
  return useQuery({ ...routeQuery(useAccount().call, route, input), staleTime: 0, enabled });
}
