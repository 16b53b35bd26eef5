import { workerApi } from '@hitohi/core/contract/worker';
import type { Notice } from '@hitohi/core/entities/notice';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import * as v from 'valibot';
import { INBOX, Inbox, newestPage, noticesIn, unreadIn } from '../../data/notices/inbox';
import { sendReadings } from '../../data/notices/readings';
import { useAccount } from '../account/useAccount';

function useInbox<Part>(select: (inbox: Inbox) => Part): UseInfiniteQueryResult<Part> {
  const { call, cache } = useAccount();
  return useInfiniteQuery({
    queryKey: [INBOX],
    async queryFn({ pageParam }) {
      await sendReadings({ call, cache });
      return call(workerApi.listNotices, { before: pageParam ?? undefined });
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    initialData: () => cache.read(INBOX, Inbox),
    initialDataUpdatedAt: 0,
    meta: { save: (inbox) => void cache.write(INBOX, newestPage(v.parse(Inbox, inbox))) },
    select,
  });
}

/** Newest first. */
export function useNotices(): UseInfiniteQueryResult<Notice[]> {
  return useInbox(noticesIn);
}

export function useUnreadCount(): number {
  return useInbox(unreadIn).data ?? 0;
}
