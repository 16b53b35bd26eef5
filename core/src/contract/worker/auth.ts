import * as v from 'valibot';
import { Worker } from '../../entities/worker';
import * as field from '../fields';
import type { Route } from '../route';

export const RESEND_AFTER_SECONDS = 60;
export const CODE_LIFETIME_MINUTES = 10;

export const authRoutes = {
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    access: 'public',
    input: v.object({ identifier: field.identifier }),
    /** The same for known and unknown people. Without an SMS gateway, a number's code is mailed. */
    output: v.object({ channel: v.picklist(['email', 'sms', 'registered_email']) }),
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    access: 'public',
    input: v.object({ identifier: field.identifier, code: field.signInCode }),
    output: v.variant('registered', [
      v.object({ registered: v.literal(true), token: v.string(), worker: Worker }),
      v.object({ registered: v.literal(false) }),
    ]),
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    access: 'worker',
    input: v.object({}),
    output: v.object({}),
  },
} as const satisfies Record<string, Route>;
