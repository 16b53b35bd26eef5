import {
  PostingEdits,
  type PostingFields,
  PostingInput,
} from '@hitohi/core/contract/console/postingFields';
import type { Objection } from '@hitohi/core/rules/objection';
import { siteKey } from '@hitohi/core/rules/sites';
import { readTime } from '@hitohi/core/text/typed';
import { plusDays } from '@hitohi/core/time/dates';
import { formatDate, formatHours } from '@hitohi/core/wording/format';
import { compact, groupBy, omit, uniq } from 'es-toolkit';
import { inBatches } from '../../batches';
import { type PlannedPosting, planPostings } from '../../postings/plan';
import { findByCodes } from '../../postings/repository';
import { writePostings } from '../../postings/write';
import type { ConsoleUnit } from '../../unit';
import { readDateCell, readTimeCell } from '../cells/dates';
import { withoutApostrophe } from '../files/apostrophe';
import { isFragile, isSavedFormOf } from '../files/shiftJis';
import { idIn } from '../postingCodes';
import { listCodes, listPostingsOn } from '../repository';
import type { Importer, Match } from './importer';
import { codeIn, distrustCodes } from './keys';
import { withSite } from './postingSite';
import { readSiteNames } from './sites';
import type { Cells } from './table';

type PostingMatch = Match & { stored: PostingFields | undefined };
type Start = Pick<PostingFields, 'workDate' | 'startTime'>;

async function readCodeMatches(
  { db, jobs }: ConsoleUnit,
  rows: Cells[],
): Promise<(cells: Cells) => PostingMatch | Objection> {
  const codes = uniq(rows.flatMap(({ code = '' }) => [withoutApostrophe(code), codeIn(code)]));
  const byCode = new Map((await findByCodes(db, codes)).map((job) => [job.code, job]));
  const byId = new Map(
    (await inBatches(compact(codes.map(idIn)), jobs.findMany)).map((job) => [job.id, job]),
  );
  const distrust = distrustCodes(await listCodes(db), codes);

  return (cells) => {
    const damage = distrust(cells.code);
    if (damage) return { ...damage, field: 'code' };
    const code = codeIn(cells.code);
    const coded = byCode.get(withoutApostrophe(cells.code ?? '')) ?? byCode.get(code);
    const uncoded = coded ? undefined : byId.get(idIn(code) ?? '');
    const stored = coded ?? uncoded;
    const identity = stored ? `id ${stored.id}` : `code ${code}`;
    return { identity, stored, cells: uncoded ? omit(cells, ['code']) : cells };
  };
}

function startIn({ workDate = '', startTime = '' }: Cells): Start | null {
  const [date, time] = [
    readDateCell(withoutApostrophe(workDate)),
    readTimeCell(withoutApostrophe(startTime)),
  ];
  const start = typeof time === 'string' && readTime(time);
  if (typeof date !== 'string' || !start) return null;
  return { workDate: plusDays(date, Number(start.nextDay)), startTime: start.time };
}

const startKey = ({ workDate, startTime }: Partial<Start>): string => `${workDate} ${startTime}`;
const shiftKey = (start: string, site: string, title: string): string =>
  `${start} ${siteKey(site)} ${title}`;

/** A row with no code stands for the posting with its title, site and start, if there is one. */
async function readShiftMatches(
  { db }: ConsoleUnit,
  rows: Cells[],
): Promise<(cells: Cells) => PostingMatch> {
  const dates = uniq(rows.flatMap((cells) => startIn(cells)?.workDate ?? []));
  const jobs = await listPostingsOn(db, dates);
  const byShift = groupBy(jobs, (job) => shiftKey(startKey(job), job.siteName, job.title));
  const fragileByStart = groupBy(
    jobs.filter((job) => isFragile(job.siteName + job.title)),
    startKey,
  );

  return (cells) => {
    const start = startKey(startIn(cells) ?? cells);
    const title = withoutApostrophe(cells.title ?? '');
    const site = withoutApostrophe(cells.siteName ?? '');
    const shift = shiftKey(start, site, title);
    const alike =
      byShift[shift] ??
      fragileByStart[start]?.filter(
        (job) => isSavedFormOf(job.title, title) && isSavedFormOf(job.siteName, site),
      );
    const stored = alike?.find(({ status }) => status !== 'cancelled') ?? alike?.[0];
    return { identity: stored ? `id ${stored.id}` : shift, stored, cells: omit(cells, ['code']) };
  };
}

export const postingImporter: Importer<PostingInput, PlannedPosting> = {
  schemas: { whole: PostingInput, edits: PostingEdits },
  async readMatches(unit, rows) {
    const matchCode = await readCodeMatches(
      unit,
      rows.filter(({ code }) => code),
    );
    const matchShift = await readShiftMatches(
      unit,
      rows.filter(({ code }) => !code),
    );
    const siteNamed = await readSiteNames(unit);
    return (given) => {
      const match = given.code ? matchCode(given) : matchShift(given);
      if ('message' in match) return match;
      const cells = withSite(match.cells, match.stored, siteNamed);
      return 'message' in cells ? cells : { ...match, cells };
    };
  },
  plan: planPostings,
  write: writePostings,
  // With its year, so that a date which was read otherwise than meant shows in the preview.
  describe: (job, language) => ({
    name: job.title,
    detail: `${formatDate(job.workDate, language, 'full')} ${formatHours(job, language)} · ${job.siteName}`,
  }),
};
