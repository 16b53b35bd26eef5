import { objection } from '@hitohi/core/rules/objection';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/connection';
import { errorCodeOf } from '../db/errors';
import { isAmongGiven, prepared } from '../db/prepared';
import { jobPostings, type JobRow } from '../db/schema/jobPostings';
import { Refusal } from '../refusal';

export interface JobRepository {
  find: (id: string) => Promise<JobRow | undefined>;
  findMany: (ids: string[]) => Promise<JobRow[]>;
  /** Held while the posting or any application to it changes. */
  lock: (id: string) => Promise<JobRow | undefined>;
  update: (id: string, changes: Partial<JobRow>) => Promise<void>;
}

export const JOB_BUSY = objection(
  'job_busy',
  'The agency is updating this job. Try again in a moment.',
  'このお仕事の情報を更新中です。少し待ってからもう一度お試しください。',
);

const AMONG_IDS = isAmongGiven(jobPostings.id, 'ids');
const byIds = prepared((db) => db.select().from(jobPostings).where(AMONG_IDS));
const lockByIds = prepared((db) => db.select().from(jobPostings).where(AMONG_IDS).for('update'));
const lockIfFree = prepared((db) =>
  db.select().from(jobPostings).where(AMONG_IDS).for('update', { skipLocked: true }),
);

/**
 * `held` remembers the postings whose lock was last waited for in vain, as when another tool leaves
 * a transaction open. Nobody waits for one of those, or its workers would take up every connection.
 */
export function jobRepository(db: Database, held = new Set<string>()): JobRepository {
  async function find(id: string): Promise<JobRow | undefined> {
    const [job] = await byIds(db).execute({ ids: [id] });
    return job;
  }

  async function lock(id: string): Promise<JobRow | undefined> {
    const wasHeld = held.has(id);
    const statement = wasHeld ? lockIfFree(db) : lockByIds(db);
    const [job] = await statement.execute({ ids: [id] }).catch((error: unknown) => {
      if (errorCodeOf(error) === 'ER_LOCK_WAIT_TIMEOUT') held.add(id);
      throw error;
    });
    if (wasHeld && !job && (await find(id))) throw new Refusal(503, JOB_BUSY);
    held.delete(id);
    return job;
  }

  return {
    find,
    lock,
    findMany: async (ids) => (ids.length > 0 ? byIds(db).execute({ ids }) : []),
    async update(id, changes) {
      await db.update(jobPostings).set(changes).where(eq(jobPostings.id, id));
    },
  };
}
