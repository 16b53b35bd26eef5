import * as v from 'valibot';
import { Notice } from '../../entities/notice';
import * as field from '../fields';
import type { Route } from '../route';

export const noticeRoutes = {
  /** Newest first. Pass a page's `next` as `before` to get the one after it. */
  listNotices: {
    method: 'GET',
    path: '/notices',
    access: 'worker',
    input: v.object({ before: v.optional(field.id) }),
    output: v.object({
      notices: v.array(Notice),
      next: v.nullable(v.string()),
      unread: v.number(),
    }),
  },
  readNotice: {
    method: 'POST',
    path: '/notices/:id/read',
    access: 'worker',
    input: v.object({ id: field.id }),
    output: v.object({ notice: Notice, unread: v.number() }),
  },
  /** Marks every notice as read, or only those about one job. */
  readNotices: {
    method: 'POST',
    path: '/notices/read',
    access: 'worker',
    input: v.object({ jobId: v.optional(field.id) }),
    output: v.object({ unread: v.number() }),
  },
} as const satisfies Record<string, Route>;
