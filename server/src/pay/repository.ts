import { type DateRange, plusDays } from '@hitohi/core/time/dates';
import { japanInstant } from '@hitohi/core/time/japan';
import { and, desc, eq, gte, lt } from 'drizzle-orm';
import type { Database } from '../db/connection';
import { type PayRequestRow, payRequests } from '../db/schema/payRequests';

export interface PayRepository {
  /** Newest first. */
  list: (workerId: string, limit: number, madeOn?: DateRange) => Promise<PayRequestRow[]>;
  lock: (id: string) => Promise<PayRequestRow | undefined>;
  insert: (row: PayRequestRow) => Promise<void>;
  update: (id: string, changes: Partial<PayRequestRow>) => Promise<void>;
}

export function payRepository(db: Database): PayRepository {
  return {
    list: (workerId, limit, madeOn) =>
      db
        .select()
        .from(payRequests)
        .where(
          and(
            eq(payRequests.workerId, workerId),
            madeOn && gte(payRequests.createdAt, japanInstant(madeOn.from).toISOString()),
            madeOn && lt(payRequests.createdAt, japanInstant(plusDays(madeOn.to, 1)).toISOString()),
          ),
        )
        .orderBy(desc(payRequests.createdAt), desc(payRequests.id))
        .limit(limit),
    async lock(id) {
      const [request] = await db
        .select()
        .from(payRequests)
        .where(eq(payRequests.id, id))
        .for('update');
      return request;
    },
    async insert(row) {
      await db.insert(payRequests).values(row);
    },
    async update(id, changes) {
      await db.update(payRequests).set(changes).where(eq(payRequests.id, id));
    },
  };
}
