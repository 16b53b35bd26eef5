import fastifyCookie from '@fastify/cookie';
import { CONSOLE_PATH } from '@hitohi/core/contract/console';
import type { FastifyInstance } from 'fastify';
import type { Codes } from '../auth/codes';
import { startLoop } from '../background/loop';
import type { MysqlStore } from '../store/mysqlStore';
import { guardBrowsers } from './access/browserGuards';
import { serveAccess, SESSION_COOKIE } from './access/routes';
import { identifyCoordinator } from './access/service';
import { serveFeatures } from './features';
import { serveLive } from './live/routes';
import { createStreams, type Streams } from './live/streams';
import { createConsoleRouter } from './router';
import { serveSheets } from './sheets/routes';
import { serveWebApp } from './webApp';

interface ConsoleParts {
  store: MysqlStore;
  /** For work on other threads, which cannot share the store's connections. */
  databaseUrl: string;
  publicUrl: string;
  /** The folder of the built web app. */
  webRoot: string;
  codes: Codes;
  /** Calls the listener whenever the change feed moves, until the function that it gives is called. */
  onChange: (listener: () => void) => () => void;
}

/** However busy the feed is, an open console refreshes no more often than this. */
const SIGNAL_EVERY_MS = 1000;

function startStreams(app: FastifyInstance, { store, onChange }: ConsoleParts): Streams {
  const streams = createStreams(store);
  const stopListening = onChange(streams.noteChange);
  const schedule = { name: 'signalling open consoles', everyMs: SIGNAL_EVERY_MS, log: app.log };
  const loop = startLoop(schedule, streams.signal);
  app.addHook('preClose', async () => {
    stopListening();
    streams.stop();
    await loop.stop();
  });
  return streams;
}

/** Serves the console's web app and calls. Its cookie and guards reach no other route. */
export async function mountConsole(app: FastifyInstance, parts: ConsoleParts): Promise<void> {
  const { store } = parts;
  const publicUrl = new URL(parts.publicUrl);
  const secure = publicUrl.protocol === 'https:';

  await app.register(async (scope) => {
    await guardBrowsers(scope, publicUrl);
    await scope.register(fastifyCookie, {
      parseOptions: { path: CONSOLE_PATH, httpOnly: true, sameSite: 'strict', secure },
    });
    const router = createConsoleRouter(scope, store, ({ cookies }, needed) =>
      identifyCoordinator(store.read(), cookies[SESSION_COOKIE], needed),
    );
    serveAccess(router, store, parts.codes);
    serveLive(router, startStreams(scope, parts));
    serveFeatures(router, parts.codes.hasSms);
    serveSheets(scope, router, parts);
    await serveWebApp(scope, parts.webRoot);
  });
}
