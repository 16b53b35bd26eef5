import { PushData } from '@hitohi/core/entities/notice';
import * as Notifications from 'expo-notifications';
import pTimeout from 'p-timeout';
import * as v from 'valibot';
import type { PushGateway, PushMessage } from '../notifications';
import { NOTICE_CHANNEL } from './channels';
import { getNotificationPermission, openChannel, watchTaps } from './notificationCentre';
import { toPermission } from './permission';
import { PLATFORM } from './platform';

/** Without a connection, iOS never answers a request for a token. */
const TOKEN_LIMIT_MS = 10_000;

/** The APNs or FCM token itself, so Expo's push service is never contacted. */
async function fetchToken(): Promise<string | null> {
  // Android 13 shows no prompt until the app has a channel.
  await openChannel(NOTICE_CHANNEL);
  let permission = await getNotificationPermission();
  if (permission === 'undetermined') {
    permission = toPermission(await Notifications.requestPermissionsAsync());
  }
  if (permission !== 'granted') return null;

  const token = await pTimeout(Notifications.getDevicePushTokenAsync(), {
    milliseconds: TOKEN_LIMIT_MS,
  });
  return v.parse(v.string(), token.data);
}

function toMessage({ request: { content } }: Notifications.Notification): PushMessage | null {
  const data = v.safeParse(PushData, content.data);
  if (!data.success) return null;
  return { title: content.title ?? '', body: content.body ?? '', data: data.output };
}

export function createPushGateway(): PushGateway {
  Notifications.setNotificationHandler({
    handleNotification: (notification) => {
      // The open app announces a notice by itself, so the system's banner would be a second one.
      const unannounced = toMessage(notification) === null;
      return Promise.resolve({
        shouldShowBanner: unannounced,
        shouldPlaySound: unannounced,
        shouldShowList: true,
        shouldSetBadge: false,
      });
    },
  });

  return {
    platform: PLATFORM,
    getPermission: getNotificationPermission,
    // Android has no token to give in Expo Go, or in a build without a Firebase file.
    register: () => fetchToken().catch(() => null),
    onMessage: (listener) => {
      const subscription = Notifications.addNotificationReceivedListener((notification) => {
        const message = toMessage(notification);
        if (message) listener(message);
      });
      return () => subscription.remove();
    },
    onTap: watchTaps(PushData),
    dismissAll: () => void Notifications.dismissAllNotificationsAsync(),
  };
}
