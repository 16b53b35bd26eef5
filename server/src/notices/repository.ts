import { and, desc, eq, inArray, isNull, lt, or, type SQL } from 'drizzle-orm';
import type { Database } from '../db/connection';
import { type NoticeRow, notices } from '../db/schema/notices';

export interface NoticeRepository {
  find: (id: string) => Promise<NoticeRow | undefined>;
  findMany: (ids: string[]) => Promise<NoticeRow[]>;
  /** Newest first, from just after `before`. */
  list: (workerId: string, limit: number, before?: NoticeRow) => Promise<NoticeRow[]>;
  countUnread: (workerId: string) => Promise<number>;
  insert: (rows: NoticeRow[]) => Promise<void>;
  /** Marks the worker's unread notices: all of them, or those that `only` names. */
  markRead: (
    workerId: string,
    readAt: string,
    only: { id?: string; jobId?: string },
  ) => Promise<void>;
}

function olderThan({ createdAt, id }: NoticeRow): SQL | undefined {
  return or(
    lt(notices.createdAt, createdAt),
    and(eq(notices.createdAt, createdAt), lt(notices.id, id)),
  );
}

function unreadBy(workerId: string): SQL | undefined {
  return and(eq(notices.workerId, workerId), isNull(notices.readAt));
}

export function noticeRepository(db: Database): NoticeRepository {
  return {
    async find(id) {
      const [notice] = await db.select().from(notices).where(eq(notices.id, id));
      return notice;
    },
    findMany: (ids) => db.select().from(notices).where(inArray(notices.id, ids)),
    list: (workerId, limit, before) =>
      db
        .select()
        .from(notices)
        .where(and(eq(notices.workerId, workerId), before && olderThan(before)))
        .orderBy(desc(notices.createdAt), desc(notices.id))
        .limit(limit),
    countUnread: (workerId) => db.$count(notices, unreadBy(workerId)),
    async insert(rows) {
      await db.insert(notices).values(rows);
    },
    async markRead(workerId, readAt, { id, jobId }) {
      await db
        .update(notices)
        .set({ readAt })
        .where(
          and(
            unreadBy(workerId),
            id === undefined ? undefined : eq(notices.id, id),
            jobId === undefined ? undefined : eq(notices.jobId, jobId),
          ),
        );
    },
  };
}
