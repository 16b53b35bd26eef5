import fc from 'fast-check';
import { expect, it } from 'vitest';
import { holds } from '../../__fixtures__/properties';
import { formatPosition, roundDegrees } from '../../text/position';
import { check } from '../check';
import { position } from './sites';

function read(typed: string) {
  const checked = check(position, typed, 'en');
  return checked.ok ? checked.value : checked.fields.body;
}

it.each([
  '35.675, 139.77',
  '(35.675,139.77)',
  '35.675\t139.77',
  '３５．６７５、１３９．７７',
  '35.675° N, 139.77° E',
  'N35.675 E139.77',
  '139.77E 35.675N',
  `35°40'30.0"N 139°46'12.0"E`,
  '35° 40′ 30″ N, 139° 46′ 12″ E',
  '北緯35度40分30秒 東経139度46分12秒',
  '北緯35度40分30秒東経139度46分12秒',
  'https://www.google.com/maps/@35.675,139.77,17z',
  'https://www.google.co.jp/maps/place/%E4%BA%AC%E6%A9%8B/@35.6,139.7,14z/data=!3m1!8m2!3d35.1!4d139.1!3m5!8m2!3d35.675!4d139.77!16s',
  `https://www.google.com/maps/place/35%C2%B040'30.0%22N+139%C2%B046'12.0%22E/@35.6,139.7,17z`,
  'https://www.google.com/maps/search/?api=1&query=35.675%2C139.77',
  'google.com/maps?q=35.675,139.77',
  'https://maps.apple.com/?q=Hall&ll=35.675,139.77',
  'Kyobashi Hall https://maps.apple.com/place?coordinate=35.675,139.77&name=100%',
  'https://www.openstreetmap.org/#map=17/35.675/139.77',
  'https://www.openstreetmap.org/?mlat=35.675&mlon=139.77#map=12/35.6/139.7',
  'https://map.yahoo.co.jp/?lat=35.675&lon=139.77&zoom=15',
  'geo:35.675,139.77',
])('reads %s', (typed) => {
  expect(read(typed)).toEqual({ lat: 35.675, lng: 139.77 });
});

it.each([
  ['https://maps.app.goo.gl/AbCd123', /short links/],
  ['https://maps.apple/p/AbCd', /short links/],
  ['https://www.google.com/maps/dir/Tokyo/Ueno/@35.69,139.77,14z', /holds no coordinates/],
  ['139.77, 35.675', /swapped.*35\.675, 139\.77/],
  ['37.5665, 126.978', /outside Japan/],
  ['35.18, 129.075', /outside Japan/],
  ['35.675S 139.77E', /outside Japan/],
  [`35°61'N 139°46'E`, /Enter coordinates/],
  ['35.675', /Enter coordinates/],
  ['東京都中央区京橋3-1-1', /Enter coordinates/],
])('says what is wrong with %s', (typed, message) => {
  expect(read(typed)).toMatch(message);
});

it('reads back any pin that the map writes, and catches it swapped', () => {
  const degrees = (min: number, max: number) =>
    fc.double({ min, max, noNaN: true }).map(roundDegrees);
  holds(
    fc.property(degrees(33, 41), degrees(131, 142), (lat, lng) => {
      expect(read(formatPosition({ lat, lng }))).toEqual({ lat, lng });
      expect(read(formatPosition({ lat: lng, lng: lat }))).toMatch(/swapped/);
    }),
  );
});
