import { LANGUAGES } from '@hitohi/core/enums';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordStore } from './storage';

/** Choices that belong to the phone, whoever is signed in. */
const Preferences = v.object({
  /** Null follows the device. */
  language: v.fallback(v.nullable(v.picklist(LANGUAGES)), null),
  locationPrimerSeen: v.fallback(v.boolean(), false),
  shiftReminders: v.fallback(v.boolean(), true),
});
export type Preferences = v.InferOutput<typeof Preferences>;

export function openPreferences(records: RecordStore): StoreApi<Preferences> {
  const store = createStore(
    () => records.read('preferences', Preferences) ?? v.parse(Preferences, {}),
  );
  store.subscribe((preferences) => void records.write('preferences', preferences));
  return store;
}
