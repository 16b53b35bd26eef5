import { addBaseMap } from '@hitohi/atlas/map/baseMap';
import { COLOURS } from '@hitohi/core/theme';
import type { MapViewProps } from '@hitohi/mobile/device/map';
import { map as createMap, type Map as Leaflet, type LeafletMouseEvent } from 'leaflet';
import { type CSSProperties, type ReactElement, useCallback, useEffect, useState } from 'react';
import { TOKYO_STATION } from '../protocol';
import { CircleLayer, PinLayer, PositionLayer } from './layers';
import { useCamera } from './useCamera';
import 'leaflet/dist/leaflet.css';
import './map.css';

function mountMap(container: HTMLElement, interactive: boolean): Leaflet {
  const map = createMap(container, {
    center: TOKYO_STATION,
    zoom: 12,
    minZoom: 5,
    maxZoom: 17,
    zoomSnap: 0,
    // Without it every move ends at once, so a gesture is never mistaken for the camera's move.
    zoomAnimation: false,
    // How far a fling carries depends on how busy the computer is.
    inertia: false,
    zoomControl: false,
    trackResize: false,
    boxZoom: false,
    keyboard: interactive,
  });
  map.attributionControl.setPrefix(false);
  return map;
}

function Contents({ map, ...props }: MapViewProps & { map: Leaflet }): ReactElement {
  const { scheme, markers, circle, ownPosition, onMarkerPress, onPress } = props;
  const shared = { map, colours: COLOURS[scheme] };
  useCamera(map, props);

  useEffect(() => {
    const base = addBaseMap(map, scheme);
    return () => void base.remove();
  }, [map, scheme]);

  useEffect(() => {
    const press = ({ latlng: { lat, lng } }: LeafletMouseEvent): void => onPress?.({ lat, lng });
    map.on('click', press);
    return () => void map.off('click', press);
  }, [map, onPress]);

  return (
    <>
      {circle && <CircleLayer {...shared} {...circle} />}
      {ownPosition && <PositionLayer {...shared} {...ownPosition} />}
      {markers?.map((marker) => (
        <PinLayer key={marker.id} {...shared} {...marker} onPress={onMarkerPress} />
      ))}
    </>
  );
}

/** Leaflet over the bundled base map. It makes no request, and draws the phone's own pins. */
export function OfflineMap(props: MapViewProps): ReactElement {
  const { label, scheme, interactive = true, bottomInset = 0 } = props;
  const [map, setMap] = useState<Leaflet | null>(null);

  const attach = useCallback(
    (container: HTMLDivElement) => {
      const mounted = mountMap(container, interactive);
      setMap(mounted);
      return () => void mounted.remove();
    },
    [interactive],
  );

  const variables: CSSProperties & Record<`--${string}`, string> = {
    '--inset': `${bottomInset}px`,
    '--page': COLOURS[scheme].page,
    '--muted': COLOURS[scheme].muted,
  };
  return (
    <div className="map" data-interactive={interactive} style={variables}>
      <div ref={attach} role="region" aria-label={label} />
      {map && <Contents map={map} {...props} />}
    </div>
  );
}
