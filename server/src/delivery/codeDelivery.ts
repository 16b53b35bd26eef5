import * as v from 'valibot';
import { codeExpiry } from '../auth/challenge';
import type { Loop } from '../background/loop';
import type { Lane } from '../db/schema/outbox';
import { type DeliveryParts, startLane } from './lane';
import { type CodeSenders, Mail, type Send, Sms } from './messages';
import { enqueue } from './repository';
import { seal, unseal } from './sealing';

/** Gives senders that only queue, so that no request waits on a mail server or a gateway. */
export function startCodeDelivery(
  parts: DeliveryParts,
  secret: string,
): { senders: CodeSenders; loops: Loop[] } {
  const loops: Loop[] = [];

  function through<Message>(
    lane: Lane,
    schema: v.GenericSchema<Message>,
    send: Send<Message>,
  ): Send<Message> {
    const loop = startLane(lane, parts, async ({ sealed }) => {
      if (sealed !== null) await send(v.parse(schema, unseal(secret, sealed)));
    });
    loops.push(loop);
    return async (message) => {
      const { db, now } = parts.store.read();
      const sealed = seal(secret, message);
      await enqueue(db, [{ lane, sealed, dueAt: now.toISOString(), expiresAt: codeExpiry(now) }]);
      loop.wake();
    };
  }

  const { mail, sms } = parts.senders;
  const senders = {
    mail: through('code_mail', Mail, mail),
    sms: sms && through('code_sms', Sms, sms),
  };
  return { senders, loops };
}
