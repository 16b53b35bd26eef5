import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { NotLoaded } from '../../components/States';
import { useNotices } from '../../hooks/notices/useNotices';
import { NoticeList } from './NoticeList';

export function NotificationsScreen(): ReactElement {
  const { data, error, refetch } = useNotices();
  return (
    <Screen kind="tab" scrolls={false}>
      {data ? <NoticeList /> : <NotLoaded error={error} onRetry={refetch} />}
    </Screen>
  );
}
