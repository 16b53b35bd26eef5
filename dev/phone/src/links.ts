import {
  callUrl,
  directionsUrl,
  type LinkOpener,
  subscriptionUrl,
} from '@hitohi/mobile/device/links';
import { readSettings } from './settings';
import { showOtherApp } from './system/shade';

export const openedLinks: string[] = [];

/** A browser has no dialer, map app or calendar, so a card says what a phone would open. */
function handTo(app: string, url: string): Promise<boolean> {
  openedLinks.push(url);
  showOtherApp({ title: `A phone would open ${app}`, body: url });
  return Promise.resolve(true);
}

export const links: LinkOpener = {
  openPage: (url) => {
    openedLinks.push(url);
    window.open(url, '_blank', 'noopener');
    return Promise.resolve(true);
  },
  call: (phone) => handTo('its dialer', callUrl(phone)),
  openDirections: (site) => handTo('its map app', directionsUrl(site, readSettings().platform)),
  subscribeToCalendar: (url) => handTo('its calendar', subscriptionUrl(url)),
  openSettings: () => handTo('its settings', 'app-settings:'),
};
