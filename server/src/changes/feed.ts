import { announceIfTime } from '../alerts/announcer';
import { type Loop, startLoop } from '../background/loop';
import { connect } from '../db/connection';
import type { LiveHub } from '../live/hub';
import type { Log } from '../log';
import type { JobIndex } from '../search/jobIndex';
import { startSettler } from '../settlement/settler';
import { createMysqlStore } from '../store/mysqlStore';
import type { Clock } from '../store/store';
import { pruneLog } from './changeLog';
import { createTail, type Subscriber } from './tail';

const POLL_MS = 40;
/** The specification's limit for a change to show. */
const STALE_AFTER_SECONDS = 5;
/** A server that is cut off for longer reloads its index. */
const LOG_KEPT_SECONDS = 3600;
/** A row that another tool holds is put off rather than waited for. */
const LOCK_WAIT_SECONDS = 1;

interface FeedParts {
  databaseUrl: string;
  clock: Clock;
  index: JobIndex;
  hub: LiveHub;
  log: Log;
}

/** Follows the database, and does all that follows from a change in it. */
export interface ChangeFeed {
  /** Resolves once the index is loaded and up to date. */
  start: () => Promise<void>;
  stop: () => Promise<void>;
  isHealthy: () => boolean;
  /** How long ago this server had last seen every change. */
  lagSeconds: () => number;
  /** Gives back the function that ends the subscription. */
  subscribe: (subscriber: Subscriber) => () => void;
}

const secondsSince = (moment: number): number => (performance.now() - moment) / 1000;

export function createChangeFeed({ databaseUrl, clock, index, hub, log }: FeedParts): ChangeFeed {
  // A pool of its own, so that requests queueing for one busy posting cannot hold up the feed.
  const db = connect(databaseUrl, LOCK_WAIT_SECONDS);
  const store = createMysqlStore(db, clock);
  const subscribers = new Set<Subscriber>();
  const tail = createTail({ store, index, hub, subscribers, log });
  let loops: Loop[] = [];
  let failures = 0;
  let advancedAt = -Infinity;
  let caughtUpAt = performance.now();

  async function follow(): Promise<boolean> {
    try {
      const hasMore = await tail.advance();
      failures = 0;
      advancedAt = performance.now();
      if (!hasMore) caughtUpAt = advancedAt;
      return hasMore;
    } catch (error) {
      failures += 1;
      throw error;
    }
  }

  function startLoops(): Loop[] {
    const settler = startSettler(store, log);
    subscribers.add({ onChanges: settler.wake, onReload: settler.wake });
    return [
      startLoop({ name: 'following changes', everyMs: POLL_MS, log }, follow),
      settler,
      startLoop({ name: 'announcing openings', everyMs: 500, log }, () => announceIfTime(store)),
      startLoop({ name: 'pruning changes', everyMs: 60_000, log }, () =>
        pruneLog(db, LOG_KEPT_SECONDS),
      ),
      startLoop({ name: 'sweeping the index', everyMs: 600_000, log }, () =>
        Promise.resolve(index.sweep(clock())),
      ),
    ];
  }

  return {
    async start() {
      while (await follow());
      loops = startLoops();
    },
    async stop() {
      await Promise.all(loops.map((loop) => loop.stop()));
      await db.$client.end();
    },
    // One failure may be one dropped connection, which is no reason to refuse a search.
    isHealthy: () =>
      failures < 2 && tail.position() !== null && secondsSince(advancedAt) < STALE_AFTER_SECONDS,
    lagSeconds: () => secondsSince(caughtUpAt),
    subscribe(subscriber) {
      subscribers.add(subscriber);
      return () => void subscribers.delete(subscriber);
    },
  };
}
