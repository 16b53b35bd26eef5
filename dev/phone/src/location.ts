import type { Fix, Locator } from '@hitohi/mobile/device/location';
import { permissionFor, promptFor } from './permissions';
import { readSettings } from './settings';

/** To a grid of about two kilometres, as a phone blurs an approximate position. */
const blur = (degrees: number): number => Math.round(degrees * 50) / 50;

function currentFix(): Fix {
  if (permissionFor('location') !== 'granted') return { status: 'denied', point: null };
  const { location: status, position } = readSettings();
  switch (status) {
    case 'granted':
      return { status, point: position };
    case 'approximate':
      return { status, point: { lat: blur(position.lat), lng: blur(position.lng) } };
    default:
      return { status, point: null };
  }
}

export const location: Locator = {
  requestPermission: () => Promise.resolve(promptFor('location')),
  getFix: () => Promise.resolve(currentFix()),
};
