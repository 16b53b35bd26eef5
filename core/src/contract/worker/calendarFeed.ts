import * as v from 'valibot';
import type { Route } from '../route';

const feed = { path: '/me/calendar-feed', access: 'worker', input: v.object({}) } as const;

export const calendarFeedRoutes = {
  getCalendarFeed: { ...feed, method: 'GET', output: v.object({ url: v.nullable(v.string()) }) },
  /** Makes a new private address. The one before it stops working. */
  createCalendarFeed: { ...feed, method: 'POST', output: v.object({ url: v.string() }) },
  revokeCalendarFeed: { ...feed, method: 'DELETE', output: v.object({}) },
} as const satisfies Record<string, Route>;
