import * as v from 'valibot';
import { Application } from '../../entities/application';
import { Terms } from '../../entities/job';
import { MAX_MESSAGE_LENGTH } from '../../rules/apply';
import * as field from '../fields';
import type { Route } from '../route';

export const ApplyForm = v.object({
  confirmed: field.confirmation,
  message: field.orNull(field.text(MAX_MESSAGE_LENGTH)),
});

/** The terms on the worker's screen. If the posting no longer has them, the answer is a 409. */
const seenTerms = v.optional(v.partial(Terms));

const oneApplication = v.object({ application: Application });

export const applicationRoutes = {
  applyToJob: {
    method: 'POST',
    path: '/jobs/:id/apply',
    access: 'worker',
    input: v.object({ id: field.id, ...ApplyForm.entries, seenTerms }),
    output: oneApplication,
  },
  /** By work date. An end that is left out is open. */
  listApplications: {
    method: 'GET',
    path: '/applications',
    access: 'worker',
    input: v.object({ from: v.optional(field.date), to: v.optional(field.date) }),
    output: v.object({ applications: v.array(Application) }),
  },
  withdrawApplication: {
    method: 'POST',
    path: '/applications/:id/withdraw',
    access: 'worker',
    input: v.object({ id: field.id }),
    output: oneApplication,
  },
  acknowledgeChanges: {
    method: 'POST',
    path: '/applications/:id/acknowledge',
    access: 'worker',
    input: v.object({ id: field.id, seenTerms }),
    output: oneApplication,
  },
} as const satisfies Record<string, Route>;
