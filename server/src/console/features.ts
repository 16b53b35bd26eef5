import { serveAuditLog } from './audit/routes';
import { serveCoordinators } from './coordinators/routes';
import { serveOverview } from './overview/routes';
import { servePay } from './pay/routes';
import type { ConsoleRouter } from './router';
import { serveSettings } from './settings/routes';
import { serveWorkers } from './workers/routes';

export function serveFeatures(router: ConsoleRouter, hasSms: boolean): void {
  serveOverview(router);
  servePay(router);
  serveWorkers(router, hasSms);
  serveCoordinators(router);
  serveSettings(router);
  serveAuditLog(router);
}
