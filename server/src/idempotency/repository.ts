import { eq } from 'drizzle-orm';
import type { Database } from '../db/connection';
import { type IdempotencyKeyRow, idempotencyKeys } from '../db/schema/idempotencyKeys';

export interface IdempotencyRepository {
  /** Stores a new key, or gives the row that already has it, once that row's work has committed. */
  claim: (row: IdempotencyKeyRow) => Promise<IdempotencyKeyRow | undefined>;
  keepAnswer: (id: string, answer: unknown) => Promise<void>;
}

export function idempotencyRepository(db: Database): IdempotencyRepository {
  return {
    async claim(row) {
      const [{ affectedRows }] = await db.insert(idempotencyKeys).ignore().values(row);
      if (affectedRows > 0) return undefined;
      const [earlier] = await db
        .select()
        .from(idempotencyKeys)
        .where(eq(idempotencyKeys.id, row.id));
      return earlier;
    },
    async keepAnswer(id, answer) {
      await db.update(idempotencyKeys).set({ answer }).where(eq(idempotencyKeys.id, id));
    },
  };
}
