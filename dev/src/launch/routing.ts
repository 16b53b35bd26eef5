import type { IncomingMessage } from 'node:http';
import { CONSOLE_PATH } from '@hitohi/core/contract/console';
import { PHONE_PATH } from '@hitohi/dev-phone/protocol';
import { isLoopback } from '@hitohi/server/settings';
import { FAKE_PATH, PANEL_PATH } from '../controls';
import { type Destination, loopbackUrl } from '../standIns/frontDoor';

export type Ports = Record<'server' | 'site' | 'panel' | 'console' | 'metro', number>;

/** The first that matches wins. Any other path is a call from the phone. */
const PATHS: [RegExp, keyof Ports][] = [
  [new RegExp(`^(${CONSOLE_PATH}/api|${FAKE_PATH})/`), 'server'],
  [new RegExp(`^${CONSOLE_PATH}/`), 'console'],
  [new RegExp(`^${PANEL_PATH}`), 'panel'],
  [
    new RegExp(`^${PHONE_PATH}|^/(hot|message|assets|symbolicate|_expo)\\b|\\.(bundle|map)$`),
    'metro',
  ],
  [new RegExp(`^(/|${CONSOLE_PATH}|/favicon.ico|/dev/.*)$`), 'site'],
];

/** The host counts too, since another site can point a name of its own at this machine. */
function isFromThisMachine({ socket, headers }: IncomingMessage): boolean {
  return [socket.remoteAddress, headers.host]
    .map((host) => `http://${host}`)
    .every((url) => URL.canParse(url) && isLoopback(url));
}

/**
 * Others on the network get the phone's routes and nothing more. The mailbox would give them every
 * account, and the bundlers the source.
 */
export function destinationOf(request: IncomingMessage, ports: Ports): Destination | null {
  const [path = '/'] = request.url?.split('?') ?? [];
  const part = PATHS.find(([pattern]) => pattern.test(path))?.[1];
  if (!part) return { target: loopbackUrl(ports.server), needsSignal: true };
  return isFromThisMachine(request) ? { target: loopbackUrl(ports[part]) } : null;
}
