import { agencyRoutes } from './worker/agency';
import { alertRoutes } from './worker/alerts';
import { applicationRoutes } from './worker/applications';
import { authRoutes } from './worker/auth';
import { calendarFeedRoutes } from './worker/calendarFeed';
import { jobRoutes } from './worker/jobs';
import { noticeRoutes } from './worker/notices';
import { payRoutes } from './worker/pay';
import { profileRoutes } from './worker/profile';
import { reportRoutes } from './worker/reports';

/** Every call that the phone can make. */
export const workerApi = {
  ...agencyRoutes,
  ...authRoutes,
  ...profileRoutes,
  ...jobRoutes,
  ...applicationRoutes,
  ...reportRoutes,
  ...noticeRoutes,
  ...payRoutes,
  ...alertRoutes,
  ...calendarFeedRoutes,
};

export type WorkerApi = typeof workerApi;
