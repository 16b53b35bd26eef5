import * as v from 'valibot';
import {
  type ClientMessage,
  CLOSE_SIGNED_OUT,
  HEARTBEAT_MS,
  LiveEvent,
  type Watch,
} from '../contract/live';
import { DEFAULT_RADIUS_KM } from '../rules/search';
import { type After, backoffMs } from './backoff';
import { CALL_TIMEOUT_MS } from './call';
import { parseTolerantly } from './tolerant';

export const POLL_MS = 5000;
export const SILENCE_MS = HEARTBEAT_MS + CALL_TIMEOUT_MS;

const Frame = v.fallback(v.pipe(v.string(), v.parseJson()), null);

/** As much of a WebSocket as browsers, React Native and `ws` have in common. */
export interface LiveSocket {
  send(text: string): void;
  close(): void;
  addEventListener(type: 'open' | 'error', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data?: unknown }) => void): void;
  addEventListener(type: 'close', listener: (event: { code?: number }) => void): void;
}

export interface LiveParts {
  token: string;
  openSocket: () => LiveSocket;
  after: After;
  /** Called every five seconds for as long as the socket is down. */
  onPoll: () => void;
  /** A socket that was working has been lost. */
  onDrop: () => void;
  onSignedOut: () => void;
}

export interface LiveConnection {
  /** Connects at once, cutting short any wait between tries. */
  start: () => void;
  stop: () => void;
  /** Gives back the function that stops listening. */
  listen: (listener: (event: LiveEvent) => void) => () => void;
  /** Adds an area or a job to what is watched, until the function given back is called. */
  watch: (view: Partial<Watch>) => () => void;
}

type Timer = 'silence' | 'retry' | 'poll';

export function createLiveConnection(parts: LiveParts): LiveConnection {
  const listeners = new Set<(event: LiveEvent) => void>();
  const timers = new Map<Timer, () => void>();
  let views: Partial<Watch>[] = [];
  let socket: LiveSocket | null = null;
  let ready = false;
  let failures = 0;

  function cancel(timer: Timer): void {
    timers.get(timer)?.();
    timers.delete(timer);
  }

  function schedule(timer: Timer, delayMs: number, task: () => void): void {
    cancel(timer);
    timers.set(timer, parts.after(delayMs, task));
  }

  function send(message: ClientMessage): void {
    socket?.send(JSON.stringify(message));
  }

  function sendWatch(): void {
    const watch = views.reduce((merged, view) => ({ ...merged, ...view }), {});
    if (ready) send({ type: 'watch', radius: DEFAULT_RADIUS_KM, ...watch });
  }

  function keepPolling(): void {
    schedule('poll', POLL_MS, () => {
      keepPolling();
      parts.onPoll();
    });
  }

  function hangUp(): void {
    const closing = socket;
    socket = null;
    ready = false;
    cancel('silence');
    closing?.close();
  }

  function retry(): void {
    const wasReady = ready;
    hangUp();
    schedule('retry', backoffMs(failures++), start);
    if (!wasReady) return;
    keepPolling();
    parts.onDrop();
  }

  function receive(data: unknown): void {
    schedule('silence', SILENCE_MS, retry);
    const frame = parseTolerantly(LiveEvent, v.parse(Frame, data));
    if (!frame.success) return;

    // Only a socket that lasts until a ping counts as healthy, so a flapping server gets a rest.
    if (frame.output.type === 'ping') failures = 0;
    if (frame.output.type === 'ready') {
      ready = true;
      cancel('poll');
      if (views.length > 0) sendWatch();
    }
    for (const listener of [...listeners]) listener(frame.output);
  }

  function start(): void {
    if (socket) return;
    cancel('retry');
    if (!timers.has('poll')) keepPolling();
    schedule('silence', CALL_TIMEOUT_MS, retry);

    const opened = parts.openSocket();
    socket = opened;
    opened.addEventListener('open', () => {
      if (socket === opened) send({ type: 'hello', token: parts.token });
    });
    opened.addEventListener('message', ({ data }) => {
      if (socket === opened) receive(data);
    });
    opened.addEventListener('error', () => {
      if (socket === opened) retry();
    });
    opened.addEventListener('close', ({ code }) => {
      if (socket !== opened) return;
      if (code !== CLOSE_SIGNED_OUT) return retry();
      stop();
      parts.onSignedOut();
    });
  }

  function stop(): void {
    hangUp();
    cancel('retry');
    cancel('poll');
  }

  return {
    start,
    stop,
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    watch(view) {
      views = [...views, view];
      sendWatch();
      return () => {
        views = views.filter((other) => other !== view);
        sendWatch();
      };
    },
  };
}
