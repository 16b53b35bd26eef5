import { japanDate } from '@hitohi/core/time/japan';
import { and, eq, gte } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { jobPostings, type JobRow } from '../db/schema/jobPostings';
import type { MysqlUnit } from '../store/mysqlStore';
import { BATCH_SIZE } from './changeLog';

/** The open postings from today on, a batch at a time. Past postings are never read. */
export async function* openPostings({ db, jobs, now }: MysqlUnit): AsyncGenerator<JobRow[]> {
  const open = await db
    .select({ id: jobPostings.id })
    .from(jobPostings)
    .where(and(eq(jobPostings.status, 'open'), gte(jobPostings.workDate, japanDate(now))));
  for (const batch of chunk(open, BATCH_SIZE)) yield jobs.findMany(batch.map(({ id }) => id));
}
