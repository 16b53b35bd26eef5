import { type Area, type Bounds, boundsOf, distanceKm, type Point } from '@hitohi/core/rules/geo';
import { useMemo, useState } from 'react';
import type { MapRegion } from '../../device/map';
import { cameraOn, GREATER_TOKYO } from '../places/camera';

/** The share of the radius by which the map must be panned before another search is worth offering. */
const WORTHWHILE_PAN = 0.25;
/** Pins regroup in steps, so that a pan or an inexact fit does not shuffle them. */
const ZOOM_STEP = 0.25;

interface MapCamera {
  camera: Bounds;
  zoom: number | null;
  /** Where the worker has panned to, if that is away from the area. */
  pannedTo: Point | null;
  zoomTo: (point: Point, zoom: number) => void;
  onRegionChange: (region: MapRegion) => void;
}

/** The camera fits each new area. A pan or a zoom into a cluster lasts only as long as its area. */
export function useMapCamera(area: Area | null): MapCamera {
  const fitted = useMemo(() => (area ? boundsOf(area) : GREATER_TOKYO), [area]);
  const [region, setRegion] = useState<MapRegion | null>(null);
  const [zoomed, setZoomed] = useState<{ from: Bounds; to: Bounds } | null>(null);
  const [pannedFrom, setPannedFrom] = useState<Bounds | null>(null);

  const isAway =
    region !== null && (!area || distanceKm(area, region.centre) > area.radius * WORTHWHILE_PAN);
  return {
    camera: zoomed?.from === fitted ? zoomed.to : fitted,
    zoom: region && Math.round(region.zoom / ZOOM_STEP) * ZOOM_STEP,
    pannedTo: isAway && pannedFrom === fitted ? region.centre : null,
    zoomTo(point, zoom) {
      if (region) setZoomed({ from: fitted, to: cameraOn(point, region, zoom) });
    },
    onRegionChange(moved) {
      setRegion(moved);
      if (moved.byUser) setPannedFrom(fitted);
    },
  };
}
