import type { PushData } from '@hitohi/core/entities/notice';
import type { PushPlatform } from '@hitohi/core/enums';
import * as v from 'valibot';

export const Sms = v.object({ to: v.string(), text: v.string() });
export type Sms = v.InferOutput<typeof Sms>;

export const Mail = v.object({ ...Sms.entries, subject: v.string() });
export type Mail = v.InferOutput<typeof Mail>;

export interface Push {
  token: string;
  platform: PushPlatform;
  title: string;
  text: string;
  data: PushData;
}

/** Resolves once the message has been accepted. */
export type Send<Message> = (message: Message) => Promise<void>;

/** A sender that is null has not been set up. */
export interface Senders {
  mail: Send<Mail>;
  sms: Send<Sms> | null;
  push: Send<Push> | null;
}

export type CodeSenders = Pick<Senders, 'mail' | 'sms'>;

/** The address, number or push token is no good, so there is no use in sending again. */
export class NoSuchRecipient extends Error {}

/** How long a mail server, gateway or relay may keep silent. */
export const SEND_TIMEOUT_MS = 15_000;

export function shorten(text: string, most: number): string {
  const characters = [...text];
  return characters.length <= most ? text : `${characters.slice(0, most - 1).join('')}…`;
}
