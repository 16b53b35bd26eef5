import { sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { Applicant } from '../applications/repository';
import type { JobRow } from '../db/schema/jobPostings';
import { ifSound } from '../jobs/soundness';
import { notify } from '../notices/service';
import type { MysqlStore, MysqlUnit } from '../store/mysqlStore';
import { matchAlerts } from './matching';
import { alertNotice } from './news';
import { isTimeToAnnounce, takeOpenings } from './openings';
import { savedSearchesNear } from './savedSearches';

const POSTINGS_PER_READ = 500;

/** Gives each worker one notice of the postings that have opened and match their alerts. */
export async function announceOpenings(unit: MysqlUnit): Promise<void> {
  const jobs: JobRow[] = [];
  const applicants: Applicant[][] = [];
  for (const ids of chunk(await takeOpenings(unit.db), POSTINGS_PER_READ)) {
    jobs.push(...(await unit.jobs.findMany(ids)).filter(ifSound));
    applicants.push(await unit.applications.listApplicants(ids));
  }
  if (jobs.length === 0) return;

  const searches = await savedSearchesNear(unit.db, jobs);
  // An empty statement lets requests be served, and shows MySQL that the transaction is alive.
  const breathe = (): Promise<unknown> => unit.db.execute(sql`DO 0`);
  const matches = await matchAlerts(
    { jobs, searches, applicants: applicants.flat() },
    unit.now,
    breathe,
  );
  await notify(unit, matches.map(alertNotice));
}

/** The openings go and the notices come in one transaction, so each is announced once. */
export async function announceIfTime(store: MysqlStore): Promise<void> {
  if (await isTimeToAnnounce(store.read().db)) await store.write(announceOpenings);
}
