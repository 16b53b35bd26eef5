import type { PostingFields } from '@hitohi/core/contract/console/postingFields';
import type { AuditEvent } from '../audit/service';

/** Copies share a title, so the audit log names a posting with its date. */
export function aboutPosting(
  id: string,
  { title, workDate }: PostingFields,
): Omit<AuditEvent, 'action'> {
  return { subject: 'posting', subjectId: id, label: `${title} · ${workDate}` };
}
