import type { Point } from '@hitohi/core/rules/geo';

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
