import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import { createProxyServer } from 'httpxy';
import * as v from 'valibot';
import type { Signal } from './signal';

export const LOOPBACK = '127.0.0.1';

export function loopbackUrl(port: number): string {
  return `http://${LOOPBACK}:${port}`;
}

export interface Destination {
  target: string;
  /** True for what a phone sends over the air. The app's own files are on the phone already. */
  needsSignal?: boolean;
}

/** One address in front of several servers, which also plays the phone's network. */
export interface FrontDoor {
  /** On loopback, wherever else it listens. */
  url: string;
  signal: () => Signal;
  setSignal: (signal: Signal) => void;
  /** The next request to match, as `POST /path`, is carried out, but its reply never arrives. */
  loseNextReply: (pattern: RegExp) => void;
  stopLosingReplies: () => void;
  close: () => void;
}

/** `route` gives null to turn a request away. */
export async function openFrontDoor(
  address: { host: string; port: number },
  route: (request: IncomingMessage) => Destination | null,
): Promise<FrontDoor> {
  const proxy = createProxyServer();
  const replyLoser = createProxyServer({ selfHandleResponse: true });
  const sockets = new Set<Socket>();
  const onTheAir = new Set<Socket>();
  const doomed = new Set<RegExp>();
  let signal: Signal = 'online';

  // The reply breaks off halfway. If none began, a browser would quietly send the request again.
  replyLoser.on('proxyRes', (_reply, { socket }) => {
    socket.end('HTTP/1.1 200 OK\r\nContent-Length: 1\r\n\r\n');
  });

  function getsThrough(socket: Socket, exchange: Socket | ServerResponse): boolean {
    onTheAir.add(socket);
    exchange.once('close', () => onTheAir.delete(socket));
    if (signal === 'offline') socket.destroy();
    return signal === 'online';
  }

  const server = createServer((request, response) => {
    const destination = route(request);
    if (!destination) return void response.writeHead(403).end();
    if (destination.needsSignal && !getsThrough(request.socket, response)) return;

    const lost = [...doomed].find((pattern) => pattern.test(`${request.method} ${request.url}`));
    const carrier = lost && doomed.delete(lost) ? replyLoser : proxy;
    carrier.web(request, response, destination).catch(() => response.destroy());
  });
  server.on('upgrade', (request: IncomingMessage, _socket, head) => {
    const { socket } = request;
    const destination = route(request);
    if (!destination) return void socket.destroy();
    if (destination.needsSignal && !getsThrough(socket, socket)) return;
    proxy.ws(request, socket, destination, head).catch(() => socket.destroy());
  });
  server.on('connection', (socket: Socket) => {
    sockets.add(socket);
    socket.on('error', () => socket.destroy()).once('close', () => sockets.delete(socket));
  });
  await once(server.listen(address), 'listening');
  const { port } = v.parse(v.object({ port: v.number() }), server.address());

  return {
    url: loopbackUrl(port),
    signal: () => signal,
    setSignal(next) {
      if (next === signal) return;
      signal = next;
      for (const socket of onTheAir) {
        if (next === 'dead') socket.pause().cork();
        else socket.destroy();
      }
    },
    loseNextReply: (pattern) => void doomed.add(pattern),
    stopLosingReplies: () => doomed.clear(),
    close() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
