import type { ConsoleApi } from '@hitohi/core/contract/console';
import type { Input, Output } from '@hitohi/core/contract/route';
import { objectToRemoving } from '@hitohi/core/rules/coordinators';
import { objection } from '@hitohi/core/rules/objection';
import { found, refuseConflict } from '../../refusal';
import { deleteSessionsOf } from '../access/repository';
import { audit, changesBetween } from '../audit/service';
import type { ConsoleUnit } from '../unit';
import { lockEveryone, saveCoordinator } from './repository';

const ALREADY_ADDED = objection(
  'already_coordinator',
  'A coordinator already has this address.',
  'このメールアドレスの担当者はすでに登録されています。',
  'email',
);

/** Someone who was removed comes back under their old id. */
export async function addCoordinator(
  unit: ConsoleUnit,
  fields: Input<ConsoleApi['addCoordinator']>,
): Promise<Output<ConsoleApi['addCoordinator']>> {
  const known = (await lockEveryone(unit.db)).find(({ email }) => email === fields.email);
  refuseConflict(known?.removedAt === null ? ALREADY_ADDED : null);

  const coordinator = { ...fields, id: known?.id ?? unit.newId(), removedAt: null };
  await saveCoordinator(unit.db, coordinator);
  await audit(unit, {
    action: 'added',
    subject: 'coordinator',
    subjectId: coordinator.id,
    label: coordinator.name,
    changes: changesBetween(null, fields),
  });
  return { coordinator };
}

export async function removeCoordinator(
  unit: ConsoleUnit,
  { id }: Input<ConsoleApi['removeCoordinator']>,
): Promise<Output<ConsoleApi['removeCoordinator']>> {
  const serving = (await lockEveryone(unit.db)).filter(({ removedAt }) => removedAt === null);
  const leaving = found(serving.find((coordinator) => coordinator.id === id));
  refuseConflict(objectToRemoving(leaving, serving));

  await saveCoordinator(unit.db, { ...leaving, removedAt: unit.now.toISOString() });
  await deleteSessionsOf(unit.db, id);
  await audit(unit, {
    action: 'removed',
    subject: 'coordinator',
    subjectId: id,
    label: leaving.name,
  });
  return {};
}
