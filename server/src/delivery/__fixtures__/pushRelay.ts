import { PushData } from '@hitohi/core/entities/notice';
import { fastify } from 'fastify';
import * as v from 'valibot';
import type { Push } from '../messages';
import { createReception, type Inbox } from './inbox';

/** A token that starts with one of these meets that fate. */
export const TOKEN_FATES = { uninstalled: 'uninstalled-', platformOff: 'platform-off-' };

const MAX_PAYLOAD_BYTES = 4096;

const content = {
  notif_id: v.string(),
  tokens: v.strictTuple([v.string()]),
  title: v.string(),
  message: v.string(),
  data: v.object({ body: PushData }),
};
const Notification = v.variant('platform', [
  v.object({ ...content, platform: v.literal(1), topic: v.string() }),
  v.object({ ...content, platform: v.literal(2), topic: v.optional(v.never()) }),
]);
type Notification = v.InferOutput<typeof Notification>;
const Batch = v.object({ notifications: v.pipe(v.array(Notification), v.maxLength(100)) });

function failureOf(notification: Notification): string | null {
  if (notification.tokens[0].startsWith(TOKEN_FATES.uninstalled)) {
    return notification.platform === 1 ? 'Unregistered' : 'Requested entity was not found.';
  }
  const bytes = Buffer.byteLength(JSON.stringify(notification));
  return bytes > MAX_PAYLOAD_BYTES ? 'PayloadTooLarge' : null;
}

/** Answers as Gorush does with `core.sync` on. */
export async function startPushRelay(): Promise<Inbox<Push>> {
  const reception = createReception<Push>();
  const app = fastify({ forceCloseConnections: true });
  app.post('/api/push', async ({ body }, reply) => {
    const batch = v.safeParse(Batch, body);
    if (!batch.success) {
      return reply.status(400).send({ code: 400, message: v.summarize(batch.issues) });
    }
    if (!(await reception.admits())) return reply.status(503).send();

    const counted = batch.output.notifications.filter(
      ({ tokens }) => !tokens[0].startsWith(TOKEN_FATES.platformOff),
    );
    const logs = [];
    for (const notification of counted) {
      const { notif_id, tokens, title, message, data } = notification;
      const platform = notification.platform === 1 ? 'ios' : 'android';
      const error = failureOf(notification);
      if (error)
        logs.push({ notif_id, type: 'failed-push', platform, token: '***', message, error });
      else reception.take({ token: tokens[0], platform, title, text: message, data: data.body });
    }
    return { success: 'ok', counts: counted.length, logs };
  });
  return reception.open(await app.listen({ host: '127.0.0.1', port: 0 }), () => app.close());
}
