import { type Reminder, type Reminders, upcoming } from '@hitohi/mobile/device/notifications';
import { createTaps } from '@hitohi/mobile/device/taps';
import { permissionFor } from './permissions';
import { addToShade, pullShade } from './system/shade';

/** `setTimeout` fires at once when given more than about 24 days. */
const LONGEST_WAIT_MS = 2 ** 31 - 1;

const taps = createTaps<string>();
let scheduled: readonly Reminder[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;

function schedule(soonestFirst: readonly Reminder[]): void {
  scheduled = soonestFirst;
  clearTimeout(timer);
  const wait = (scheduled[0]?.at.getTime() ?? Infinity) - Date.now();
  if (wait <= LONGEST_WAIT_MS) timer = setTimeout(deliverNext, wait);
}

function deliverNext(): boolean {
  const [next, ...later] = scheduled;
  schedule(later);
  if (!next || permissionFor('notifications') !== 'granted') return false;
  addToShade({ title: next.title, body: next.body, onTap: () => taps.emit(next.jobId) });
  return true;
}

export function ringNextReminder(): boolean {
  const delivered = deliverNext();
  pullShade(delivered);
  return delivered;
}

export function scheduledReminders(): readonly Reminder[] {
  return scheduled;
}

export const reminders: Reminders = {
  replace: (wanted) => Promise.resolve(schedule(upcoming(wanted, new Date()))),
  onTap: taps.subscribe,
};
