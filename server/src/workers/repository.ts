import { eq, inArray } from 'drizzle-orm';
import type { Database } from '../db/connection';
import { type WorkerRow, workers } from '../db/schema/workers';

export interface WorkerRepository {
  find: (id: string) => Promise<WorkerRow | undefined>;
  findMany: (ids: string[]) => Promise<WorkerRow[]>;
  /** Held while a rule looks across the worker's jobs or pay requests. */
  lock: (id: string) => Promise<WorkerRow | undefined>;
  update: (id: string, changes: Partial<WorkerRow>) => Promise<void>;
}

export function workerRepository(db: Database): WorkerRepository {
  return {
    async find(id) {
      const [worker] = await db.select().from(workers).where(eq(workers.id, id));
      return worker;
    },
    findMany: (ids) => db.select().from(workers).where(inArray(workers.id, ids)),
    async lock(id) {
      const [worker] = await db.select().from(workers).where(eq(workers.id, id)).for('update');
      return worker;
    },
    async update(id, changes) {
      await db.update(workers).set(changes).where(eq(workers.id, id));
    },
  };
}
