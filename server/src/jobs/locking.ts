import type { JobRow } from '../db/schema/jobPostings';
import { found, refuseConflict } from '../refusal';
import type { Unit } from '../store/store';
import { objectToNonsense } from './soundness';

/** Locks a posting for a coordinator, who is told if it must be corrected first. */
export async function lockSoundJob(unit: Unit, id: string): Promise<JobRow> {
  const job = found(await unit.jobs.lock(id));
  refuseConflict(objectToNonsense(job));
  return job;
}
