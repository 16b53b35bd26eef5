/**
 * The board's order depends on the clock, so no index holds it, and every open console asks again
 * each second. So a day's signs are kept here, and each call reads only what has changed since.
 */
import type { Signs } from '@hitohi/core/rules/attendance';
import { Mutex, sortBy } from 'es-toolkit';
import { readMark } from '../../changes/changeLog';
import type { MysqlUnit } from '../../store/mysqlStore';
import { inBatches } from '../batches';
import { listChangedAfter } from '../changed';
import { listHireIds } from './repository';
import { toSigns } from './view';

const DAYS_KEPT = 8;
/** Past this, reading the whole day is no slower. */
const MAX_CHANGES = 5000;

interface RollEntry {
  id: string;
  /** Sorts by the start of the shift, and keeps a posting's workers together. */
  place: string;
  signs: Signs;
}

/** Gives a day's hires, by their place. */
export type Roll = (unit: MysqlUnit, date: string) => Promise<RollEntry[]>;

interface Day {
  entries: RollEntry[];
  readUpTo: number;
}

async function readEntries(unit: MysqlUnit, date: string, among?: string[]): Promise<RollEntry[]> {
  return inBatches(await listHireIds(unit.db, date, { among }), async (ids) =>
    (await unit.applications.list({ ids })).map((record) => ({
      id: record.id,
      place: [record.shiftStart, record.jobId, record.id].join(),
      signs: toSigns(record),
    })),
  );
}

async function catchUp(unit: MysqlUnit, date: string, known: Day | undefined): Promise<Day> {
  const readUpTo = await readMark(unit.db, 'stamped');
  const changed = known && (await listChangedAfter(unit.db, 'application', known.readUpTo));
  if (!changed || changed.length > MAX_CHANGES) {
    return { readUpTo, entries: sortBy(await readEntries(unit, date), ['place']) };
  }
  if (changed.length === 0) return { ...known, readUpTo };

  const stale = new Set(changed);
  const kept = known.entries.filter(({ id }) => !stale.has(id));
  const fresh = await readEntries(unit, date, changed);
  return { readUpTo, entries: sortBy([...kept, ...fresh], ['place']) };
}

export function createRoll(): Roll {
  const oneAtATime = new Mutex();
  /** The day that was asked for longest ago comes first. */
  const days = new Map<string, Day>();

  return async (unit, date) => {
    await oneAtATime.acquire();
    try {
      const day = await catchUp(unit, date, days.get(date));
      days.delete(date);
      days.set(date, day);
      for (const old of [...days.keys()].slice(0, -DAYS_KEPT)) days.delete(old);
      return day.entries;
    } finally {
      oneAtATime.release();
    }
  };
}
