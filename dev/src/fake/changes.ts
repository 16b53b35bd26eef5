import type { Change, ChangeKind } from '@hitohi/server/changes/change';
import type { Tables } from '../memory/tables';

/** What MySQL's triggers would have recorded between two states of the tables. */
export function changesBetween(before: Tables, after: Tables): Change[] {
  const as = (kind: ChangeKind, rows: { id: string; workerId?: string }[]): Change[] =>
    rows.map(({ id, workerId = null }) => ({ kind, id, workerId }));
  const reported = [
    ...after.changedSince(before, 'steps'),
    ...after.changedSince(before, 'reports'),
  ];
  const reportedOn = reported.map(({ applicationId }) => ({ id: applicationId }));
  const ended = before.all('sessions').filter(({ id }) => !after.find('sessions', id));
  const signedOut = ended.map(({ workerId }) => ({ id: workerId }));
  return [
    ...as('job', after.changedSince(before, 'jobs')),
    ...as('application', [...after.changedSince(before, 'applications'), ...reportedOn]),
    ...as('notice', after.changedSince(before, 'notices')),
    ...as('worker', [...after.changedSince(before, 'workers'), ...signedOut]),
  ];
}
