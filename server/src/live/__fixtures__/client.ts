import { once } from 'node:events';
import { LIVE_PATH, LiveEvent, type Watch } from '@hitohi/core/contract/live';
import * as v from 'valibot';
import { WebSocket } from 'ws';

type EventOf<Type> = Extract<LiveEvent, { type: Type }>;

export interface TestSocket {
  socket: WebSocket;
  /** The events of one type that have arrived so far. */
  heard: <Type extends LiveEvent['type']>(type: Type) => EventOf<Type>[];
  send: (message: object) => void;
  /** Resolves once the server has taken the watch in. */
  watch: (view: Partial<Watch>) => Promise<void>;
  closed: Promise<{ code: number; reason: string }>;
}

const Frame = v.pipe(v.string(), v.parseJson(), LiveEvent);

export async function openSocket(origin: string): Promise<TestSocket> {
  const socket = new WebSocket(new URL(LIVE_PATH, origin));
  const events: LiveEvent[] = [];
  const send = (message: object): void => socket.send(JSON.stringify(message));
  socket.addEventListener('message', ({ data }) => events.push(v.parse(Frame, data)));
  const closed: TestSocket['closed'] = new Promise((resolve) => {
    socket.addEventListener('close', ({ code, reason }) => resolve({ code, reason }));
  });
  await once(socket, 'open');

  return {
    socket,
    send,
    closed,
    heard: (type) => events.filter((event): event is EventOf<typeof type> => event.type === type),
    async watch(view) {
      send({ type: 'watch', ...view });
      socket.ping();
      await once(socket, 'pong');
    },
  };
}

/** A socket that has said hello and been told that it is ready. */
export async function listen(
  origin: string,
  token: string,
  view?: Partial<Watch>,
): Promise<TestSocket> {
  const client = await openSocket(origin);
  client.send({ type: 'hello', token });
  const refusal = await Promise.race([client.closed, once(client.socket, 'message')]);
  if ('code' in refusal) throw new Error(`Closed with ${refusal.code}: ${refusal.reason}`);
  if (view) await client.watch(view);
  return client;
}
