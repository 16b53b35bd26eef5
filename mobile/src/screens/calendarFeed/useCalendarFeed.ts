import type { Output } from '@hitohi/core/contract/route';
import { type WorkerApi, workerApi } from '@hitohi/core/contract/worker';
import { patchQueries } from '../../data/queries';
import { useAppData } from '../../hooks/useAppData';
import { type Sending, useSend } from '../../hooks/useSend';

type Feed = Output<WorkerApi['getCalendarFeed']>;

function useShowFeed(): (feed: Feed) => void {
  const { queries } = useAppData();
  return (feed) => patchQueries<Feed>(queries, [workerApi.getCalendarFeed.path], () => feed);
}

export function useCreateFeed(): Sending<WorkerApi['createCalendarFeed']> {
  return useSend(workerApi.createCalendarFeed, useShowFeed());
}

export function useRevokeFeed(onRevoked: () => void): Sending<WorkerApi['revokeCalendarFeed']> {
  const show = useShowFeed();
  return useSend(workerApi.revokeCalendarFeed, () => {
    show({ url: null });
    onRevoked();
  });
}
