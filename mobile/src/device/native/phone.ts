import Constants from 'expo-constants';
import * as v from 'valibot';
import type { Device } from '../device';
import { links } from './links';
import { location } from './location';
import { GoogleMap } from './map/GoogleMap';
import { createPushGateway } from './push';
import { createReminders } from './reminders';
import { tokenStore } from './tokenStore';

/** The real parts. Call it once, as the app starts, so that no tap on a notification is missed. */
export function connectPhone(): Device {
  return {
    apiUrl: v.parse(v.string(), Constants.expoConfig?.extra?.apiUrl),
    MapView: GoogleMap,
    location,
    tokenStore,
    push: createPushGateway(),
    reminders: createReminders(),
    links,
  };
}
