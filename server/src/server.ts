import type { FastifyInstance } from 'fastify';
import { createCodes } from './auth/codes';
import { mysqlLimiter } from './auth/mysqlLimiter';
import { createSessionCache } from './auth/sessionCache';
import { startSessionUpkeep } from './auth/upkeep';
import { startPruning } from './background/pruning';
import { createChangeFeed } from './changes/feed';
import { mountConsole } from './console/mount';
import { connect } from './db/connection';
import { migrate } from './db/migrate';
import { startCodeDelivery } from './delivery/codeDelivery';
import type { Senders } from './delivery/messages';
import { startNoticeDelivery } from './delivery/noticeDelivery';
import { createApp } from './http/app';
import { createLiveHub } from './live/hub';
import type { Log } from './log';
import { serveMetrics } from './metrics/routes';
import { createJobIndex } from './search/jobIndex';
import type { Settings } from './settings';
import { createMysqlStore, type MysqlStore } from './store/mysqlStore';
import type { Clock } from './store/store';
import { serveWorkerApp } from './workerApp';

interface ServerParts {
  settings: Settings;
  senders: Senders;
  clock: Clock;
  log: Log;
  /** The console's built web app. */
  consoleFolder: string;
}

export interface Server {
  /** Not yet listening, so routes can still be added. Closing it stops everything else too. */
  app: FastifyInstance;
  store: MysqlStore;
}

/** Migrates the database, starts the feed and the background work, and mounts every route. */
export async function createServer(parts: ServerParts): Promise<Server> {
  const { settings, senders, clock, log } = parts;
  const { databaseUrl, authSecret, agency } = settings;
  await migrate(databaseUrl);

  const index = createJobIndex();
  const hub = createLiveHub();
  const feed = createChangeFeed({ databaseUrl, clock, index, hub, log });
  await feed.start();

  const db = connect(databaseUrl);
  const store = createMysqlStore(db, clock);
  const sessionCache = createSessionCache(store, clock);
  const codeDelivery = startCodeDelivery({ store, senders, log }, authSecret);
  const codes = createCodes({
    store,
    secret: authSecret,
    agencyName: agency.name,
    senders: codeDelivery.senders,
    createLimiter: mysqlLimiter(db, databaseUrl),
  });
  const background = [
    feed,
    ...codeDelivery.loops,
    ...startNoticeDelivery({ store, senders, log }, agency, feed),
    startSessionUpkeep({ store, sessionCache, feed, log }),
    startPruning(store, log),
  ];

  const app = createApp({ log, trustProxy: settings.trustProxy });
  app.addHook('onClose', async () => {
    await Promise.all(background.map((work) => work.stop()));
    await db.$client.end();
  });
  if (settings.metricsToken !== null) serveMetrics(app, settings.metricsToken, { db, feed, hub });
  await serveWorkerApp(app, {
    settings,
    store,
    clock,
    codes,
    sessionCache,
    index,
    hub,
    isHealthy: feed.isHealthy,
  });
  await mountConsole(app, {
    store,
    codes,
    databaseUrl,
    publicUrl: settings.publicUrl,
    webRoot: parts.consoleFolder,
    onChange: (listener) => feed.subscribe({ onChanges: listener, onReload: listener }),
  });
  return { app, store };
}
