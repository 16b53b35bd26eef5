import type { Point } from '@hitohi/core/rules/geo';
import * as L from 'leaflet';
import type { BBox } from 'rbush';
import type { Palette } from './palette';

/** One square of the map. Its box is in pixels of the whole world at this zoom. */
export interface Tile {
  pen: CanvasRenderingContext2D;
  zoom: number;
  box: BBox;
  palette: Palette;
}

/** Pixels at zoom 0. Each zoom doubles them. */
export function project({ lat, lng }: Point): L.Point {
  return L.CRS.EPSG3857.latLngToPoint(L.latLng(lat, lng), 0);
}
