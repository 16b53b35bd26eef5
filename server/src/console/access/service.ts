import type { Coordinator, Role } from '@hitohi/core/contract/console/coordinators';
import { objection } from '@hitohi/core/rules/objection';
import { addSeconds } from 'date-fns/addSeconds';
import { secondsInWeek } from 'date-fns/constants';
import { SIGNED_OUT } from '../../auth/refusals';
import { hashToken, newToken } from '../../auth/tokens';
import { Refusal } from '../../refusal';
import type { MysqlUnit } from '../../store/mysqlStore';
import { findServing } from '../coordinators/repository';
import type { SignedInCoordinator } from '../router';
import { deleteExpiredSessions, findSignedIn, insertSession } from './repository';

export const SESSION_SECONDS = secondsInWeek;

const NOT_A_COORDINATOR = objection(
  'not_a_coordinator',
  'No coordinator has this address. Ask an administrator to add you.',
  'このメールアドレスは担当者として登録されていません。管理者に追加を依頼してください。',
);
const NOT_AN_ADMINISTRATOR = objection(
  'not_an_administrator',
  'Only an administrator can do this.',
  'この操作ができるのは管理者のみです。',
);

/** For an address whose owner has just proved it with a mailed code. */
export async function startSession(
  { db, now }: MysqlUnit,
  email: string,
): Promise<{ token: string; coordinator: Coordinator }> {
  const coordinator = await findServing(db, email);
  if (!coordinator) throw new Refusal(403, NOT_A_COORDINATOR);

  const token = newToken();
  await deleteExpiredSessions(db, now);
  await insertSession(db, {
    id: hashToken(token),
    coordinatorId: coordinator.id,
    expiresAt: addSeconds(now, SESSION_SECONDS).toISOString(),
  });
  return { token, coordinator };
}

export async function identifyCoordinator(
  { db, now }: MysqlUnit,
  token: string | undefined,
  needed: Role,
): Promise<SignedInCoordinator> {
  const [coordinator] = token ? await findSignedIn(db, [hashToken(token)], now) : [];
  if (!coordinator) throw new Refusal(401, SIGNED_OUT);
  if (needed === 'administrator' && coordinator.role !== needed) {
    throw new Refusal(403, NOT_AN_ADMINISTRATOR);
  }
  return coordinator;
}
