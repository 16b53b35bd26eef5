import { expect, test } from 'vitest';
import { destinationOf } from './routing';

const PORTS = { server: 1, site: 2, panel: 3, console: 4, metro: 5 };
const THIS_MACHINE = { address: '127.0.0.1', host: '127.0.0.1:4100' };
const A_PHONE = { address: '203.0.113.7', host: '203.0.113.1:4100' };

const route = (url: string, { address, host } = THIS_MACHINE) =>
  destinationOf({ url, socket: { remoteAddress: address }, headers: { host } }, PORTS);

test.each([
  ['/', 'site'],
  ['/dev/state', 'site'],
  ['/panel/', 'panel'],
  ['/console/workers', 'console'],
  ['/console/api/me', 'server'],
  ['/dev/fake/fault', 'server'],
  ['/phone/', 'metro'],
  ['/dev/phone/index.ts.bundle?platform=web', 'metro'],
])('%s goes to the %s, and only from this machine', (url, part) => {
  expect(route(url)).toEqual({ target: `http://127.0.0.1:${PORTS[part]}` });
  expect(route(url, A_PHONE)).toBeNull();
  expect(route(url, { ...THIS_MACHINE, address: A_PHONE.address })).toBeNull();
  expect(route(url, { ...THIS_MACHINE, host: 'other.example:4100' })).toBeNull();
});

test.each(['/jobs?q=floor.map', '/me', '/live'])('a phone on the network reaches %s', (url) => {
  expect(route(url, A_PHONE)).toEqual({ target: 'http://127.0.0.1:1', needsSignal: true });
});
