import type { Permission } from '@hitohi/mobile/device/permission';
import { readSettings } from './settings';

type Subject = 'location' | 'notifications';

const promptedKey = (subject: Subject): string => `stand-in.prompted.${subject}`;

export function permissionFor(subject: Subject): Permission {
  const settings = readSettings();
  if (!settings.prompted && !localStorage.getItem(promptedKey(subject))) return 'undetermined';
  return settings[subject] === 'denied' ? 'denied' : 'granted';
}

/** No prompt shows: the settings say how the phone's owner answers it. */
export function promptFor(subject: Subject): Permission {
  localStorage.setItem(promptedKey(subject), 'yes');
  return permissionFor(subject);
}
