import { shiftReminders } from '@hitohi/core/rules/reminders';
import { useEffect } from 'react';
import { useDevice } from '../../device/context';
import { useLanguage } from '../../i18n/language';
import { useWorker } from '../account/useWorker';
import { useAppData } from '../useAppData';
import { usePreference } from '../usePreference';
import { useApplications } from './useApplications';

/** Keeps the phone's own reminders in step with the worker's hires. Mount it once, behind sign-in. */
export function useShiftReminders(): void {
  const { reminders } = useDevice();
  const { now, session } = useAppData();
  const { data: applications } = useApplications();
  const [wanted] = usePreference('shiftReminders');
  const language = useLanguage();
  // A new token means that notifications have just been allowed, and earlier ones may not have taken.
  const { pushToken } = useWorker();

  useEffect(() => {
    if (!applications || !session.store.getState().account) return;
    void reminders.replace(wanted ? shiftReminders(applications, now(), language) : []);
  }, [reminders, session, applications, wanted, now, language, pushToken]);

  // Unmounting cannot stand for sign-out: Android also unmounts an app that it closes.
  useEffect(
    () => session.store.subscribe(({ account }) => account ?? void reminders.replace([])),
    [reminders, session],
  );
}
