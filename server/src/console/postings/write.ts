/** The second half of the one way in which postings are saved. */
import { statusBySlots } from '@hitohi/core/rules/posting';
import { jobPostings } from '../../db/schema/jobPostings';
import { settleJob } from '../../settlement/service';
import { audit, changesBetween, type AuditEvent } from '../audit/service';
import { updateEach } from '../batches';
import { changedValues, writePlan } from '../planning';
import type { ConsoleUnit } from '../unit';
import { aboutPosting } from './audit';
import { CODE_TAKEN, type PlannedPosting } from './plan';

function auditEventOf({ id, before, after }: PlannedPosting): AuditEvent {
  const about = aboutPosting(id, after);
  const changes = changesBetween(before, after);
  if (!before) return { ...about, action: 'added', changes: changes.filter(({ to }) => to !== '') };
  const isDetails =
    after.preWorkDetails && changes.every(({ field }) => field === 'preWorkDetails');
  return { ...about, action: isDetails ? 'details_sent' : 'edited', changes };
}

async function writeBatch(unit: ConsoleUnit, batch: PlannedPosting[]): Promise<void> {
  const changed = batch.flatMap((planned) => {
    if (!planned.stored) return [];
    const { id, values } = changedValues(planned);
    return { id, values: { ...values, status: statusBySlots({ ...planned.stored, ...values }) } };
  });
  await updateEach(unit.db, jobPostings, changed);

  const createdAt = unit.now.toISOString();
  const added = batch
    .filter(({ outcome }) => outcome === 'added')
    .map(({ id, after }) => ({ ...after, id, createdAt }));
  if (added.length > 0) await unit.db.insert(jobPostings).values(added);

  for (const { id, live } of batch) if (live.length > 0) await settleJob(unit, id);
  await audit(unit, batch.map(auditEventOf));
}

export function writePostings(unit: ConsoleUnit, plan: PlannedPosting[]): Promise<void> {
  return writePlan(unit, plan, CODE_TAKEN, writeBatch);
}
