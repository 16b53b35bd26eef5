import { create } from 'zustand';

const OTHER_APP_SHOWN_MS = 4000;

export interface CardText {
  title: string;
  body: string;
}

interface Notification extends CardText {
  id: number;
  onTap: () => void;
}

interface Shade {
  /** Newest first. */
  notifications: Notification[];
  pulled: boolean;
  otherApp: CardText | null;
}

export const useShade = create<Shade>(() => ({ notifications: [], pulled: false, otherApp: null }));

let lastId = 0;
let otherAppTimer: ReturnType<typeof setTimeout> | undefined;

/** As on a phone, what arrives while the app is open waits in the shade and covers nothing. */
export function addToShade(notification: Omit<Notification, 'id'>): void {
  useShade.setState(({ notifications }) => ({
    notifications: [{ ...notification, id: ++lastId }, ...notifications],
  }));
}

export function pullShade(pulled: boolean): void {
  useShade.setState({ pulled });
}

export function tapNotification(tapped: Notification): void {
  useShade.setState(({ notifications }) => ({
    notifications: notifications.filter((notification) => notification !== tapped),
    pulled: false,
  }));
  tapped.onTap();
}

export function clearShade(): void {
  useShade.setState({ notifications: [], pulled: false });
}

export function showOtherApp(otherApp: CardText): void {
  useShade.setState({ otherApp });
  clearTimeout(otherAppTimer);
  otherAppTimer = setTimeout(() => useShade.setState({ otherApp: null }), OTHER_APP_SHOWN_MS);
}
