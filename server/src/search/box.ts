import { type Area, boundsOf, type Point } from '@hitohi/core/rules/geo';
import type { BBox } from 'rbush';

export function boxAround(area: Area): BBox {
  const { south, west, north, east } = boundsOf(area);
  return { minX: west, minY: south, maxX: east, maxY: north };
}

export function boxAt({ lat, lng }: Point): BBox {
  return { minX: lng, minY: lat, maxX: lng, maxY: lat };
}
