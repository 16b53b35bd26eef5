import { Socket } from 'node:net';

/** The database speaks first, and at once. */
const GREETING_MS = 4000;
/** After this process has stalled, timers run before the answers that are waiting are read. */
const LAST_CHANCE_MS = 250;

interface Target {
  config: { host: string; port: number; socketPath?: string };
}

function silence(): Error {
  return Object.assign(new Error('The database does not answer'), { code: 'ETIMEDOUT' });
}

/**
 * Opens a pool's sockets. A network that drops packets reports no error, so a socket that stays
 * silent is closed. Once all are silent, one at a time tries again and the others fail at once.
 */
export function watchedSockets(silenceMs: number): (target: Target) => Socket {
  let heardAt = -Infinity;
  let isCutOff = false;
  let newest: Socket | undefined;

  function closeIfSilent(socket: Socket, bytesRead: number): void {
    if (socket.destroyed || socket.bytesRead > bytesRead) return;
    isCutOff = performance.now() - heardAt >= GREETING_MS;
    socket.destroy(silence());
  }

  return ({ config: { host, port, socketPath } }) => {
    const socket = new Socket();
    if (isCutOff && newest?.destroyed === false && newest.bytesRead === 0) {
      return socket.destroy(silence());
    }
    newest = socket.connect(socketPath ? { path: socketPath } : { host, port });
    return socket
      .setNoDelay()
      .setTimeout(GREETING_MS)
      .once('data', () => socket.setTimeout(silenceMs))
      .on('data', () => {
        heardAt = performance.now();
        isCutOff = false;
      })
      .on('timeout', () => setTimeout(closeIfSilent, LAST_CHANCE_MS, socket, socket.bytesRead));
  };
}
