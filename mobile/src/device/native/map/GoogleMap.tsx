import { COLOURS } from '@hitohi/core/theme';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import type { MapMarker, MapViewProps } from '../../map';
import { MAP_STYLES } from './mapStyles';
import { PinMarker, PositionMarker, RadiusCircle } from './markers';
import { fromRegion, toPoint, toRegion } from './region';

const CAMERA_MOVE_MS = 300;

/** On iOS a marker vanishes when it moves among its siblings, so their order never changes. */
function inFixedOrder(markers: readonly MapMarker[]): MapMarker[] {
  return [...markers].sort((first, second) => (first.id < second.id ? -1 : 1));
}

export function GoogleMap({
  camera,
  label,
  scheme,
  markers = [],
  circle,
  ownPosition,
  bottomInset = 0,
  interactive = true,
  onMarkerPress,
  onPress,
  onRegionChange,
}: MapViewProps): ReactElement {
  const map = useRef<MapView>(null);
  const [width, setWidth] = useState(0);
  const [loaded, setLoaded] = useState(false);
  // Android throws when a map is padded or fitted before it is both loaded and laid out.
  const ready = loaded && width > 0;
  const colours = COLOURS[scheme];

  const report = (region: Region, byUser: boolean): void => {
    if (ready) onRegionChange?.(fromRegion(region, width, byUser));
  };
  // A map that starts where it should be may never move, and then it would report nothing.
  const reportStart = useEffectEvent(() => report(toRegion(camera), false));
  useEffect(() => reportStart(), [ready]);

  useEffect(() => {
    if (ready) map.current?.animateToRegion(toRegion(camera), CAMERA_MOVE_MS);
  }, [ready, camera]);

  return (
    <View
      accessible={!interactive}
      accessibilityLabel={label}
      pointerEvents={interactive ? 'auto' : 'none'}
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}
    >
      <MapView
        ref={map}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        initialRegion={toRegion(camera)}
        mapPadding={ready ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
        userInterfaceStyle="light"
        customMapStyle={MAP_STYLES[scheme]}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        showsIndoors={false}
        moveOnMarkerPress={false}
        onMapReady={() => setLoaded(true)}
        onPress={({ nativeEvent }) => onPress?.(toPoint(nativeEvent.coordinate))}
        onRegionChangeComplete={(region, { isGesture }) => report(region, isGesture === true)}
      >
        {circle && <RadiusCircle area={circle} colours={colours} />}
        {ownPosition && <PositionMarker {...ownPosition} colours={colours} />}
        {inFixedOrder(markers).map((marker) => (
          <PinMarker key={marker.id} {...marker} colours={colours} onPress={onMarkerPress} />
        ))}
      </MapView>
    </View>
  );
}
