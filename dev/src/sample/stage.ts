/**
 * Sample data is acted out through the real services, each act at its own time in the past. So it
 * holds only what the rules allow, with the notices and slot counts that follow.
 */
import type { ApplicationStatus, Language } from '@hitohi/core/enums';
import { lockApplication } from '@hitohi/server/applications/locking';
import { applyToJob } from '@hitohi/server/applications/service';
import { found, Refusal } from '@hitohi/server/refusal';
import { changeApplication } from '@hitohi/server/settlement/service';
import type { Unit } from '@hitohi/server/store/store';
import { min } from 'date-fns/min';
import { subDays } from 'date-fns/subDays';
import { type MemoryWork, transact } from '../memory/store';
import type { Tables } from '../memory/tables';
import type { Draft } from './postings';

export interface Stage {
  tables: Tables;
  now: Date;
  /** Every worker sees the same postings, so the whole agency writes in one. */
  language: Language;
}

/** Null when the act's time has not come, or a rule refuses it. */
export async function act<Result>(
  { tables, now }: Stage,
  at: Date,
  work: MemoryWork<Result>,
): Promise<Result | null> {
  if (at > now) return null;
  return transact(tables, at, work).catch((error: unknown) => {
    if (error instanceof Refusal) return null;
    throw error;
  });
}

export function publish({ tables, now }: Stage, job: Draft): void {
  if (tables.find('jobs', job.id)) return;
  const createdAt = subDays(min([now, job.applyDeadline]), 10).toISOString();
  tables.insert('jobs', { ...job, createdAt, updatedAt: createdAt });
}

/** Gives the application's id. A new posting is published only if the worker can apply to it. */
export async function apply(
  stage: Stage,
  at: Date,
  { workerId, job, message = null }: { workerId: string; job: Draft; message?: string | null },
): Promise<string | null> {
  const earlier = stage.tables
    .all('applications')
    .find((row) => row.workerId === workerId && row.jobId === job.id);
  if (earlier) return earlier.id;

  return act(stage, at, async (unit, tables) => {
    publish({ ...stage, tables }, job);
    const made = await applyToJob(unit, workerId, { id: job.id, confirmed: true, message });
    return made.application.id;
  });
}

/** Sets a pending application's status, as a coordinator's own tool would. */
export async function decide(unit: Unit, id: string, status: ApplicationStatus): Promise<void> {
  const record = found(await lockApplication(unit, id));
  if (record.status === 'pending') await changeApplication(unit, record, { status });
}
