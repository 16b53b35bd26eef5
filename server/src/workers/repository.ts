import { isEmail } from '@hitohi/core/text/contact';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Database } from '../db/connection';
import { prepared } from '../db/prepared';
import { type WorkerRow, workers } from '../db/schema/workers';

export interface WorkerRepository {
  find: (id: string) => Promise<WorkerRow | undefined>;
  findMany: (ids: string[]) => Promise<WorkerRow[]>;
  /** By e-mail address or number. A row that has neither is matched by its `authSubject`. */
  findByIdentifier: (identifier: string) => Promise<WorkerRow | undefined>;
  /** Held while a rule looks across the worker's jobs or pay requests. */
  lock: (id: string) => Promise<WorkerRow | undefined>;
  update: (id: string, changes: Partial<WorkerRow>) => Promise<void>;
  /** Takes a push token from whichever worker has it. */
  releasePushToken: (pushToken: string) => Promise<void>;
}

export const NO_PUSH = { pushToken: null, pushPlatform: null, pushSessionId: null };

const lockById = prepared((db) =>
  db
    .select()
    .from(workers)
    .where(eq(workers.id, sql.placeholder('id')))
    .for('update'),
);

export function workerRepository(db: Database): WorkerRepository {
  return {
    async find(id) {
      const [worker] = await db.select().from(workers).where(eq(workers.id, id));
      return worker;
    },
    findMany: (ids) => db.select().from(workers).where(inArray(workers.id, ids)),
    async findByIdentifier(identifier) {
      const contact = isEmail(identifier) ? workers.email : workers.phone;
      const [byContact] = await db.select().from(workers).where(eq(contact, identifier));
      if (byContact) return byContact;
      const [bySubject] = await db
        .select()
        .from(workers)
        .where(
          and(eq(workers.authSubject, identifier), isNull(workers.email), isNull(workers.phone)),
        );
      return bySubject;
    },
    async lock(id) {
      const [worker] = await lockById(db).execute({ id });
      return worker;
    },
    async update(id, changes) {
      await db.update(workers).set(changes).where(eq(workers.id, id));
    },
    async releasePushToken(pushToken) {
      await db.update(workers).set(NO_PUSH).where(eq(workers.pushToken, pushToken));
    },
  };
}
