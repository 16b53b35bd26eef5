import type { ConsoleApi } from '@hitohi/core/contract/console';
import type { Registration } from '@hitohi/core/contract/console/workers';
import type { Input, Output } from '@hitohi/core/contract/route';
import { objectToRegistration, takenBy, UNIQUE_FIELDS } from '@hitohi/core/rules/registration';
import { endSessions, liftPause } from '../../auth/service';
import { errorCodeOf } from '../../db/errors';
import type { WorkerRow } from '../../db/schema/workers';
import { found, refuseConflict, refuseInput } from '../../refusal';
import { audit, changesBetween, type AuditEvent } from '../audit/service';
import type { ConsoleUnit } from '../unit';
import { type RegistrationChange, saveRegistrations } from './registrations';
import { findHolder } from './repository';
import { toRegistration } from './view';

type ById = Input<ConsoleApi['getWorker']>;
type Done = Output<ConsoleApi['editWorker']>;

function about({ id, displayName }: WorkerRow): Omit<AuditEvent, 'action'> {
  return { subject: 'worker', subjectId: id, label: displayName };
}

async function refuseTaken(unit: ConsoleUnit, { id, after }: RegistrationChange): Promise<void> {
  for (const field of UNIQUE_FIELDS) {
    const holder = after[field] && (await findHolder(unit.db, field, after[field]));
    if (holder && holder.id !== id) refuseConflict(takenBy(holder, field));
  }
}

async function checkAndSave(unit: ConsoleUnit, change: RegistrationChange): Promise<void> {
  refuseInput(objectToRegistration(change.after, change.before, unit.now));
  try {
    await saveRegistrations(unit, [change]);
  } catch (error) {
    // The unique keys decide, which holds under a race too. This only finds out whom to name.
    if (errorCodeOf(error) === 'ER_DUP_ENTRY') await refuseTaken(unit, change);
    throw error;
  }
}

export async function registerWorker(
  unit: ConsoleUnit,
  after: Registration,
): Promise<Output<ConsoleApi['registerWorker']>> {
  const id = unit.newId();
  await checkAndSave(unit, { id, before: null, after });
  return { id };
}

export async function editWorker(
  unit: ConsoleUnit,
  { id, ...edits }: Input<ConsoleApi['editWorker']>,
): Promise<Done> {
  const before = toRegistration(found(await unit.workers.lock(id)));
  await checkAndSave(unit, { id, before, after: { ...before, ...edits } });
  return {};
}

async function setSuspended(
  unit: ConsoleUnit,
  id: string,
  suspended: boolean,
  reason?: string,
): Promise<Done> {
  const worker = found(await unit.workers.lock(id));
  const changes = changesBetween(worker, { suspended });
  if (changes.length === 0) return {};

  await unit.workers.update(id, { suspended });
  const action = suspended ? 'suspended' : 'reinstated';
  await audit(unit, { action, ...about(worker), changes, reason });
  return {};
}

export function suspendWorker(
  unit: ConsoleUnit,
  { id, reason }: Input<ConsoleApi['suspendWorker']>,
): Promise<Done> {
  return setSuspended(unit, id, true, reason);
}

export function reinstateWorker(unit: ConsoleUnit, { id }: ById): Promise<Done> {
  return setSuspended(unit, id, false);
}

export async function liftSignInPause(unit: ConsoleUnit, { id }: ById): Promise<Done> {
  const worker = found(await unit.workers.find(id));
  await liftPause(unit, worker);
  await audit(unit, { action: 'pause_lifted', ...about(worker) });
  return {};
}

export async function signOutWorker(unit: ConsoleUnit, { id }: ById): Promise<Done> {
  const worker = found(await unit.workers.find(id));
  await endSessions(unit, id);
  await audit(unit, { action: 'signed_out', ...about(worker) });
  return {};
}
