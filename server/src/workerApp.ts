import type { FastifyInstance } from 'fastify';
import { serveAgency } from './agency/routes';
import { serveAlerts } from './alerts/routes';
import { serveApplications } from './applications/routes';
import { type AuthParts, identifyWorker, serveAuth } from './auth/routes';
import { serveCalendarFeed } from './calendar/routes';
import { compressAnswers } from './http/compression';
import { createWorkerRouter } from './http/workerRouter';
import { serveJobs } from './jobs/routes';
import type { LiveHub } from './live/hub';
import { serveLive } from './live/routes';
import { serveNotices } from './notices/routes';
import { servePay } from './pay/routes';
import { serveProfile } from './profile/routes';
import { serveReports } from './reports/routes';
import type { JobIndex } from './search/jobIndex';
import { serveSearch } from './search/routes';
import type { Settings } from './settings';
import type { Clock } from './store/store';

interface WorkerAppParts extends AuthParts {
  settings: Pick<Settings, 'agency' | 'publicUrl' | 'authSecret'>;
  clock: Clock;
  index: JobIndex;
  hub: LiveHub;
  /** False while the index and the sockets may be missing changes. */
  isHealthy: () => boolean;
}

/** Every route that the phone calls. Nothing here knows what kind of store it is given. */
export async function serveWorkerApp(app: FastifyInstance, parts: WorkerAppParts): Promise<void> {
  const { store, sessionCache, settings, clock, index, hub, isHealthy } = parts;
  await serveLive(app, { hub, isHealthy, authenticate: sessionCache.identify });
  await compressAnswers(app);

  const router = createWorkerRouter(app, store, identifyWorker(sessionCache));
  serveAgency(router, settings.agency, isHealthy);
  serveAuth(router, parts);
  serveProfile(router, store);
  serveSearch(router, { index, clock, isHealthy });
  serveJobs(router);
  serveApplications(router);
  serveReports(router);
  serveNotices(router);
  servePay(router);
  serveAlerts(router);
  serveCalendarFeed(app, router, parts);
}
