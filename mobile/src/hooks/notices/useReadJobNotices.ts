import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useOnline } from '../useOnline';
import { useUnreadCount } from './useNotices';
import { useReadNotices } from './useReadNotices';

/** A job that is on screen shows all that its notices say, so they count as read. */
export function useReadJobNotices(jobId: string): void {
  const { mutate } = useReadNotices();
  const unread = useUnreadCount();
  const online = useOnline();
  const focused = useIsFocused();
  useEffect(() => {
    if (focused && online && unread > 0) mutate({ jobId });
  }, [focused, online, unread, jobId, mutate]);
}
