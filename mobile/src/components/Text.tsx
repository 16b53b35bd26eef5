import { TYPE_SCALE } from '@hitohi/core/theme';
import { type ReactElement, use } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { DisplayContext } from '../device/display';
import { FONT, type Ink, inkColour, INKS, styleEach, themed } from '../theme';
import { GrowthLimit } from './growth';
import { unbroken } from './unbroken';

/** How far each size follows the phone's text size. Large type grows less, as the system's does. */
const GROWTH = { caption: 2, body: 2, heading: 1.8, title: 1.6, figure: 1.5, display: 1.3 };

interface Props extends TextProps {
  size?: keyof typeof TYPE_SCALE;
  ink?: Ink;
  /** Bold, and announced as a heading. */
  heading?: boolean;
  bold?: boolean;
  align?: 'center' | 'right';
  /** Takes the free width of a row. */
  grow?: boolean;
}

export function Text({
  size = 'body',
  ink = 'text',
  heading = false,
  bold = heading,
  align,
  grow,
  style,
  children,
  ...rest
}: Props): ReactElement {
  const { Text: NativeText } = use(DisplayContext);
  const inks = useInks();
  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      maxFontSizeMultiplier={Math.min(GROWTH[size], use(GrowthLimit))}
      style={[
        styles.base,
        styles[size],
        inks[ink],
        bold && styles.bold,
        align && styles[align],
        grow && styles.grow,
        style,
      ]}
      {...rest}
    >
      {typeof children === 'string' && !rest.selectable ? unbroken(children) : children}
    </NativeText>
  );
}

const useInks = themed((colours) => styleEach(INKS, (ink) => ({ color: inkColour(colours, ink) })));

const styles = StyleSheet.create({
  ...TYPE_SCALE,
  base: { fontFamily: FONT.regular, flexShrink: 1, minWidth: 0, includeFontPadding: false },
  bold: { fontFamily: FONT.bold },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  grow: { flex: 1 },
});
