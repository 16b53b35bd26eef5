import { aJob, at } from '@hitohi/core/__fixtures__/examples';
import { distanceKm } from '@hitohi/core/rules/geo';
import * as format from '@hitohi/core/wording/format';
import { expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Marker } from 'react-native-maps';
import { startCannedServer } from '../../__fixtures__/cannedServer';
import { layOutSearch, passASecond, press, signIn } from '../../__fixtures__/moves';
import { HitohiApp } from '../../App';
import { connectPhone } from '../../device/native/phone';

const HERE = { lat: 35.68, lng: 139.76 };
const JOBS = [0, -0.03, 0.04].map((north, index) =>
  aJob({ id: `job-${index}`, title: `Reception ${index}`, ...HERE, lat: HERE.lat + north }),
);

const server = startCannedServer(
  JOBS.map((job) => ({ ...job, distanceKm: distanceKm(HERE, job) })),
);
const drawPin = jest.spyOn(Marker.prototype, 'render');
// Only a row words its hours, once each time that it is drawn.
const drawRow = jest.spyOn(format, 'formatHours');

const pinsDrawn = () => drawPin.mock.contexts.map(({ props }) => props.accessibilityLabel);

async function openSearch() {
  jest.useFakeTimers({ now: at('07:00').getTime() + 1 });
  const phone = connectPhone();
  const location = { getFix: async () => ({ status: 'granted', point: HERE }) };
  const push = { ...phone.push, getPermission: async () => 'denied', register: async () => null };
  render(<HitohiApp device={{ ...phone, location, push }} />);

  await signIn();
  await press('Not now');
  await layOutSearch();
  server.push({ type: 'ready' });
  await passASecond();
  await passASecond();
}

it('redraws no pin for typing, and one row and one pin for a slot', async () => {
  await openSearch();
  expect(screen.getAllByText('2 slots left')).toHaveLength(3);
  expect(screen.getAllByLabelText(/2 slots left$/)).toHaveLength(3);

  jest.clearAllMocks();
  await userEvent.setup().type(screen.getByLabelText('Keyword'), 'reception');
  await passASecond();
  await passASecond();
  expect(server.requests().map(({ url }) => url)).toEqual([expect.stringContaining('q=reception')]);
  expect(pinsDrawn()).toEqual([]);

  jest.clearAllMocks();
  server.push({ type: 'job', job: { ...JOBS[1], slotsFilled: 1 } });
  await passASecond();
  expect(drawRow.mock.calls.map(([row]) => row.id)).toEqual(['job-1']);
  expect(pinsDrawn()).toEqual(['Reception 1, ¥1,500, 1 slot left']);
  expect(server.requests()).toEqual([]);
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});
