import { DisplayContext } from '@hitohi/mobile/device/display';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useSettings } from '../settings';
import { SafeArea } from './cutOuts';
import { KeyboardRoom } from './keyboard';
import { GrowingInput, GrowingText } from './text';

const PARTS = {
  Text: GrowingText,
  TextInput: GrowingInput,
  SafeAreaProvider: SafeArea,
  KeyboardAvoidingView: KeyboardRoom,
};

export function BrowserDisplay({ children }: { children: ReactNode }): ReactElement {
  const fontScale = useSettings((settings) => settings.textSize);
  const display = useMemo(() => ({ ...PARTS, fontScale }), [fontScale]);
  return <DisplayContext value={display}>{children}</DisplayContext>;
}
