import { plusDays } from '@hitohi/core/time/dates';
import { and, eq, gt, inArray, lt, ne, or, sql, sum } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { isOnDates } from '../../db/dates';
import { applications } from '../../db/schema/applications';
import { jobPostings } from '../../db/schema/jobPostings';
import { SEARCHED } from '../applications/repository';
import { holdsKeyword } from '../keyword';

const { workDate, startTime, endTime, slotsTotal, slotsFilled } = jobPostings;

/** Those whose shift starts on the date, or runs into it from the night before. */
export async function listHireIds(
  db: Database,
  date: string,
  { among, q = '' }: { among?: string[] | undefined; q?: string },
): Promise<string[]> {
  const eve = plusDays(date, -1);
  const rows = await db
    .select({ id: applications.id })
    .from(applications)
    .innerJoin(jobPostings, eq(jobPostings.id, applications.jobId))
    .where(
      and(
        among && inArray(applications.id, among),
        eq(applications.status, 'hired'),
        isOnDates(applications.shiftStart, { from: eve, to: date }),
        or(
          eq(workDate, date),
          and(lt(endTime, startTime), gt(endTime, '00:00')),
          gt(endTime, '24:00'),
        ),
        holdsKeyword(q, ...SEARCHED),
      ),
    );
  return rows.map(({ id }) => id);
}

export async function countUnfilled(db: Database, date: string): Promise<number> {
  const [row] = await db
    .select({ slots: sum(sql`${slotsTotal} - ${slotsFilled}`) })
    .from(jobPostings)
    .where(
      and(eq(workDate, date), ne(jobPostings.status, 'cancelled'), lt(slotsFilled, slotsTotal)),
    );
  return Number(row?.slots ?? 0);
}
