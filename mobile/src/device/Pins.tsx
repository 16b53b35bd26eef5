import Ionicons from '@expo/vector-icons/Ionicons';
import { type Colours, RADIUS, SPACE, TOUCH_TARGET, TYPE_SCALE } from '@hitohi/core/theme';
import { type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { FONT } from '../theme';
import { DisplayContext } from './display';
import type { MapMarker } from './map';

const CLUSTER_SIZE = 36;
const SITE_ICON_SIZE = 36;

/** Which point of each pin stands on its coordinate, as fractions of its width and height. */
export const PIN_ANCHORS: Record<MapMarker['kind'], { x: number; y: number }> = {
  wage: { x: 0.5, y: 0.5 },
  cluster: { x: 0.5, y: 0.5 },
  site: { x: 0.5, y: 1 },
};

export function circleStyle(colours: Colours): { stroke: string; fill: string; width: number } {
  return { stroke: colours.accent, fill: `${colours.accent}0d`, width: 1.5 };
}

interface PinProps extends Pick<MapMarker, 'kind' | 'text'> {
  colours: Colours;
}

/** A native map draws a marker from its one child view, so that view must not be flattened away. */
export function Pin({ kind, text, colours }: PinProps): ReactElement {
  const { Text } = use(DisplayContext);
  if (kind === 'site') {
    return (
      <View collapsable={false} style={styles.site}>
        <Ionicons name="location" size={SITE_ICON_SIZE} color={colours.accent} />
      </View>
    );
  }
  const [backgroundColor, color] =
    kind === 'cluster' ? [colours.accent, colours.onAccent] : [colours.page, colours.accent];
  return (
    <View collapsable={false} style={styles.target}>
      <View style={[styles.bubble, styles[kind], { backgroundColor, borderColor: color }]}>
        <Text numberOfLines={1} maxFontSizeMultiplier={1.3} style={[styles.text, { color }]}>
          {text}
        </Text>
      </View>
    </View>
  );
}

export function PositionDot({ colours }: { colours: Colours }): ReactElement {
  return (
    <View collapsable={false} style={[styles.halo, { backgroundColor: `${colours.accent}33` }]}>
      <View style={[styles.dot, { backgroundColor: colours.accent, borderColor: colours.page }]} />
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  target: { ...centred, minWidth: TOUCH_TARGET, height: TOUCH_TARGET },
  site: { ...centred, width: SITE_ICON_SIZE, height: SITE_ICON_SIZE },
  bubble: { ...centred, borderWidth: 1, borderRadius: RADIUS.pill },
  wage: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
  cluster: {
    borderWidth: 2,
    minWidth: CLUSTER_SIZE,
    height: CLUSTER_SIZE,
    paddingHorizontal: SPACE.xs,
  },
  text: { ...TYPE_SCALE.caption, fontFamily: FONT.bold },
  halo: { ...centred, width: 26, height: 26, borderRadius: RADIUS.pill },
  dot: { width: 16, height: 16, borderWidth: 2, borderRadius: RADIUS.pill },
});
