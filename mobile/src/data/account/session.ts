import { CallFailure } from '@hitohi/core/client/failure';
import { workerApi } from '@hitohi/core/contract/worker';
import { Worker } from '@hitohi/core/entities/worker';
import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type ApiParts, createApi } from '../api';
import type { DataParts } from '../parts';
import { openRecordStore } from '../storage';
import { type Account, openAccount, openCache } from './account';
import { SIGNED_IN_WORKER } from './profile';

export interface SessionState {
  account: Account | null;
  /** True when it was the server that ended the last sign-in. */
  expired: boolean;
}

export interface Session {
  store: StoreApi<SessionState>;
  /** What was typed into forms. It outlasts a 401, for the same worker. */
  drafts: Map<string, unknown>;
  signIn: (verified: { token: string; worker: Worker }) => Promise<void>;
  signOut: () => Promise<void>;
  /** Tells the server of a sign-out that was made without a connection. */
  finishSignOut: () => Promise<void>;
}

export async function restoreSession(
  parts: DataParts & ApiParts,
  queries: QueryClient,
): Promise<Session> {
  const { tokenStore } = parts;
  const store = createStore<SessionState>(() => ({ account: null, expired: false }));
  const drafts = new Map<string, unknown>();
  let heldToken = await tokenStore.read().catch(() => null);
  let profile = await openRecordStore(parts.storage, 'profile');
  let lastWorker = profile.read(SIGNED_IN_WORKER, Worker);

  async function begin(token: string, worker: Worker): Promise<void> {
    const account: Account = await openAccount(parts, queries, {
      token,
      worker,
      profile,
      onSignedOut() {
        if (store.getState().account !== account) return;
        void Promise.allSettled([end({ expired: true }), forget(token)]);
      },
    });
    queries.clear();
    store.setState({ account, expired: false });
  }

  async function end({ expired }: { expired: boolean }): Promise<void> {
    const { account } = store.getState();
    store.setState({ account: null, expired });
    queries.clear();
    await account?.close();
  }

  async function forget(token: string): Promise<void> {
    if (heldToken !== token) return;
    heldToken = null;
    await tokenStore.clear();
  }

  // The token is held until the server has ended it, since that is what stops push to this phone.
  // The same ends a token that iOS has kept from before the app was reinstalled.
  async function finishSignOut(): Promise<void> {
    const token = heldToken;
    if (token === null || profile.names().length > 0) return;
    const ended = await createApi(parts, { token })(workerApi.signOut, {}).then(
      () => true,
      (failure) => failure instanceof CallFailure && !failure.retryable,
    );
    if (ended) await forget(token);
  }

  // A sign-in that ended because the keychain lost its token has cleared nothing.
  async function makeWayFor(worker: Worker): Promise<void> {
    await finishSignOut();
    heldToken = null;
    await profile.destroy();
    if (lastWorker && lastWorker.id !== worker.id) {
      drafts.clear();
      await (await openCache(parts.storage, lastWorker.id)).destroy();
    }
    lastWorker = worker;
  }

  if (heldToken !== null && lastWorker) await begin(heldToken, lastWorker);

  return {
    store,
    drafts,
    finishSignOut,
    async signIn({ token, worker }) {
      await makeWayFor(worker);
      // The token goes first, so that a profile is never stored beside another worker's token.
      await tokenStore.write(token);
      profile = await openRecordStore(parts.storage, 'profile');
      heldToken = token;
      await profile.write(SIGNED_IN_WORKER, worker);
      await begin(token, worker);
    },
    async signOut() {
      drafts.clear();
      await end({ expired: false });
      void finishSignOut();
    },
  };
}
