import { call, refresh } from '@hitohi/console/src/data/api';
import type { Output, RawInput, Route } from '@hitohi/core/contract/route';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

/** A browser allows six connections to one address, and the two apps hold some for their streams. */
export function usePolled<R extends Route>(
  route: R,
  input: RawInput<R>,
): UseQueryResult<Output<R>> {
  return useQuery({
    queryKey: [route.path],
    queryFn: () => call(route, input),
    refetchInterval: 700,
  });
}

export function send<R extends Route>(route: R, input: RawInput<R>): void {
  void call(route, input).then(refresh, refresh);
}
