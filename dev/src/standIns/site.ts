import { createReadStream } from 'node:fs';
import { PassThrough } from 'node:stream';
import { type Push, PUSH_STREAM_PATH } from '@hitohi/dev-phone/protocol';
import type { Inbox } from '@hitohi/server/delivery/__fixtures__/inbox';
import type { Push as RelayedPush } from '@hitohi/server/delivery/messages';
import { fastify, type FastifyInstance } from 'fastify';

export const REGISTRATION_PATH = '/dev/registration';

/** Plays the agency's own website, and the service that takes a push from the relay to a phone. */
export function createStandInSite(relay: Inbox<RelayedPush>): FastifyInstance {
  const site = fastify({ forceCloseConnections: true });
  const listening = new Map<PassThrough, string | undefined>();

  relay.onArrival(({ token, title, text, data }) => {
    const push: Push = { title, body: text, data };
    for (const [stream, ownToken] of listening) {
      if (ownToken === token) stream.write(`data: ${JSON.stringify(push)}\n\n`);
    }
  });

  site.get<{ Querystring: { token?: string } }>(PUSH_STREAM_PATH, ({ query }, reply) => {
    const stream = new PassThrough();
    listening.set(stream, query.token);
    stream.once('close', () => listening.delete(stream)).write(': open\n\n');
    return reply.type('text/event-stream').send(stream);
  });

  site.get(REGISTRATION_PATH, (_request, reply) =>
    reply.type('text/html').send(createReadStream(new URL('registration.html', import.meta.url))),
  );
  return site;
}
