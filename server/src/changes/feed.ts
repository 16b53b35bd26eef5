import type { FastifyBaseLogger } from 'fastify';
import { connect } from '../db/connection';
import type { LiveHub } from '../live/hub';
import type { JobIndex } from '../search/jobIndex';
import { createMysqlStore } from '../store/mysqlStore';
import type { Clock } from '../store/store';
import { pruneLog } from './log';
import { type Chore, repeat } from './repeat';
import { createSettler } from './settler';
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
  log: FastifyBaseLogger;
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
  const stopping = new AbortController();
  const subscribers = new Set<Subscriber>();
  const tail = createTail({ store, index, hub, subscribers, log });
  const settler = createSettler(store, stopping.signal, log);
  let running: Promise<void>[] = [];
  let advancedAt = -Infinity;
  let caughtUpAt = performance.now();

  async function follow(): Promise<boolean> {
    try {
      const hasMore = await tail.advance();
      advancedAt = performance.now();
      if (!hasMore) caughtUpAt = advancedAt;
      return hasMore;
    } catch (error) {
      advancedAt = -Infinity;
      throw error;
    }
  }

  function prune(): Promise<boolean> {
    index.sweep(clock());
    return pruneLog(db, LOG_KEPT_SECONDS);
  }

  const chores: Chore[] = [
    { name: 'following changes', pauseMs: POLL_MS, run: follow },
    { name: 'settling changed rows', pauseMs: 100, run: settler.settleChanged },
    { name: 'settling due applications', pauseMs: 1000, run: settler.settleDue },
    { name: 'settling postponed rows', pauseMs: 1000, run: settler.settlePostponed },
    { name: 'pruning the change log', pauseMs: 60_000, run: prune },
  ];

  return {
    async start() {
      while (await follow());
      running = chores.map((chore) => repeat(chore, stopping.signal, log));
    },
    async stop() {
      stopping.abort();
      await Promise.all(running);
      await db.$client.end();
    },
    isHealthy: () => tail.position() !== null && secondsSince(advancedAt) < STALE_AFTER_SECONDS,
    lagSeconds: () => secondsSince(caughtUpAt),
    subscribe(subscriber) {
      subscribers.add(subscriber);
      return () => void subscribers.delete(subscriber);
    },
  };
}
