import { backoffMs } from '@hitohi/core/client/backoff';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInSecond } from 'date-fns/constants';
import { type Loop, startLoop } from '../background/loop';
import type { Lane, OutboxRow } from '../db/schema/outbox';
import type { Log } from '../log';
import type { MysqlStore } from '../store/mysqlStore';
import { NoSuchRecipient, type Send, type Senders } from './messages';
import { claimDue, finish, retryAt } from './repository';

/** Longer than the slowest send, so that no message is with two servers at once. */
const CLAIM_MINUTES = 2;

/** `patience` stretches the backoff: someone is waiting for a code, and nobody for a notice. */
const PACE: Record<Lane, { atOnce: number; patience: number }> = {
  code_mail: { atOnce: 10, patience: 1 },
  code_sms: { atOnce: 10, patience: 1 },
  notice_push: { atOnce: 10, patience: 4 },
  notice_mail: { atOnce: 5, patience: 20 },
};

export interface DeliveryParts {
  store: MysqlStore;
  senders: Senders;
  log: Log;
}

/** Sends each due row of one lane until it is accepted, proves hopeless or expires. */
export function startLane(lane: Lane, { store, log }: DeliveryParts, send: Send<OutboxRow>): Loop {
  async function isDoneWith(row: OutboxRow, now: Date): Promise<boolean> {
    const about = { lane, noticeId: row.noticeId, attempts: row.attempts };
    if (row.expiresAt <= now.toISOString()) {
      log.warn(about, 'message expired unsent');
      return true;
    }
    try {
      await send(row);
      return true;
    } catch (error) {
      log.warn({ ...about, err: error }, 'message not sent');
      return error instanceof NoSuchRecipient;
    }
  }

  async function attempt(row: OutboxRow): Promise<void> {
    const isDone = await isDoneWith(row, store.read().now);
    const { db, now } = store.read();
    if (isDone) return finish(db, row);
    return retryAt(db, row, addMilliseconds(now, backoffMs(row.attempts) * PACE[lane].patience));
  }

  return startLoop({ name: `sending ${lane}`, everyMs: millisecondsInSecond, log }, async () => {
    const most = PACE[lane].atOnce;
    const rows = await store.write(({ db, now }) =>
      claimDue(db, { lane, now, until: addMinutes(now, CLAIM_MINUTES), most }),
    );
    await Promise.all(rows.map(attempt));
    return rows.length === most;
  });
}
