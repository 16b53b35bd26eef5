import * as Location from 'expo-location';
import pTimeout from 'p-timeout';
import type { Fix, Locator } from '../location';
import { toPermission } from './permission';

const FIX_LIMIT_MS = 5000;

async function readFix(): Promise<Fix> {
  // Asked first, because iOS also reports the permission as denied while services are off.
  if (!(await Location.hasServicesEnabledAsync())) return { status: 'services_off', point: null };

  const { granted, android, ios } = await Location.getForegroundPermissionsAsync();
  if (!granted) return { status: 'denied', point: null };

  const { coords } = await Location.getCurrentPositionAsync({
    // About 100 metres, which Wi-Fi gives indoors and without waiting for satellites.
    accuracy: Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: false,
  });
  const approximate = android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
  return {
    status: approximate ? 'approximate' : 'granted',
    point: { lat: coords.latitude, lng: coords.longitude },
  };
}

export const location: Locator = {
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  getFix: () =>
    pTimeout(readFix(), { milliseconds: FIX_LIMIT_MS }).catch((): Fix => ({
      status: 'timeout',
      point: null,
    })),
};
