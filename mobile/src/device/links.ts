import type { PushPlatform } from '@hitohi/core/enums';
import type { Point } from '@hitohi/core/rules/geo';
import { withoutSpaces } from '@hitohi/core/text/typed';

/** Each resolves with false when the phone has no app for it. None rejects. */
export interface LinkOpener {
  openPage: (url: string) => Promise<boolean>;
  call: (phone: string) => Promise<boolean>;
  /** The link holds only the site. The map app finds the starting point by itself. */
  openDirections: (site: Point) => Promise<boolean>;
  /** Takes the feed's address as the server gives it. */
  subscribeToCalendar: (url: string) => Promise<boolean>;
  /** This app's page in the system's settings. */
  openSettings: () => Promise<boolean>;
}

/** The first number in the text, however it was typed. An extension's digits would misdial it. */
export function callUrl(phone: string): string {
  const [number = ''] = /\+?\d[\d().-]{7,}/.exec(withoutSpaces(phone)) ?? [];
  return `tel:${number.replace(/[^\d+]/g, '')}`;
}

export function directionsUrl({ lat, lng }: Point, platform: PushPlatform): string {
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}

/** Calendar apps subscribe to a `webcal` address, where they would import an `https` one once. */
export function subscriptionUrl(feedUrl: string): string {
  return feedUrl.replace(/^https?:/, 'webcal:');
}
