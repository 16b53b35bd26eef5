import { millisecondsInMinute } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import type { SignedInWorker } from '../http/workerRouter';
import type { Clock, Store } from '../store/store';
import { hasLapsed } from './service';
import { hashToken } from './tokens';

/** Who holds a token. Answers are kept in the process, so that a request normally costs no query. */
export interface SessionCache {
  identify: (token: string) => Promise<SignedInWorker | null>;
  /** For a worker whose row or sessions have changed. */
  forget: (workerId: string) => void;
  forgetAll: () => void;
}

/** A kept answer is checked again after this long, which is also when its use is recorded. */
const TRUSTED_MS = 15 * millisecondsInMinute;
const MAX_SESSIONS = 100_000;

interface Entry {
  caller: SignedInWorker;
  checkedAt: number;
}

export function createSessionCache(store: Store, clock: Clock): SessionCache {
  const bySession = new LRUCache<string, Entry>({ max: MAX_SESSIONS });
  /** An answer counts only while it is listed here, so one deletion forgets a whole worker. */
  const byWorker = new LRUCache<string, WeakSet<Entry>>({ max: MAX_SESSIONS });

  async function check(sessionId: string): Promise<SignedInWorker | null> {
    const { sessions, workers, now } = store.read();
    const workerId = (await sessions.find(sessionId))?.workerId;
    if (workerId === undefined) return null;

    // The list is taken before the rows are read, so a change in between discards this answer.
    const answers = byWorker.get(workerId) ?? new WeakSet();
    byWorker.set(workerId, answers);
    const [session, worker] = await Promise.all([sessions.find(sessionId), workers.find(workerId)]);
    if (!session || !worker || hasLapsed(session, worker, now)) return null;
    if (now.getTime() - Date.parse(session.lastUsedAt) >= TRUSTED_MS) {
      await sessions.touch(sessionId, now.toISOString());
    }

    const answer = { caller: { workerId, sessionId }, checkedAt: now.getTime() };
    answers.add(answer);
    bySession.set(sessionId, answer);
    return answer.caller;
  }

  function isTrusted(answer: Entry): boolean {
    const isRecent = clock().getTime() - answer.checkedAt < TRUSTED_MS;
    return isRecent && byWorker.get(answer.caller.workerId)?.has(answer) === true;
  }

  return {
    async identify(token) {
      const sessionId = hashToken(token);
      const answer = bySession.get(sessionId);
      return answer && isTrusted(answer) ? answer.caller : check(sessionId);
    },
    forget: (workerId) => void byWorker.delete(workerId),
    forgetAll: () => byWorker.clear(),
  };
}
