import * as v from 'valibot';
import { NoSuchRecipient, type Push, type Send, SEND_TIMEOUT_MS, shorten } from './messages';

const Receipt = v.object({
  counts: v.number(),
  logs: v.nullish(v.array(v.object({ type: v.string(), error: v.optional(v.string(), '') })), []),
});

/**
 * What APNs and FCM say of an app that is gone. `BadDeviceToken` is left out: a relay that is
 * still set to Apple's sandbox says that of every good token.
 */
const DEAD_TOKEN =
  /unregistered|not-?registered|ExpiredToken|entity was not found|not a valid FCM registration token/i;

/** APNs and FCM take 4,096 bytes in all. A character takes up to four, and FCM gets the text twice. */
const LONGEST = { title: 60, text: 300 };

function toNotification({ token, platform, title, text, data }: Push, iosBundleId: string): object {
  return {
    notif_id: data.noticeId,
    tokens: [token],
    title: shorten(title, LONGEST.title),
    message: shorten(text, LONGEST.text),
    priority: 'high',
    // expo-notifications gives the app only what is under `body`.
    data: { body: data },
    // On Android a topic would also broadcast to everyone who follows it.
    ...(platform === 'ios'
      ? { platform: 1, topic: iosBundleId, sound: 'default' }
      : { platform: 2 }),
  };
}

export function gorushSender(relayUrl: string, iosBundleId: string): Send<Push> {
  const url = relayUrl.replace(/(\/api\/push)?\/?$/, '/api/push');
  return async (push) => {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ notifications: [toNotification(push, iosBundleId)] }),
      signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
      redirect: 'error',
    });
    const answer = await response.text();
    if (!response.ok) throw new Error(`The push relay answered ${response.status}`);

    // Gorush answers 200 whatever became of the push.
    const { counts, logs } = v.parse(Receipt, JSON.parse(answer));
    const failure = logs.find((entry) => entry.type === 'failed-push');
    if (failure) {
      const reason = `The push failed: ${failure.error.replaceAll(push.token, '…')}`;
      throw DEAD_TOKEN.test(reason) ? new NoSuchRecipient(reason) : new Error(reason);
    }
    if (counts === 0) throw new Error(`The push relay has ${push.platform} switched off`);
  };
}
