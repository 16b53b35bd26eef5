import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, use } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { CrashBoundary } from './components/CrashBoundary';
import { DeviceContext } from './device/context';
import type { Device } from './device/device';
import { DisplayContext } from './device/display';
import { DataProvider } from './hooks/DataProvider';
import { InChosenLanguage } from './hooks/InChosenLanguage';
import { WorkerPages } from './navigation/WorkerPages';
import { FONT_ASSETS } from './theme';

export function HitohiApp({ device }: { device: Device }): ReactElement | null {
  const { SafeAreaProvider } = use(DisplayContext);
  // The splash screen stays until the first view is drawn, so nothing above the views draws one.
  const [fontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  if (!fontsLoaded && !fontError) return null;

  return (
    <DeviceContext value={device}>
      <DataProvider device={device}>
        <InChosenLanguage>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <StatusBar style="auto" />
              <CrashBoundary>
                <WorkerPages />
              </CrashBoundary>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </InChosenLanguage>
      </DataProvider>
    </DeviceContext>
  );
}
