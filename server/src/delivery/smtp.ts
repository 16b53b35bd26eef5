import { createTransport } from 'nodemailer';
import * as v from 'valibot';
import { isLoopback } from '../settings';
import { type Mail, NoSuchRecipient, type Send, SEND_TIMEOUT_MS } from './messages';

/** Other refusals, such as "relaying denied", are the operator's to mend, and are tried again. */
const UnknownMailbox = v.object({
  command: v.literal('RCPT TO'),
  response: v.pipe(v.string(), v.regex(/^5\d\d[ -]5\.1\.[1-36]\b/)),
});

export function smtpSender(url: string, from: string): Send<Mail> {
  const transport = createTransport({
    url,
    requireTLS: !isLoopback(url),
    connectionTimeout: SEND_TIMEOUT_MS,
    greetingTimeout: SEND_TIMEOUT_MS,
    socketTimeout: SEND_TIMEOUT_MS,
  });
  return async ({ to, subject, text }) => {
    try {
      const headers = { 'Auto-Submitted': 'auto-generated' };
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text, headers });
    } catch (error) {
      throw v.is(UnknownMailbox, error) ? new NoSuchRecipient('No such mailbox') : error;
    }
  };
}
