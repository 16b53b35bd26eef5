import type { Page } from '@hitohi/core/contract/console/paging';
import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { type CoordinatorRow, coordinators } from '../../db/schema/coordinators';
import { readPage } from '../paging';

export const isServing = isNull(coordinators.removedAt);

export function pageOfServing(db: Database, after?: string): Promise<Page<CoordinatorRow>> {
  return readPage(db.select().from(coordinators), {
    where: isServing,
    orderBy: [coordinators.id],
    keyOf: ({ id }) => [id],
    after,
  });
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
