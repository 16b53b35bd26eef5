/** What pushes and reminders share, since the system shows both through one centre. */
import { languageOf } from '@hitohi/core/wording/phrase';
import { getLocales } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import * as v from 'valibot';
import type { Subscribe } from '../notifications';
import type { Permission } from '../permission';
import { createTaps } from '../taps';
import type { Channel } from './channels';
import { toPermission } from './permission';

export async function getNotificationPermission(): Promise<Permission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

/** The name is in the system's language, since only its settings show it. iOS ignores channels. */
export async function openChannel({ id, name }: Channel): Promise<void> {
  await Notifications.setNotificationChannelAsync(id, {
    name: name[languageOf(getLocales()[0].languageTag)],
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Taps on the notifications whose data has this shape, the tap that started the app included. */
export function watchTaps<Data>(schema: v.GenericSchema<unknown, Data>): Subscribe<Data> {
  const taps = createTaps<Data>();
  const take = (response: Notifications.NotificationResponse | null): void => {
    const data = v.safeParse(schema, response?.notification.request.content.data);
    if (!data.success) return;
    Notifications.clearLastNotificationResponse();
    taps.emit(data.output);
  };
  Notifications.addNotificationResponseReceivedListener(take);
  take(Notifications.getLastNotificationResponse());
  return taps.subscribe;
}
