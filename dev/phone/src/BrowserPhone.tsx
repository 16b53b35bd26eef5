import { HitohiApp } from '@hitohi/mobile/App';
import type { Device } from '@hitohi/mobile/device/device';
import type { ReactElement } from 'react';
import { BrowserDisplay } from './display/BrowserDisplay';
import { links } from './links';
import { location } from './location';
import { OfflineMap } from './map/OfflineMap';
import { createPushGateway } from './push';
import { reminders } from './reminders';
import { SystemOverlay } from './system/SystemOverlay';
import { tokenStore } from './tokenStore';

const device: Device = {
  apiUrl: window.location.origin,
  MapView: OfflineMap,
  location,
  tokenStore,
  push: createPushGateway(),
  reminders,
  links,
};

export function BrowserPhone(): ReactElement {
  return (
    <BrowserDisplay>
      <HitohiApp device={device} />
      <SystemOverlay />
    </BrowserDisplay>
  );
}
