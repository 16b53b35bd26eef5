import { MPLUS1p_400Regular } from '@expo-google-fonts/m-plus-1p/400Regular';
import { MPLUS1p_700Bold } from '@expo-google-fonts/m-plus-1p/700Bold';
import { COLOURS, type Colours, type ToneName, TONES } from '@hitohi/core/theme';
import { StyleSheet, useColorScheme, type ViewStyle } from 'react-native';

export const FONT = { regular: 'MPLUS1p_400Regular', bold: 'MPLUS1p_700Bold' } as const;
export const FONT_ASSETS = { [FONT.regular]: MPLUS1p_400Regular, [FONT.bold]: MPLUS1p_700Bold };

const PLAIN_INKS = [
  'text',
  'muted',
  'accent',
  'danger',
  'onAccent',
  'onDanger',
  'onInverse',
] as const;
export const INKS = [...PLAIN_INKS, ...TONES] as const;

/** A colour that text or an icon can take. */
export type Ink = (typeof INKS)[number];

function isTone(ink: Ink): ink is ToneName {
  return TONES.some((tone) => tone === ink);
}

export function inkColour(colours: Colours, ink: Ink): string {
  return isTone(ink) ? colours.tones[ink].text : colours[ink];
}

export function useScheme(): keyof typeof COLOURS {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColours(): Colours {
  return COLOURS[useScheme()];
}

/** Builds a style sheet once for light and once for dark, and gives the hook that picks one. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colours: Colours) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(COLOURS.light)),
    dark: StyleSheet.create(build(COLOURS.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

/** One style for each step of a scale, so that a prop can pick it by name. */
export function styleEach<Name extends string, Style>(
  names: readonly Name[],
  styleOf: (name: Name) => Style,
): Record<Name, Style> {
  return Object.fromEntries(names.map((name) => [name, styleOf(name)])) as Record<Name, Style>;
}

export const useToneStyles = themed(({ tones }) =>
  styleEach(TONES, (tone): ViewStyle => ({
    backgroundColor: tones[tone].fill,
    borderColor: tones[tone].border,
  })),
);
