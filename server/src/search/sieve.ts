/**
 * A search of a city looks at thousands of postings, and its time goes on fetching each from
 * memory. So every posting has a fingerprint, a few numbers stored beside its neighbours', and a
 * sieve turns most away by that alone. It never turns away a match; the rules judge the rest.
 */
import { JOB_CATEGORIES, type JobCategory } from '@hitohi/core/enums';
import type { Point } from '@hitohi/core/rules/geo';
import type { JobSearch } from '@hitohi/core/rules/search';
import { foldedWords } from '@hitohi/core/text/fold';
import type { BBox } from 'rbush';
import type { Listing } from './listing';

const [DATE, LAT, LNG, WAGE, CATEGORY, TEXT] = [0, 1, 2, 3, 4, 5];
const TEXT_INTEGERS = 13;
export const FINGERPRINT_LENGTH = TEXT + TEXT_INTEGERS;

/** A row for each posting. */
export interface Fingerprints {
  read: (column: number, row: number) => number;
}

type Sieve = (table: Fingerprints, row: number, box: BBox) => boolean;

function dateNumber(date: string): number {
  return Number(date.replaceAll('-', ''));
}

function categoryBits(categories: readonly JobCategory[]): number {
  return categories.reduce((bits, category) => bits | (1 << JOB_CATEGORIES.indexOf(category)), 0);
}

/** A Bloom filter of each character and pair of characters. A text has every bit of a word in it. */
function textBits(texts: string[]): number[] {
  const bits = new Array<number>(TEXT_INTEGERS).fill(0);
  function add(gram: number): void {
    const bit = (Math.imul(gram, 0x9e3779b1) >>> 16) % (TEXT_INTEGERS * 32);
    bits[bit >> 5] = (bits[bit >> 5] ?? 0) | (1 << (bit & 31));
  }
  for (const text of texts) {
    for (let at = 0; at < text.length; at++) {
      add(text.charCodeAt(at));
      if (at > 0) add((text.charCodeAt(at - 1) << 16) | text.charCodeAt(at));
    }
  }
  return bits;
}

export function fingerprintOf(listing: Listing): number[] {
  const { workDate, lat, lng, hourlyWage, category, text } = listing;
  return [
    dateNumber(workDate),
    lat,
    lng,
    hourlyWage,
    categoryBits([category]),
    ...textBits([text]),
  ];
}

export function placeAt(table: Fingerprints, row: number): Point {
  return { lat: table.read(LAT, row), lng: table.read(LNG, row) };
}

function isBetween(value: number, min: number, max: number): boolean {
  return value >= min && value <= max;
}

export function sieveOf({ from, to, minWage, category, q }: JobSearch): Sieve {
  const [first, last] = [dateNumber(from), dateNumber(to)];
  const categories = categoryBits(category);
  const wanted = textBits(foldedWords(q))
    .map((bits, at) => ({ bits, column: TEXT + at }))
    .filter(({ bits }) => bits !== 0);

  return (table, row, box) => {
    for (const { bits, column } of wanted) {
      if ((table.read(column, row) & bits) !== bits) return false;
    }
    return (
      isBetween(table.read(LAT, row), box.minY, box.maxY) &&
      isBetween(table.read(LNG, row), box.minX, box.maxX) &&
      (categories === 0 || (table.read(CATEGORY, row) & categories) !== 0) &&
      isBetween(table.read(DATE, row), first, last) &&
      (minWage === 0 || table.read(WAGE, row) >= minWage)
    );
  };
}
