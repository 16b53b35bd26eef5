import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import * as v from 'valibot';
import { type Reminder, type Reminders, upcoming } from '../notifications';
import { REMINDER_CHANNEL } from './channels';
import { getNotificationPermission, openChannel, watchTaps } from './notificationCentre';

const RemindedJobId = v.pipe(
  v.object({ remindsOf: v.string() }),
  v.transform(({ remindsOf }) => remindsOf),
);

/** False when the system will not take them yet. */
async function schedule(reminders: readonly Reminder[]): Promise<boolean> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if ((await getNotificationPermission()) !== 'granted') return false;

  await openChannel(REMINDER_CHANNEL);
  for (const { jobId, at, title, body } of upcoming(reminders, new Date())) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { remindsOf: jobId } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: REMINDER_CHANNEL.id,
      },
    });
  }
  return true;
}

export function createReminders(): Reminders {
  let wanted: readonly Reminder[] | null = null;
  let turn = Promise.resolve();

  // One at a time, or an older set could be scheduled after a newer one had cancelled it.
  const settle = (): Promise<void> =>
    (turn = turn.then(async () => {
      const tried = wanted;
      if (tried && (await schedule(tried).catch(() => false)) && wanted === tried) wanted = null;
    }));

  // Permission is given in a prompt or in the settings, and either way the app then turns active.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void settle();
  });

  return {
    replace: (reminders) => {
      wanted = reminders;
      return settle();
    },
    onTap: watchTaps(RemindedJobId),
  };
}
