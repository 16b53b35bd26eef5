/** Tells the server where to send this worker's notices, and in which language. */
import { useEffect, useEffectEvent } from 'react';
import { useDevice } from '../../device/context';
import { useLanguage } from '../../i18n/language';
import { useUpdateWorker, useWorker } from '../account/useWorker';
import { useLiveEvents } from '../useLive';
import { useOnline } from '../useOnline';
import { usePreference } from '../usePreference';
import { usePushPermission } from './usePushPermission';

/** No screen offers Retry for these, so one that fails goes again when the server is next heard. */
function useUnattendedUpdate(): ReturnType<typeof useUpdateWorker>['mutate'] {
  const update = useUpdateWorker();
  useLiveEvents(({ type }) => {
    if (type === 'ping' && update.error?.retryable) update.mutate(update.variables);
  });
  return update.mutate;
}

export function usePushRegistration(): void {
  const { push } = useDevice();
  const { data: permission, refetch: recheck } = usePushPermission();
  const updateWorker = useUnattendedUpdate();
  const online = useOnline();
  // The system's prompt waits its turn behind the one for location.
  const [primerSeen] = usePreference('locationPrimerSeen');
  const due = online && permission !== undefined && (permission !== 'undetermined' || primerSeen);

  useEffect(() => {
    if (!due) return;
    let current = true;
    // With no token the server mails a notice at once, instead of waiting for it to go unread.
    const token = permission === 'denied' ? Promise.resolve(null) : push.register();
    void token.then((pushToken) => {
      if (!current) return;
      updateWorker({ pushToken, pushPlatform: push.platform });
      void recheck();
    });
    return () => {
      current = false;
    };
  }, [due, permission, push, updateWorker, recheck]);
}

export function useNoticeLanguage(): void {
  const language = useLanguage();
  const worker = useWorker();
  const updateWorker = useUnattendedUpdate();
  const online = useOnline();

  // A change made elsewhere is left alone, or two phones would undo each other's without end.
  const tell = useEffectEvent(() => {
    if (worker.language !== language) updateWorker({ language });
  });
  useEffect(() => {
    if (online) tell();
  }, [language, online]);
}
