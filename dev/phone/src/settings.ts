import * as v from 'valibot';
import { create } from 'zustand';
import { PhoneSettings, settingsFragment } from './protocol';

export const useSettings = create<PhoneSettings>(() => {
  const fragment = decodeURIComponent(window.location.hash.slice(1));
  return v.parse(v.pipe(v.string(), v.parseJson(), PhoneSettings), fragment || '{}');
});

export const readSettings = useSettings.getState;

export function changeSettings(changes: Partial<PhoneSettings>): void {
  useSettings.setState(changes);
  window.history.replaceState(null, '', settingsFragment(readSettings()));
}
