import { JOB_BUSY } from '../jobs/repository';
import { ownedBy, Refusal } from '../refusal';
import type { Unit } from '../store/store';
import type { ApplicationRecord } from './record';
import type { Applicant } from './repository';

async function lockAndRead(
  unit: Unit,
  { id, jobId }: Applicant,
): Promise<ApplicationRecord | undefined> {
  await unit.jobs.lock(jobId);
  await unit.applications.lock(jobId, id);
  const [record] = await unit.applications.list({ ids: [id] });
  return record;
}

/** Locks an application, its posting first, and reads both as they stand under those locks. */
export async function lockApplication(
  unit: Unit,
  id: string,
): Promise<ApplicationRecord | undefined> {
  const row = await unit.applications.findRow(id);
  return row && lockAndRead(unit, row);
}

/**
 * The same for a worker's own. While its posting holds nonsense the answer is "try again", so that
 * the phone keeps a report queued until the row is mended.
 */
export async function lockOwnApplication(
  unit: Unit,
  workerId: string,
  id: string,
): Promise<ApplicationRecord> {
  const record = await lockAndRead(unit, ownedBy(workerId, await unit.applications.findRow(id)));
  if (!record) throw new Refusal(503, JOB_BUSY);
  return record;
}
