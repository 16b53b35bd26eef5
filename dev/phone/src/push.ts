import type { PushData } from '@hitohi/core/entities/notice';
import type { PushGateway } from '@hitohi/mobile/device/notifications';
import { createTaps } from '@hitohi/mobile/device/taps';
import * as v from 'valibot';
import { permissionFor, promptFor } from './permissions';
import { Push, PUSH_STREAM_PATH } from './protocol';
import { changeSettings, readSettings } from './settings';
import { addToShade, clearShade } from './system/shade';

const TOKEN_KEY = 'stand-in.push-token';

const listeners = new Set<(push: Push) => void>();
const taps = createTaps<PushData>();
let relayed: EventSource | null = null;

export function deliverPush(push: Push): void {
  if (permissionFor('notifications') !== 'granted') return;
  addToShade({ title: push.title, body: push.body, onTap: () => taps.emit(push.data) });
  listeners.forEach((listener) => listener(push));
}

function followRelay(token: string): EventSource {
  const stream = new EventSource(`${PUSH_STREAM_PATH}?token=${token}`);
  stream.addEventListener('message', ({ data }) => {
    deliverPush(v.parse(v.pipe(v.string(), v.parseJson(), Push), data));
  });
  return stream;
}

function register(): string | null {
  if (promptFor('notifications') !== 'granted') return null;
  const token = localStorage.getItem(TOKEN_KEY) ?? `browser-${Math.random().toString(36).slice(2)}`;
  localStorage.setItem(TOKEN_KEY, token);
  relayed ??= followRelay(token);
  return token;
}

export function createPushGateway(): PushGateway {
  const { platform, launchedBy } = readSettings();
  if (launchedBy) {
    taps.emit(launchedBy);
    changeSettings({ launchedBy: null });
  }
  return {
    platform,
    getPermission: () => Promise.resolve(permissionFor('notifications')),
    register: () => Promise.resolve(register()),
    onMessage: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    onTap: taps.subscribe,
    dismissAll: clearShade,
  };
}
