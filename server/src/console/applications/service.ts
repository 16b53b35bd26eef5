import type { ConsoleApi } from '@hitohi/core/contract/console';
import type { Input, Output } from '@hitohi/core/contract/route';
import { isLive } from '@hitohi/core/rules/apply';
import {
  type HiringFacts,
  objectToAssigning,
  objectToCancellingHire,
  objectToDeciding,
  objectToHiring,
  objectToRejectingRest,
} from '@hitohi/core/rules/hiring';
import { lockApplication } from '../../applications/locking';
import type { ApplicationRecord } from '../../applications/record';
import { addApplication } from '../../applications/service';
import { toWorkDay } from '../../applications/view';
import type { JobRow } from '../../db/schema/jobPostings';
import { lockSoundJob } from '../../jobs/locking';
import { found, refuseConflict } from '../../refusal';
import { lookUpIn } from '../../rowsById';
import { changeApplication } from '../../settlement/service';
import { audit, changesBetween } from '../audit/service';
import type { ConsoleUnit } from '../unit';
import { readBookings } from './bookings';
import { countUnsettledHires } from './repository';

const STATUS_AFTER = {
  hired: 'hired',
  assigned: 'hired',
  rejected: 'rejected',
  hire_cancelled: 'cancelled_by_agency',
} as const;

/** Each record holds its own copy of the posting, so only one of them may move a slot. */
async function decide(
  unit: ConsoleUnit,
  locked: ApplicationRecord[],
  action: keyof typeof STATUS_AFTER,
  reason: string | null = null,
): Promise<void> {
  const status = STATUS_AFTER[action];
  for (const record of locked) await changeApplication(unit, record, { status });
  const workerOf = lookUpIn(await unit.workers.findMany(locked.map(({ workerId }) => workerId)));
  await audit(
    unit,
    locked.map((record) => ({
      action,
      subject: 'application',
      subjectId: record.id,
      parentId: record.jobId,
      label: `${workerOf(record.workerId).displayName} · ${record.job.title}`,
      changes: action === 'assigned' ? [] : changesBetween(record, { status }),
      reason,
    })),
  );
}

export async function lockRecord(unit: ConsoleUnit, id: string): Promise<ApplicationRecord> {
  const record = await lockApplication(unit, id);
  // It is also left out when its posting holds nonsense, which deserves a better answer than 404.
  if (!record) await lockSoundJob(unit, found(await unit.applications.findRow(id)).jobId);
  return found(record);
}

/** The worker's lock keeps their other jobs still while the rule looks across them. */
async function lockFacts(unit: ConsoleUnit, job: JobRow, workerId: string): Promise<HiringFacts> {
  const worker = found(await unit.workers.lock(workerId));
  const bookingsOf = await readBookings(unit.db, [{ workerId, job }]);
  const slotsFilled = job.slotsFilled + (await countUnsettledHires(unit.db, job.id));
  return { job: { ...job, slotsFilled }, worker, bookings: bookingsOf(worker.id) };
}

export async function hire(unit: ConsoleUnit, id: string): Promise<void> {
  const record = await lockRecord(unit, id);
  const facts = await lockFacts(unit, record.job, record.workerId);
  refuseConflict(objectToHiring({ ...facts, status: record.status }, unit.now));
  await decide(unit, [record], 'hired');
}

export async function reject(unit: ConsoleUnit, id: string): Promise<void> {
  const record = await lockRecord(unit, id);
  refuseConflict(objectToDeciding(record.status));
  await decide(unit, [record], 'rejected');
}

export async function cancelHire(
  unit: ConsoleUnit,
  id: string,
  reason: string | null,
): Promise<void> {
  const record = await lockRecord(unit, id);
  refuseConflict(objectToCancellingHire(toWorkDay(record)));
  await decide(unit, [record], 'hire_cancelled', reason);
}

export async function rejectRest(
  unit: ConsoleUnit,
  { id }: Input<ConsoleApi['rejectRest']>,
): Promise<Output<ConsoleApi['rejectRest']>> {
  refuseConflict(objectToRejectingRest(await lockSoundJob(unit, id), unit.now));
  await unit.applications.lock(id);
  const all = await unit.applications.list({ jobId: id });
  const waiting = all.filter(({ status }) => status === 'pending');
  await decide(unit, waiting, 'rejected');
  return { count: waiting.length };
}

export async function assignWorker(
  unit: ConsoleUnit,
  { id, workerId }: Input<ConsoleApi['assignWorker']>,
): Promise<Output<ConsoleApi['assignWorker']>> {
  const job = await lockSoundJob(unit, id);
  await unit.applications.lock(id);
  const applied = (await unit.applications.list({ jobId: id, workerId })).find(isLive);
  if (applied) refuseConflict(objectToDeciding(applied.status));
  refuseConflict(objectToAssigning(await lockFacts(unit, job, workerId)));
  await decide(unit, [applied ?? (await addApplication(unit, job, workerId, null))], 'assigned');
  return {};
}
