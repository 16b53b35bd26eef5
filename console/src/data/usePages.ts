import type { Page } from '@hitohi/core/contract/console/paging';
import type { Output, RawInput, Route } from '@hitohi/core/contract/route';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type * as v from 'valibot';
import { useLanguage } from '../i18n/language';
import { call } from './api';

interface PagedRoute extends Route {
  output: v.GenericSchema<unknown, Page<unknown>>;
}

/** `data` is the items of every page that has been shown so far. */
export type Pages<Item> = UseInfiniteQueryResult<Item[]>;

export function usePages<R extends PagedRoute>(
  route: R,
  filters: RawInput<R>,
): Pages<Output<R>['items'][number]> {
  return useInfiniteQuery({
    queryKey: [route.path, 'pages', filters, useLanguage()],
    queryFn: ({ pageParam }) => call(route, { ...filters, after: pageParam }),
    initialPageParam: '',
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
  });
}
