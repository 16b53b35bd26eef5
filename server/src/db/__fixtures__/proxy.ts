import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** Stands between one server and MySQL, so that a test can break the line and leave MySQL alone. */
export interface DatabaseProxy {
  url: string;
  /** Drops every connection, and each new one. */
  cut: () => void;
  /** Passes nothing on and closes nothing, as a dead network does. */
  freeze: () => void;
  /** Lets new connections through. Those that were frozen stay so. */
  restore: () => void;
  close: () => Promise<void>;
}

export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let state: 'open' | 'cut' | 'frozen' = 'open';

  function forward(from: Socket, to: Socket): void {
    sockets.add(from);
    from.on('error', () => to.destroy());
    from.on('close', () => sockets.delete(from) && to.destroy());
    if (state === 'open') from.pipe(to);
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (state === 'cut') return void client.destroy();
    const mysql = connect({ host: target.hostname, port: +target.port || 3306, noDelay: true });
    forward(client, mysql);
    forward(mysql, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function cut(): void {
    state = 'cut';
    for (const socket of sockets) socket.destroy();
  }

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: url.href,
    cut,
    freeze() {
      state = 'frozen';
      for (const socket of sockets) socket.unpipe().resume();
    },
    restore: () => void (state = 'open'),
    async close() {
      cut();
      await once(server.close(), 'close');
    },
  };
}
