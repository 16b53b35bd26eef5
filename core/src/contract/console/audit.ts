import * as v from 'valibot';
import * as field from '../fields';
import type { Route } from '../route';
import { pageFields, pageOf } from './paging';

export const AUDIT_SUBJECTS = [
  'posting',
  'site',
  'application',
  'report',
  'pay_request',
  'worker',
  'coordinator',
  'settings',
  'spreadsheet',
] as const;
export type AuditSubject = (typeof AUDIT_SUBJECTS)[number];

const AUDIT_ACTIONS = [
  'added',
  'edited',
  'removed',
  'closed',
  'reopened',
  'cancelled',
  'details_sent',
  'hired',
  'assigned',
  'rejected',
  'hire_cancelled',
  'no_show_flagged',
  'no_show_undone',
  'filed',
  'approved',
  'amended',
  'refused',
  'paid',
  'suspended',
  'reinstated',
  'pause_lifted',
  'signed_out',
  'imported',
  'exported',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

const Value = v.nullable(v.union([v.string(), v.number(), v.boolean()]));

export const FieldChange = v.object({ field: v.string(), from: Value, to: Value });
export type FieldChange = v.InferOutput<typeof FieldChange>;

export const AuditEntry = v.object({
  id: v.string(),
  at: v.string(),
  actorName: v.string(),
  action: v.picklist(AUDIT_ACTIONS),
  subject: v.picklist(AUDIT_SUBJECTS),
  subjectId: v.string(),
  /** What the record was called at the time. */
  label: v.string(),
  changes: v.array(FieldChange),
  reason: v.nullable(v.string()),
});
export type AuditEntry = v.InferOutput<typeof AuditEntry>;

/** Why a coordinator cancels, refuses or amends something. */
export const reason = field.requiredText(500);

export const auditRoutes = {
  /** Newest first. `recordId` gives one record's history. */
  listAuditLog: {
    method: 'GET',
    path: '/console/api/audit-log',
    access: 'coordinator',
    input: v.object({
      recordId: v.optional(field.id),
      subject: v.optional(v.picklist(AUDIT_SUBJECTS)),
      ...pageFields,
    }),
    output: pageOf(AuditEntry),
  },
} as const satisfies Record<string, Route>;
