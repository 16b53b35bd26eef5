import { distanceKm } from '@hitohi/core/rules/geo';
import { expect, it } from 'vitest';
import { clearOf, pinsAt } from './pins';

const HALL = { lat: 35.6766, lng: 139.7701 };
const JOBS = [
  { id: 'morning', ...HALL },
  { id: 'evening', ...HALL },
  { id: 'ginza', lat: 35.6712, lng: 139.765 },
];
const groupsAt = (zoom: number) => pinsAt(zoom, JOBS).map(({ jobs }) => jobs.map(({ id }) => id));

it.each([11, 11.75])('joins near jobs at zoom %d, and knows the zoom that parts them', (zoom) => {
  expect(groupsAt(zoom)).toEqual([['morning', 'evening', 'ginza']]);
  expect(groupsAt(pinsAt(zoom, JOBS)[0].splitsAt)).toEqual([['morning', 'evening'], ['ginza']]);
});

it('keeps jobs at one coordinate together at any zoom, to open as a list', () => {
  for (const zoom of [15, 17, 21]) {
    expect(pinsAt(zoom, JOBS)[0]).toMatchObject({
      jobs: [{ id: 'morning' }, { id: 'evening' }],
      splitsAt: null,
    });
  }
});

it("moves a cluster off the worker's dot, and leaves a site's pin on its site", () => {
  const [cluster] = pinsAt(11, JOBS);
  const moved = clearOf(HALL, 11, cluster);
  // At this zoom and latitude, 32 points are 2 km.
  expect(distanceKm(HALL, moved)).toBeCloseTo(2, 1);
  expect(clearOf({ lat: 35.8, lng: 139.77 }, 11, cluster)).toBe(cluster);

  const [site] = pinsAt(15, JOBS);
  expect(clearOf(HALL, 15, site)).toBe(site);
});

it('has no pins without jobs', () => {
  expect(pinsAt(12, [])).toEqual([]);
});
