import type { Row, TableName, Tables } from './tables';

interface ById<Name extends TableName> {
  find: (id: string) => Promise<Row<Name> | undefined>;
  findMany: (ids: string[]) => Promise<Row<Name>[]>;
  lock: (id: string) => Promise<Row<Name> | undefined>;
  insert: (row: Row<Name>) => Promise<void>;
  update: (id: string, changes: Partial<Row<Name>>) => Promise<void>;
  remove: (id: string) => Promise<void>;
}

/** The store runs one write at a time, so a lock is only a read. */
export function byId<Name extends TableName>(tables: Tables, name: Name): ById<Name> {
  const find: ById<Name>['find'] = (id) => Promise.resolve(tables.find(name, id));
  return {
    find,
    findMany: (ids) => Promise.resolve(tables.all(name).filter(({ id }) => ids.includes(id))),
    lock: find,
    insert: (row) => Promise.resolve(tables.insert(name, row)),
    update: (id, changes) => Promise.resolve(tables.update(name, id, changes)),
    remove: (id) => Promise.resolve(tables.remove(name, id)),
  };
}
