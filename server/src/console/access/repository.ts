import { and, eq, getTableColumns, gt, inArray, lte } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import {
  coordinators,
  type CoordinatorSessionRow,
  coordinatorSessions as sessions,
} from '../../db/schema/coordinators';
import { isServing } from '../coordinators/repository';
import type { SignedInCoordinator } from '../router';

/** Those of these sessions that still hold. Nothing caches this, so a removal counts at once. */
export function findSignedIn(
  db: Database,
  sessionIds: string[],
  now: Date,
): Promise<SignedInCoordinator[]> {
  return db
    .select({ ...getTableColumns(coordinators), sessionId: sessions.id })
    .from(sessions)
    .innerJoin(coordinators, eq(coordinators.id, sessions.coordinatorId))
    .where(
      and(inArray(sessions.id, sessionIds), gt(sessions.expiresAt, now.toISOString()), isServing),
    );
}

export async function insertSession(db: Database, session: CoordinatorSessionRow): Promise<void> {
  await db.insert(sessions).values(session);
}

export async function deleteSession(db: Database, id: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, id));
}

export async function deleteSessionsOf(db: Database, coordinatorId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.coordinatorId, coordinatorId));
}

export async function deleteExpiredSessions(db: Database, now: Date): Promise<void> {
  await db.delete(sessions).where(lte(sessions.expiresAt, now.toISOString()));
}
