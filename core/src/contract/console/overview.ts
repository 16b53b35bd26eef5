import * as v from 'valibot';
import type { Route } from '../route';

/** Counting stops here, so that it costs the same however much is waiting. */
export const MAX_WAITING_COUNT = 100;

export const WaitingCounts = v.object({
  applications: v.number(),
  reports: v.number(),
  pay: v.number(),
});
export type WaitingCounts = v.InferOutput<typeof WaitingCounts>;

export const overviewRoutes = {
  countWaiting: {
    method: 'GET',
    path: '/console/api/waiting',
    access: 'coordinator',
    input: v.object({}),
    output: WaitingCounts,
  },
  /** Server-sent events. Each message says only that something has changed. */
  watchChanges: {
    method: 'GET',
    path: '/console/api/live',
    access: 'coordinator',
    input: v.object({}),
    output: v.object({}),
  },
} as const satisfies Record<string, Route>;
