import * as v from 'valibot';
import * as field from '../fields';
import type { Route } from '../route';
import { pageFields, pageOf } from './paging';

/** An administrator can also add and remove coordinators, and change the agency's settings. */
export const ROLES = ['coordinator', 'administrator'] as const;
export type Role = (typeof ROLES)[number];

export const Coordinator = v.object({
  id: v.string(),
  name: v.string(),
  email: v.string(),
  role: v.picklist(ROLES),
});
export type Coordinator = v.InferOutput<typeof Coordinator>;

export const coordinatorRoutes = {
  listCoordinators: {
    method: 'GET',
    path: '/console/api/coordinators',
    access: 'coordinator',
    input: v.object(pageFields),
    output: pageOf(Coordinator),
  },
  addCoordinator: {
    method: 'POST',
    path: '/console/api/coordinators',
    access: 'administrator',
    input: v.object({ name: field.requiredText(100), email: field.email, role: v.picklist(ROLES) }),
    output: v.object({ coordinator: Coordinator }),
  },
  removeCoordinator: {
    method: 'POST',
    path: '/console/api/coordinators/:id/remove',
    access: 'administrator',
    input: v.object({ id: field.id }),
    output: v.object({}),
  },
} as const satisfies Record<string, Route>;
