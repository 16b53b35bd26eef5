import { accessRoutes } from './console/access';
import { auditRoutes } from './console/audit';
import { coordinatorRoutes } from './console/coordinators';
import { overviewRoutes } from './console/overview';
import { settingsRoutes } from './console/settings';

export const CONSOLE_PATH = '/console';

/** Every call that the console can make. */
export const consoleApi = {
  ...accessRoutes,
  ...overviewRoutes,
  ...coordinatorRoutes,
  ...settingsRoutes,
  ...auditRoutes,
};

export type ConsoleApi = typeof consoleApi;
