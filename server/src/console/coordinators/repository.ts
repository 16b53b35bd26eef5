import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { type CoordinatorRow, coordinators } from '../../db/schema/coordinators';

export const isServing = isNull(coordinators.removedAt);

export function listServing(db: Database): Promise<CoordinatorRow[]> {
  return db.select().from(coordinators).where(isServing).orderBy(coordinators.id);
}

export async function findServing(
  db: Database,
  email: string,
): Promise<CoordinatorRow | undefined> {
  const [row] = await db
    .select()
    .from(coordinators)
    .where(and(isServing, eq(coordinators.email, email)));
  return row;
}

/** Removed ones too. The lock keeps two administrators from removing each other at once. */
export function lockEveryone(db: Database): Promise<CoordinatorRow[]> {
  return db.select().from(coordinators).orderBy(coordinators.id).for('update');
}

export async function saveCoordinator(db: Database, row: CoordinatorRow): Promise<void> {
  const { id, ...fields } = row;
  await db.insert(coordinators).values(row).onDuplicateKeyUpdate({ set: fields });
}
