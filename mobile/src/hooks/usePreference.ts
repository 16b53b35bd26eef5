import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { Preferences } from '../data/preferences';
import { useAppData } from './useAppData';

export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const { preferences } = useAppData();
  const choose = useCallback(
    (value: Preferences[Name]) => preferences.setState({ [name]: value }),
    [preferences, name],
  );
  return [useStore(preferences, (all) => all[name]), choose];
}
