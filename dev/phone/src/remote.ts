import { openedLinks } from './links';
import type { PhoneRemote } from './protocol';
import { deliverPush } from './push';
import { ringNextReminder, scheduledReminders } from './reminders';
import { changeSettings, readSettings } from './settings';

function becomeVisible(visible: boolean): void {
  if (visible) Reflect.deleteProperty(document, 'visibilityState');
  else Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
}

export const remote: PhoneRemote = {
  settings: readSettings,
  configure: (changes) => {
    changeSettings(changes);
    // A phone's settings change in another app, so ours leaves the front and comes back.
    becomeVisible(false);
    setTimeout(() => becomeVisible(true));
  },
  push: deliverPush,
  reminders: scheduledReminders,
  ringNextReminder,
  openedLinks: () => openedLinks,
};
