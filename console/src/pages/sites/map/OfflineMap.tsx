import { addBaseMap } from '@hitohi/atlas/map/baseMap';
import type { Point } from '@hitohi/core/rules/geo';
import { roundDegrees } from '@hitohi/core/text/position';
import * as L from 'leaflet';
import {
  type ReactElement,
  useCallback,
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from 'react';
import { useWords } from '../wording';
import { NearestPlace, StationSearch } from './Places';
import 'leaflet/dist/leaflet.css';
import './map.css';

const CENTRAL_TOKYO = { center: { lat: 35.6812, lng: 139.7671 }, zoom: 12 };
const CLOSE_ZOOM = 15;
const DARK = matchMedia('(prefers-color-scheme: dark)');

export interface OfflineMapProps {
  point: Point | null;
  /** Makes it a picker: a station, a click or a drag of the pin gives a point. */
  onPick?: ((point: Point) => void) | undefined;
}

function subscribeToScheme(listener: () => void): () => void {
  DARK.addEventListener('change', listener);
  return () => DARK.removeEventListener('change', listener);
}

function useBase(map: L.Map): void {
  const t = useWords();
  const isDark = useSyncExternalStore(subscribeToScheme, () => DARK.matches);
  const [zoomInTitle, zoomOutTitle] = [t('zoomIn'), t('zoomOut')];
  useEffect(() => {
    const base = addBaseMap(map, isDark ? 'dark' : 'light');
    const zoom = L.control.zoom({ position: 'bottomright', zoomInTitle, zoomOutTitle }).addTo(map);
    return () => [base, zoom].forEach((part) => part.remove());
  }, [map, isDark, zoomInTitle, zoomOutTitle]);
}

function Layers({ map, point, onPick }: OfflineMapProps & { map: L.Map }): null {
  const { lat, lng } = point ?? {};
  const draggable = onPick !== undefined;
  const pick = useEffectEvent((at: Point) =>
    onPick?.({ lat: roundDegrees(at.lat), lng: roundDegrees(at.lng) }),
  );
  useBase(map);

  useEffect(() => {
    const onClick = ({ latlng }: L.LeafletMouseEvent): void => pick(latlng);
    map.on('click', onClick);
    return () => void map.off('click', onClick);
  }, [map]);

  useEffect(() => {
    if (lat === undefined || lng === undefined) return;
    const icon = L.divIcon({ className: 'site-pin', iconSize: [0, 0] });
    const pin = L.marker([lat, lng], { icon, draggable, interactive: draggable, keyboard: false });
    pin.on('dragend', () => pick(pin.getLatLng())).addTo(map);
    if (!map.getBounds().contains([lat, lng])) map.setView([lat, lng], CLOSE_ZOOM);
    return () => void pin.remove();
  }, [map, lat, lng, draggable]);

  return null;
}

export function OfflineMap({ point, onPick }: OfflineMapProps): ReactElement {
  const t = useWords();
  const [map, setMap] = useState<L.Map | null>(null);
  const [options] = useState<L.MapOptions>({
    ...(point ? { center: [point.lat, point.lng], zoom: CLOSE_ZOOM } : CENTRAL_TOKYO),
    zoomControl: false,
    // Leaflet throws if a map is removed while it animates a zoom, as when a dialog closes.
    zoomAnimation: false,
    scrollWheelZoom: onPick !== undefined,
  });
  const attach = useCallback(
    (container: HTMLDivElement) => {
      const mounted = L.map(container, options);
      mounted.attributionControl.setPrefix(false);
      const resizing = new ResizeObserver(() => mounted.invalidateSize());
      resizing.observe(container);
      setMap(mounted);
      return () => {
        resizing.disconnect();
        mounted.remove();
      };
    },
    [options],
  );

  function goTo({ lat, lng }: Point): void {
    map?.setView([lat, lng], CLOSE_ZOOM).getContainer().focus();
    onPick?.({ lat, lng });
  }

  return (
    <div className="site-map">
      {onPick && <StationSearch onChoose={goTo} />}
      <div className="absolute inset-0 isolate">
        <div ref={attach} role="region" aria-label={t('map')} className="h-full" />
      </div>
      {map && <Layers map={map} point={point} onPick={onPick} />}
      {point && <NearestPlace lat={point.lat} lng={point.lng} />}
    </div>
  );
}
