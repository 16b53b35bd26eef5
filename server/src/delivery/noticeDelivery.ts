import type { Agency } from '@hitohi/core/contract/worker/agency';
import { millisecondsInSecond } from 'date-fns/constants';
import { type Loop, startLoop } from '../background/loop';
import type { ChangeFeed } from '../changes/feed';
import type { Lane } from '../db/schema/outbox';
import { type DeliveryParts, startLane } from './lane';
import { type DueNotice, findDueNotice, mailNotice, pushNotice, queueNewNotices } from './service';

/** Carries each new notice to the outbox, and from there to a phone or a mailbox. */
export function startNoticeDelivery(
  parts: DeliveryParts,
  agency: Agency,
  feed: ChangeFeed,
): Loop[] {
  const { store, senders, log } = parts;
  const laneOf = (lane: Lane, run: (due: DueNotice) => Promise<void>): Loop =>
    startLane(lane, parts, async (row) => {
      const due = await findDueNotice(store.read(), row);
      if (due) await run(due);
    });
  const lanes = [
    laneOf('notice_push', (due) => pushNotice(store.read(), due, senders.push)),
    laneOf('notice_mail', (due) => mailNotice(due, agency, senders.mail)),
  ];

  const schedule = { name: 'queueing notices', everyMs: 5 * millisecondsInSecond, log };
  const queueing = startLoop(schedule, async () => {
    const foundAny = await store.write((unit) => queueNewNotices(unit, senders.push !== null));
    if (foundAny) for (const lane of lanes) lane.wake();
    return foundAny;
  });
  feed.subscribe({
    onReload: queueing.wake,
    onChanges(changes) {
      if (changes.some((change) => change.kind === 'notice')) queueing.wake();
    },
  });
  return [queueing, ...lanes];
}
