import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type SafeAreaProviderProps,
} from 'react-native-safe-area-context';
import { CUT_OUTS } from '../protocol';
import { useSettings } from '../settings';

const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };
const INSETS = { ...NO_INSETS, ...CUT_OUTS };

export function SafeArea({ children }: SafeAreaProviderProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const notch = useSettings((settings) => settings.notch);
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={notch ? INSETS : NO_INSETS}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

/** They take the taps that land on them, so a control under one cannot be used. */
export function CutOuts(): ReactElement | null {
  if (!useSettings((settings) => settings.notch)) return null;
  return (
    <>
      <div className="system-notch" style={{ height: CUT_OUTS.top }} />
      <div className="system-home-bar" style={{ height: CUT_OUTS.bottom }} />
    </>
  );
}
