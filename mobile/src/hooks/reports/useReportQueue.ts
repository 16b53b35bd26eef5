import { useStore } from 'zustand';
import { isUnsent, type QueueItem } from '../../data/reports/queueItem';
import type { ReportQueue } from '../../data/reports/reportQueue';
import { useAccount } from '../account/useAccount';

interface QueueView extends Pick<ReportQueue, 'add' | 'dismiss' | 'flush'> {
  items: QueueItem[];
  unsentCount: number;
}

export function useReportQueue(): QueueView {
  const { store, add, dismiss, flush } = useAccount().queue;
  const { items } = useStore(store);
  const unsentCount = items.filter(isUnsent).length;
  return { items, unsentCount, add, dismiss, flush };
}
