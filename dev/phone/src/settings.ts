import * as v from 'valibot';
import { PhoneSettings, settingsFragment } from './protocol';

export function readSettings(): PhoneSettings {
  const fragment = decodeURIComponent(window.location.hash.slice(1));
  return v.parse(v.pipe(v.string(), v.parseJson(), PhoneSettings), fragment || '{}');
}

export function changeSettings(changes: Partial<PhoneSettings>): void {
  window.history.replaceState(null, '', settingsFragment({ ...readSettings(), ...changes }));
}
