import type { Page } from '@hitohi/core/contract/console/paging';
import type { Output, RawInput, Route } from '@hitohi/core/contract/route';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { differenceBy } from 'es-toolkit';
import type * as v from 'valibot';
import { useLanguage } from '../i18n/language';
import { call } from './api';

interface PagedRoute extends Route {
  output: v.GenericSchema<unknown, Page<unknown>>;
}

/** `data` is the items of every page that has been shown so far. */
export type Pages<Item> = Pick<
  UseInfiniteQueryResult<Item[]>,
  'data' | 'error' | 'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError'
> & { fetchNextPage: () => unknown };

export function usePages<R extends PagedRoute>(
  route: R,
  filters: RawInput<R>,
): UseInfiniteQueryResult<Output<R>['items'][number][]> {
  return useInfiniteQuery({
    queryKey: [route.path, 'pages', filters, useLanguage()],
    queryFn: ({ pageParam }) => call(route, { ...filters, after: pageParam }),
    initialPageParam: '',
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
  });
}

/** Two lists as one: the second begins where the first ends. */
export function chained<Item extends { id: string }>(
  first: Pages<Item>,
  second: Pages<Item>,
): Pages<Item> {
  if (!first.data || first.hasNextPage) return first;
  if (!second.data) return second;
  // They are read apart, so an item that has just moved to the second is briefly in both.
  const earlier = differenceBy(first.data, second.data, ({ id }) => id);
  return { ...second, data: [...earlier, ...second.data] };
}
