import * as v from 'valibot';
import * as field from '../fields';
import type { Route } from '../route';
import { Coordinator } from './coordinators';

export const accessRoutes = {
  /** The answer is the same for known and unknown addresses. */
  requestCode: {
    method: 'POST',
    path: '/console/api/auth/code',
    access: 'public',
    input: v.object({ email: field.email }),
    output: v.object({}),
  },
  /** Sets the cookie that every other call needs. */
  verifyCode: {
    method: 'POST',
    path: '/console/api/auth/verify',
    access: 'public',
    input: v.object({ email: field.email, code: field.signInCode }),
    output: v.object({ coordinator: Coordinator }),
  },
  getSession: {
    method: 'GET',
    path: '/console/api/me',
    access: 'coordinator',
    input: v.object({}),
    output: v.object({ coordinator: Coordinator }),
  },
  signOut: {
    method: 'POST',
    path: '/console/api/auth/sign-out',
    access: 'coordinator',
    input: v.object({}),
    output: v.object({}),
  },
} as const satisfies Record<string, Route>;
