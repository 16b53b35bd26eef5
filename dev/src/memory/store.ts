import type { Clock, Store, Unit } from '@hitohi/server/store/store';
import { limitAsync } from 'es-toolkit';
import { v7 as uuid } from 'uuid';
import { memoryRepositories } from './repositories';
import type { Tables } from './tables';

/** `draft` is for writing rows as another tool would. */
export type MemoryWork<Result> = (unit: Unit, draft: Tables) => Promise<Result>;

export interface MemoryStore extends Store {
  write: <Result>(work: MemoryWork<Result>) => Promise<Result>;
}

function unitOn(tables: Tables, now: Date): Unit {
  return { ...memoryRepositories(tables), now, newId: () => uuid() };
}

/** Works on a copy, which takes the tables' place unless the work throws. */
export async function transact<Result>(
  tables: Tables,
  now: Date,
  work: MemoryWork<Result>,
): Promise<Result> {
  const draft = tables.snapshot();
  const result = await work(unitOn(draft, now), draft);
  tables.restore(draft);
  return result;
}

export function createMemoryStore(
  tables: Tables,
  clock: Clock,
  afterCommit: (before: Tables) => Promise<void>,
): MemoryStore {
  return {
    read: () => unitOn(tables, clock()),
    write: limitAsync<MemoryStore['write']>(async (work) => {
      const before = tables.snapshot();
      const result = await transact(tables, clock(), work);
      await afterCommit(before);
      return result;
    }, 1),
  };
}
