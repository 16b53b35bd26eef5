import fc from 'fast-check';
import { expect, it } from 'vitest';
import { holds } from '../__fixtures__/properties';
import { boundsOf, distanceKm, isWithinRadius } from './geo';

const degrees = (min, max) =>
  fc.integer({ min: min * 1e4, max: max * 1e4 }).map((value) => value / 1e4);

it('measures Tokyo Station to Osaka Station', () => {
  expect(
    distanceKm({ lat: 35.681236, lng: 139.767125 }, { lat: 34.702485, lng: 135.495951 }),
  ).toBeCloseTo(403.06, 1);
});

it('boxes in every point of a circle', () => {
  const anyPoint = fc.record({ lat: degrees(24, 46), lng: degrees(123, 146) });
  holds(
    fc.property(anyPoint, degrees(-0.2, 0.2), degrees(-0.2, 0.2), (centre, north, east) => {
      const point = { lat: centre.lat + north, lng: centre.lng + east };
      const radius = distanceKm(centre, point);
      const box = boundsOf({ ...centre, radius });
      expect(isWithinRadius(distanceKm(point, centre), radius)).toBe(true);
      expect(box.south <= point.lat && point.lat <= box.north).toBe(true);
      expect(box.west <= point.lng && point.lng <= box.east).toBe(true);
    }),
  );
});
