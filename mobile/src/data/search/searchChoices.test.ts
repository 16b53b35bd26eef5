import { expect, it } from 'vitest';
import { centreOf, datesFrom } from './searchChoices';

const HOME = { lat: 35.7, lng: 139.58, label: 'Kichijoji Station' };
const HERE = { lat: 35.68, lng: 139.76 };

it.each([
  ['current', { status: 'granted', point: HERE }, HOME, 'current'],
  ['current', { status: 'approximate', point: HERE }, HOME, 'current'],
  ['current', { status: 'denied', point: null }, HOME, 'home'],
  ['current', { status: 'services_off', point: null }, HOME, 'home'],
  ['current', { status: 'timeout', point: null }, HOME, 'home'],
  ['current', { status: 'denied', point: null }, null, undefined],
  ['current', null, HOME, undefined],
  ['home', null, HOME, 'home'],
  ['home', { status: 'granted', point: HERE }, null, 'current'],
])('wanting %s, with %j and home %j, centres on %s', (kind, fix, home, used) => {
  expect(centreOf({ around: { kind }, fix }, home)?.kind).toBe(used);
});

it.each([
  [null, { from: '2027-01-09', to: '2027-01-23' }],
  [
    { from: '2027-01-08', to: '2027-01-08' },
    { from: '2027-01-09', to: '2027-01-23' },
  ],
  [
    { from: '2027-01-08', to: '2027-01-12' },
    { from: '2027-01-09', to: '2027-01-12' },
  ],
  [
    { from: '2027-01-15', to: '2027-01-15' },
    { from: '2027-01-15', to: '2027-01-15' },
  ],
])('once 9 January begins, the dates %j become %j', (chosen, dates) => {
  expect(datesFrom('2027-01-09', chosen)).toEqual(dates);
});
