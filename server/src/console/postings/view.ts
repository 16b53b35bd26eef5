import { hash } from 'node:crypto';
import { POSTING_FIELDS, type PostingFields } from '@hitohi/core/contract/console/postingFields';
import type { PostingRow } from '@hitohi/core/contract/console/postings';
import type { JobRow } from '../../db/schema/jobPostings';
import { nonsenseIn } from '../../jobs/soundness';

/** Worked out from the fields themselves, so another tool's edit changes it too. */
export function versionOf(job: PostingFields): string {
  const values = JSON.stringify(POSTING_FIELDS.map((name) => job[name]));
  return hash('sha256', values, 'base64url');
}

export function toPostingRow(job: JobRow, waitingByJob: Map<string, number>): JobRow & PostingRow {
  return { ...job, nonsense: nonsenseIn(job), waiting: waitingByJob.get(job.id) ?? 0 };
}
