import type { Area, Point } from '@hitohi/core/rules/geo';
import type { Colours } from '@hitohi/core/theme';
import { memo, type ReactElement, useEffect, useState } from 'react';
import { Circle, type MapMarkerProps, Marker } from 'react-native-maps';
import type { MapMarker } from '../../map';
import { circleStyle, Pin, PIN_ANCHORS, PositionDot } from '../../Pins';
import { toLatLng } from './region';

const SETTLE_MS = 500;

/**
 * Google's map shows a picture of the child, and retakes it at great cost for as long as it tracks
 * changes. So tracking stops once the child has been laid out, and a new face needs a new key.
 */
function StillMarker(props: MapMarkerProps): ReactElement {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Marker {...props} tracksViewChanges={!settled} />;
}

interface PinMarkerProps extends MapMarker {
  colours: Colours;
  onPress: ((id: string) => void) | undefined;
}

export const PinMarker = memo(function PinMarker(props: PinMarkerProps): ReactElement {
  const { id, kind, text, label, colours, onPress } = props;
  return (
    <StillMarker
      key={[kind, text, colours.accent].join()}
      coordinate={toLatLng(props)}
      anchor={PIN_ANCHORS[kind]}
      accessibilityLabel={label}
      tappable={onPress !== undefined}
      stopPropagation
      onPress={() => onPress?.(id)}
    >
      <Pin kind={kind} text={text} colours={colours} />
    </StillMarker>
  );
});

/** Ours, because the map's own dot keeps following the position after the one fix that we ask for. */
export const PositionMarker = memo(function PositionMarker({
  colours,
  ...point
}: Point & { colours: Colours }): ReactElement {
  return (
    <StillMarker
      key={colours.accent}
      coordinate={toLatLng(point)}
      anchor={PIN_ANCHORS.cluster}
      tappable={false}
    >
      <PositionDot colours={colours} />
    </StillMarker>
  );
});

export function RadiusCircle({ area, colours }: { area: Area; colours: Colours }): ReactElement {
  const { stroke, fill, width } = circleStyle(colours);
  return (
    <Circle
      center={toLatLng(area)}
      radius={area.radius * 1000}
      strokeColor={stroke}
      strokeWidth={width}
      fillColor={fill}
    />
  );
}
