import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { type WebSocket, WebSocketServer } from 'ws';

interface Heard {
  route: string;
  headers: IncomingHttpHeaders;
  body: unknown;
}

/** `lost` cuts the connection after the request has been heard. */
type Answer = { status: number; body: unknown } | 'lost';
type Script = (heard: Heard) => Answer | Promise<Answer>;

export interface ScriptedServer {
  url: string;
  /** Sets the answer of a route, such as `GET /me`. Until then its replies are lost. */
  on: (route: string, script: Script) => void;
  /** The requests whose route begins with this. */
  heard: (start: string) => Heard[];
  sockets: Set<WebSocket>;
  push: (event: object) => void;
}

export const ok = (body: unknown): Answer => ({ status: 200, body });

export function refusal(status: number, error = {}): Answer {
  return { status, body: { error: { code: 'refused', message: 'Refused.', ...error } } };
}

/** Real HTTP and a real WebSocket on loopback, for the length of one test. */
export async function startScriptedServer(): Promise<ScriptedServer> {
  const scripts = new Map<string, Script>();
  const requests: Heard[] = [];
  const server = createServer((request, response) => {
    void text(request).then(async (sent) => {
      const route = `${request.method} ${request.url?.split('?')[0]}`;
      const body: unknown = sent && JSON.parse(sent);
      const heard = { route, headers: request.headers, body };
      requests.push(heard);
      const answer = (await scripts.get(route)?.(heard)) ?? 'lost';
      if (answer === 'lost') response.destroy();
      else response.writeHead(answer.status).end(JSON.stringify(answer.body));
    });
  });
  const live = new WebSocketServer({ server });
  live.on('connection', (socket) => socket.once('message', () => socket.send('{"type":"ready"}')));

  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    live.clients.forEach((socket) => socket.terminate());
    server.close().closeAllConnections();
  });
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    on: (route, script) => void scripts.set(route, script),
    heard: (start) => requests.filter(({ route }) => route.startsWith(start)),
    sockets: live.clients,
    push: (event) => live.clients.forEach((socket) => socket.send(JSON.stringify(event))),
  };
}
