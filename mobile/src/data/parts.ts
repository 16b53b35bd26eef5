import type { After } from '@hitohi/core/client/backoff';
import type { LiveSocket } from '@hitohi/core/client/live';
import type { Language } from '@hitohi/core/enums';
import type { Device } from '../device/device';
import type { KeyValueStorage } from './storage';

/** All that the data layer needs from outside. It imports nothing of React Native itself. */
export interface DataParts extends Pick<Device, 'apiUrl' | 'tokenStore'> {
  storage: KeyValueStorage;
  deviceLanguage: () => Language;
  openSocket: (url: string) => LiveSocket;
  /** Asks for the connection to be checked now, because the socket has come or gone. */
  recheckConnection: () => void;
  newId: () => string;
  now: () => Date;
  after: After;
}
