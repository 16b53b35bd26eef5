import type { ConsoleApi } from '@hitohi/core/contract/console';
import type { Page } from '@hitohi/core/contract/console/paging';
import type { Input } from '@hitohi/core/contract/route';
import { awaitsCoordinator } from '@hitohi/core/rules/payStatus';
import { and, eq, gte, inArray } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { type PayRequestRow, payRequests } from '../../db/schema/payRequests';
import { readPage } from '../paging';

export function pageOfRequests(
  db: Database,
  { status, workerId, after }: Input<ConsoleApi['listPayRequests']>,
): Promise<Page<PayRequestRow>> {
  return readPage(db.select().from(payRequests), {
    where: and(
      status && eq(payRequests.status, status),
      workerId ? eq(payRequests.workerId, workerId) : undefined,
    ),
    orderBy: [payRequests.createdAt, payRequests.id],
    descending: !status || !awaitsCoordinator(status),
    keyOf: (request) => [request.createdAt, request.id],
    after,
  });
}

export function listRequestsSince(
  db: Database,
  workerIds: string[],
  since: string,
): Promise<PayRequestRow[]> {
  return db
    .select()
    .from(payRequests)
    .where(and(inArray(payRequests.workerId, workerIds), gte(payRequests.createdAt, since)));
}
