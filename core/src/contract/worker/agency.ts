import * as v from 'valibot';
import type { Route } from '../route';

export const Agency = v.object({
  name: v.string(),
  phone: v.string(),
  registrationUrl: v.string(),
});
export type Agency = v.InferOutput<typeof Agency>;

export const agencyRoutes = {
  health: {
    method: 'GET',
    path: '/health',
    access: 'public',
    input: v.object({}),
    output: v.object({ status: v.literal('ok') }),
  },
  getAgency: {
    method: 'GET',
    path: '/agency',
    access: 'public',
    input: v.object({}),
    output: Agency,
  },
} as const satisfies Record<string, Route>;
