import type { ConsoleApi } from '@hitohi/core/contract/console';
import type { AuditEntry, FieldChange } from '@hitohi/core/contract/console/audit';
import type { Input, Output } from '@hitohi/core/contract/route';
import type { ConsoleUnit } from '../unit';
import { insertEntries, pageOfEntries } from './repository';

export interface AuditEvent extends Pick<AuditEntry, 'action' | 'subject' | 'subjectId' | 'label'> {
  /** Another record whose history shows this too, such as an application's posting. */
  parentId?: string;
  changes?: FieldChange[];
  reason?: string | null;
}

type Fields<Names extends PropertyKey> = { [Name in Names]?: FieldChange['to'] };

/** Compares only the fields that `after` names, so no other column of `before` can be logged. */
export function changesBetween<Names extends string>(
  before: Fields<NoInfer<Names>> | null,
  after: Fields<Names>,
): FieldChange[] {
  const changes: FieldChange[] = [];
  for (const field in after) {
    const [from, to] = [before?.[field] ?? null, after[field]];
    if (to !== undefined && to !== from) changes.push({ field, from, to });
  }
  return changes;
}

/** Records what the unit's actor did, in the same transaction as the change itself. */
export function audit(unit: ConsoleUnit, events: AuditEvent | AuditEvent[]): Promise<void> {
  const rows = [events]
    .flat()
    .map(({ parentId = null, changes = [], reason = null, ...event }) => ({
      ...event,
      id: unit.newId(),
      at: unit.now.toISOString(),
      actorId: unit.actor.id,
      actorName: unit.actor.name,
      parentId,
      changes,
      reason,
    }));
  return insertEntries(unit.db, rows);
}

export function listAuditLog(
  unit: ConsoleUnit,
  filter: Input<ConsoleApi['listAuditLog']>,
): Promise<Output<ConsoleApi['listAuditLog']>> {
  return pageOfEntries(unit.db, filter);
}
