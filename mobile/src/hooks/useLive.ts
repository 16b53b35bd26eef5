import type { LiveEvent } from '@hitohi/core/contract/live';
import type { Area } from '@hitohi/core/rules/geo';
import { useEffect, useEffectEvent } from 'react';
import { useAccount } from './account/useAccount';

export function useLiveEvents(listener: (event: LiveEvent) => void): void {
  const { live } = useAccount();
  const onEvent = useEffectEvent(listener);
  useEffect(() => live.listen((event) => onEvent(event)), [live]);
}

/** Asks for the changes to postings in an area. */
export function useWatchArea(area: Area | null): void {
  const { live } = useAccount();
  const { lat, lng, radius } = area ?? {};
  useEffect(
    () => (radius === undefined ? undefined : live.watch({ lat, lng, radius })),
    [live, lat, lng, radius],
  );
}

/** Asks for the changes to one posting, wherever it is. */
export function useWatchJob(jobId: string | null): void {
  const { live } = useAccount();
  useEffect(() => (jobId === null ? undefined : live.watch({ jobId })), [live, jobId]);
}
