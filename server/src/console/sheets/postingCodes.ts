import type { JobRow } from '../../db/schema/jobPostings';

/** Letters in front keep Excel from taking any id for a number or a date. */
const ID_PREFIX = 'HT-';

/** A posting with no code of its own is exported with one made from its id. */
export function exportedCode({ id, code }: Pick<JobRow, 'id' | 'code'>): string {
  return code || ID_PREFIX + id;
}

export function idIn(code: string): string | null {
  return code.startsWith(ID_PREFIX) ? code.slice(ID_PREFIX.length) : null;
}
