import { openedLinks } from './links';
import type { PhoneRemote } from './protocol';
import { deliverPush } from './push';
import { ringNextReminder, scheduledReminders } from './reminders';
import { changeSettings, readSettings } from './settings';

export const remote: PhoneRemote = {
  settings: readSettings,
  configure: (changes) => {
    changeSettings(changes);
    // A phone's settings change in another app, so ours then hears that it is in front again.
    document.dispatchEvent(new Event('visibilitychange'));
  },
  push: deliverPush,
  reminders: scheduledReminders,
  ringNextReminder,
  openedLinks: () => openedLinks,
};
