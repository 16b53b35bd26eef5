/**
 * The board's order depends on the clock, so no index holds it, and every open console asks again
 * each second. So a day's facts are kept here, and each call reads only what has changed since.
 */
import type { AttendanceFacts } from '@hitohi/core/rules/attendance';
import { difference, limitAsync, sortBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { listChangedAfter, readMark } from '../../changes/changeLog';
import type { MysqlUnit } from '../../store/mysqlStore';
import { inBatches } from '../batches';
import { listHireIds } from './repository';
import { toAttendanceFacts } from './view';

const DAYS_KEPT = 8;
/** Past this, reading the whole day is no slower. */
const MAX_CHANGES = 5000;

interface RosterEntry {
  id: string;
  /** Sorts by the start of the shift, and keeps a posting's workers together. */
  place: string;
  facts: AttendanceFacts;
}

/** Gives a day's hires, by their place. */
export type Roster = (unit: MysqlUnit, date: string) => Promise<RosterEntry[]>;

interface Day {
  entries: RosterEntry[];
  /** Hires whose posting holds an impossible value. Correcting it logs no change to them. */
  hiddenIds: string[];
  readUpTo: number;
}

function readEntries(unit: MysqlUnit, hireIds: string[]): Promise<RosterEntry[]> {
  return inBatches(hireIds, async (ids) =>
    (await unit.applications.list({ ids })).map((record) => ({
      id: record.id,
      place: [record.shiftStart, record.jobId, record.id].join(),
      facts: toAttendanceFacts(record),
    })),
  );
}

/** The hires to read again, or undefined for the whole day. */
async function staleIdsOf(unit: MysqlUnit, known: Day): Promise<string[] | undefined> {
  const changed = await listChangedAfter(unit.db, 'application', known.readUpTo);
  return changed && changed.length <= MAX_CHANGES ? [...changed, ...known.hiddenIds] : undefined;
}

async function catchUp(unit: MysqlUnit, date: string, known: Day | undefined): Promise<Day> {
  const readUpTo = await readMark(unit.db, 'stamped');
  const among = known && (await staleIdsOf(unit, known));
  if (known && among?.length === 0) return { ...known, readUpTo };

  const stale = new Set(among);
  const kept = among ? known.entries.filter(({ id }) => !stale.has(id)) : [];
  const hireIds = await listHireIds(unit.db, date, { among });
  const fresh = await readEntries(unit, hireIds);
  return {
    readUpTo,
    entries: sortBy([...kept, ...fresh], ['place']),
    hiddenIds: difference(
      hireIds,
      fresh.map(({ id }) => id),
    ),
  };
}

export function createRoster(): Roster {
  const days = new LRUCache<string, Day>({ max: DAYS_KEPT });
  return limitAsync<Roster>(async (unit, date) => {
    const day = await catchUp(unit, date, days.get(date));
    days.set(date, day);
    return day.entries;
  }, 1);
}
