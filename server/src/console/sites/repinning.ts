/** Carries a site's corrected address or pin over to its upcoming postings, when asked to. */
import type { ConsoleApi } from '@hitohi/core/contract/console';
import type { Input, Output } from '@hitohi/core/contract/route';
import { japanDate } from '@hitohi/core/time/japan';
import { uniqBy } from 'es-toolkit';
import { found } from '../../refusal';
import { type PlannedPosting, planPostings } from '../postings/plan';
import { listPinnedElsewhere } from '../postings/repository';
import { writePostings } from '../postings/write';
import type { ConsoleUnit } from '../unit';
import { findSite } from './repository';

type Repinning = ConsoleApi['repinPostings'];

async function planRepinning(unit: ConsoleUnit, siteId: string): Promise<PlannedPosting[]> {
  const site = found(await findSite(unit.db, siteId));
  const astray = await listPinnedElsewhere(unit.db, site, japanDate(unit.now));
  const { address, lat, lng } = site;
  return planPostings(
    unit,
    astray.map(({ id }) => ({ id, edits: { address, lat, lng } })),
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
