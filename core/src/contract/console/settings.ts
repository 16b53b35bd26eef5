import * as v from 'valibot';
import * as field from '../fields';
import type { Route } from '../route';

export const AgencySettings = v.object({
  /** In yen an hour. No posting may pay less. */
  minimumWage: v.number(),
});
export type AgencySettings = v.InferOutput<typeof AgencySettings>;

export const settingsRoutes = {
  getSettings: {
    method: 'GET',
    path: '/console/api/settings',
    access: 'coordinator',
    input: v.object({}),
    output: AgencySettings,
  },
  updateSettings: {
    method: 'PATCH',
    path: '/console/api/settings',
    access: 'administrator',
    input: v.object({ minimumWage: field.between(1000, 10_000, field.integer) }),
    output: AgencySettings,
  },
} as const satisfies Record<string, Route>;
