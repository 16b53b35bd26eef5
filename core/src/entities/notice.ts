import * as v from 'valibot';
import { NOTICE_TYPES } from '../enums';

export const Notice = v.object({
  id: v.string(),
  workerId: v.string(),
  /** A type from a newer server reads as `other`, so an older app still lists the notice. */
  type: v.fallback(v.picklist([...NOTICE_TYPES, 'other']), 'other'),
  jobId: v.nullable(v.string()),
  title: v.string(),
  body: v.string(),
  readAt: v.nullable(v.string()),
  createdAt: v.string(),
});
export type Notice = v.InferOutput<typeof Notice>;

/** What a push carries besides its title and text, under the payload's `body` key. */
export const PushData = v.object({
  noticeId: v.string(),
  type: Notice.entries.type,
  jobId: v.nullish(v.string(), null),
});
export type PushData = v.InferOutput<typeof PushData>;
