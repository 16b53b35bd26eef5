import { afterDelay } from '@hitohi/core/client/backoff';
import { CALL_TIMEOUT_MS } from '@hitohi/core/client/call';
import { workerApi } from '@hitohi/core/contract/worker';
import { languageOf } from '@hitohi/core/wording/phrase';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { QueryClientProvider } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { type AppData, openAppData } from '../data/appData';
import type { Device } from '../device/device';
import { AppDataContext } from './useAppData';

/** iOS can start an app unseen, while the phone is locked and its keychain and storage look empty. */
function untilForeground(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState !== 'background') return resolve();
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'background') return;
      appState.remove();
      resolve();
    });
  });
}

async function openOnDevice({ apiUrl, tokenStore }: Device): Promise<AppData> {
  await untilForeground();
  // Being online means reaching our own server, which a Wi-Fi sign-in page does not.
  NetInfo.configure({
    reachabilityUrl: apiUrl + workerApi.health.path,
    reachabilityMethod: 'GET',
    reachabilityTest: ({ status }) => Promise.resolve(status === 200),
    reachabilityRequestTimeout: CALL_TIMEOUT_MS,
    useNativeReachability: false,
  });
  return openAppData({
    apiUrl,
    tokenStore,
    storage: AsyncStorage,
    deviceLanguage: () => languageOf(getLocales()[0].languageTag),
    openSocket: (url) => new WebSocket(url),
    recheckConnection: () => void NetInfo.refresh(),
    newId: randomUUID,
    now: () => new Date(),
    after: afterDelay,
  });
}

function followConnectivity({ connectivity }: AppData): () => void {
  const stopNetInfo = NetInfo.addEventListener(({ isInternetReachable: online }) => {
    if (typeof online === 'boolean') connectivity.setState({ online });
  });
  const appState = AppState.addEventListener('change', (state) =>
    connectivity.setState({ foreground: state !== 'background' }),
  );
  connectivity.setState({ foreground: AppState.currentState !== 'background' });
  return () => {
    stopNetInfo();
    appState.remove();
    connectivity.setState({ foreground: false });
  };
}

interface Props {
  device: Device;
  children: ReactNode;
}

/** Shows nothing until the phone's storage has been read, which the splash screen covers. */
export function DataProvider({ device, children }: Props): ReactNode {
  const [data, setData] = useState<AppData>();
  useEffect(() => void openOnDevice(device).then(setData), [device]);
  useEffect(() => data && followConnectivity(data), [data]);

  if (!data) return null;
  return (
    <AppDataContext value={data}>
      <QueryClientProvider client={data.queries}>{children}</QueryClientProvider>
    </AppDataContext>
  );
}
