import { serveAuditLog } from './audit/routes';
import { serveCoordinators } from './coordinators/routes';
import { serveOverview } from './overview/routes';
import type { ConsoleRouter } from './router';
import { serveSettings } from './settings/routes';

export function serveFeatures(router: ConsoleRouter): void {
  serveOverview(router);
  serveCoordinators(router);
  serveSettings(router);
  serveAuditLog(router);
}
