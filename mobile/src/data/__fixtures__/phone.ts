import { at } from '@hitohi/core/__fixtures__/examples';
import { type ManualTimers, manualTimers } from '@hitohi/core/__fixtures__/timers';
import { WebSocket } from 'ws';
import type { TokenStore } from '../../device/device';
import type { Account } from '../account/account';
import { type AppData, openAppData } from '../appData';
import type { KeyValueStorage } from '../storage';
import { type ScriptedServer, startScriptedServer } from './scriptedServer';
import { aWorker } from './worker';

export function storageOn(disk: Map<string, string>): KeyValueStorage {
  return {
    getAllKeys: () => Promise.resolve([...disk.keys()].sort()),
    getItem: (key) => Promise.resolve(disk.get(key) ?? null),
    setItem: (key, text) => Promise.resolve(void disk.set(key, text)),
    removeItem: (key) => Promise.resolve(void disk.delete(key)),
  };
}

/** A phone whose storage and keychain outlast each launch of the app, and whose clock is set. */
export class Phone {
  readonly disk = new Map<string, string>();
  readonly storage = storageOn(this.disk);
  token: string | null = null;
  readonly tokenStore: TokenStore = {
    read: () => Promise.resolve(this.token),
    write: (token) => Promise.resolve(void (this.token = token)),
    clear: () => Promise.resolve(void (this.token = null)),
  };
  now = at('08:30');
  timers: ManualTimers = manualTimers();
  private running: AppData | undefined;

  constructor(readonly server: ScriptedServer) {}

  get app(): AppData {
    if (!this.running) throw new Error('The app has not been launched.');
    return this.running;
  }

  get account(): Account | null {
    return this.app.session.store.getState().account;
  }

  async launch(): Promise<void> {
    this.running?.connectivity.setState({ foreground: false });
    this.running?.session.store.getState().account?.queue.stop();
    this.timers = manualTimers();
    this.running = await openAppData({
      apiUrl: this.server.url,
      storage: this.storage,
      tokenStore: this.tokenStore,
      deviceLanguage: () => 'en',
      openSocket: (url) => new WebSocket(url),
      recheckConnection: () => undefined,
      newId: () => crypto.randomUUID(),
      now: () => this.now,
      after: this.timers.after,
    });
  }

  signIn(workerId = 'worker', token = `token-of-${workerId}`): Promise<void> {
    return this.app.session.signIn({ token, worker: aWorker(workerId) });
  }
}

export async function signedInPhone(): Promise<{ phone: Phone; server: ScriptedServer }> {
  const phone = new Phone(await startScriptedServer());
  await phone.launch();
  await phone.signIn();
  return { phone, server: phone.server };
}
