import type { Coordinator } from '../contract/console/coordinators';
import { objection, type Objection } from './objection';

const LAST_ADMINISTRATOR = objection(
  'last_administrator',
  'The last administrator cannot be removed. Add another first.',
  '最後の管理者は削除できません。先に別の管理者を追加してください。',
);

export function objectToRemoving(
  leaving: Coordinator,
  everyone: readonly Coordinator[],
): Objection | null {
  const leavesOne = everyone.some(({ id, role }) => role === 'administrator' && id !== leaving.id);
  return leavesOne ? null : LAST_ADMINISTRATOR;
}
