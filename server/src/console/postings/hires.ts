import type { ConsoleApi } from '@hitohi/core/contract/console';
import type { Page } from '@hitohi/core/contract/console/paging';
import type { Hire, HireCounts, TermChange } from '@hitohi/core/contract/console/postings';
import type { Input } from '@hitohi/core/contract/route';
import type { Language } from '@hitohi/core/enums';
import { awaitsAcknowledgement } from '@hitohi/core/rules/terms';
import { wordChanges } from '@hitohi/core/wording/terms';
import { mapValues } from 'es-toolkit';
import { jobAsOwed } from '../../applications/view';
import type { JobRow } from '../../db/schema/jobPostings';
import { ifSound } from '../../jobs/soundness';
import { found } from '../../refusal';
import { lookUpIn } from '../../rowsById';
import { readCandidates } from '../applications/reading';
import { pageAmong } from '../applications/repository';
import type { ConsoleUnit } from '../unit';
import { type HireRow, listHireRows, readDetailsReceipts } from './repository';

type HireFacts = Pick<Hire, 'id' | 'hourlyWage' | 'detailsReadAt' | 'unacknowledged'> & {
  isBetterPaid: boolean;
  hasReported: boolean;
};

const GROUPS: Record<keyof HireCounts, (hire: HireFacts) => boolean> = {
  all: () => true,
  unread: (hire) => hire.detailsReadAt === null,
  read: (hire) => hire.detailsReadAt !== null,
  unacknowledged: (hire) => hire.unacknowledged.length > 0,
  betterPaid: (hire) => hire.isBetterPaid,
  unreported: (hire) => !hire.hasReported,
};

export function unacknowledgedBy(
  hire: HireRow & { job: JobRow },
  language: Language,
): TermChange[] {
  const [job, seen] = [jobAsOwed(hire), hire.acknowledgedTerms];
  const isBehind = seen && ifSound(job) && awaitsAcknowledgement({ ...hire, job });
  return isBehind ? wordChanges(seen, job, language) : [];
}

/** A rule decides the groups, not SQL, so this little is read of every hire. Slots bound it. */
async function readFacts(unit: ConsoleUnit, job: JobRow, rows: HireRow[]): Promise<HireFacts[]> {
  const receipts = await readDetailsReceipts(unit.db, job.id);
  return rows.map((row) => {
    const { hourlyWage } = jobAsOwed({ ...row, job });
    return {
      id: row.id,
      hourlyWage,
      detailsReadAt: receipts.get(row.workerId) ?? null,
      unacknowledged: unacknowledgedBy({ ...row, job }, unit.language),
      isBetterPaid: hourlyWage > job.hourlyWage,
      hasReported: row.reportState === 'completed',
    };
  });
}

export async function readStaffing(
  unit: ConsoleUnit,
  id: string,
): Promise<{ job: JobRow; hires: HireFacts[] }> {
  // Hires first, so that one made meanwhile cannot leave the slots looking undercounted.
  const rows = await listHireRows(unit.db, id);
  const job = found(await unit.jobs.find(id));
  return { job, hires: await readFacts(unit, job, rows) };
}

export function countHires(hires: HireFacts[]): HireCounts {
  return mapValues(GROUPS, (belongs) => hires.filter(belongs).length);
}

export async function listHires(
  unit: ConsoleUnit,
  { id, group, after }: Input<ConsoleApi['listHires']>,
): Promise<Page<Hire>> {
  const wanted = (await readStaffing(unit, id)).hires.filter(GROUPS[group]);
  const factsOf = lookUpIn(wanted);
  const ids = wanted.map((hire) => hire.id);
  const { items, next } = await readCandidates(unit, await pageAmong(unit.db, ids, after));
  return { items: items.map((hire) => ({ ...hire, ...factsOf(hire.id) })), next };
}
