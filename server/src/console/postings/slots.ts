import type { ConsoleApi } from '@hitohi/core/contract/console';
import type { Input, Output } from '@hitohi/core/contract/route';
import { APPLICATION_STATUSES } from '@hitohi/core/enums';
import { objectToOutsideHires } from '@hitohi/core/rules/hiring';
import { found, refuseConflict } from '../../refusal';
import { settleJob } from '../../settlement/service';
import { listApplicationsTo } from '../applications/repository';
import { audit, changesBetween } from '../audit/service';
import type { ConsoleUnit } from '../unit';
import { aboutPosting } from './audit';

/** It counts the hires afresh, so it also corrects whatever another tool left in `slots_filled`. */
export async function recordOutsideHires(
  unit: ConsoleUnit,
  { id, count }: Input<ConsoleApi['recordOutsideHires']>,
): Promise<Output<ConsoleApi['recordOutsideHires']>> {
  const job = found(await unit.jobs.lock(id));
  const all = await listApplicationsTo(unit.db, [id], [...APPLICATION_STATUSES]);
  const hired = all.filter(({ status }) => status === 'hired');
  refuseConflict(objectToOutsideHires(count, job.slotsTotal - hired.length));

  // Settlement has yet to move the slot of any decision that it has not seen.
  const slotsFilled = count + all.filter(({ settledStatus }) => settledStatus === 'hired').length;
  const changes = changesBetween(job, { slotsFilled });
  if (changes.length === 0) return {};

  await unit.jobs.update(id, { slotsFilled });
  await settleJob(unit, id);
  await audit(unit, { action: 'edited', ...aboutPosting(job.id, job), changes });
  return {};
}
