import { EventEmitter, once } from 'node:events';
import type { Server } from 'node:net';
import * as v from 'valibot';

/** `silent` takes a message and says nothing until the condition changes, and then refuses it. */
export type Condition = 'working' | 'refusing' | 'silent';

/** What the local mail server, gateway and relay have in common. */
export interface Inbox<Message> {
  url: string;
  /** Oldest first. */
  received: Message[];
  onArrival: (listener: (message: Message) => void) => void;
  /** The first matching message to arrive from now on. */
  next: (matches: (message: Message) => boolean) => Promise<Message>;
  setCondition: (condition: Condition) => void;
  /** How many messages came while it was not working. */
  turnedAway: () => number;
  close: () => Promise<void>;
}

interface Reception<Message> {
  /** Resolves with whether to take the message that is being offered. */
  admits: () => Promise<boolean>;
  take: (message: Message) => void;
  open: (url: string, close: () => Promise<void>) => Inbox<Message>;
}

export function createReception<Message>(): Reception<Message> {
  const events = new EventEmitter().setMaxListeners(0);
  const received: Message[] = [];
  let condition: Condition = 'working';
  let turnedAway = 0;

  function setCondition(next: Condition): void {
    condition = next;
    events.emit('condition');
  }

  return {
    async admits() {
      if (condition === 'working') return true;
      turnedAway += 1;
      if (condition === 'silent') await once(events, 'condition');
      return false;
    },
    take(message) {
      received.push(message);
      events.emit('message', message);
    },
    open: (url, close) => ({
      url,
      received,
      setCondition,
      turnedAway: () => turnedAway,
      onArrival: (listener) => void events.on('message', listener),
      next: (matches) =>
        new Promise((resolve) => {
          events.on('message', function consider(message: Message) {
            if (!matches(message)) return;
            events.off('message', consider);
            resolve(message);
          });
        }),
      close() {
        setCondition('refusing');
        return close();
      },
    }),
  };
}

export async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return v.parse(v.object({ port: v.number() }), server.address()).port;
}

export function codeIn({ text }: { text: string }): string {
  return v.parse(v.string(), /\b\d{6}\b/.exec(text)?.[0]);
}
