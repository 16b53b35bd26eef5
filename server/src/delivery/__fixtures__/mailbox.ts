import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../messages';
import { createReception, type Inbox, listenOnLoopback } from './inbox';

/** Mail to this domain is refused for good. */
export const UNKNOWN_DOMAIN = 'unknown.example';

function refusal(responseCode: number, text: string): Error {
  return Object.assign(new Error(text), { responseCode });
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox(): Promise<Inbox<Mail>> {
  const reception = createReception<Mail>();
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, answer) {
      if (address.endsWith(`@${UNKNOWN_DOMAIN}`)) return answer(refusal(550, '5.1.1 User unknown'));
      void reception
        .admits()
        .then((admitted) => answer(admitted ? null : refusal(451, '4.3.0 Try later')));
    },
    onData(stream, { envelope }, answer) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) reception.take({ to: address, subject, text });
        answer();
      }, answer);
    },
  });
  // A sender that is stopped in mid-message resets its connection, which is no fault of the mailbox.
  smtp.on('error', () => undefined);
  const port = await listenOnLoopback(smtp.server);
  return reception.open(`smtp://127.0.0.1:${port}`, () => new Promise((done) => smtp.close(done)));
}
