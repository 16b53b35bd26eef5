import { and, count, eq, inArray, isNull, lte, sql } from 'drizzle-orm';
import type { Database } from '../db/connection';
import { type NoticeRow, notices } from '../db/schema/notices';
import { type Lane, type NewOutboxRow, outbox, type OutboxRow } from '../db/schema/outbox';

const idsOf = <Id>(rows: { id: Id }[]): Id[] => rows.map((row) => row.id);

/** Takes notices that no server has taken yet. Queue their messages in the same transaction. */
export async function takeNewNotices(db: Database, now: Date, most: number): Promise<NoticeRow[]> {
  const rows = await db
    .select()
    .from(notices)
    .where(isNull(notices.queuedAt))
    .limit(most)
    .for('update', { skipLocked: true });
  if (rows.length === 0) return rows;
  await db
    .update(notices)
    .set({ queuedAt: now.toISOString() })
    .where(inArray(notices.id, idsOf(rows)));
  return rows;
}

export async function enqueue(db: Database, rows: NewOutboxRow[]): Promise<void> {
  if (rows.length > 0) await db.insert(outbox).values(rows);
}

/** Puts due rows off until `until`. If this server dies with them, another takes them then. */
export async function claimDue(
  db: Database,
  { lane, now, until, most }: { lane: Lane; now: Date; until: Date; most: number },
): Promise<OutboxRow[]> {
  const rows = await db
    .select()
    .from(outbox)
    .where(and(eq(outbox.lane, lane), lte(outbox.dueAt, now.toISOString())))
    .orderBy(outbox.dueAt, outbox.id)
    .limit(most)
    .for('update', { skipLocked: true });
  if (rows.length === 0) return rows;
  await db
    .update(outbox)
    .set({ dueAt: until.toISOString() })
    .where(inArray(outbox.id, idsOf(rows)));
  return rows;
}

export async function retryAt(db: Database, { id, attempts }: OutboxRow, due: Date): Promise<void> {
  await db
    .update(outbox)
    .set({ attempts: attempts + 1, dueAt: due.toISOString() })
    .where(eq(outbox.id, id));
}

export async function finish(db: Database, { id }: OutboxRow): Promise<void> {
  await db.delete(outbox).where(eq(outbox.id, id));
}

/** Brings a notice's mail forward, unless it has been claimed, which changes when it is due. */
export async function hastenMail(
  db: Database,
  { noticeId, dueAt, now }: { noticeId: string; dueAt: string; now: Date },
): Promise<void> {
  await db
    .update(outbox)
    .set({ dueAt: now.toISOString() })
    .where(
      and(eq(outbox.noticeId, noticeId), eq(outbox.lane, 'notice_mail'), eq(outbox.dueAt, dueAt)),
    );
}

export function countByLane(
  db: Database,
): Promise<{ lane: Lane; waiting: number; retrying: number }[]> {
  return db
    .select({
      lane: outbox.lane,
      waiting: count(),
      retrying: count(sql`nullif(${outbox.attempts}, 0)`),
    })
    .from(outbox)
    .groupBy(outbox.lane);
}
