import { type SQL, sql } from 'drizzle-orm';
import type { MySqlColumn } from 'drizzle-orm/mysql-core';
import type { Database } from './connection';

/**
 * Drizzle takes longer to write a statement out than MySQL takes to run it, and searches wait
 * meanwhile. So the statements behind every tap and every poll are written once for each connection.
 */
export function prepared<Statement>(
  build: (db: Database) => { prepare: () => Statement },
): (db: Database) => Statement {
  const written = new WeakMap<Database, Statement>();
  return (db) => {
    const statement = written.get(db) ?? build(db).prepare();
    written.set(db, statement);
    return statement;
  };
}

/** A value that is given when the statement runs, encoded as the column's values are. */
export function given(name: string, column: MySqlColumn): SQL {
  return sql`${sql.param(sql.placeholder(name), column)}`;
}

/** The list must not be empty. The driver spreads it, so one statement serves any length. */
export function isAmongGiven(column: MySqlColumn, name: string): SQL {
  return sql`${column} IN (${sql.placeholder(name)})`;
}
