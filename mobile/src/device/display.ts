import { type ComponentType, createContext, use } from 'react';
import {
  KeyboardAvoidingView,
  type KeyboardAvoidingViewProps,
  Text,
  TextInput,
  type TextInputProps,
  type TextProps,
  useWindowDimensions,
} from 'react-native';
import { SafeAreaProvider, type SafeAreaProviderProps } from 'react-native-safe-area-context';

/** The parts that follow a phone's text size, cut-outs and keyboard. A browser's follow none. */
export interface Display {
  Text: ComponentType<TextProps>;
  TextInput: ComponentType<TextInputProps>;
  SafeAreaProvider: ComponentType<SafeAreaProviderProps>;
  KeyboardAvoidingView: ComponentType<KeyboardAvoidingViewProps>;
  /** Left out where the window gives it. */
  fontScale?: number;
}

export const DisplayContext = createContext<Display>({
  Text,
  TextInput,
  SafeAreaProvider,
  KeyboardAvoidingView,
});

export function useFontScale(): number {
  const { fontScale } = useWindowDimensions();
  return use(DisplayContext).fontScale ?? fontScale;
}
