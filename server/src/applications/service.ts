import type { Input } from '@hitohi/core/contract/route';
import type { WorkerApi } from '@hitohi/core/contract/worker';
import type { Application } from '@hitohi/core/entities/application';
import {
  datesAround,
  isLive,
  objectToApplying,
  objectToWithdrawing,
} from '@hitohi/core/rules/apply';
import { objectToDates } from '@hitohi/core/rules/search';
import { objectToStaleTerms, termsOf } from '@hitohi/core/rules/terms';
import type { JobRow } from '../db/schema/jobPostings';
import { ifSound } from '../jobs/soundness';
import { found, refuseConflict, refuseInput } from '../refusal';
import { changeApplication } from '../settlement/service';
import type { Unit } from '../store/store';
import { lockOwnApplication } from './locking';
import { type ApplicationRecord, newApplicationRow } from './record';
import type { ApplicationFilter } from './repository';
import { jobAsOwed, toApplication } from './view';

type OneApplication = Promise<{ application: Application }>;

export async function findApplications(
  unit: Unit,
  filter: ApplicationFilter,
): Promise<Application[]> {
  const records = await unit.applications.list(filter);
  return records.map((record) => toApplication(record, unit.now));
}

export async function listApplications(
  unit: Unit,
  workerId: string,
  { from, to }: Input<WorkerApi['listApplications']>,
): Promise<{ applications: Application[] }> {
  if (from && to) refuseInput(objectToDates({ from, to }, Infinity));
  return { applications: await findApplications(unit, { workerId, from, to }) };
}

/** Inserts a pending application to a locked posting. The caller settles it. */
export async function addApplication(
  unit: Unit,
  job: JobRow,
  workerId: string,
  message: string | null,
): Promise<ApplicationRecord> {
  const row = newApplicationRow({
    id: unit.newId(),
    workerId,
    jobId: job.id,
    status: 'pending',
    message,
    createdAt: unit.now.toISOString(),
  });
  await unit.applications.insert(row);
  return { ...row, job, steps: [], report: null };
}

export async function applyToJob(
  unit: Unit,
  workerId: string,
  { id, message, seenTerms }: Input<WorkerApi['applyToJob']>,
): OneApplication {
  const job = found(ifSound(await unit.jobs.lock(id)));
  const worker = found(await unit.workers.lock(workerId));
  const bookings = await findApplications(unit, { workerId, ...datesAround(job) });

  const alreadyMade = bookings.find((other) => other.jobId === job.id && isLive(other));
  if (alreadyMade) return { application: alreadyMade };
  refuseConflict(objectToApplying({ job, worker, bookings }, unit.now));
  refuseConflict(objectToStaleTerms(job, seenTerms));

  const settled = await changeApplication(unit, await addApplication(unit, job, workerId, message));
  return { application: toApplication(settled, unit.now) };
}

export async function withdrawApplication(
  unit: Unit,
  workerId: string,
  { id }: Input<WorkerApi['withdrawApplication']>,
): OneApplication {
  const record = await lockOwnApplication(unit, workerId, id);
  if (record.status !== 'withdrawn') refuseConflict(objectToWithdrawing(record));
  const withdrawn = await changeApplication(unit, record, { status: 'withdrawn' });
  return { application: toApplication(withdrawn, unit.now) };
}

export async function acknowledgeChanges(
  unit: Unit,
  workerId: string,
  { id, seenTerms }: Input<WorkerApi['acknowledgeChanges']>,
): OneApplication {
  const record = await lockOwnApplication(unit, workerId, id);
  if (record.status !== 'hired') return { application: toApplication(record, unit.now) };

  const acknowledgedTerms = termsOf(jobAsOwed(record));
  refuseConflict(objectToStaleTerms(acknowledgedTerms, seenTerms));
  const acknowledged = await changeApplication(unit, record, { acknowledgedTerms });
  return { application: toApplication(acknowledged, unit.now) };
}
