import { expect, it } from 'vitest';
import { nearestPlace } from './nearest';

it('names a spot after a station within a walk', () => {
  expect(nearestPlace({ lat: 35.7045, lng: 139.5785 })).toMatchObject({
    kind: 'station',
    name: '吉祥寺',
  });
});

it('names a spot far from any railway after a municipality', () => {
  expect(nearestPlace({ lat: 26.59, lng: 127.98 })).toMatchObject({
    kind: 'municipality',
    name: '名護市',
  });
});

it('has no name for the open sea', () => {
  expect(nearestPlace({ lat: 33, lng: 145 })).toBeNull();
});
