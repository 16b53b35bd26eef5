import { type Page, PAGE_SIZE } from '@hitohi/core/contract/console/paging';
import { objection } from '@hitohi/core/rules/objection';
import { and, asc, desc, eq, gt, lt, or, type SQL } from 'drizzle-orm';
import type { MySqlColumn } from 'drizzle-orm/mysql-core';
import { errorCodeOf } from '../db/errors';
import { Refusal } from '../refusal';

/** A select that has its tables, and as yet no condition, order or limit. */
interface Select<Row> {
  where: (condition: SQL | undefined) => {
    orderBy: (...order: SQL[]) => { limit: (count: number) => PromiseLike<Row[]> };
  };
}

interface Listing<Row> {
  where?: SQL | undefined;
  /** Columns that an index holds in this order. None may be null, and together they are unique. */
  orderBy: MySqlColumn[];
  descending?: boolean;
  /** A row's values for `orderBy`. */
  keyOf: (row: Row) => string[];
  after: string | undefined;
}

const NO_SUCH_PAGE = objection(
  'invalid_input',
  'This page does not exist. Start again from the first.',
  'このページは存在しません。最初のページから開き直してください。',
  'after',
);

function toCursor(key: string[]): string {
  return key.map((value) => Buffer.from(value).toString('base64url')).join('.');
}

function beyond(cursor: string, columns: MySqlColumn[], past: typeof gt): SQL | undefined {
  const key = cursor.split('.').map((part) => Buffer.from(part, 'base64url').toString());
  if (key.length !== columns.length) throw new Refusal(400, NO_SUCH_PAGE);
  // Spelled out, because neither server uses an index for `(a, b) > (x, y)`.
  const ties = columns.map((column, place) => eq(column, key[place]));
  return or(
    ...columns.map((column, place) => and(...ties.slice(0, place), past(column, key[place]))),
  );
}

/** Reads on from the last row of the page before, so that every page costs the same. */
export async function readPage<Row>(
  select: Select<Row>,
  { where, orderBy, descending = false, keyOf, after }: Listing<NoInfer<Row>>,
): Promise<Page<Row>> {
  try {
    const rows = await select
      .where(and(where, after ? beyond(after, orderBy, descending ? lt : gt) : undefined))
      .orderBy(...orderBy.map(descending ? desc : asc))
      .limit(PAGE_SIZE + 1);
    const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
    return { items: rows.slice(0, PAGE_SIZE), next: last ? toCursor(keyOf(last)) : null };
  } catch (error) {
    // MySQL will not compare a date column with text that is no date.
    if (after && errorCodeOf(error) === 'ER_WRONG_VALUE') throw new Refusal(400, NO_SUCH_PAGE);
    throw error;
  }
}
