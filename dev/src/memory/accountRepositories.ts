import type { ChallengeKey } from '@hitohi/server/auth/repository';
import { identifiersOf } from '@hitohi/server/auth/service';
import type { Repositories } from '@hitohi/server/store/store';
import { NO_PUSH } from '@hitohi/server/workers/repository';
import { byId } from './byId';
import type { Tables } from './tables';

const idOf = ({ audience, identifier }: ChallengeKey): string => `${audience} ${identifier}`;

export function accountRepositories(
  tables: Tables,
): Pick<Repositories, 'workers' | 'challenges' | 'sessions' | 'calendarFeeds'> {
  const workers = byId(tables, 'workers');
  const challenges = byId(tables, 'challenges');
  const sessions = byId(tables, 'sessions');
  const feeds = byId(tables, 'calendarFeeds');
  return {
    workers: {
      ...workers,
      findByIdentifier: (identifier) =>
        Promise.resolve(
          tables.all('workers').find((worker) => identifiersOf(worker).includes(identifier)),
        ),
      async releasePushToken(token) {
        const holder = tables.all('workers').find(({ pushToken }) => pushToken === token);
        if (holder) await workers.update(holder.id, NO_PUSH);
      },
    },
    challenges: {
      find: (key) => challenges.find(idOf(key)),
      lock: async (blank) => (await challenges.find(idOf(blank))) ?? blank,
      async save(challenge) {
        await challenges.remove(idOf(challenge));
        await challenges.insert({ ...challenge, id: idOf(challenge) });
      },
      remove: (key) => challenges.remove(idOf(key)),
    },
    sessions: {
      ...sessions,
      list: (workerIds) =>
        Promise.resolve(tables.all('sessions').filter((row) => workerIds.includes(row.workerId))),
      touch: (id, lastUsedAt) => sessions.update(id, { lastUsedAt }),
      remove: (ids) => Promise.resolve(ids.forEach((id) => tables.remove('sessions', id))),
    },
    calendarFeeds: {
      ...feeds,
      findByToken: (hash) =>
        Promise.resolve(tables.all('calendarFeeds').find(({ tokenHash }) => tokenHash === hash)),
      async replace(feed) {
        await feeds.remove(feed.workerId);
        await feeds.insert({ ...feed, id: feed.workerId });
      },
    },
  };
}
