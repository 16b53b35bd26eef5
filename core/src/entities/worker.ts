import * as v from 'valibot';
import { LANGUAGES } from '../enums';

/** A registration, as its own worker sees it. */
export const Worker = v.object({
  id: v.string(),
  registrationNumber: v.string(),
  authSubject: v.nullable(v.string()),
  displayName: v.string(),
  language: v.picklist(LANGUAGES),
  homeLat: v.nullable(v.number()),
  homeLng: v.nullable(v.number()),
  homeLabel: v.nullable(v.string()),
  pushToken: v.nullable(v.string()),
  /** Notice types that are listed, but neither pushed nor mailed. */
  mutedNotices: v.array(v.string()),
  weeklyPayEligible: v.boolean(),
  /** A suspended worker cannot apply, but can still report and see pay. */
  suspended: v.boolean(),
  birthDate: v.nullable(v.string()),
  /** The most hours in any seven days running. */
  hoursCap: v.nullable(v.number()),
  createdAt: v.string(),
});
export type Worker = v.InferOutput<typeof Worker>;
