import fc from 'fast-check';
import { expect, it } from 'vitest';
import { holds } from '../__fixtures__/properties';
import { backoffMs } from './backoff';

it('doubles from one second up to thirty', () => {
  const longest = [0, 1, 2, 3, 4, 5, 6].map((failures) => backoffMs(failures, 1));
  expect(longest).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('leaves at most half of a wait to chance, however many tries have failed', () => {
  holds(
    fc.property(fc.nat(5000), fc.double({ min: 0, max: 1, noNaN: true }), (failures, chance) => {
      expect(backoffMs(failures, chance)).toBeGreaterThanOrEqual(backoffMs(failures, 1) / 2);
      expect(backoffMs(failures, chance)).toBeLessThanOrEqual(30_000);
    }),
  );
});
