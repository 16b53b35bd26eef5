import { inArray, sql } from 'drizzle-orm';
import { chunk, uniq } from 'es-toolkit';
import type { Database } from '../db/connection';
import { jobOpenings } from '../db/schema/jobAlerts';

/** Postings that open with less than this between them are announced together. */
const LULL_SECONDS = 3;
/** Leaves time to match, so that even an unbroken stream is announced within the minute. */
const LONGEST_WAIT_SECONDS = 40;
const IDS_PER_STATEMENT = 2000;

export async function isTimeToAnnounce(db: Database): Promise<boolean> {
  const isTime = sql`
    MAX(${jobOpenings.createdAt}) <= UTC_TIMESTAMP(3) - INTERVAL ${LULL_SECONDS} SECOND OR
    MIN(${jobOpenings.createdAt}) <= UTC_TIMESTAMP(3) - INTERVAL ${LONGEST_WAIT_SECONDS} SECOND`;
  const [waiting] = await db.select({ isTime: isTime.mapWith(Boolean) }).from(jobOpenings);
  return waiting?.isTime === true;
}

/**
 * Takes every waiting opening into this transaction, and gives their postings' ids. If another
 * server holds any of them it takes none, since two halves would give a worker two notices.
 */
export async function takeOpenings(db: Database): Promise<string[]> {
  const waiting = await db.select().from(jobOpenings).orderBy(jobOpenings.id);
  const ids = waiting.map((opening) => opening.id);
  const batches = chunk(ids, IDS_PER_STATEMENT);
  for (const batch of batches) {
    const held = await db
      .select({ id: jobOpenings.id })
      .from(jobOpenings)
      .where(inArray(jobOpenings.id, batch))
      .for('update', { skipLocked: true });
    if (held.length < batch.length) return [];
  }
  // Without the hint, MySQL scans a small table and waits at a row that is not yet committed.
  for (const batch of batches) {
    await db.execute(sql`
      DELETE ${jobOpenings} FROM ${jobOpenings} FORCE INDEX (PRIMARY)
      WHERE ${jobOpenings.id} IN ${batch}`);
  }
  return uniq(waiting.map((opening) => opening.jobId));
}
