import { expect, it } from 'vitest';
import { formatMobile, readIdentifier } from './contact';

it.each([
  '090-1111-0001',
  '０９０ー１１１１ー０００１',
  '090 1111 0001',
  '+81 90 1111 0001',
  '+81 090-1111-0001',
  '9011110001',
])('reads the number %s', (typed) => {
  expect(readIdentifier(typed)).toBe('+819011110001');
});

it.each([
  ' Aoi.Mori@Example.com ',
  'ａｏｉ．ｍｏｒｉ＠ｅｘａｍｐｌｅ．ｃｏｍ',
  'aoi。mori@example。com',
])('reads the address %s', (typed) => {
  expect(readIdentifier(typed)).toBe('aoi.mori@example.com');
});

it.each([
  '',
  '03-1234-5678',
  '0800-123-4567',
  'aoi@',
  'aoi@example',
  'a@example.com, b@example.com',
  'a@example.com\r\nBcc: b@example.com',
])('refuses %j', (typed) => {
  expect(readIdentifier(typed)).toBeNull();
});

it('writes a number the way people in Japan do', () => {
  expect(formatMobile(readIdentifier('09000000101'))).toBe('090-0000-0101');
});
