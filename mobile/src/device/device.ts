import type { ComponentType } from 'react';
import type { LinkOpener } from './links';
import type { Locator } from './location';
import type { MapViewProps } from './map';
import type { PushGateway, Reminders } from './notifications';

/** Keeps the session token where other apps and backups cannot read it. */
export interface TokenStore {
  read: () => Promise<string | null>;
  write: (token: string) => Promise<void>;
  clear: () => Promise<void>;
}

/** Everything that the app needs from the phone. An entry point hands it in. */
export interface Device {
  /** The server's address, with no slash at the end. */
  apiUrl: string;
  MapView: ComponentType<MapViewProps>;
  location: Locator;
  tokenStore: TokenStore;
  push: PushGateway;
  reminders: Reminders;
  links: LinkOpener;
}
