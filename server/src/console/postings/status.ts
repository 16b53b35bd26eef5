/** Closing, reopening and cancelling a posting. */
import type { ConsoleApi } from '@hitohi/core/contract/console';
import type { Input, Output } from '@hitohi/core/contract/route';
import { statusBySlots } from '@hitohi/core/rules/posting';
import { objectToStatusChange } from '@hitohi/core/rules/publishing';
import { lockSoundJob } from '../../jobs/locking';
import { refuseConflict } from '../../refusal';
import { settleJob } from '../../settlement/service';
import { listApplicationsTo } from '../applications/repository';
import { audit, changesBetween } from '../audit/service';
import type { ConsoleUnit } from '../unit';
import { aboutPosting } from './audit';
import { readImpact } from './impact';

const ACTIONS = { open: 'reopened', closed: 'closed', cancelled: 'cancelled' } as const;

export async function changeStatus(
  unit: ConsoleUnit,
  id: string,
  to: keyof typeof ACTIONS,
  reason: string | null = null,
): Promise<Output<ConsoleApi['closePosting']>> {
  const job = await lockSoundJob(unit, id);
  refuseConflict(objectToStatusChange(job, to, unit.now));
  const status = statusBySlots({ ...job, status: to });
  if (status === job.status) return {};
  await unit.jobs.update(id, { status, cancelReason: reason });
  await settleJob(unit, id);
  await audit(unit, {
    action: ACTIONS[to],
    ...aboutPosting(job.id, job),
    changes: changesBetween(job, { status }),
    reason,
  });
  return {};
}

export async function previewCancellation(
  unit: ConsoleUnit,
  { id }: Input<ConsoleApi['previewCancellation']>,
): Promise<Output<ConsoleApi['previewCancellation']>> {
  const was = await lockSoundJob(unit, id);
  const live = await listApplicationsTo(unit.db, [id], ['pending', 'hired']);
  const impactOf = await readImpact(
    unit,
    live.map((record) => ({ ...record, was, job: { ...was, status: 'cancelled' } })),
  );
  return impactOf(was.id);
}
