import { aJob, at } from '@hitohi/core/__fixtures__/examples';
import { distanceKm } from '@hitohi/core/rules/geo';
import * as format from '@hitohi/core/wording/format';
import { expect, it, jest } from '@jest/globals';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import axios from 'axios';
import { Marker } from 'react-native-maps';
import { HitohiApp } from '../../App';
import { aWorker } from '../../data/__fixtures__/worker';
import { loadMap } from '../../device/native/__fixtures__/map';
import { connectPhone } from '../../device/native/phone';
import { MapAndList } from './MapAndList';

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { apiUrl: 'https://hitohi.invalid' } },
}));

const HERE = { lat: 35.68, lng: 139.76 };
const JOBS = [0, -0.03, 0.04].map((north, index) =>
  aJob({ id: `job-${index}`, title: `Reception ${index}`, ...HERE, lat: HERE.lat + north }),
);
const REPLIES = {
  '/auth/code': { channel: 'email' },
  '/auth/verify': { registered: true, token: 'session-token', worker: aWorker() },
  '/me': { worker: aWorker() },
  '/jobs': {
    jobs: JOBS.map((job) => ({ ...job, distanceKm: distanceKm(HERE, job) })),
    truncated: false,
  },
  '/applications': { applications: [] },
};

const server = jest.fn(async ({ url }) => ({ status: 200, data: REPLIES[url.split('?')[0]] }));
const socketListeners = new Map();
const drawPin = jest.spyOn(Marker.prototype, 'render');
// Only a row words its hours, once each time that it is drawn.
const drawRow = jest.spyOn(format, 'formatHours');

const pinsDrawn = () => drawPin.mock.contexts.map(({ props }) => props.accessibilityLabel);
const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));
const hear = (event: object) =>
  act(() => socketListeners.get('message')({ data: JSON.stringify(event) }));

async function openSearch() {
  jest.useFakeTimers({ now: at('07:00').getTime() + 1 });
  axios.defaults.adapter = server;
  globalThis.WebSocket = jest.fn(() => ({
    addEventListener: (type, listener) => socketListeners.set(type, listener),
    send: jest.fn(),
    close: jest.fn(),
  }));
  const phone = connectPhone();
  const location = { getFix: async () => ({ status: 'granted', point: HERE }) };
  const push = { ...phone.push, getPermission: async () => 'denied', register: async () => null };
  render(<HitohiApp device={{ ...phone, location, push }} />);

  fireEvent.changeText(await screen.findByLabelText(/^E-mail address/), 'aoi@example.com');
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Not now' }));
  const room = screen.UNSAFE_getByType(MapAndList).find(({ type }) => type === 'View');
  fireEvent(room, 'layout', { nativeEvent: { layout: { width: 400, height: 700 } } });
  await settle();
  loadMap();
  hear({ type: 'ready' });
  await settle();
  await settle();
}

it('redraws no pin for typing, and one row and one pin for a slot', async () => {
  await openSearch();
  expect(screen.getAllByText('2 slots left')).toHaveLength(3);
  expect(screen.getAllByLabelText(/2 slots left$/)).toHaveLength(3);

  jest.clearAllMocks();
  await userEvent.setup().type(screen.getByLabelText('Keyword'), 'reception');
  await settle();
  await settle();
  expect(server.mock.calls.map(([{ url }]) => url)).toEqual([
    expect.stringContaining('q=reception'),
  ]);
  expect(pinsDrawn()).toEqual([]);

  jest.clearAllMocks();
  hear({ type: 'job', job: { ...JOBS[1], slotsFilled: 1 } });
  await settle();
  expect(drawRow.mock.calls.map(([row]) => row.id)).toEqual(['job-1']);
  expect(pinsDrawn()).toEqual(['Reception 1, ¥1,500, 1 slot left']);
  expect(server).not.toHaveBeenCalled();
}, 60_000);
