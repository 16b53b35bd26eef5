import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import * as Location from 'expo-location';
import { GRANTED, REFUSED } from './__fixtures__/permissions';
import { location } from './location';

const system = jest.mocked(Location);
const point = { lat: 35.68, lng: 139.76 };

beforeEach(() => {
  system.hasServicesEnabledAsync.mockResolvedValue(true);
  system.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  system.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: point.lat, longitude: point.lng },
  });
});
afterEach(() => void jest.useRealTimers());

it('asks for foreground permission only', async () => {
  system.requestForegroundPermissionsAsync.mockResolvedValue(REFUSED);
  expect(await location.requestPermission()).toBe('denied');
  expect(system.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});

it('gives one position, without a settings dialog', async () => {
  expect(await location.getFix()).toEqual({ status: 'granted', point });
  expect(system.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

it.each([{ android: { accuracy: 'coarse' } }, { ios: { accuracy: 'reduced' } }])(
  'calls the position approximate under %j',
  async (grant) => {
    system.getForegroundPermissionsAsync.mockResolvedValue({ ...GRANTED, ...grant });
    expect(await location.getFix()).toEqual({ status: 'approximate', point });
  },
);

it('tells a refusal from services that are off, and reads no position in either', async () => {
  system.getForegroundPermissionsAsync.mockResolvedValue(REFUSED);
  expect(await location.getFix()).toEqual({ status: 'denied', point: null });
  system.hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await location.getFix()).toEqual({ status: 'services_off', point: null });
  expect(system.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it('gives up after five seconds', async () => {
  jest.useFakeTimers();
  system.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  const settled = jest.fn();
  void location.getFix().then(settled);
  await jest.advanceTimersByTimeAsync(4999);
  expect(settled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(settled).toHaveBeenCalledWith({ status: 'timeout', point: null });
});

it('does not reject when the system finds no position', async () => {
  system.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));
  expect(await location.getFix()).toEqual({ status: 'timeout', point: null });
});
