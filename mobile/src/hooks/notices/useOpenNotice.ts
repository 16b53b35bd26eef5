import type { PushData } from '@hitohi/core/entities/notice';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { INBOX, type Inbox, withRead } from '../../data/notices/inbox';
import { addReading } from '../../data/notices/readings';
import { patchQueries } from '../../data/queries';
import { BACK_IF_OPEN, type Navigation } from '../../navigation/params';
import { useAccount } from '../account/useAccount';
import { useAppData } from '../useAppData';

function goToSubject(navigation: Navigation, { noticeId, type, jobId }: PushData): void {
  const jobScreen = type === 'job_alert' || type === 'other' ? 'JobDetail' : 'MyJob';
  if (type === 'pay_update') navigation.navigate('WeeklyPay', undefined, BACK_IF_OPEN);
  else if (jobId !== null) navigation.navigate(jobScreen, { jobId }, BACK_IF_OPEN);
  else if (type === 'job_alert') navigation.navigate('AlertedJobs', { noticeId }, BACK_IF_OPEN);
  else navigation.navigate('Tabs', { screen: 'Notifications' }, BACK_IF_OPEN);
}

/** What a tap on a notice does, whether on its row, its banner or its push. */
export function useOpenNotice(): (notice: PushData) => void {
  const navigation = useNavigation<Navigation>();
  const account = useAccount();
  const { queries, now } = useAppData();

  return useCallback(
    (notice) => {
      const readAt = now().toISOString();
      patchQueries<Inbox>(queries, [INBOX], (inbox) => withRead(inbox, notice.noticeId, readAt));
      void addReading(account, notice.noticeId);
      goToSubject(navigation, notice);
    },
    [now, queries, account, navigation],
  );
}
