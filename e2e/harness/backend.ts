import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { type Carriers, environmentFor, startCarriers } from '@hitohi/dev/standIns/carriers';
import { LOOPBACK, loopbackUrl } from '@hitohi/dev/standIns/frontDoor';
import { createStandInSite, REGISTRATION_PATH } from '@hitohi/dev/standIns/site';
import { PHONE_PATH } from '@hitohi/dev-phone/protocol';
import { createTestDatabase, type TestDatabase } from '@hitohi/server/db/__fixtures__/testDatabase';
import { createSenders } from '@hitohi/server/delivery/senders';
import { createLog } from '@hitohi/server/log';
import { createServer } from '@hitohi/server/server';
import { readSettings } from '@hitohi/server/settings';
import type { MysqlStore } from '@hitohi/server/store/mysqlStore';
import type { Clock } from '@hitohi/server/store/store';
import getPort from 'get-port';
import { RUNS } from './builds';

/** The real server on a database of its own, and all that it talks to. */
export interface Backend {
  url: string;
  /** Serves the phone app's files and the stand-ins under `/dev`. */
  siteUrl: string;
  database: TestDatabase;
  store: MysqlStore;
  carriers: Carriers;
  /** Every line of the server's log, at its most talkative level. */
  logs: string[];
  close: () => Promise<void>;
}

export async function startBackend(
  clock: Clock,
  environment: Record<string, string>,
): Promise<Backend> {
  const database = await createTestDatabase();
  const carriers = await startCarriers();
  const site = createStandInSite(carriers.relay);
  const closeTheRest = (): Promise<unknown> =>
    Promise.all([site.close(), carriers.close(), database.drop()]);
  try {
    await site.register(fastifyStatic, {
      root: join(RUNS, 'builds/dev/phone'),
      prefix: PHONE_PATH,
    });
    const siteUrl = await site.listen({ host: LOOPBACK, port: 0 });

    // The console checks origins, so the server must know its address before it listens.
    const port = await getPort({ host: LOOPBACK });
    const url = loopbackUrl(port);
    const settings = readSettings({
      ...environmentFor(carriers, { publicUrl: url, databaseUrl: database.url }),
      REGISTRATION_URL: siteUrl + REGISTRATION_PATH,
      ...environment,
    });
    const logs: string[] = [];
    const { app, store } = await createServer({
      settings,
      clock,
      senders: createSenders(settings),
      log: createLog('debug', { write: (line) => void logs.push(line) }),
      consoleFolder: join(RUNS, 'builds/console'),
    });
    await app.listen({ host: LOOPBACK, port });
    return {
      url,
      siteUrl,
      database,
      store,
      carriers,
      logs,
      close: () => app.close().finally(closeTheRest),
    };
  } catch (error) {
    await closeTheRest();
    throw error;
  }
}
