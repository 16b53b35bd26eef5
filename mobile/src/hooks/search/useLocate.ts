import { distanceKm } from '@hitohi/core/rules/geo';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useDevice } from '../../device/context';
import type { Fix } from '../../device/location';
import { useAppData } from '../useAppData';
import { useChoose } from './useSearchChoices';

/** A phone lying still wanders about this far, which should not move the map. */
const DRIFT_KM = 0.1;

function isSameFix(before: Fix | null, after: Fix): boolean {
  if (before?.status !== after.status) return false;
  return !before.point || !after.point || distanceKm(before.point, after.point) < DRIFT_KM;
}

/** Takes the position once, for the search. It never prompts. */
export function useLocate(): () => Promise<Fix> {
  const { location } = useDevice();
  const choose = useChoose();
  return useCallback(async () => {
    const fix = await location.getFix();
    choose((choices) => (isSameFix(choices.fix, fix) ? choices : { fix }));
    return fix;
  }, [location, choose]);
}

/** Locates now and on each return to the app, since the worker or their settings may have moved. */
export function useLocateOnReturn(): void {
  const locate = useLocate();
  const foreground = useStore(useAppData().connectivity, (state) => state.foreground);
  useEffect(() => {
    if (foreground) void locate();
  }, [foreground, locate]);
}
