import { check } from '@hitohi/core/contract/check';
import {
  ClientMessage,
  CLOSE_BAD_MESSAGE,
  CLOSE_NO_HELLO,
  CLOSE_SIGNED_OUT,
  CLOSE_UNAVAILABLE,
  type Watch,
} from '@hitohi/core/contract/live';
import * as v from 'valibot';
import type { WebSocket } from 'ws';
import type { SignedInWorker } from '../http/workerRouter';
import { guardConnection } from './connection';
import { frameOf, type Listener, type LiveHub } from './hub';
import { SOCKET_LIMITS, type SocketLimits } from './limits';

export interface LiveParts {
  hub: LiveHub;
  authenticate: (token: string) => Promise<SignedInWorker | null>;
  /** False while changes are not arriving. A client then polls, or finds another server. */
  isHealthy: () => boolean;
  limits?: SocketLimits;
}

const Frame = v.pipe(v.string(), v.parseJson(), ClientMessage);
const READY = frameOf({ type: 'ready' });

/** Speaks the protocol of `/live` on one socket: a hello, then any number of watches. */
export function handleSocket(socket: WebSocket, parts: LiveParts): void {
  const { hub, authenticate, isHealthy, limits = SOCKET_LIMITS } = parts;
  const { send, resyncSoon, onText } = guardConnection(socket, limits, () => {
    if (!isHealthy()) turnAway();
  });
  let hasSaidHello = false;
  let listener: Listener | null = null;
  /** Kept, since a client may send it while its token is still being looked up. */
  let watch: Watch | null = null;

  const refuse = (reason: string): void => socket.close(CLOSE_BAD_MESSAGE, reason);
  const turnAway = (): void => socket.close(CLOSE_UNAVAILABLE, 'Try again in a moment.');
  const helloDeadline = setTimeout(
    () => socket.close(CLOSE_NO_HELLO, 'No hello arrived in time.'),
    limits.helloMs,
  );

  function ifSignedIn(token: string, proceed?: (caller: SignedInWorker) => void): void {
    authenticate(token).then((caller) => {
      if (!caller) socket.close(CLOSE_SIGNED_OUT, 'Sign in again.');
      else if (socket.readyState === socket.OPEN) proceed?.(caller);
    }, turnAway);
  }

  function onHello(token: string): void {
    if (hasSaidHello) return refuse('Say hello only once.');
    if (!isHealthy()) return turnAway();
    hasSaidHello = true;
    clearTimeout(helloDeadline);
    ifSignedIn(token, ({ workerId }) => {
      listener = { workerId, send, resyncSoon, recheck: () => ifSignedIn(token) };
      hub.join(listener);
      if (watch) hub.watch(listener, watch);
      send(READY);
      // A sign-out during the look-up found no socket to close.
      listener.recheck();
    });
  }

  function onWatch(next: Watch): void {
    if (!hasSaidHello) return refuse('Say hello first.');
    if ((next.lat === undefined) !== (next.lng === undefined)) {
      return refuse('Give both lat and lng, or neither.');
    }
    watch = next;
    if (listener) hub.watch(listener, watch);
  }

  onText((text) => {
    const message = check(Frame, text, 'en');
    if (message.ok) {
      return message.value.type === 'hello' ? onHello(message.value.token) : onWatch(message.value);
    }
    const wrong = Object.keys(message.fields).join(', ');
    refuse(wrong === 'body' ? 'Send a JSON object as text.' : `Missing or not valid: ${wrong}.`);
  });

  socket.on('close', () => {
    clearTimeout(helloDeadline);
    if (listener) hub.leave(listener);
  });
}
