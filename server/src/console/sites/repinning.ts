/** Carries a site's corrected name, address or pin over to its upcoming postings, when asked to. */
import type { ConsoleApi } from '@hitohi/core/contract/console';
import type { Input, Output } from '@hitohi/core/contract/route';
import { siteKey } from '@hitohi/core/rules/sites';
import { japanDate } from '@hitohi/core/time/japan';
import { uniqBy } from 'es-toolkit';
import type { SiteRow } from '../../db/schema/sites';
import { found } from '../../refusal';
import { listFormerValues } from '../audit/repository';
import { type PlannedPosting, planPostings } from '../postings/plan';
import { listPinnedElsewhere } from '../postings/repository';
import { writePostings } from '../postings/write';
import type { ConsoleUnit } from '../unit';
import { findSite, findSitesNamed } from './repository';

type Repinning = ConsoleApi['repinPostings'];

/** A posting names its site as it was then called. A name that another site has taken is theirs. */
async function namesOf({ db }: ConsoleUnit, site: SiteRow): Promise<string[]> {
  const former = await listFormerValues(db, site.id, 'siteName');
  const others = (await findSitesNamed(db, former)).filter(({ id }) => id !== site.id);
  const taken = new Set(others.map(({ nameKey }) => nameKey));
  return [site.siteName, ...former.filter((name) => !taken.has(siteKey(name)))];
}

async function planRepinning(unit: ConsoleUnit, siteId: string): Promise<PlannedPosting[]> {
  const site = found(await findSite(unit.db, siteId));
  const names = await namesOf(unit, site);
  const astray = await listPinnedElsewhere(unit.db, site, names, japanDate(unit.now));
  const { siteName, address, lat, lng } = site;
  return planPostings(
    unit,
    astray.map(({ id }) => ({ id, edits: { siteName, address, lat, lng } })),
  );
}

function summarise(plan: PlannedPosting[]): Output<Repinning> {
  const everyone = plan.flatMap(({ told }) => told);
  return { count: plan.length, told: uniqBy(everyone, ({ id }) => id) };
}

export async function previewRepinning(
  unit: ConsoleUnit,
  { id }: Input<Repinning>,
): Promise<Output<Repinning>> {
  return summarise(await planRepinning(unit, id));
}

export async function repinPostings(
  unit: ConsoleUnit,
  { id }: Input<Repinning>,
): Promise<Output<Repinning>> {
  const plan = await planRepinning(unit, id);
  await writePostings(unit, plan);
  return summarise(plan);
}
