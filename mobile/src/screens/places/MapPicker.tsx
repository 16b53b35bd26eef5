import { type Bounds, boundsOf, type Point } from '@hitohi/core/rules/geo';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import type { NamedPoint } from '../../data/search/searchChoices';
import { useDevice } from '../../device/context';
import type { MapRegion } from '../../device/map';
import { useScheme } from '../../theme';
import { cameraOn, GREATER_TOKYO } from './camera';
import { nameSpot } from './nameSpot';
import { OverMap } from './OverMap';
import { PlaceFinder } from './PlaceFinder';

const neighbourhoodOf = ({ lat, lng }: Point): Bounds => boundsOf({ lat, lng, radius: 2.5 });

interface Props {
  start: Point | null;
  onPick: (spot: NamedPoint) => void;
}

/** A map that moves under a fixed pin: by dragging, by a tap, or by a place's name. */
export function MapPicker({ start, onPick }: Props): ReactElement {
  const { t } = useTranslation('places');
  const { MapView } = useDevice();
  const [camera, setCamera] = useState(start ? neighbourhoodOf(start) : GREATER_TOKYO);
  const inView = useRef<MapRegion>(null);
  return (
    <>
      <MapView
        label={t('pickerMap')}
        scheme={useScheme()}
        camera={camera}
        onRegionChange={(region) => {
          inView.current = region;
          if (region.byUser) onPick(nameSpot(region.centre));
        }}
        onPress={(point) => {
          if (inView.current) setCamera(cameraOn(point, inView.current));
          onPick(nameSpot(point));
        }}
      />
      <View style={styles.pin}>
        <Icon name="location" size="xl" ink="accent" />
      </View>
      <OverMap>
        <PlaceFinder
          onPick={(place) => {
            setCamera(neighbourhoodOf(place));
            onPick(place);
          }}
        />
      </OverMap>
    </>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute', bottom: '50%', alignSelf: 'center', pointerEvents: 'none' },
});
