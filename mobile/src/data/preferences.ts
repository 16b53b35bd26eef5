import { LANGUAGES } from '@hitohi/core/enums';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Shelf } from './storage';

/** Choices that belong to the phone, whoever is signed in. */
const Preferences = v.object({
  /** Null follows the device. */
  language: v.fallback(v.nullable(v.picklist(LANGUAGES)), null),
  locationPrimerSeen: v.fallback(v.boolean(), false),
  shiftReminders: v.fallback(v.boolean(), true),
});
export type Preferences = v.InferOutput<typeof Preferences>;

export function openPreferences(shelf: Shelf): StoreApi<Preferences> {
  const store = createStore(
    () => shelf.read('preferences', Preferences) ?? v.parse(Preferences, {}),
  );
  store.subscribe((preferences) => void shelf.write('preferences', preferences));
  return store;
}
