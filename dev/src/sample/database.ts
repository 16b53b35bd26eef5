import { ROLES } from '@hitohi/core/contract/console/coordinators';
import type { Language } from '@hitohi/core/enums';
import { siteKey } from '@hitohi/core/rules/sites';
import type { Database } from '@hitohi/server/db/connection';
import { applications } from '@hitohi/server/db/schema/applications';
import { coordinators } from '@hitohi/server/db/schema/coordinators';
import { jobPostings } from '@hitohi/server/db/schema/jobPostings';
import { notices } from '@hitohi/server/db/schema/notices';
import { payRequests } from '@hitohi/server/db/schema/payRequests';
import { reportSteps, reportVersions, workReports } from '@hitohi/server/db/schema/reports';
import { sites } from '@hitohi/server/db/schema/sites';
import { workers } from '@hitohi/server/db/schema/workers';
import { eq } from 'drizzle-orm';
import { chunk, partition } from 'es-toolkit';
import { Tables } from '../memory/tables';
import { SAMPLE_STAFF, SAMPLE_WORKERS } from './accounts';
import { catchUp } from './catchUp';
import { siteColumns, SITES } from './sites';

/** Each comes after the tables that it refers to. */
const WRITTEN = [
  ['workers', workers],
  ['jobs', jobPostings],
  ['applications', applications],
  ['steps', reportSteps],
  ['reports', workReports],
  ['reportVersions', reportVersions],
  ['payRequests', payRequests],
  ['notices', notices],
] as const;

async function addStaff(db: Database): Promise<void> {
  const staff = ROLES.map((role) => {
    const { id, name, login } = SAMPLE_STAFF[role];
    return { id, name, email: login, role };
  });
  await db.insert(coordinators).ignore().values(staff);
}

async function addSites(db: Database, language: Language): Promise<void> {
  const rows = [...SITES.tokyo, ...SITES.elsewhere].map((site, index) => {
    const columns = siteColumns(site, language);
    return { ...columns, id: `sample-site-${index}`, nameKey: siteKey(columns.siteName) };
  });
  await db.insert(sites).ignore().values(rows);
}

/** Catches up in memory and writes back what differs, which saves some ten thousand queries. */
export function writeSampleData(
  pool: Database,
  now: Date,
  language: Language = 'en',
): Promise<void> {
  return pool.transaction(async (db) => {
    const tables = new Tables();
    for (const [name, table] of WRITTEN) tables.insert(name, ...(await db.select().from(table)));
    const before = tables.snapshot();
    await catchUp(tables, now, language);

    const isFirstStart = !before.find('workers', SAMPLE_WORKERS.main.id);
    if (isFirstStart) await Promise.all([addStaff(db), addSites(db, language)]);
    for (const [name, table] of WRITTEN) {
      const changed = tables.changedSince(before, name);
      const [added, updated] = partition(changed, ({ id }) => !before.find(name, id));
      for (const rows of chunk(added, 200)) await db.insert(table).values(rows);
      for (const row of updated) await db.update(table).set(row).where(eq(table.id, row.id));
    }
  });
}
