import type { AuditAction, AuditSubject, FieldChange } from '@hitohi/core/contract/console/audit';
import { index, mysqlTable, text, varchar } from 'drizzle-orm/mysql-core';
import { ID, instant, jsonText } from '../columns';

/** Append-only. It has no foreign keys, since an entry outlives what it is about. */
export const auditLog = mysqlTable(
  'audit_log',
  {
    id: varchar(ID).primaryKey(),
    at: instant().notNull(),
    actorId: varchar(ID).notNull(),
    actorName: varchar({ length: 100 }).notNull(),
    action: varchar({ length: 32 }).$type<AuditAction>().notNull(),
    subject: varchar({ length: 32 }).$type<AuditSubject>().notNull(),
    subjectId: varchar(ID).notNull(),
    parentId: varchar(ID),
    label: text().notNull(),
    changes: jsonText().$type<FieldChange[]>().notNull(),
    reason: text(),
  },
  (table) => [
    index('audit_log_subject').on(table.subject, table.id),
    index('audit_log_record').on(table.subjectId),
    index('audit_log_parent').on(table.parentId),
  ],
);

export type AuditRow = typeof auditLog.$inferSelect;
