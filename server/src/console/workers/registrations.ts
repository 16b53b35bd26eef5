/** The one way in which registrations are written, by the form and by a spreadsheet alike. */
import type { Registration } from '@hitohi/core/contract/console/workers';
import { audit, changesBetween, type AuditEvent } from '../audit/service';
import type { ConsoleUnit } from '../unit';
import { insertWorkers } from './repository';

export interface RegistrationChange {
  id: string;
  /** The worker's locked row, or null for a new worker. */
  before: Registration | null;
  /** Exactly the fields of a registration, since each one is logged. */
  after: Registration;
}

/** Takes changes that have been checked. One that changes nothing writes and logs nothing. */
export async function saveRegistrations(
  unit: ConsoleUnit,
  all: RegistrationChange[],
): Promise<void> {
  const events: AuditEvent[] = [];
  for (const { id, before, after } of all) {
    const changes = changesBetween(before, after);
    if (changes.length === 0) continue;
    if (before) await unit.workers.update(id, after);
    const action = before ? 'edited' : 'added';
    events.push({ action, subject: 'worker', subjectId: id, label: after.displayName, changes });
  }

  const createdAt = unit.now.toISOString();
  const added = all.filter(({ before }) => before === null);
  await insertWorkers(
    unit.db,
    added.map(({ id, after }) => ({ ...after, id, createdAt })),
  );
  await audit(unit, events);
}
