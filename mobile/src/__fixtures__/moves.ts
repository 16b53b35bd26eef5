/** What a worker and their phone do to the whole app, under Jest's fake timers. */
import { jest } from '@jest/globals';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { loadMap } from '../device/native/__fixtures__/map';
import { MapAndList } from '../screens/search/MapAndList';

export async function passASecond(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

export async function press(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function signIn(): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(/^E-mail address/), '090-1234-0101');
  await press('Send code');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');
  await press('Sign in');
}

export async function layOutSearch(): Promise<void> {
  const search = await waitFor(() => screen.UNSAFE_getByType(MapAndList));
  const room = search.find(({ type }) => typeof type === 'string');
  fireEvent(room, 'layout', { nativeEvent: { layout: { width: 400, height: 700 } } });
  await passASecond();
  loadMap();
}
