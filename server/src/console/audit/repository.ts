import type { ConsoleApi } from '@hitohi/core/contract/console';
import type { Page } from '@hitohi/core/contract/console/paging';
import type { Input } from '@hitohi/core/contract/route';
import { and, eq, max, or } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { Database } from '../../db/connection';
import { auditLog, type AuditRow } from '../../db/schema/auditLog';
import { ROWS_PER_STATEMENT } from '../batches';
import { readPage } from '../paging';

export async function insertEntries(db: Database, rows: AuditRow[]): Promise<void> {
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) await db.insert(auditLog).values(batch);
}

export function pageOfEntries(
  db: Database,
  { recordId, subject, after }: Input<ConsoleApi['listAuditLog']>,
): Promise<Page<AuditRow>> {
  return readPage(db.select().from(auditLog), {
    where: and(
      recordId ? or(eq(auditLog.subjectId, recordId), eq(auditLog.parentId, recordId)) : undefined,
      subject ? eq(auditLog.subject, subject) : undefined,
    ),
    orderBy: [auditLog.id],
    descending: true,
    keyOf: (row) => [row.id],
    after,
  });
}

/** What one field of a record held before each change to it. */
export async function listFormerValues(
  db: Database,
  subjectId: string,
  field: string,
): Promise<string[]> {
  const entries = await db
    .select({ changes: auditLog.changes })
    .from(auditLog)
    .where(eq(auditLog.subjectId, subjectId));
  return entries
    .flatMap(({ changes }) => changes)
    .filter((change) => change.field === field && change.from !== null)
    .map(({ from }) => String(from));
}

export async function newestEntryId(db: Database): Promise<string | null> {
  const [newest] = await db.select({ id: max(auditLog.id) }).from(auditLog);
  return newest?.id ?? null;
}
