import { millisecondsInSecond } from 'date-fns/constants';
import { keyBy, uniq } from 'es-toolkit';
import { type Loop, startLoop } from '../background/loop';
import { idsOf } from '../changes/change';
import type { ChangeFeed } from '../changes/feed';
import type { Log } from '../log';
import type { Store } from '../store/store';
import { endSessions, hasLapsed } from './service';
import type { SessionCache } from './sessionCache';

const WORKERS_AT_A_TIME = 500;

interface UpkeepParts {
  store: Store;
  sessionCache: SessionCache;
  feed: ChangeFeed;
  log: Log;
}

export async function endLapsedSessions(store: Store, workerIds: string[]): Promise<void> {
  if (workerIds.length === 0) return;
  const { sessions, workers, now } = store.read();
  const workerById = keyBy(await workers.findMany(workerIds), (worker) => worker.id);
  const lapsed = (await sessions.list(workerIds)).filter((session) => {
    const worker = workerById[session.workerId];
    return worker && hasLapsed(session, worker, now);
  });
  for (const workerId of uniq(lapsed.map((session) => session.workerId))) {
    await store.write((unit) => endSessions(unit, workerId, hasLapsed));
  }
}

/** Makes a sign-out on another server, or a contact changed by plain SQL, hold on this one. */
export function startSessionUpkeep({ store, sessionCache, feed, log }: UpkeepParts): Loop {
  const changedWorkers: string[] = [];
  const schedule = { name: 'ending lapsed sessions', everyMs: millisecondsInSecond, log };
  const loop = startLoop(schedule, async () => {
    const batch = changedWorkers.slice(0, WORKERS_AT_A_TIME);
    await endLapsedSessions(store, batch);
    changedWorkers.splice(0, batch.length);
    return changedWorkers.length > 0;
  });

  feed.subscribe({
    onReload: sessionCache.forgetAll,
    onChanges(changes) {
      for (const workerId of idsOf(changes, 'worker')) {
        sessionCache.forget(workerId);
        changedWorkers.push(workerId);
        loop.wake();
      }
    },
  });
  return loop;
}
