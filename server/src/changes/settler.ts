/**
 * Settles what no service has: rows that other tools wrote, and what the clock brings. Settling a
 * row twice does nothing, and the mark moves only after the work, so servers need not take turns
 * and any of them may die at any point.
 */
import type { FastifyBaseLogger } from 'fastify';
import { withoutParameters } from '../db/errors';
import { settleApplication, settleJob, settlePayRequest } from '../settlement/service';
import type { MysqlStore } from '../store/mysqlStore';
import type { Unit } from '../store/store';
import { dueApplications, forgetPostponed, postpone, rowsToRetry } from './backlog';
import { BATCH_SIZE, entriesAfter, markSettled, readMark } from './log';
import { type Unsettled, unsettledAmong } from './unsettled';

/** Each settles one batch, and says whether more may be waiting. */
interface Settler {
  settleChanged: () => Promise<boolean>;
  settleDue: () => Promise<boolean>;
  settlePostponed: () => Promise<boolean>;
}

/** An application to a posting that holds nonsense stays due, so it has to be put off. */
async function settleOrFail(unit: Unit, id: string): Promise<void> {
  await settleApplication(unit, id);
  const dueAt = (await unit.applications.findRow(id))?.dueAt;
  if (dueAt && dueAt <= unit.now.toISOString()) throw new Error('Its posting holds nonsense.');
}

const SETTLE = { job: settleJob, application: settleOrFail, pay_request: settlePayRequest };

export function createSettler(
  store: MysqlStore,
  signal: AbortSignal,
  log: FastifyBaseLogger,
): Settler {
  const { db } = store.read();

  async function settleEach(rows: Unsettled[]): Promise<boolean> {
    for (const row of rows) {
      signal.throwIfAborted();
      try {
        await store.write(async (unit) => {
          await SETTLE[row.kind](unit, row.id);
          await forgetPostponed(unit.db, row);
        });
      } catch (error) {
        const isNews = await postpone(db, row);
        if (isNews) log.warn({ ...row, err: withoutParameters(error) }, 'settlement postponed');
      }
    }
    return rows.length > 0;
  }

  return {
    async settleChanged() {
      const entries = await entriesAfter(db, await readMark(db, 'settled'));
      const last = entries.at(-1);
      if (!last) return false;
      await settleEach(await unsettledAmong(store.read(), entries));
      await markSettled(db, last.seq);
      return entries.length === BATCH_SIZE;
    },
    settleDue: async () => settleEach(await dueApplications(store.read())),
    settlePostponed: async () => settleEach(await rowsToRetry(db)),
  };
}
