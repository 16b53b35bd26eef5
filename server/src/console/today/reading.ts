import type { ConsoleApi } from '@hitohi/core/contract/console';
import { type Page, PAGE_SIZE } from '@hitohi/core/contract/console/paging';
import type { BoardGroup, BoardRow, DayFigures } from '@hitohi/core/contract/console/today';
import type { Input } from '@hitohi/core/contract/route';
import {
  type Attendance,
  attendanceAt,
  hasShownUp,
  objectToReplacing,
  rankOf,
} from '@hitohi/core/rules/attendance';
import { trueTimeOf } from '@hitohi/core/rules/phoneClock';
import { japanDate } from '@hitohi/core/time/japan';
import { uniq } from 'es-toolkit';
import { inOrderOf, lookUpIn } from '../../rowsById';
import { unacknowledgedBy } from '../postings/hires';
import { countWaiting } from '../postings/repository';
import type { ConsoleUnit } from '../unit';
import { countUnfilled, listHireIds } from './repository';
import type { Roster } from './roster';
import { canFlagNoShow, toAttendanceFacts } from './view';

async function readRows(unit: ConsoleUnit, ids: string[]): Promise<BoardRow[]> {
  const records = inOrderOf(ids, await unit.applications.list({ ids }));
  const workerOf = lookUpIn(await unit.workers.findMany(records.map(({ workerId }) => workerId)));
  const waiting = await countWaiting(unit.db, uniq(records.map(({ jobId }) => jobId)));

  return records.map((record) => {
    const facts = toAttendanceFacts(record);
    return {
      id: record.id,
      worker: workerOf(record.workerId),
      job: record.job,
      attendance: attendanceAt(facts, unit.now),
      unacknowledged: unacknowledgedBy(record, unit.language),
      wrongClock: record.steps.some((tap) => trueTimeOf(tap) !== null),
      noShow: facts.isNoShow,
      canFlagNoShow: canFlagNoShow(record, unit.now),
      standby: objectToReplacing(facts, unit.now) ? 0 : (waiting.get(record.jobId) ?? 0),
      awaitsApproval: record.report?.approvedAt === null,
    };
  });
}

function belongsTo(group: BoardGroup, { state, needsAttention }: Attendance): boolean {
  return group === 'everyone' || group === state || (group === 'attention' && needsAttention);
}

/** `after` is the rank and place of the last row of the page before. */
export async function listBoard(
  unit: ConsoleUnit,
  { date: given, group, q, after = '' }: Input<ConsoleApi['listBoard']>,
  roster: Roster,
): Promise<Page<BoardRow>> {
  const date = given ?? japanDate(unit.now);
  const matches = q ? new Set(await listHireIds(unit.db, date, { q })) : null;
  const [, lastRank = -1, lastPlace = ''] = /^(\d+) (.*)$/s.exec(after) ?? [];

  const ahead = (await roster(unit, date))
    .flatMap(({ id, place, facts }) => {
      const attendance = attendanceAt(facts, unit.now);
      const isWanted = belongsTo(group, attendance) && (matches?.has(id) ?? true);
      return isWanted ? { id, place, rank: rankOf(attendance) } : [];
    })
    .filter(({ rank, place }) => (rank === +lastRank ? place > lastPlace : rank > +lastRank))
    .sort((first, second) => first.rank - second.rank);

  const last = ahead.length > PAGE_SIZE ? ahead[PAGE_SIZE - 1] : undefined;
  const ids = ahead.slice(0, PAGE_SIZE).map(({ id }) => id);
  return { items: await readRows(unit, ids), next: last ? `${last.rank} ${last.place}` : null };
}

export async function getDayFigures(
  unit: ConsoleUnit,
  input: Input<ConsoleApi['getDayFigures']>,
  roster: Roster,
): Promise<DayFigures> {
  const today = japanDate(unit.now);
  const date = input.date ?? today;
  const hires = (await roster(unit, date)).map(({ facts }) => facts);
  const states = hires.map((facts) => attendanceAt(facts, unit.now).state);
  return {
    date,
    isToday: date === today,
    hired: hires.length,
    arrived: hires.filter(hasShownUp).length,
    runningLate: states.filter((state) => state === 'running_late').length,
    noReport: states.filter((state) => state === 'no_report').length,
    unfilled: await countUnfilled(unit.db, date),
  };
}
