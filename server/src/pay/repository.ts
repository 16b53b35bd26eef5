import type { DateRange } from '@hitohi/core/time/dates';
import { and, desc, eq, isNull, or, type SQL } from 'drizzle-orm';
import type { Database } from '../db/connection';
import { isOnDates } from '../db/dates';
import { type PayRequestRow, payRequests } from '../db/schema/payRequests';

export interface PayRepository {
  /** Newest first. A request falls on the date it was paid, or until then the date it was made. */
  list: (workerId: string, limit: number, dates?: DateRange) => Promise<PayRequestRow[]>;
  lock: (id: string) => Promise<PayRequestRow | undefined>;
  insert: (row: PayRequestRow) => Promise<void>;
  update: (id: string, changes: Partial<PayRequestRow>) => Promise<void>;
}

function fallsOn(dates: DateRange): SQL | undefined {
  const { paidAt, createdAt } = payRequests;
  return or(isOnDates(paidAt, dates), and(isNull(paidAt), isOnDates(createdAt, dates)));
}

export function payRepository(db: Database): PayRepository {
  return {
    list: (workerId, limit, dates) =>
      db
        .select()
        .from(payRequests)
        .where(and(eq(payRequests.workerId, workerId), dates && fallsOn(dates)))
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
