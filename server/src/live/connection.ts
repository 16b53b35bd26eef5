import { CLOSE_TOO_MANY_MESSAGES } from '@hitohi/core/contract/live';
import type { WebSocket } from 'ws';
import { frameOf } from './hub';
import type { SocketLimits } from './limits';

const PING = frameOf({ type: 'ping' });
const RESYNC = frameOf({ type: 'resync' });
const AS_TEXT = { binary: false };

interface Connection {
  send: (frame: Buffer) => void;
  resyncSoon: () => void;
  /** A binary frame gives null. */
  onText: (receive: (text: string | null) => void) => void;
}

/** Keeps a socket alive, and drops it if it is gone, never reads or sends too much. */
export function guardConnection(
  socket: WebSocket,
  limits: SocketLimits,
  onHeartbeat: () => void,
): Connection {
  let hasAnswered = true;
  let received = 0;
  let resync: NodeJS.Timeout | undefined;

  function send(frame: Buffer): void {
    if (socket.bufferedAmount > limits.unreadBytes) socket.terminate();
    else socket.send(frame, AS_TEXT);
  }

  const heartbeat = setInterval(() => {
    if (!hasAnswered) return socket.terminate();
    hasAnswered = false;
    received = 0;
    // Every client answers the protocol's ping by itself, but an app can only see a message.
    socket.ping();
    send(PING);
    onHeartbeat();
  }, limits.heartbeatMs);
  socket.on('close', () => {
    clearInterval(heartbeat);
    clearTimeout(resync);
  });
  socket.on('pong', () => (hasAnswered = true));

  for (const frame of ['message', 'ping', 'pong']) {
    socket.on(frame, () => {
      received += 1;
      if (received > 2 * limits.messagesPerHeartbeat) socket.terminate();
      else if (received > limits.messagesPerHeartbeat) {
        socket.close(CLOSE_TOO_MANY_MESSAGES, 'Too many messages.');
      }
    });
  }

  return {
    send,
    resyncSoon() {
      resync ??= setTimeout(() => {
        resync = undefined;
        send(RESYNC);
      }, Math.random() * limits.resyncSpreadMs);
    },
    onText(receive) {
      socket.addEventListener('message', ({ data }) => {
        if (socket.readyState === socket.OPEN) receive(typeof data === 'string' ? data : null);
      });
    },
  };
}
