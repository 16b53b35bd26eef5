import { PassThrough } from 'node:stream';
import type { MysqlStore } from '../../store/mysqlStore';
import { findSignedIn } from '../access/repository';
import { newestEntryId } from '../audit/repository';

const CHANGED = 'data: changed\n\n';
/** A comment, which a browser ignores. It keeps proxies from closing a quiet stream. */
const NOTHING_NEW = ':\n\n';

/** The event streams of the consoles that are open on this server. */
export interface Streams {
  open: (sessionId: string) => PassThrough;
  noteChange: () => void;
  /** Ends the streams of those who are no longer signed in, and tells the rest of any change. */
  signal: () => Promise<void>;
  /** Ends every stream, and any that opens later, since one would keep the server from stopping. */
  stop: () => void;
}

export function createStreams(store: MysqlStore): Streams {
  const sessionIds = new Map<PassThrough, string>();
  let stopped = false;
  let changed = false;
  let lastEntryId: string | null = null;

  function end(stream: PassThrough): void {
    sessionIds.delete(stream);
    stream.end();
  }

  return {
    open(sessionId) {
      const stream = new PassThrough().on('close', () => sessionIds.delete(stream));
      sessionIds.set(stream, sessionId);
      stream.write(NOTHING_NEW);
      if (stopped) end(stream);
      return stream;
    },
    noteChange() {
      changed = true;
    },
    async signal() {
      const listening = new Map(sessionIds);
      if (listening.size === 0) return;

      const { db, now } = store.read();
      // Sites, settings and coordinators are not in the change feed, but each change is audited.
      const entryId = await newestEntryId(db);
      const signedIn = await findSignedIn(db, [...listening.values()], now);
      const message = changed || entryId !== lastEntryId ? CHANGED : NOTHING_NEW;
      changed = false;
      lastEntryId = entryId;

      for (const [stream, id] of listening) {
        const keepsUp = stream.writable && !stream.writableNeedDrain;
        if (keepsUp && signedIn.some(({ sessionId }) => sessionId === id)) stream.write(message);
        else end(stream);
      }
    },
    stop() {
      stopped = true;
      for (const stream of sessionIds.keys()) end(stream);
    },
  };
}
