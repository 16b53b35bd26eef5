import type { ConsoleApi } from '@hitohi/core/contract/console';
import type { PostingFile } from '@hitohi/core/contract/console/postings';
import type { Input, Output } from '@hitohi/core/contract/route';
import { japanDate } from '@hitohi/core/time/japan';
import type { ConsoleUnit } from '../unit';
import { countHires, readStaffing } from './hires';
import { countWaiting, pageOfPostings } from './repository';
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

export async function getPosting(
  unit: ConsoleUnit,
  { id }: Input<ConsoleApi['getPosting']>,
): Promise<PostingFile> {
  const { job, hires } = await readStaffing(unit, id);
  const waiting = await countWaiting(unit.db, [id]);
  return {
    posting: { ...toPostingRow(job, waiting), version: versionOf(job) },
    hires: countHires(hires),
  };
}
