import { startActivityAsync } from 'expo-intent-launcher';
import { Linking } from 'react-native';
import { callUrl, directionsUrl, type LinkOpener, subscriptionUrl } from '../links';
import { PLATFORM } from './platform';

let launch: Promise<unknown> | null = null;

/** The launcher throws if called again before the user is back, so a double tap shares one launch. */
function viewOnAndroid(url: string): Promise<unknown> {
  launch ??= startActivityAsync('android.intent.action.VIEW', { data: url }).finally(() => {
    launch = null;
  });
  return launch;
}

function succeeds(opening: Promise<unknown>): Promise<boolean> {
  return opening.then(
    () => true,
    () => false,
  );
}

function open(url: string): Promise<boolean> {
  return succeeds(PLATFORM === 'android' ? viewOnAndroid(url) : Linking.openURL(url));
}

export const links: LinkOpener = {
  openPage: open,
  call: (phone) => open(callUrl(phone)),
  openDirections: (site) => open(directionsUrl(site, PLATFORM)),
  subscribeToCalendar: (url) => open(subscriptionUrl(url)),
  openSettings: () => succeeds(Linking.openSettings()),
};
