/** The one way in which sites are written, by the form and by a spreadsheet alike. */
import { SITE_FIELDS, type SiteFields } from '@hitohi/core/contract/console/sites';
import { objection, type Objection } from '@hitohi/core/rules/objection';
import { objectToPosition, siteKey } from '@hitohi/core/rules/sites';
import { partition, pick } from 'es-toolkit';
import { sites } from '../../db/schema/sites';
import { found } from '../../refusal';
import { audit, changesBetween } from '../audit/service';
import { updateEach } from '../batches';
import { outcomeOf, type Planned, type SaveRequest, writePlan } from '../planning';
import type { ConsoleUnit } from '../unit';
import { findSitesNamed, lockSites } from './repository';

export type PlannedSite = Planned<SiteFields>;

const NAME_TAKEN = objection(
  'name_taken',
  'Another site has this name.',
  '同じ名前の勤務地がすでにあります。',
  'siteName',
);

/** Answers in the order of the requests. It locks the sites that they name, and writes nothing. */
export async function planSites(
  unit: ConsoleUnit,
  requests: SaveRequest<SiteFields>[],
): Promise<PlannedSite[]> {
  const rows = await lockSites(
    unit.db,
    requests.flatMap(({ id }) => id ?? []),
  );
  const stored = new Map(rows.map((row) => [row.id, pick(row, SITE_FIELDS)]));
  const drafts = requests.map(({ id, edits }) => {
    if (id === null) return { id: unit.newId(), before: null, after: pick(edits, SITE_FIELDS) };
    const before = found(stored.get(id));
    return { id, before, after: pick({ ...before, ...edits }, SITE_FIELDS) };
  });
  const namesakes = await findSitesNamed(
    unit.db,
    drafts.map(({ after }) => after.siteName),
  );
  const holders = new Map(namesakes.map(({ nameKey, id }) => [nameKey, id]));

  return drafts.map(({ id, before, after }) => {
    const objections: Objection[] = [];
    const key = siteKey(after.siteName);
    if ((holders.get(key) ?? id) === id) holders.set(key, id);
    else objections.push(NAME_TAKEN);
    const astray = objectToPosition(after);
    if (astray) objections.push({ ...astray, field: 'lat' });
    return { id, outcome: outcomeOf(before, after), before, after, objections };
  });
}

async function writeBatch(unit: ConsoleUnit, batch: PlannedSite[]): Promise<void> {
  const rows = batch.map(({ id, outcome, after }) => ({
    id,
    outcome,
    values: { ...after, nameKey: siteKey(after.siteName) },
  }));
  const [added, changed] = partition(rows, ({ outcome }) => outcome === 'added');
  await updateEach(unit.db, sites, changed);
  if (added.length > 0) {
    await unit.db.insert(sites).values(added.map(({ id, values }) => ({ id, ...values })));
  }
  await audit(
    unit,
    batch.map(({ id, before, after }) => ({
      action: before ? 'edited' : 'added',
      subject: 'site',
      subjectId: id,
      label: after.siteName,
      changes: changesBetween(before, after).filter(({ to }) => before || to !== ''),
    })),
  );
}

export function writeSites(unit: ConsoleUnit, plan: PlannedSite[]): Promise<void> {
  return writePlan(unit, plan, NAME_TAKEN, writeBatch);
}
