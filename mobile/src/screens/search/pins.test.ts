import { expect, it } from 'vitest';
import { clusterJobs } from './pins';

const HALL = { lat: 35.6766, lng: 139.7701 };
const pinsAt = clusterJobs([
  { id: 'morning', ...HALL },
  { id: 'evening', ...HALL },
  { id: 'ginza', lat: 35.6712, lng: 139.765 },
]);
const groupsAt = (zoom: number) => pinsAt(zoom).map(({ jobs }) => jobs.map(({ id }) => id));

it('joins near jobs when zoomed out, and knows the zoom that parts them', () => {
  expect(groupsAt(11)).toEqual([['morning', 'evening', 'ginza']]);
  expect(groupsAt(pinsAt(11)[0].splitsAt)).toEqual([['morning', 'evening'], ['ginza']]);
});

it('keeps jobs at one coordinate together at any zoom, to open as a list', () => {
  for (const zoom of [15, 17, 21]) {
    expect(pinsAt(zoom)[0]).toMatchObject({
      jobs: [{ id: 'morning' }, { id: 'evening' }],
      splitsAt: null,
    });
  }
});

it('has no pins without jobs', () => {
  expect(clusterJobs([])(12)).toEqual([]);
});
