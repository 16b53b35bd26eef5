import type { ConsoleApi } from '@hitohi/core/contract/console';
import type { Page } from '@hitohi/core/contract/console/paging';
import type { Input } from '@hitohi/core/contract/route';
import { siteKey } from '@hitohi/core/rules/sites';
import { eq, inArray } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { Database } from '../../db/connection';
import { type SiteRow, sites } from '../../db/schema/sites';
import { inBatches } from '../batches';
import { holdsKeyword } from '../keyword';
import { readPage } from '../paging';

export function pageOfSites(
  db: Database,
  { q, after }: Input<ConsoleApi['listSites']>,
): Promise<Page<SiteRow>> {
  // Left to itself, MySQL sorts a table of a few thousand rows whole for each page. That is only
  // the quicker way with a keyword, which may have to read every row.
  return readPage(db.select().from(sites, q ? {} : { forceIndex: 'sites_name_key' }), {
    where: holdsKeyword(q, sites.siteName, sites.address),
    orderBy: [sites.nameKey],
    keyOf: (site) => [site.nameKey],
    after,
  });
}

export async function findSite(db: Database, id: string): Promise<SiteRow | undefined> {
  const [site] = await db.select().from(sites).where(eq(sites.id, id));
  return site;
}

export function findSitesNamed(db: Database, names: string[]): Promise<SiteRow[]> {
  return inBatches(uniq(uniq(names).map(siteKey)), (keys) =>
    db.select().from(sites).where(inArray(sites.nameKey, keys)),
  );
}

export function lockSites(db: Database, ids: string[]): Promise<SiteRow[]> {
  return inBatches(ids.toSorted(), (batch) =>
    db.select().from(sites).where(inArray(sites.id, batch)).for('update'),
  );
}

export async function deleteSite(db: Database, id: string): Promise<void> {
  await db.delete(sites).where(eq(sites.id, id));
}
