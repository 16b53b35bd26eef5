import { uniq } from 'es-toolkit';

/** A step or a work report counts as a change to its application, and an ended session to its worker. */
export const CHANGE_KINDS = ['job', 'application', 'notice', 'worker', 'pay_request'] as const;
export type ChangeKind = (typeof CHANGE_KINDS)[number];

/** A row was inserted, updated or deleted. Whoever cares reads it as it is now. */
export interface Change {
  kind: ChangeKind;
  id: string;
  /** Whose row it is, where the row itself says so. */
  workerId: string | null;
}

export function idsOf(changes: Pick<Change, 'kind' | 'id'>[], kind: ChangeKind): string[] {
  return uniq(changes.filter((change) => change.kind === kind).map((change) => change.id));
}
