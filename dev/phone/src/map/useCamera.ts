import type { Bounds } from '@hitohi/core/rules/geo';
import type { MapViewProps } from '@hitohi/mobile/device/map';
import type { Map as Leaflet } from 'leaflet';
import { useEffect, useEffectEvent, useRef } from 'react';
import { fitCamera, regionInView } from './camera';

/** Fits each new camera and reports every move. A hidden map has no size, so it waits to be shown. */
export function useCamera(
  map: Leaflet,
  { camera, bottomInset = 0, onRegionChange }: MapViewProps,
): void {
  const fitted = useRef<Bounds | null>(null);
  const report = useEffectEvent((byUser: boolean) => {
    onRegionChange?.(regionInView(map, bottomInset, byUser));
  });

  useEffect(() => {
    const container = map.getContainer();
    const reportGesture = (): void => report(true);

    // An observer also fires when it starts. Our own moves are not animated, so they end within it.
    const observer = new ResizeObserver(() => {
      if (container.clientHeight <= bottomInset) return;
      map.off('moveend', reportGesture);
      map.invalidateSize();
      if (fitted.current !== camera) fitCamera(map, camera, bottomInset);
      fitted.current = camera;
      map.on('moveend', reportGesture);
      report(false);
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      map.off('moveend', reportGesture);
    };
  }, [map, camera, bottomInset]);
}
