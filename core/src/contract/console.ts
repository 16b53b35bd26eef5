import { accessRoutes } from './console/access';
import { applicationRoutes } from './console/applications';
import { auditRoutes } from './console/audit';
import { coordinatorRoutes } from './console/coordinators';
import { overviewRoutes } from './console/overview';
import { payRoutes } from './console/pay';
import { postingRoutes } from './console/postings';
import { reportRoutes } from './console/reports';
import { settingsRoutes } from './console/settings';
import { sheetRoutes } from './console/sheets';
import { siteRoutes } from './console/sites';
import { todayRoutes } from './console/today';
import { workerRoutes } from './console/workers';

export const CONSOLE_PATH = '/console';

/** Every call that the console can make. */
export const consoleApi = {
  ...accessRoutes,
  ...overviewRoutes,
  ...todayRoutes,
  ...postingRoutes,
  ...siteRoutes,
  ...applicationRoutes,
  ...reportRoutes,
  ...payRoutes,
  ...workerRoutes,
  ...coordinatorRoutes,
  ...settingsRoutes,
  ...sheetRoutes,
  ...auditRoutes,
};

export type ConsoleApi = typeof consoleApi;
