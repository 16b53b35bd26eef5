import type { LiveHub } from '../live/hub';
import type { Log } from '../log';
import type { JobIndex } from '../search/jobIndex';
import type { MysqlStore } from '../store/mysqlStore';
import type { Change } from './change';
import { BATCH_SIZE, entriesAfter, readMark, stamp } from './changeLog';
import { isSoundElseReport } from './nonsense';
import { relayChanges } from './relay';
import { openPostings } from './snapshot';

export interface Subscriber {
  /** Every committed change arrives at least once. */
  onChanges: (changes: Change[]) => void;
  /** Changes were missed, so anything may have changed. */
  onReload: () => void;
}

interface TailParts {
  store: MysqlStore;
  index: JobIndex;
  hub: LiveHub;
  subscribers: Iterable<Subscriber>;
  log: Log;
}

/** One server's place in the change log. */
interface Tail {
  /** The last entry relayed. Null while the index is being loaded. */
  position: () => number | null;
  /** Relays the next batch, and says whether more is waiting. */
  advance: () => Promise<boolean>;
}

export function createTail({ store, index, hub, subscribers, log }: TailParts): Tail {
  const { db } = store.read();
  let position: number | null = null;

  /** The mark is read before the postings, so whatever changes while they load is relayed after. */
  async function reload(): Promise<true> {
    position = null;
    const mark = await readMark(db, 'stamped');
    for (const subscriber of subscribers) subscriber.onReload();

    const unit = store.read();
    index.clear();
    for await (const jobs of openPostings(unit)) {
      for (const job of jobs) if (isSoundElseReport(job, log)) index.put(job, unit.now);
    }
    position = mark;
    hub.resync();
    return true;
  }

  return {
    position: () => position,
    async advance() {
      if (position === null) return reload();
      if ((await stamp(db)) === position) return false;

      const entries = await entriesAfter(db, position);
      const next = position + entries.length;
      if (entries.at(-1)?.seq !== next) {
        log.warn('the change log no longer holds this server’s place; reloading');
        return reload();
      }
      for (const subscriber of subscribers) subscriber.onChanges(entries);
      await relayChanges({ unit: store.read(), index, hub, log }, entries);
      position = next;
      return entries.length === BATCH_SIZE;
    },
  };
}
