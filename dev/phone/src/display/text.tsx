import { useFontScale } from '@hitohi/mobile/device/display';
import type { ReactElement } from 'react';
import { StyleSheet, Text, TextInput, type TextInputProps, type TextProps } from 'react-native';

type Sizing = Pick<TextProps, 'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'>;

/** As on a phone, the size and the line height grow together, up to the text's own limit. */
function useGrownStyle(text: Sizing): TextProps['style'] {
  const scale = Math.min(useFontScale(), text.maxFontSizeMultiplier || Infinity);
  if (scale === 1 || text.allowFontScaling === false) return text.style;
  const { fontSize, lineHeight } = StyleSheet.flatten([text.style]);
  return [
    text.style,
    { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale },
  ];
}

export function GrowingText(props: TextProps): ReactElement {
  return <Text {...props} style={useGrownStyle(props)} />;
}

export function GrowingInput(props: TextInputProps): ReactElement {
  return <TextInput {...props} style={useGrownStyle(props)} />;
}
