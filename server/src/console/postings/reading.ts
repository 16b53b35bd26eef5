import type { ConsoleApi } from '@hitohi/core/contract/console';
import type { PostingFile, TermChange } from '@hitohi/core/contract/console/postings';
import type { Input, Output } from '@hitohi/core/contract/route';
import type { Language } from '@hitohi/core/enums';
import { awaitsAcknowledgement } from '@hitohi/core/rules/terms';
import { japanDate } from '@hitohi/core/time/japan';
import { wordChanges } from '@hitohi/core/wording/terms';
import type { ApplicationRecord } from '../../applications/record';
import { jobAsOwed } from '../../applications/view';
import { ifSound } from '../../jobs/soundness';
import { found } from '../../refusal';
import { readCandidates } from '../applications/reading';
import { listApplicationsTo } from '../applications/repository';
import type { ConsoleUnit } from '../unit';
import { countWaiting, pageOfPostings, readDetailsReceipts } from './repository';
import { toPostingRow, versionOf } from './view';

export async function listPostings(
  unit: ConsoleUnit,
  filter: Input<ConsoleApi['listPostings']>,
): Promise<Output<ConsoleApi['listPostings']>> {
  const { items, next } = await pageOfPostings(unit.db, filter, japanDate(unit.now));
  const waiting = await countWaiting(
    unit.db,
    items.map(({ id }) => id),
  );
  return { items: items.map((job) => toPostingRow(job, waiting)), next };
}

export function unacknowledgedBy(record: ApplicationRecord, language: Language): TermChange[] {
  const [job, seen] = [jobAsOwed(record), record.acknowledgedTerms];
  const isBehind = seen && ifSound(job) && awaitsAcknowledgement({ ...record, job });
  return isBehind ? wordChanges(seen, job, language) : [];
}

export async function getPosting(
  unit: ConsoleUnit,
  { id }: Input<ConsoleApi['getPosting']>,
): Promise<PostingFile> {
  // Hires first, so that one made meanwhile cannot leave the slots looking undercounted.
  const hired = await listApplicationsTo(unit.db, [id], ['hired']);
  const job = found(await unit.jobs.find(id));
  const waiting = await countWaiting(unit.db, [id]);
  const toCandidate = await readCandidates(unit, hired);
  const receipts = await readDetailsReceipts(unit.db, id);
  return {
    posting: { ...toPostingRow(job, waiting), version: versionOf(job) },
    hires: hired.map((record) => ({
      ...toCandidate(record),
      hourlyWage: jobAsOwed(record).hourlyWage,
      detailsReadAt: receipts.get(record.workerId) ?? null,
      unacknowledged: unacknowledgedBy(record, unit.language),
    })),
  };
}
