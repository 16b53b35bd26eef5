import { accessRoutes } from './console/access';
import { auditRoutes } from './console/audit';
import { coordinatorRoutes } from './console/coordinators';
import { overviewRoutes } from './console/overview';
import { payRoutes } from './console/pay';
import { settingsRoutes } from './console/settings';
import { workerRoutes } from './console/workers';

export const CONSOLE_PATH = '/console';

/** Every call that the console can make. */
export const consoleApi = {
  ...accessRoutes,
  ...overviewRoutes,
  ...payRoutes,
  ...workerRoutes,
  ...coordinatorRoutes,
  ...settingsRoutes,
  ...auditRoutes,
};

export type ConsoleApi = typeof consoleApi;
