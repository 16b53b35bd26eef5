import type { ConsoleApi } from '@hitohi/core/contract/console';
import type { Site, SiteFields } from '@hitohi/core/contract/console/sites';
import type { Input, Output } from '@hitohi/core/contract/route';
import { found } from '../../refusal';
import { audit } from '../audit/service';
import type { SaveRequest } from '../planning';
import type { ConsoleUnit } from '../unit';
import { deleteSite, lockSites } from './repository';
import { planSites, writeSites } from './saving';

async function saveOne(unit: ConsoleUnit, request: SaveRequest<SiteFields>): Promise<Site> {
  const plan = await planSites(unit, [request]);
  await writeSites(unit, plan);
  const { id, after } = found(plan[0]);
  return { id, ...after };
}

export function addSite(
  unit: ConsoleUnit,
  { position, ...fields }: Input<ConsoleApi['addSite']>,
): Promise<Site> {
  return saveOne(unit, { id: null, edits: { ...fields, ...position } });
}

export function editSite(
  unit: ConsoleUnit,
  { id, position, ...fields }: Input<ConsoleApi['editSite']>,
): Promise<Site> {
  return saveOne(unit, { id, edits: { ...fields, ...position } });
}

export async function removeSite(
  unit: ConsoleUnit,
  { id }: Input<ConsoleApi['removeSite']>,
): Promise<Output<ConsoleApi['removeSite']>> {
  const [site] = await lockSites(unit.db, [id]);
  const label = found(site).siteName;
  await deleteSite(unit.db, id);
  await audit(unit, { action: 'removed', subject: 'site', subjectId: id, label });
  return {};
}
