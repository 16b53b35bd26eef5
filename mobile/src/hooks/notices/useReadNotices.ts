import { workerApi } from '@hitohi/core/contract/worker';
import { INBOX } from '../../data/notices/inbox';
import { useAppData } from '../useAppData';
import { type Sending, useSend } from '../useSend';

/** Marks every notice as read, or all those about one job. */
export function useReadNotices(): Sending<typeof workerApi.readNotices> {
  const { queries } = useAppData();
  return useSend(workerApi.readNotices, () => queries.invalidateQueries({ queryKey: [INBOX] }));
}
