/**
 * An id is given at insert, but a transaction may commit long after, so a reader that asks for
 * "ids after my last" misses changes. Readers go by `seq`, which only committed entries are given.
 */
import { and, eq, gt, isNull, lt, lte, min, or, sql } from 'drizzle-orm';
import { takeWhile } from 'es-toolkit';
import type { Database } from '../db/connection';
import { prepared } from '../db/prepared';
import { changeLog, changeMarks } from '../db/schema/changes';
import type { Change, ChangeKind } from './change';

/** Small enough that handling one batch holds up no request for long. */
export const BATCH_SIZE = 500;

type Mark = (typeof changeMarks.$inferSelect)['name'];

export interface Entry extends Change {
  seq: number;
}

const markByName = prepared((db) =>
  db
    .select()
    .from(changeMarks)
    .where(eq(changeMarks.name, sql.placeholder('name'))),
);

const markWithUnstamped = prepared((db) =>
  db
    .select({ last: changeMarks.seq, id: changeLog.id })
    .from(changeMarks)
    .leftJoin(changeLog, isNull(changeLog.seq))
    .where(eq(changeMarks.name, 'stamped'))
    .limit(BATCH_SIZE),
);

const batchAfter = prepared((db) => {
  const { kind, rowId, workerId } = changeLog;
  return db
    .select({ seq: sql`${changeLog.seq}`.mapWith(Number), kind, id: rowId, workerId })
    .from(changeLog)
    .where(gt(changeLog.seq, sql.placeholder('seq')))
    .orderBy(changeLog.seq)
    .limit(BATCH_SIZE);
});

export async function readMark(db: Database, name: Mark): Promise<number> {
  const [mark] = await markByName(db).execute({ name });
  return mark?.seq ?? 0;
}

export async function markSettled(db: Database, seq: number): Promise<void> {
  await db
    .update(changeMarks)
    .set({ seq })
    .where(and(eq(changeMarks.name, 'settled'), lt(changeMarks.seq, seq)));
}

/**
 * Numbers a batch of committed entries, and gives the last number in use. The update is a single
 * statement that does nothing if another server has stamped meanwhile. It names its entries, so
 * it waits for no open transaction, and a server that dies leaves no lock behind.
 */
export async function stamp(db: Database): Promise<number> {
  const rows = await markWithUnstamped(db).execute();
  const last = rows[0]?.last ?? 0;
  const ids = rows.flatMap((row) => row.id ?? []).sort((first, second) => first - second);
  if (ids.length === 0) return last;

  await db.execute(sql`
    UPDATE ${changeMarks} STRAIGHT_JOIN ${changeLog} FORCE INDEX (PRIMARY)
    SET ${changeMarks.seq} = ${last + ids.length},
        ${changeLog.seq} = ${last} + FIELD(${changeLog.id}, ${sql.join(ids, sql`, `)})
    WHERE ${changeMarks.name} = 'stamped' AND ${changeMarks.seq} = ${last}
      AND ${changeLog.id} IN ${ids}`);
  return readMark(db, 'stamped');
}

export function entriesAfter(db: Database, seq: number): Promise<Entry[]> {
  return batchAfter(db).execute({ seq });
}

/**
 * Deletes a batch from the old end of the log, and says whether there may be more. An entry that is
 * not settled stays however old it is.
 */
export async function pruneLog(db: Database, keptSeconds: number): Promise<boolean> {
  const isRecent = sql`${changeLog.createdAt} > UTC_TIMESTAMP(3) - INTERVAL ${keptSeconds} SECOND`;
  const oldest = await db
    .select({ seq: changeLog.seq, isRecent: isRecent.mapWith(Boolean) })
    .from(changeLog)
    .where(lte(changeLog.seq, await readMark(db, 'settled')))
    .orderBy(changeLog.seq)
    .limit(BATCH_SIZE);
  const through = takeWhile(oldest, (entry) => !entry.isRecent).at(-1)?.seq;
  if (!through) return false;
  await db.delete(changeLog).where(lte(changeLog.seq, through));
  return true;
}

/** The rows changed after a place in the change log, or null if it no longer reaches back there. */
export async function listChangedAfter(
  db: Database,
  kind: ChangeKind,
  seq: number,
): Promise<string[] | null> {
  const changes = await db
    .selectDistinct({ id: changeLog.rowId })
    .from(changeLog)
    .where(and(eq(changeLog.kind, kind), or(gt(changeLog.seq, seq), isNull(changeLog.seq))));
  const [log] = await db.select({ first: min(changeLog.seq) }).from(changeLog);
  const first = log?.first ?? (await readMark(db, 'stamped')) + 1;
  return first <= seq + 1 ? changes.map(({ id }) => id) : null;
}
