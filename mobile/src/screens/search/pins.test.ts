import { expect, it } from 'vitest';
import { pinsAt } from './pins';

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

it('has no pins without jobs', () => {
  expect(pinsAt(12, [])).toEqual([]);
});
