import type { PushData } from '@hitohi/core/entities/notice';
import type { PushPlatform } from '@hitohi/core/enums';
import type { Permission } from './permission';

/** Starts listening, and returns the function that stops it. */
export type Subscribe<Value> = (listener: (value: Value) => void) => () => void;

export interface PushMessage {
  title: string;
  body: string;
  data: PushData;
}

export interface PushGateway {
  platform: PushPlatform;
  getPermission: () => Promise<Permission>;
  /** Asks for permission the first time. Null when it is refused or no token can be had. */
  register: () => Promise<string | null>;
  /** A push that arrives while the app is open. The system shows no banner for it. */
  onMessage: Subscribe<PushMessage>;
  /** A tap on a push. One that came before anyone listened, as on a cold start, is kept. */
  onTap: Subscribe<PushData>;
  /** Takes all that the app has shown out of the notification centre. */
  dismissAll: () => void;
}

export interface Reminder {
  jobId: string;
  at: Date;
  title: string;
  body: string;
}

/** Notifications that the phone shows by itself, with or without a connection. */
export interface Reminders {
  /** Makes these the only ones scheduled, leaving out those in the past. It never prompts. */
  replace: (reminders: readonly Reminder[]) => Promise<void>;
  /** Gives the job's id. A tap that came before anyone listened is kept. */
  onTap: Subscribe<string>;
}

/** iOS keeps no more than this many scheduled notifications for an app. */
const MAX_SCHEDULED = 64;

/** The reminders that a phone should hold, soonest first. */
export function upcoming(reminders: readonly Reminder[], now: Date): Reminder[] {
  return reminders
    .filter(({ at }) => at > now)
    .sort((first, second) => first.at.getTime() - second.at.getTime())
    .slice(0, MAX_SCHEDULED);
}
