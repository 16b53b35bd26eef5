import * as v from 'valibot';
import { JOB_CATEGORIES, JOB_STATUSES } from '../enums';

/** What a worker agrees to by taking a job. */
export const Terms = v.object({
  title: v.string(),
  workDate: v.string(),
  startTime: v.string(),
  /** An end before the start is on the next day. */
  endTime: v.string(),
  breakMinutes: v.number(),
  meetingTime: v.nullable(v.string()),
  hourlyWage: v.number(),
  travelAllowance: v.number(),
  siteName: v.string(),
  address: v.string(),
  lat: v.number(),
  lng: v.number(),
  meetingPoint: v.string(),
  dressCode: v.string(),
  bring: v.string(),
  description: v.string(),
});
export type Terms = v.InferOutput<typeof Terms>;

export const JobPosting = v.object({
  id: v.string(),
  ...Terms.entries,
  category: v.fallback(v.picklist(JOB_CATEGORIES), 'other'),
  siteContact: v.string(),
  sitePhone: v.string(),
  slotsTotal: v.number(),
  slotsFilled: v.number(),
  applyDeadline: v.string(),
  status: v.picklist(JOB_STATUSES),
  cancelReason: v.nullable(v.string()),
  updatedAt: v.string(),
});
export type JobPosting = v.InferOutput<typeof JobPosting>;

/** What a pin and a row in the results need. */
export const JobSummary = v.pick(JobPosting, [
  'id',
  'title',
  'category',
  'workDate',
  'startTime',
  'endTime',
  'breakMinutes',
  'hourlyWage',
  'siteName',
  'lat',
  'lng',
  'slotsTotal',
  'slotsFilled',
  'applyDeadline',
  'status',
  'updatedAt',
]);
export type JobSummary = v.InferOutput<typeof JobSummary>;

export const JobHit = v.object({ ...JobSummary.entries, distanceKm: v.number() });
export type JobHit = v.InferOutput<typeof JobHit>;
