import { Button } from '@hitohi/console/src/components/Button';
import { PhoneSettings, TOKYO_STATION } from '@hitohi/dev-phone/protocol';
import { findKey, isEqual, mapValues } from 'es-toolkit';
import { RotateCw } from 'lucide-react';
import { type ReactElement, useEffect, useState } from 'react';
import * as v from 'valibot';
import { panelApi } from '../../src/controls';
import type { Signal } from '../../src/standIns/signal';
import { send } from './calls';
import { Choice } from './Choice';
import { announceNetworkChange, remote, restartApp } from './phone';

const PLACES = {
  'Tokyo Station': TOKYO_STATION,
  Shinjuku: { lat: 35.6897, lng: 139.7004 },
  Yokohama: { lat: 35.4658, lng: 139.6223 },
  Osaka: { lat: 34.7025, lng: 135.496 },
  Hakata: { lat: 33.5897, lng: 130.4207 },
  'Okutama, far from any job': { lat: 35.8094, lng: 139.0968 },
};

export function PhoneControls({ signal }: { signal: Signal }): ReactElement {
  const [settings, setSettings] = useState(() => v.parse(PhoneSettings, {}));
  useEffect(() => announceNetworkChange(), [signal]);

  function change(changes: Partial<PhoneSettings>): void {
    remote()?.configure(changes);
    setSettings(remote()?.settings() ?? settings);
  }

  return (
    <>
      <Choice
        label="Network"
        value={signal}
        choices={{ online: 'Online', offline: 'Offline', dead: 'Wi-Fi that carries nothing' }}
        onChange={(chosen) => send(panelApi.setSignal, { signal: chosen })}
      />
      <Choice
        label="Position"
        value={findKey(PLACES, (place) => isEqual(place, settings.position)) ?? 'Tokyo Station'}
        choices={mapValues(PLACES, (_, name) => name)}
        onChange={(name) => change({ position: PLACES[name] })}
      />
      <Choice
        label="Location permission"
        value={settings.location}
        choices={{
          granted: 'Allowed',
          approximate: 'Approximate only',
          denied: 'Denied',
          services_off: 'Location services off',
          timeout: 'Allowed, but no fix',
        }}
        onChange={(location) => change({ location })}
      />
      <Choice
        label="Notification permission"
        value={settings.notifications}
        choices={{ granted: 'Allowed', denied: 'Denied' }}
        onChange={(notifications) => change({ notifications })}
      />
      <Choice
        label="Text size"
        value={String(settings.textSize * 100)}
        choices={{ 100: '100%', 125: '125%', 150: '150%', 200: '200%' }}
        onChange={(percent) => change({ textSize: Number(percent) / 100 })}
      />
      <Choice
        label="Screen"
        value={settings.notch ? 'phone' : 'plain'}
        choices={{ plain: 'Plain', phone: 'With a notch and a keyboard' }}
        onChange={(kind) => change({ notch: kind === 'phone', keyboard: kind === 'phone' })}
      />
      <Button icon={RotateCw} className="mt-1" onClick={restartApp}>
        Close and reopen the app
      </Button>
    </>
  );
}
