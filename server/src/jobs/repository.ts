import { eq, inArray } from 'drizzle-orm';
import type { Database } from '../db/connection';
import { jobPostings, type JobRow } from '../db/schema/jobPostings';

export interface JobRepository {
  find: (id: string) => Promise<JobRow | undefined>;
  findMany: (ids: string[]) => Promise<JobRow[]>;
  /** Held while the posting or any application to it changes. */
  lock: (id: string) => Promise<JobRow | undefined>;
  update: (id: string, changes: Partial<JobRow>) => Promise<void>;
}

export function jobRepository(db: Database): JobRepository {
  return {
    async find(id) {
      const [job] = await db.select().from(jobPostings).where(eq(jobPostings.id, id));
      return job;
    },
    findMany: (ids) => db.select().from(jobPostings).where(inArray(jobPostings.id, ids)),
    async lock(id) {
      const [job] = await db.select().from(jobPostings).where(eq(jobPostings.id, id)).for('update');
      return job;
    },
    async update(id, changes) {
      await db.update(jobPostings).set(changes).where(eq(jobPostings.id, id));
    },
  };
}
