import { workerApi } from '@hitohi/core/contract/worker';
import type { PushData } from '@hitohi/core/entities/notice';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { INBOX, type Inbox, withRead } from '../../data/notices/inbox';
import { patchQueries } from '../../data/queries';
import type { Navigation } from '../../navigation/params';
import { useAppData } from '../useAppData';
import { useSend } from '../useSend';

function goToSubject(navigation: Navigation, { type, jobId }: PushData): void {
  if (type === 'pay_update') navigation.navigate('WeeklyPay');
  else if (jobId !== null) {
    const isOwnJob = type !== 'job_alert' && type !== 'other';
    navigation.navigate(isOwnJob ? 'MyJob' : 'JobDetail', { jobId });
  } else if (type === 'job_alert') navigation.navigate('JobAlerts');
  else navigation.navigate('Tabs', { screen: 'Notifications' }, { pop: true });
}

/** What a tap on a notice does, whether on its row, its banner or its push. */
export function useOpenNotice(): (notice: PushData) => void {
  const navigation = useNavigation<Navigation>();
  const { queries, now } = useAppData();
  const showAsRead = useCallback(
    (id: string) =>
      patchQueries<Inbox>(queries, [INBOX], (inbox) => withRead(inbox, id, now().toISOString())),
    [queries, now],
  );
  const { mutate } = useSend(workerApi.readNotice, ({ notice }) => showAsRead(notice.id));

  return useCallback(
    (notice) => {
      showAsRead(notice.noticeId);
      mutate({ id: notice.noticeId });
      goToSubject(navigation, notice);
    },
    [showAsRead, mutate, navigation],
  );
}
