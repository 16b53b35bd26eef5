import { serveApplications } from './applications/routes';
import { serveAuditLog } from './audit/routes';
import { serveCoordinators } from './coordinators/routes';
import { serveOverview } from './overview/routes';
import { servePay } from './pay/routes';
import { servePostings } from './postings/routes';
import { serveReports } from './reports/routes';
import type { ConsoleRouter } from './router';
import { serveSettings } from './settings/routes';
import { serveSites } from './sites/routes';
import { serveToday } from './today/routes';
import { serveWorkers } from './workers/routes';

export function serveFeatures(router: ConsoleRouter, hasSms: boolean): void {
  serveOverview(router);
  serveToday(router);
  servePostings(router);
  serveSites(router);
  serveApplications(router);
  serveReports(router);
  servePay(router);
  serveWorkers(router, hasSms);
  serveCoordinators(router);
  serveSettings(router);
  serveAuditLog(router);
}
