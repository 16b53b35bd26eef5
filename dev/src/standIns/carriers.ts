import type { Inbox } from '@hitohi/server/delivery/__fixtures__/inbox';
import { startMailbox } from '@hitohi/server/delivery/__fixtures__/mailbox';
import { startPushRelay } from '@hitohi/server/delivery/__fixtures__/pushRelay';
import { startSmsGateway } from '@hitohi/server/delivery/__fixtures__/smsGateway';
import type { Mail, Push, Sms } from '@hitohi/server/delivery/messages';
import { SAMPLE_AGENCY } from '../sample/accounts';
import { REGISTRATION_PATH } from './site';

/** What the server sends through: a mail server, an SMS gateway and a push relay, on loopback. */
export interface Carriers {
  mailbox: Inbox<Mail>;
  gateway: Inbox<Sms>;
  relay: Inbox<Push>;
  close: () => Promise<unknown>;
}

export async function startCarriers(): Promise<Carriers> {
  const all = await Promise.all([startMailbox(), startSmsGateway(), startPushRelay()]);
  const [mailbox, gateway, relay] = all;
  return { mailbox, gateway, relay, close: () => Promise.all(all.map(({ close }) => close())) };
}

/** The server's settings, as an operator would write them. */
export function environmentFor(
  carriers: Carriers,
  { publicUrl, databaseUrl }: { publicUrl: string; databaseUrl: string },
): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: publicUrl,
    SMTP_URL: carriers.mailbox.url,
    SMS_GATEWAY_URL: carriers.gateway.url,
    PUSH_RELAY_URL: carriers.relay.url,
    MAIL_FROM: `${SAMPLE_AGENCY.name} <jobs@example.com>`,
    AUTH_SECRET: 'a secret for development and for nothing else',
    AGENCY_NAME: SAMPLE_AGENCY.name,
    AGENCY_PHONE: SAMPLE_AGENCY.phone,
    REGISTRATION_URL: publicUrl + REGISTRATION_PATH,
  };
}
