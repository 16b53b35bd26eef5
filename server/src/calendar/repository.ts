import { eq, type SQL } from 'drizzle-orm';
import type { Database } from '../db/connection';
import { type CalendarFeedRow, calendarFeeds } from '../db/schema/calendarFeeds';

export interface CalendarFeedRepository {
  find: (workerId: string) => Promise<CalendarFeedRow | undefined>;
  findByToken: (tokenHash: string) => Promise<CalendarFeedRow | undefined>;
  /** Takes the place of the worker's earlier feed. */
  replace: (row: CalendarFeedRow) => Promise<void>;
  remove: (workerId: string) => Promise<void>;
}

export function calendarFeedRepository(db: Database): CalendarFeedRepository {
  async function findWhere(condition: SQL): Promise<CalendarFeedRow | undefined> {
    const [feed] = await db.select().from(calendarFeeds).where(condition);
    return feed;
  }
  return {
    find: (workerId) => findWhere(eq(calendarFeeds.workerId, workerId)),
    findByToken: (tokenHash) => findWhere(eq(calendarFeeds.tokenHash, tokenHash)),
    async replace(row) {
      await db.insert(calendarFeeds).values(row).onDuplicateKeyUpdate({ set: row });
    },
    async remove(workerId) {
      await db.delete(calendarFeeds).where(eq(calendarFeeds.workerId, workerId));
    },
  };
}
