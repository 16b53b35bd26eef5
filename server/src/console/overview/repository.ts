import { MAX_WAITING_COUNT, type WaitingCounts } from '@hitohi/core/contract/console/overview';
import { and, count, eq, gte, isNull, type SQL, sql } from 'drizzle-orm';
import type { MySqlTable } from 'drizzle-orm/mysql-core';
import type { Database } from '../../db/connection';
import { applications } from '../../db/schema/applications';
import { payRequests } from '../../db/schema/payRequests';
import { workReports } from '../../db/schema/reports';

async function countFirst(
  db: Database,
  table: MySqlTable,
  where: SQL | undefined,
): Promise<number> {
  const first = db
    .select({ one: sql`1` })
    .from(table)
    .where(where)
    .limit(MAX_WAITING_COUNT);
  const [row] = await db.select({ count: count() }).from(first.as('waiting'));
  return row?.count ?? 0;
}

export async function countWaiting(db: Database, shiftsFrom: Date): Promise<WaitingCounts> {
  const isUndecided = and(
    eq(applications.status, 'pending'),
    gte(applications.shiftStart, shiftsFrom.toISOString()),
  );
  return {
    applications: await countFirst(db, applications, isUndecided),
    reports: await countFirst(db, workReports, isNull(workReports.approvedAt)),
    pay: await countFirst(db, payRequests, eq(payRequests.status, 'requested')),
  };
}
