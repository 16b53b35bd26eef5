import { SiteFields } from '@hitohi/core/contract/console/sites';
import { siteKey } from '@hitohi/core/rules/sites';
import { formatPosition } from '@hitohi/core/text/position';
import { memoize } from 'es-toolkit';
import * as v from 'valibot';
import type { SiteRow } from '../../../db/schema/sites';
import { type PlannedSite, planSites, writeSites } from '../../sites/saving';
import type { ConsoleUnit } from '../../unit';
import { withoutApostrophe } from '../files/apostrophe';
import { listSites } from '../repository';
import type { Importer } from './importer';
import { findOriginals } from './keys';

export type SiteNamed = (name: string) => SiteRow | undefined;

/** Gives the function that finds a site by its name, also as Shift_JIS has left it. */
export async function readSiteNames(unit: ConsoleUnit): Promise<SiteNamed> {
  const sites = await listSites(unit.db);
  const byKey = new Map(sites.map((site) => [site.nameKey, site]));
  const originalOf = findOriginals(sites.map(({ siteName }) => siteName));
  return memoize(
    (name: string) => byKey.get(siteKey(name)) ?? byKey.get(siteKey(originalOf(name) ?? name)),
  );
}

export const siteImporter: Importer<SiteFields, PlannedSite> = {
  schemas: { whole: SiteFields, edits: v.partial(SiteFields) },
  async readMatches(unit) {
    const siteNamed = await readSiteNames(unit);
    return (cells) => {
      const name = withoutApostrophe(cells.siteName ?? '');
      const stored = siteNamed(name);
      return { identity: stored?.nameKey ?? siteKey(name), stored, cells };
    };
  },
  plan: planSites,
  write: writeSites,
  describe: (site) => ({ name: site.siteName, detail: site.address || formatPosition(site) }),
};
