/**
 * Settles what no service has: rows that other tools wrote, and what the clock brings. Settling a
 * row twice does nothing, and the mark moves only after the work, so servers need not take turns
 * and any of them may die at any point. Each step says whether more may be waiting.
 */
import { type Loop, startLoop } from '../background/loop';
import { BATCH_SIZE, entriesAfter, markSettled, readMark } from '../changes/changeLog';
import type { Log } from '../log';
import type { MysqlStore } from '../store/mysqlStore';
import type { Unit } from '../store/store';
import {
  dueApplications,
  failIfLocked,
  forgetPostponed,
  postpone,
  rowsToRetry,
} from './repository';
import { settleApplication, settleJob, settlePayRequest } from './service';
import { type Unsettled, unsettledAmong } from './unsettled';

interface Settling {
  store: MysqlStore;
  log: Log;
  stopping: AbortSignal;
}

/** An application to a posting that holds nonsense stays due, so it has to be put off. */
async function settleOrFail(unit: Unit, id: string): Promise<void> {
  await settleApplication(unit, id);
  const dueAt = (await unit.applications.findRow(id))?.dueAt;
  if (dueAt && dueAt <= unit.now.toISOString()) throw new Error('Its posting holds nonsense.');
}

const SETTLE = { job: settleJob, application: settleOrFail, pay_request: settlePayRequest };

async function settleEach({ store, log, stopping }: Settling, rows: Unsettled[]): Promise<boolean> {
  const { db } = store.read();
  let hasFailed = false;
  for (const row of rows) {
    if (stopping.aborted) break;
    try {
      // A posting that another tool holds would otherwise cost a wait for each of its applicants.
      if (hasFailed && row.kind === 'application') await failIfLocked(db, row.id);
      await store.write(async (unit) => {
        await SETTLE[row.kind](unit, row.id);
        await forgetPostponed(unit.db, row);
      });
    } catch (error) {
      hasFailed = true;
      const isFirstTry = await postpone(db, row);
      if (isFirstTry) log.warn({ ...row, err: error }, 'settlement postponed');
    }
  }
  return rows.length > 0;
}

async function settleChanged(settling: Settling): Promise<boolean> {
  const unit = settling.store.read();
  const entries = await entriesAfter(unit.db, await readMark(unit.db, 'settled'));
  const last = entries.at(-1);
  if (!last) return false;
  await settleEach(settling, await unsettledAmong(unit, entries));
  if (!settling.stopping.aborted) await markSettled(unit.db, last.seq);
  return entries.length === BATCH_SIZE;
}

async function settleDue(settling: Settling): Promise<boolean> {
  return settleEach(settling, await dueApplications(settling.store.read()));
}

async function settlePostponed(settling: Settling): Promise<boolean> {
  return settleEach(settling, await rowsToRetry(settling.store.read().db));
}

/** Wake it when rows have changed. Due and postponed rows are looked for every second. */
export function startSettler(store: MysqlStore, log: Log): Loop {
  const start = (name: string, step: typeof settleDue): Loop =>
    startLoop({ name, everyMs: 1000, log }, (stopping) => step({ store, log, stopping }));
  const changed = start('settling changed rows', settleChanged);
  const due = start('settling due applications', settleDue);
  const postponed = start('settling postponed rows', settlePostponed);
  return {
    wake: changed.wake,
    stop: async () => void (await Promise.all([changed.stop(), due.stop(), postponed.stop()])),
  };
}
