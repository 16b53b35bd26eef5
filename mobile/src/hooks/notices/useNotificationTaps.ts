import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDevice } from '../../device/context';
import { BACK_IF_OPEN, type Navigation } from '../../navigation/params';
import { useOpenNotice } from './useOpenNotice';

/** Follows a tap on a push or on a shift reminder, also the one that started the app. */
export function useNotificationTaps(): void {
  const { push, reminders } = useDevice();
  const navigation = useNavigation<Navigation>();
  const openNotice = useOpenNotice();
  useEffect(() => push.onTap(openNotice), [push, openNotice]);
  useEffect(
    () => reminders.onTap((jobId) => navigation.navigate('MyJob', { jobId }, BACK_IF_OPEN)),
    [reminders, navigation],
  );
}
