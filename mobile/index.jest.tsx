import { aJob } from '@hitohi/core/__fixtures__/examples';
import { beforeEach, expect, it, jest } from '@jest/globals';
import { fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { registerRootComponent } from 'expo';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { aWorker } from './src/data/__fixtures__/worker';
import { loadMap } from './src/device/native/__fixtures__/map';
import { GRANTED, NEVER_ASKED } from './src/device/native/__fixtures__/permissions';
import { tokenStore } from './src/device/native/tokenStore';
import { MapAndList } from './src/screens/search/MapAndList';
import './index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.0.0', extra: { apiUrl: 'https://hitohi.invalid' } },
}));

const [[Root]] = jest.mocked(registerRootComponent).mock.calls;

const worker = aWorker();
const REPLIES = {
  '/agency': { name: 'Agency', phone: '03-5555-0100', registrationUrl: 'https://hitohi.invalid' },
  '/auth/code': { channel: 'sms' },
  '/auth/verify': { registered: true, token: 'session-token', worker },
  '/me': { worker },
  '/jobs': { jobs: [{ ...aJob(), distanceKm: 0.6 }], truncated: false },
  '/applications': { applications: [] },
  '/notices': { notices: [], next: null, unread: 0 },
};

const server = jest.fn(async ({ url }) => ({ status: 200, data: REPLIES[url.split('?')[0]] }));
const requests = () => server.mock.calls.map(([request]) => request);

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T03:00:00Z') });
  axios.defaults.adapter = server;
  globalThis.WebSocket = jest.fn(() => ({ addEventListener: jest.fn(), close: jest.fn() }));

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
  const user = userEvent.setup();
  render(<Root />);

  await user.type(await screen.findByLabelText('E-mail address or phone number'), '090-1234-0101');
  await user.press(screen.getByRole('button', { name: 'Send code' }));
  await user.type(await screen.findByLabelText('6-digit code'), '123456');
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
  await user.press(await screen.findByRole('button', { name: 'Allow location' }));

  const { children } = await waitFor(() => screen.UNSAFE_getByType(MapAndList));
  fireEvent(children[0], 'layout', { nativeEvent: { layout: { height: 700 } } });
  loadMap();
  expect(await screen.findByLabelText('Trade fair reception, ¥1,500, 2 slots left')).toHaveProp(
    'coordinate',
    { latitude: expect.closeTo(35.6766, 6), longitude: expect.closeTo(139.7701, 6) },
  );
  expect(requests().map(({ url }) => url)).toContainEqual(
    expect.stringContaining('lat=35.681&lng=139.767'),
  );

  expect(await tokenStore.read()).toBe('session-token');
  await waitFor(() =>
    expect(requests()).toContainEqual(
      expect.objectContaining({
        baseURL: 'https://hitohi.invalid',
        headers: expect.objectContaining({ Authorization: 'Bearer session-token' }),
        data: JSON.stringify({ pushToken: 'device-token', pushPlatform: Platform.OS }),
      }),
    ),
  );
});
