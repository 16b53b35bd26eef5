import type { Unit } from '../store/store';
import type { ApplicationRecord } from './record';

/** Locks an application, its posting first, and reads both as they stand under those locks. */
export async function lockApplication(
  unit: Unit,
  id: string,
): Promise<ApplicationRecord | undefined> {
  const row = await unit.applications.findRow(id);
  if (!row) return undefined;
  await unit.jobs.lock(row.jobId);
  await unit.applications.lock(row.jobId, id);
  const [record] = await unit.applications.list({ ids: [id] });
  return record;
}
