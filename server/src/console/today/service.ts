import type { ConsoleApi } from '@hitohi/core/contract/console';
import type { Input } from '@hitohi/core/contract/route';
import { objectToNoShow, objectToReplacing } from '@hitohi/core/rules/attendance';
import { objectToCancellingHire } from '@hitohi/core/rules/hiring';
import type { ApplicationRecord } from '../../applications/record';
import { found, refuseConflict } from '../../refusal';
import { changeApplication } from '../../settlement/service';
import { cancelHire, hire, lockRecord } from '../applications/service';
import { audit, type AuditEvent } from '../audit/service';
import type { ConsoleUnit } from '../unit';
import { toAttendanceFacts } from './view';

/** What is done about a shift shows in the history of its application, and of its worker. */
export async function auditShift(
  unit: ConsoleUnit,
  { id, workerId, job }: ApplicationRecord,
  event: Omit<AuditEvent, 'subjectId' | 'parentId' | 'label'>,
): Promise<void> {
  const { displayName } = found(await unit.workers.find(workerId));
  const label = `${displayName} · ${job.title}`;
  await audit(unit, { ...event, subjectId: id, parentId: workerId, label });
}

export async function flagNoShow(unit: ConsoleUnit, id: string): Promise<void> {
  const record = await lockRecord(unit, id);
  if (record.noShowAt !== null) return;
  refuseConflict(
    objectToNoShow(toAttendanceFacts(record), unit.now) ?? objectToCancellingHire(record),
  );
  await changeApplication(unit, record, { noShowAt: unit.now.toISOString() });
  await auditShift(unit, record, { action: 'no_show_flagged', subject: 'application' });
}

/** Settles a locked application, with no no-show on it. */
export async function clearNoShow(unit: ConsoleUnit, locked: ApplicationRecord): Promise<void> {
  await changeApplication(unit, locked, { noShowAt: null });
  if (locked.noShowAt === null) return;
  await auditShift(unit, locked, { action: 'no_show_undone', subject: 'application' });
}

/** Also after the hire is cancelled, since the flag stays on the worker's record. */
export async function undoNoShow(unit: ConsoleUnit, id: string): Promise<void> {
  await clearNoShow(unit, await lockRecord(unit, id));
}

/** It names nobody, so that erasing one worker leaves no trace in another's history. */
const REPLACED = { en: 'Replaced from standby', ja: 'キャンセル待ちのスタッフと交代' };

export async function replaceHire(
  unit: ConsoleUnit,
  { id, standbyId }: Input<ConsoleApi['replaceHire']>,
): Promise<void> {
  const record = await lockRecord(unit, id);
  refuseConflict(objectToReplacing(toAttendanceFacts(record), unit.now));

  await unit.applications.lock(record.jobId);
  const [standby] = await unit.applications.list({ ids: [standbyId], jobId: record.jobId });
  await cancelHire(unit, id, REPLACED[unit.language]);
  await hire(unit, found(standby).id);
}
