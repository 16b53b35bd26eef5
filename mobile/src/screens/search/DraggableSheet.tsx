import { RADIUS, SPACE } from '@hitohi/core/theme';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { GROWTH_IN, GrowthLimit } from '../../components/growth';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { themed } from '../../theme';

const STOPS = ['low', 'half', 'full'] as const;
export type Stop = (typeof STOPS)[number];

const SPRING = { duration: 250, dampingRatio: 1 };
/** A flick settles where it would have carried the sheet in this long. */
const FLICK_SECONDS = 0.15;

interface Props {
  heights: Record<Stop, number>;
  stop: Stop;
  onStop: (stop: Stop) => void;
  /** What the sheet is dragged by. It stays in view at every stop. */
  head: ReactNode;
  onHeadHeight: (height: number) => void;
  children: ReactNode;
}

export function DraggableSheet({
  heights,
  stop,
  onStop,
  head,
  onHeadHeight,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const resting = heights[stop];
  const height = useSharedValue(resting);
  const sized = useAnimatedStyle(() => ({ height: height.get() }));
  useEffect(() => height.set(withSpring(resting, SPRING)), [height, resting]);

  const drag = Gesture.Pan()
    .activeOffsetY([-SPACE.sm, SPACE.sm])
    .onChange(({ changeY }) => height.set(clamp(height.get() - changeY, heights.low, heights.full)))
    .onEnd(({ velocityY }) => {
      const aim = height.get() - velocityY * FLICK_SECONDS;
      const nearest = STOPS.reduce((best, next) =>
        Math.abs(heights[next] - aim) < Math.abs(heights[best] - aim) ? next : best,
      );
      height.set(withSpring(heights[nearest], SPRING));
      scheduleOnRN(onStop, nearest);
    });

  const isFull = stop === 'full';
  return (
    <Animated.View style={[styles.sheet, sized]}>
      <GestureDetector gesture={drag}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent: { layout } }) => onHeadHeight(layout.height || heights.low)}
        >
          <View style={styles.grip} />
          <GrowthLimit value={GROWTH_IN.tools}>
            <Row gap="none" style={styles.head}>
              {head}
              <IconButton
                icon={isFull ? 'chevron-down' : 'chevron-up'}
                label={isFull ? t('showMap') : t('showList')}
                onPress={() => onStop(stop === 'half' ? 'full' : 'half')}
              />
            </Row>
          </GrowthLimit>
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const useStyles = themed((colours) => ({
  sheet: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colours.page,
    boxShadow: `0 0 0 1px ${colours.border}`,
  },
  grip: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colours.border,
  },
  head: {
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.sm,
  },
}));
