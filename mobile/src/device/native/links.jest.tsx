import { beforeEach, expect, it, jest } from '@jest/globals';
import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';
import { links } from './links';

const launcher = jest.mocked(startActivityAsync);
const linking = jest.mocked(Linking.openURL);
const onAndroid = Platform.OS === 'android';
const [opener, otherOpener] = onAndroid ? [launcher, linking] : [linking, launcher];
const PAGE = 'https://agency.example/register';

function expectOpened(url: string) {
  const call = onAndroid ? ['android.intent.action.VIEW', { data: url }] : [url];
  expect(opener.mock.calls).toEqual([call]);
  expect(otherOpener).not.toHaveBeenCalled();
}

beforeEach(() => void opener.mockResolvedValue(undefined));

it('opens a page with an intent on Android and Linking on iOS', async () => {
  expect(await links.openPage(PAGE)).toBe(true);
  expectOpened(PAGE);
});

it.each(['03-5555-0100', '（０３）５５５５ー０１００', '03-5555-0100 内線12', '田中 03 5555 0100'])(
  'dials %s as its digits',
  async (phone) => {
    await links.call(phone);
    expectOpened('tel:0355550100');
  },
);

it('puts only the site in a link for directions', async () => {
  await links.openDirections({ lat: 35.68, lng: 139.76 });
  expectOpened(
    onAndroid
      ? 'https://www.google.com/maps/dir/?api=1&destination=35.68,139.76'
      : 'https://maps.apple.com/?daddr=35.68,139.76',
  );
});

it('subscribes to a calendar instead of importing it', async () => {
  await links.subscribeToCalendar('https://agency.example/calendar/key.ics');
  expectOpened('webcal://agency.example/calendar/key.ics');
});

it('says when no app can open a link, and still opens the next', async () => {
  opener.mockRejectedValueOnce(new Error('No activity found'));
  expect(await links.openPage(PAGE)).toBe(false);
  expect(await links.openPage(PAGE)).toBe(true);
});

it('starts no second intent for a double tap', async () => {
  expect(await Promise.all([links.openPage(PAGE), links.openPage(PAGE)])).toEqual([true, true]);
  expect(launcher).toHaveBeenCalledTimes(onAndroid ? 1 : 0);
});

it("opens the app's settings", async () => {
  jest.mocked(Linking.openSettings).mockResolvedValue();
  expect(await links.openSettings()).toBe(true);
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
