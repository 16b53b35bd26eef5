import { DrizzleQueryError } from 'drizzle-orm';
import type { JobRow } from '../db/schema/jobPostings';
import { nonsenseIn } from '../jobs/soundness';
import type { Log } from '../log';

/** Tells the operator of a posting that no rule can work on. */
export function isSoundElseReport(job: JobRow, log: Log): boolean {
  const column = nonsenseIn(job);
  if (column) log.warn({ kind: 'job', id: job.id, column }, 'row holds nonsense');
  return column === null;
}

/**
 * Reads rows in one go. Another tool may have written one that cannot be read, such as broken JSON,
 * which fails the whole read. The halves are then tried apart until only that row is left out.
 */
export async function readAroundNonsense<Row>(
  ids: string[],
  read: (ids: string[]) => Promise<Row[]>,
  insteadOf: (id: string) => Row[],
): Promise<Row[]> {
  const [first] = ids;
  if (first === undefined) return [];
  try {
    return await read(ids);
  } catch (error) {
    if (error instanceof DrizzleQueryError) throw error;
    if (ids.length === 1) return insteadOf(first);
    const middle = Math.floor(ids.length / 2);
    return [
      ...(await readAroundNonsense(ids.slice(0, middle), read, insteadOf)),
      ...(await readAroundNonsense(ids.slice(middle), read, insteadOf)),
    ];
  }
}
