import { aJob } from '@hitohi/core/__fixtures__/examples';
import { beforeEach, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { AppState, BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { startCannedServer } from './src/__fixtures__/cannedServer';
import { layOutSearch, passASecond, press, signIn } from './src/__fixtures__/moves';
import { GRANTED, NEVER_ASKED } from './src/device/native/__fixtures__/permissions';
import { tokenStore } from './src/device/native/tokenStore';
import './index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

const [[Root]] = jest.mocked(registerRootComponent).mock.calls;

let server;
const registrations = () => server.requests().filter(({ method }) => method === 'patch');

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-07T03:00:00Z') });
  server = startCannedServer([{ ...aJob(), distanceKm: 0.6 }]);
  AppState.currentState = 'active';
  await Promise.all([AsyncStorage.clear(), tokenStore.clear()]);

  const location = jest.mocked(Location);
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  location.getForegroundPermissionsAsync.mockResolvedValue(NEVER_ASKED);
  location.requestForegroundPermissionsAsync.mockImplementation(async () => {
    location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
    return GRANTED;
  });
  location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 35.681, longitude: 139.767 },
  });

  const notifications = jest.mocked(Notifications);
  notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'device-token' });
});

it('signs in, registers for push, and shows a job on the map', async () => {
  render(<Root />);
  await signIn();
  await press('Allow location');
  await layOutSearch();

  expect(await screen.findByLabelText('Trade fair reception, ¥1,500, 2 slots left')).toHaveProp(
    'coordinate',
    { latitude: expect.closeTo(35.6766, 6), longitude: expect.closeTo(139.7701, 6) },
  );
  expect(server.requests().map(({ url }) => url)).toContainEqual(
    expect.stringContaining('lat=35.681&lng=139.767'),
  );

  expect(await tokenStore.read()).toBe('session-token');
  expect(registrations()).toMatchObject([
    {
      baseURL: 'https://hitohi.invalid',
      headers: { Authorization: 'Bearer session-token' },
      data: JSON.stringify({ pushToken: 'device-token', pushPlatform: Platform.OS }),
    },
  ]);
});

it('sends the push token again when it did not get through', async () => {
  const profile = server.replies['/me'];
  delete server.replies['/me'];
  render(<Root />);
  await signIn();
  await press('Not now');
  await passASecond();
  expect(registrations()).toHaveLength(1);

  server.replies['/me'] = profile;
  for (const type of ['ping', 'ping']) {
    await passASecond();
    server.push({ type });
  }
  await passASecond();
  expect(registrations()).toHaveLength(2);
});

it('leaves the keychain alone while it is started in the background', async () => {
  AppState.currentState = 'background';
  render(<Root />);
  await passASecond();
  await passASecond();
  expect(SecureStore.getItemAsync).not.toHaveBeenCalled();

  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active'));
  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

it("undoes one step at a time on Android's back button", async () => {
  const back = async () => {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await passASecond();
  };
  const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  render(<Root />);
  await signIn();
  await press('Allow location');
  await layOutSearch();
  await press('Show list');
  await press('Search for a place');
  expect(screen.getByLabelText('Station or town')).toBeOnTheScreen();
  if (Platform.OS !== 'android') return;

  await back();
  expect(screen.queryByLabelText('Station or town')).toBeNull();
  fireEvent.press(screen.getByRole('tab', { name: 'My page' }));
  await press('Notification settings');
  await back();
  expect(screen.getByRole('tab', { name: 'My page' })).toBeSelected();
  await back();
  expect(screen.getByRole('button', { name: 'Show map' })).toBeOnTheScreen();
  await back();
  expect(screen.getByRole('button', { name: 'Show list' })).toBeOnTheScreen();
  expect(exit).not.toHaveBeenCalled();
  await back();
  expect(exit).toHaveBeenCalledTimes(1);
});
