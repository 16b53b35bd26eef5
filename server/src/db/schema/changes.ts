import { bigint, int, mysqlEnum, mysqlTable, primaryKey, varchar } from 'drizzle-orm/mysql-core';
import { CHANGE_KINDS } from '../../changes/change';
import { ID, instant, UTC_NOW } from '../columns';

const AS_NUMBER = { mode: 'number' } as const;

/** Written by triggers. */
export const changeLog = mysqlTable('change_log', {
  id: bigint(AS_NUMBER).autoincrement().primaryKey(),
  /** The entry's place in the feed, with no gaps. A server stamps it after the commit. */
  seq: bigint(AS_NUMBER).unique('change_log_seq'),
  kind: mysqlEnum(CHANGE_KINDS).notNull(),
  rowId: varchar({ length: 64 }).notNull(),
  workerId: varchar(ID),
  createdAt: instant().notNull().default(UTC_NOW),
});

/** How far the log has been stamped, and how far it has been settled. */
export const changeMarks = mysqlTable('change_marks', {
  name: mysqlEnum(['stamped', 'settled']).primaryKey(),
  seq: bigint(AS_NUMBER).notNull(),
});

/** Rows that were locked or held nonsense when their turn came, so that the rest need not wait. */
export const postponedSettlements = mysqlTable(
  'postponed_settlements',
  {
    kind: mysqlEnum(['job', 'application', 'pay_request']).notNull(),
    id: varchar(ID).notNull(),
    tries: int().notNull(),
    retryAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.id] })],
);
