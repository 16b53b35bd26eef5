/** How the dev panel and the browser tests steer the stand-ins. It runs in Node and in a browser. */
import { PushData } from '@hitohi/core/entities/notice';
import { PUSH_PLATFORMS } from '@hitohi/core/enums';
import type { Reminder } from '@hitohi/mobile/device/notifications';
import * as v from 'valibot';

export const PHONE_PATH = '/phone/';

/** Server-sent events: each is a `Push` that the relay took for the `token` in the query. */
export const PUSH_STREAM_PATH = '/dev/push-stream';

export const LOCATION_MODES = [
  'granted',
  'approximate',
  'denied',
  'services_off',
  'timeout',
] as const;

export const TOKYO_STATION = { lat: 35.681236, lng: 139.767125 };

/** What the status bar and the home bar take of a phone that has a notch, in points. */
export const CUT_OUTS = { top: 48, bottom: 34 };

export const Push = v.object({ title: v.string(), body: v.string(), data: PushData });
export type Push = v.InferOutput<typeof Push>;

export const PhoneSettings = v.object({
  location: v.optional(v.picklist(LOCATION_MODES), 'granted'),
  position: v.optional(v.object({ lat: v.number(), lng: v.number() }), TOKYO_STATION),
  notifications: v.optional(v.picklist(['granted', 'denied']), 'granted'),
  /** True for a phone whose owner has already answered both permission prompts. */
  prompted: v.optional(v.boolean(), false),
  platform: v.optional(v.picklist(PUSH_PLATFORMS), 'android'),
  /** 2 is text at 200%. */
  textSize: v.optional(v.number(), 1),
  notch: v.optional(v.boolean(), false),
  /** Whether a field that has the focus brings up something as large as a keyboard. */
  keyboard: v.optional(v.boolean(), false),
  /** The push whose tap starts the app. */
  launchedBy: v.optional(v.nullable(PushData), null),
});
export type PhoneSettings = v.InferOutput<typeof PhoneSettings>;

/** Settings travel in the fragment, which outlives a reload but reaches no server or storage. */
export function settingsFragment(settings: Partial<PhoneSettings>): string {
  return `#${encodeURIComponent(JSON.stringify(settings))}`;
}

/** The phone's page keeps one at `window.phoneRemote`. */
export interface PhoneRemote {
  settings: () => PhoneSettings;
  configure: (changes: Partial<PhoneSettings>) => void;
  /** Delivers a scripted push, as if the relay had sent it. */
  push: (push: Push) => void;
  /** Soonest first. */
  reminders: () => readonly Reminder[];
  /** Shows the soonest reminder now. False when none is scheduled. */
  ringNextReminder: () => boolean;
  /** Every address that the app asked the phone to open, oldest first. */
  openedLinks: () => readonly string[];
}

declare global {
  var phoneRemote: PhoneRemote;
}
