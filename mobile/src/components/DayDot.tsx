import { DAY_MARKS, type DayMark } from '@hitohi/core/enums';
import { RADIUS } from '@hitohi/core/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { styleEach, themed } from '../theme';

export const DOT_SIZE = 7;

export function DayDot({ mark }: { mark: DayMark }): ReactElement {
  const styles = useStyles();
  return <View testID={`dot-${mark}`} style={styles[mark]} />;
}

const useStyles = themed(({ dots }) =>
  styleEach(DAY_MARKS, (mark) => ({
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: dots[mark],
  })),
);
