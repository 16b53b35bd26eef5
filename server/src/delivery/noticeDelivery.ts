import type { Agency } from '@hitohi/core/contract/worker/agency';
import { millisecondsInSecond } from 'date-fns/constants';
import { type Loop, startLoop } from '../background/loop';
import type { ChangeFeed } from '../changes/feed';
import type { Lane } from '../db/schema/outbox';
import { type DeliveryParts, startLane } from './lane';
import { type Errand, findErrand, mailNotice, pushNotice, queueNewNotices } from './service';

/** Carries each new notice to the outbox, and from there to a phone or a mailbox. */
export function startNoticeDelivery(
  parts: DeliveryParts,
  agency: Agency,
  feed: ChangeFeed,
): Loop[] {
  const { store, senders, log } = parts;
  const laneOf = (lane: Lane, run: (errand: Errand) => Promise<void>): Loop =>
    startLane(lane, parts, async (row) => {
      const errand = await findErrand(store.read(), row);
      if (errand) await run(errand);
    });
  const lanes = [
    laneOf('notice_push', (errand) => pushNotice(store.read(), errand, senders.push)),
    laneOf('notice_mail', (errand) => mailNotice(errand, agency, senders.mail)),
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
