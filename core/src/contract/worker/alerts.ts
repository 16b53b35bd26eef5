import * as v from 'valibot';
import { JobAlert } from '../../entities/alert';
import { JobSummary } from '../../entities/job';
import * as field from '../fields';
import type { Route } from '../route';
import { filterFields, radius } from '../search';
import { MAX_PLACE_LABEL_LENGTH } from './profile';

const place = v.object({
  label: field.requiredText(MAX_PLACE_LABEL_LENGTH),
  lat: field.latitude,
  lng: field.longitude,
});

export const alertRoutes = {
  listAlerts: {
    method: 'GET',
    path: '/me/alerts',
    access: 'worker',
    input: v.object({}),
    output: v.object({ alerts: v.array(JobAlert) }),
  },
  saveAlert: {
    method: 'POST',
    path: '/me/alerts',
    access: 'worker',
    input: v.object({ place: v.nullish(place, null), radius, ...filterFields }),
    output: v.object({ alert: JobAlert }),
  },
  deleteAlert: {
    method: 'DELETE',
    path: '/me/alerts/:id',
    access: 'worker',
    input: v.object({ id: field.id }),
    output: v.object({}),
  },
  /** Of the postings that one notice announced together, those that still take applications. */
  listAlertedJobs: {
    method: 'GET',
    path: '/notices/:id/jobs',
    access: 'worker',
    input: v.object({ id: field.id }),
    output: v.object({ jobs: v.array(JobSummary), truncated: v.boolean() }),
  },
} as const satisfies Record<string, Route>;
