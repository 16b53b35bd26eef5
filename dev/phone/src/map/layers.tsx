import type { Area, Point } from '@hitohi/core/rules/geo';
import type { Colours } from '@hitohi/core/theme';
import type { MapMarker } from '@hitohi/mobile/device/map';
import { circleStyle, Pin, PIN_ANCHORS, PositionDot } from '@hitohi/mobile/device/Pins';
import { circle, divIcon, type Map as Leaflet, marker } from 'leaflet';
import {
  memo,
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { createPortal } from 'react-dom';

interface OnMap {
  map: Leaflet;
  colours: Colours;
}

interface PlacedProps extends Point {
  map: Leaflet;
  anchor: { x: number; y: number };
  pane: 'markerPane' | 'shadowPane';
  onPress?: () => void;
  children: ReactNode;
}

/** Holds React's children at a coordinate. Leaflet takes the click, since it knows one from a drag. */
function Placed({ map, lat, lng, anchor, pane, onPress, children }: PlacedProps): ReactElement {
  const [holder] = useState(() => document.createElement('div'));
  const press = useEffectEvent(() => onPress?.());
  const interactive = onPress !== undefined;

  useEffect(() => {
    const icon = divIcon({ html: holder, className: '', iconSize: [0, 0] });
    const layer = marker([lat, lng], { icon, pane, interactive, keyboard: false });
    layer.on('click', () => press()).addTo(map);
    return () => void layer.remove();
  }, [map, holder, lat, lng, pane, interactive]);

  const translate = `${-100 * anchor.x}% ${-100 * anchor.y}%`;
  return createPortal(<div style={{ width: 'max-content', translate }}>{children}</div>, holder);
}

export const PinLayer = memo(function PinLayer(
  props: OnMap & MapMarker & { onPress: ((id: string) => void) | undefined },
): ReactElement {
  const { map, colours, id, kind, text, label, lat, lng, onPress } = props;
  const Holder = onPress ? 'button' : 'div';
  return (
    <Placed
      map={map}
      lat={lat}
      lng={lng}
      anchor={PIN_ANCHORS[kind]}
      pane="markerPane"
      onPress={onPress && (() => onPress(id))}
    >
      <Holder
        className="map-pin"
        role={onPress ? undefined : 'img'}
        aria-label={label}
        data-pin={kind}
      >
        <Pin kind={kind} text={text} colours={colours} />
      </Holder>
    </Placed>
  );
});

export function PositionLayer({ map, colours, lat, lng }: OnMap & Point): ReactElement {
  return (
    <Placed map={map} lat={lat} lng={lng} anchor={PIN_ANCHORS.cluster} pane="shadowPane">
      <PositionDot colours={colours} />
    </Placed>
  );
}

export function CircleLayer({ map, colours, lat, lng, radius }: OnMap & Area): null {
  useEffect(() => {
    const { stroke, fill, width } = circleStyle(colours);
    const layer = circle([lat, lng], {
      radius: radius * 1000,
      color: stroke,
      weight: width,
      fillColor: fill,
      fillOpacity: 1,
      interactive: false,
    }).addTo(map);
    return () => void layer.remove();
  }, [map, colours, lat, lng, radius]);
  return null;
}
