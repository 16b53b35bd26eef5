import type { Area, Bounds, Point } from '@hitohi/core/rules/geo';

/** Flat data, so that a map redraws a marker only when one of its values changes. */
export interface MapMarker extends Point {
  id: string;
  kind: 'wage' | 'cluster' | 'site';
  /** What the pin shows: a wage or a count. A site pin shows none. */
  text: string | null;
  /** What a screen reader says. */
  label: string;
}

/** The part of the map that is in view above the bottom inset. */
export interface MapRegion {
  centre: Point;
  bounds: Bounds;
  /** Fractional. The world is 256 × 2^zoom points wide. */
  zoom: number;
  /** True when the user panned or pinched, false when the camera was set. */
  byUser: boolean;
}

/** The map fills its parent. */
export interface MapViewProps {
  /**
   * The map moves to fit these bounds whenever it is given a new object, even an equal one, and
   * otherwise stays where the user left it.
   */
  camera: Bounds;
  /** What a screen reader calls the map. */
  label: string;
  scheme: 'light' | 'dark';
  markers?: readonly MapMarker[];
  circle?: Area | null;
  ownPosition?: Point | null;
  /** The height that a sheet covers. The camera and the map's credit stay above it. */
  bottomInset?: number;
  /** False makes it a picture that lets touches through to whatever holds it. */
  interactive?: boolean;
  onMarkerPress?: (id: string) => void;
  /** A tap on the map itself. */
  onPress?: (point: Point) => void;
  /** Called once the map is laid out, and after every move. */
  onRegionChange?: (region: MapRegion) => void;
}
