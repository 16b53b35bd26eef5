import type { DayMark } from '@hitohi/core/enums';
import { RADIUS } from '@hitohi/core/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themed } from '../theme';

export const DOT_SIZE = 8;

const ROUND = { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.pill };
const SQUARE = { width: DOT_SIZE - 1, height: DOT_SIZE - 1, borderRadius: 1 };

/** A ring, a disc, a diamond or a square, so that a mark can be read without its colour. */
export function DayDot({ mark }: { mark: DayMark }): ReactElement {
  const styles = useStyles();
  return <View testID={`dot-${mark}`} style={styles[mark]} />;
}

const useStyles = themed(({ dots }) => ({
  applied: { ...ROUND, borderWidth: 2, borderColor: dots.applied },
  hired: { ...ROUND, backgroundColor: dots.hired },
  report_pending: {
    ...SQUARE,
    marginHorizontal: 1,
    transform: [{ rotate: '45deg' }],
    backgroundColor: dots.report_pending,
  },
  completed: { ...SQUARE, backgroundColor: dots.completed },
}));
