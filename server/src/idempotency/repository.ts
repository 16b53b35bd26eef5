import { eq, sql } from 'drizzle-orm';
import type { Database } from '../db/connection';
import { given, prepared } from '../db/prepared';
import { type IdempotencyKeyRow, idempotencyKeys } from '../db/schema/idempotencyKeys';

export interface IdempotencyRepository {
  /** Stores a new key, or gives the row that already has it, once that row's work has committed. */
  claim: (row: IdempotencyKeyRow) => Promise<IdempotencyKeyRow | undefined>;
  keepAnswer: (id: string, answer: unknown) => Promise<void>;
}

const insertIfNew = prepared((db) =>
  db
    .insert(idempotencyKeys)
    .ignore()
    .values({
      id: sql.placeholder('id'),
      requestHash: sql.placeholder('requestHash'),
      createdAt: sql.placeholder('createdAt'),
    }),
);
const setAnswer = prepared((db) =>
  db
    .update(idempotencyKeys)
    .set({ answer: given('answer', idempotencyKeys.answer) })
    .where(eq(idempotencyKeys.id, sql.placeholder('id'))),
);

export function idempotencyRepository(db: Database): IdempotencyRepository {
  return {
    async claim(row) {
      const [{ affectedRows }] = await insertIfNew(db).execute(row);
      if (affectedRows > 0) return undefined;
      const [earlier] = await db
        .select()
        .from(idempotencyKeys)
        .where(eq(idempotencyKeys.id, row.id));
      return earlier;
    },
    async keepAnswer(id, answer) {
      await setAnswer(db).execute({ id, answer });
    },
  };
}
