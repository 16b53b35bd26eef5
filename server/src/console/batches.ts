import { type Column, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';
import type { MySqlColumn, MySqlTable } from 'drizzle-orm/mysql-core';
import { chunk } from 'es-toolkit';
import type { Database } from '../db/connection';

/** Few enough that a statement stays far below MySQL's packet limit, however long the text. */
export const ROWS_PER_STATEMENT = 250;

/** Runs `work` on a few items at a time, in order, and joins what it gives. */
export async function inBatches<Item, Result>(
  items: readonly Item[],
  work: (batch: Item[]) => Promise<Result[]>,
): Promise<Result[]> {
  const results: Result[][] = [];
  for (const batch of chunk(items, ROWS_PER_STATEMENT)) results.push(await work(batch));
  return results.flat();
}

/** Gives each row its own values in one statement. A column that a row leaves out stays as it is. */
export async function updateEach<Table extends MySqlTable & { id: MySqlColumn }>(
  db: Database,
  table: Table,
  rows: { id: string; values: Partial<Table['$inferSelect']> }[],
): Promise<void> {
  const choices: Record<string, SQL> = {};
  for (const [name, column] of Object.entries<Column>(getTableColumns(table))) {
    const cases = rows
      .filter(({ values }) => name in values)
      .map(({ id, values }) => sql`when ${id} then ${sql.param(values[name], column)}`);
    if (cases.length === 0) continue;
    choices[name] = sql`case ${table.id} ${sql.join(cases, sql` `)} else ${column} end`;
  }
  if (Object.keys(choices).length === 0) return;
  const ids = rows.map(({ id }) => id);
  await db.update<MySqlTable>(table).set(choices).where(inArray(table.id, ids));
}
