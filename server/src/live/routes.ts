import websocket from '@fastify/websocket';
import { LIVE_PATH } from '@hitohi/core/contract/live';
import type { FastifyInstance } from 'fastify';
import { SOCKET_LIMITS } from './limits';
import { handleSocket, type LiveParts } from './protocol';

/** A phone in a tunnel never answers a close, and a stopping server must not wait long for it. */
const options = { maxPayload: SOCKET_LIMITS.messageBytes, closeTimeout: 2000 };

export async function serveLive(app: FastifyInstance, parts: LiveParts): Promise<void> {
  await app.register(websocket, {
    options,
    // These are the client's faults, and `ws` has already closed with the code that names each.
    errorHandler: (error) => app.log.debug({ err: error }, 'socket broke the protocol'),
  });
  app.get(LIVE_PATH, { websocket: true }, (socket) => handleSocket(socket, parts));
}
