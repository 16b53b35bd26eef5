import { createCodes } from '@hitohi/server/auth/codes';
import { createSessionCache } from '@hitohi/server/auth/sessionCache';
import { idsOf } from '@hitohi/server/changes/change';
import { relayChanges } from '@hitohi/server/changes/relay';
import type { CodeSenders } from '@hitohi/server/delivery/messages';
import { createApp } from '@hitohi/server/http/app';
import { createLiveHub } from '@hitohi/server/live/hub';
import type { Log } from '@hitohi/server/log';
import { createJobIndex } from '@hitohi/server/search/jobIndex';
import type { Settings } from '@hitohi/server/settings';
import { settleApplication } from '@hitohi/server/settlement/service';
import type { Clock, Unit } from '@hitohi/server/store/store';
import { serveWorkerApp } from '@hitohi/server/workerApp';
import type { FastifyInstance } from 'fastify';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { createMemoryStore, type MemoryStore } from '../memory/store';
import { Tables } from '../memory/tables';
import { changesBetween } from './changes';
import { serveControls } from './routes';

interface FakeParts {
  settings: Pick<Settings, 'agency' | 'publicUrl' | 'authSecret'>;
  senders: CodeSenders;
  clock: Clock;
  log: Log;
}

async function settleWhatIsDue(unit: Unit, tables: Tables): Promise<void> {
  for (const { id, dueAt } of tables.all('applications')) {
    if (dueAt !== null && new Date(dueAt) <= unit.now) await settleApplication(unit, id);
  }
}

/** The real worker routes, services and `/live`, over arrays. It holds no rule of its own. */
export async function createFakeServer({
  settings,
  senders,
  clock,
  log,
}: FakeParts): Promise<{ app: FastifyInstance; store: MemoryStore }> {
  const tables = new Tables();
  const index = createJobIndex();
  const hub = createLiveHub();
  const store: MemoryStore = createMemoryStore(tables, clock, (before) => {
    const changes = changesBetween(before, tables);
    for (const workerId of idsOf(changes, 'worker')) sessionCache.forget(workerId);
    return relayChanges({ unit: store.read(), index, hub, log }, changes);
  });
  const sessionCache = createSessionCache(store, clock);

  const app = createApp({ log });
  serveControls(app, store, tables);
  await serveWorkerApp(app, {
    settings,
    store,
    clock,
    index,
    hub,
    isHealthy: () => true,
    sessionCache,
    codes: createCodes({
      store,
      senders,
      secret: settings.authSecret,
      agencyName: settings.agency.name,
      createLimiter: (options) => new RateLimiterMemory(options),
    }),
  });

  const ticking = setInterval(() => void store.write(settleWhatIsDue), 1000);
  app.addHook('onClose', () => clearInterval(ticking));
  return { app, store };
}
