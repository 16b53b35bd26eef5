import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import '../i18n/translator';
import { showToast, Toasts } from './Toasts';

beforeEach(() => {
  jest.useFakeTimers();
  render(<Toasts />, { wrapper: SafeAreaProvider });
});

afterEach(() => jest.useRealTimers());

async function letPass(seconds: number) {
  for (let second = 0; second < seconds; second += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
}

it('shows a toast, and takes it away by itself', async () => {
  act(() => showToast('Application sent'));
  await letPass(4);
  expect(screen.getByText('Application sent')).toBeOnTheScreen();
  await letPass(4);
  expect(screen.queryByText('Application sent')).toBeNull();
});

it('opens the subject of a toast that is tapped', async () => {
  const onPress = jest.fn();
  act(() => showToast('You are hired', { detail: 'Concert usher', onPress }));
  fireEvent.press(screen.getByRole('button', { name: /You are hired/ }));
  await letPass(3);
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('You are hired')).toBeNull();
});
