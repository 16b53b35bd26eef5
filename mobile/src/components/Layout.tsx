import { SPACE } from '@hitohi/core/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { styleEach, themed } from '../theme';

const GAPS = ['none', 'xs', 'sm', 'md', 'lg', 'xl', 'xxl'] as const;
export type Gap = (typeof GAPS)[number];

interface Props extends ViewProps {
  gap?: Gap;
  align?: keyof typeof aligned;
  justify?: keyof typeof justified;
  /** Takes the free space of its parent. Siblings that all grow share it equally. */
  grow?: boolean;
}

export function Stack({ gap = 'sm', align, justify, grow, style, ...rest }: Props): ReactElement {
  return (
    <View
      style={[
        gaps[gap],
        align && aligned[align],
        justify && justified[justify],
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...rest
}: Props & { wrap?: boolean }): ReactElement {
  return <Stack align={align} style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

export function Divider(): ReactElement {
  return <View style={useDivider().line} />;
}

const gaps = StyleSheet.create(
  styleEach(GAPS, (gap) => ({ gap: gap === 'none' ? 0 : SPACE[gap] })),
);

const aligned = StyleSheet.create({
  start: { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  end: { alignItems: 'flex-end' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});

const justified = StyleSheet.create({
  center: { justifyContent: 'center' },
  end: { justifyContent: 'flex-end' },
  between: { justifyContent: 'space-between' },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});

const useDivider = themed((colours) => ({ line: { height: 1, backgroundColor: colours.border } }));
