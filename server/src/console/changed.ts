import { and, eq, gt, isNull, min, or } from 'drizzle-orm';
import type { Change } from '../changes/change';
import { readMark } from '../changes/changeLog';
import type { Database } from '../db/connection';
import { changeLog } from '../db/schema/changes';

/** The rows changed after a place in the change log, or null if it no longer reaches back there. */
export async function listChangedAfter(
  db: Database,
  kind: Change['kind'],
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
