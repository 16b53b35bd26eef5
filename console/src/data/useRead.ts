import type { Output, RawInput, Route } from '@hitohi/core/contract/route';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLanguage } from '../i18n/language';
import { call } from './api';

/**
 * A route's answer, kept fresh by the live signal. A null input waits. While a new input loads,
 * the last answer stays: give a record's component a `key` to start it empty instead.
 */
export function useRead<R extends Route>(
  route: R,
  input: RawInput<R> | null,
): UseQueryResult<Output<R>> {
  return useQuery({
    queryKey: [route.path, input, useLanguage()],
    queryFn: input === null ? skipToken : () => call(route, input),
    placeholderData: input === null ? undefined : keepPreviousData,
  });
}
