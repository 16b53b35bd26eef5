import type { Call } from '@hitohi/core/client/call';
import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { restoreSession, type Session } from './account/session';
import { createApi } from './api';
import type { DataParts } from './parts';
import { openPreferences, type Preferences } from './preferences';
import { createQueries } from './queries';
import { openRecordStore, type RecordStore } from './storage';

interface Connectivity {
  online: boolean;
  foreground: boolean;
}

/** The data layer of one running app. */
export interface AppData extends Pick<DataParts, 'newId' | 'now'> {
  /** For the public routes. A worker's calls go through their account. */
  call: Call;
  /** What is kept whoever is signed in. */
  phoneRecords: RecordStore;
  queries: QueryClient;
  preferences: StoreApi<Preferences>;
  connectivity: StoreApi<Connectivity>;
  session: Session;
}

/** Reads the phone's storage and never waits for the network, so the app opens offline. */
export async function openAppData(parts: DataParts): Promise<AppData> {
  const phoneRecords = await openRecordStore(parts.storage, 'phone');
  const preferences = openPreferences(phoneRecords);
  const api = {
    ...parts,
    language: () => preferences.getState().language ?? parts.deviceLanguage(),
  };
  const queries = createQueries();
  const session = await restoreSession(api, queries);
  const connectivity = createStore<Connectivity>(() => ({ online: true, foreground: false }));

  function connect(): void {
    const { account } = session.store.getState();
    if (connectivity.getState().foreground) account?.live.start();
    void account?.queue.flush();
  }

  session.store.subscribe(connect);
  connectivity.subscribe((state, before) => {
    const gained = (fact: keyof Connectivity): boolean => state[fact] && !before[fact];
    // A socket can outlive its network without a word, so it is not trusted across a gap.
    if (!state.foreground || (before.online && !state.online)) {
      session.store.getState().account?.live.stop();
    }
    if (state.online !== before.online || gained('foreground')) connect();
    if (gained('online') || gained('foreground')) {
      void queries.invalidateQueries();
      void session.finishSignOut();
    }
  });

  const { newId, now } = parts;
  return {
    call: createApi(api),
    phoneRecords,
    queries,
    preferences,
    connectivity,
    session,
    newId,
    now,
  };
}
