import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Database } from '../db/connection';
import {
  type ChallengeRow,
  type SessionRow,
  signInChallenges,
  workerSessions,
} from '../db/schema/signIn';

export type ChallengeKey = Pick<ChallengeRow, 'audience' | 'identifier'>;

export interface ChallengeRepository {
  find: (key: ChallengeKey) => Promise<ChallengeRow | undefined>;
  /** Locks the row that has the key of `blank`, which is stored first if there is none. */
  lock: (blank: ChallengeRow) => Promise<ChallengeRow>;
  save: (locked: ChallengeRow) => Promise<void>;
  remove: (key: ChallengeKey) => Promise<void>;
}

export interface SessionRepository {
  find: (id: string) => Promise<SessionRow | undefined>;
  list: (workerIds: string[]) => Promise<SessionRow[]>;
  insert: (row: SessionRow) => Promise<void>;
  touch: (id: string, lastUsedAt: string) => Promise<void>;
  remove: (ids: string[]) => Promise<void>;
}

function keyedAs({ audience, identifier }: ChallengeKey): SQL | undefined {
  return and(eq(signInChallenges.audience, audience), eq(signInChallenges.identifier, identifier));
}

export function challengeRepository(db: Database): ChallengeRepository {
  async function find(key: ChallengeKey): Promise<ChallengeRow | undefined> {
    const [challenge] = await db.select().from(signInChallenges).where(keyedAs(key));
    return challenge;
  }
  return {
    find,
    async lock(blank) {
      // An update that changes nothing still takes the row's exclusive lock.
      const set = { audience: blank.audience };
      await db.insert(signInChallenges).values(blank).onDuplicateKeyUpdate({ set });
      return (await find(blank)) ?? blank;
    },
    async save(locked) {
      await db.update(signInChallenges).set(locked).where(keyedAs(locked));
    },
    async remove(key) {
      await db.delete(signInChallenges).where(keyedAs(key));
    },
  };
}

export function sessionRepository(db: Database): SessionRepository {
  return {
    async find(id) {
      const [session] = await db.select().from(workerSessions).where(eq(workerSessions.id, id));
      return session;
    },
    list: (workerIds) =>
      db.select().from(workerSessions).where(inArray(workerSessions.workerId, workerIds)),
    async insert(row) {
      await db.insert(workerSessions).values(row);
    },
    async touch(id, lastUsedAt) {
      await db.update(workerSessions).set({ lastUsedAt }).where(eq(workerSessions.id, id));
    },
    async remove(ids) {
      await db.delete(workerSessions).where(inArray(workerSessions.id, ids));
    },
  };
}
