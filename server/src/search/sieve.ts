/**
 * A search of a city looks at thousands of postings, and its time goes on fetching each from
 * memory. So every posting has a fingerprint, a few integers stored beside its neighbours', and a
 * sieve turns most away by that alone. It never turns away a match; the rules judge the rest.
 */
import { JOB_CATEGORIES, type JobCategory } from '@hitohi/core/enums';
import type { JobSearch } from '@hitohi/core/rules/search';
import { foldedWords } from '@hitohi/core/text/fold';
import type { Listing } from './listing';

const [DATE, WAGE, CATEGORY, TEXT] = [0, 1, 2, 3];
const TEXT_INTEGERS = 13;
export const FINGERPRINT_LENGTH = TEXT + TEXT_INTEGERS;

/** Says whether the posting whose fingerprint begins at `start` may match. */
export type Sieve = (fingerprints: number[], start: number) => boolean;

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

export function fingerprintOf({ workDate, hourlyWage, category, text }: Listing): number[] {
  return [dateNumber(workDate), hourlyWage, categoryBits([category]), ...textBits([text])];
}

export function sieveOf({ from, to, minWage, category, q }: JobSearch): Sieve {
  const [first, last] = [dateNumber(from), dateNumber(to)];
  const categories = categoryBits(category.length > 0 ? category : JOB_CATEGORIES);
  const wanted = textBits(foldedWords(q))
    .map((bits, at) => ({ bits, offset: TEXT + at }))
    .filter(({ bits }) => bits !== 0);

  return (fingerprints, start) => {
    for (const { bits, offset } of wanted) {
      if (((fingerprints[start + offset] ?? 0) & bits) !== bits) return false;
    }
    const date = fingerprints[start + DATE] ?? 0;
    return (
      date >= first &&
      date <= last &&
      (fingerprints[start + WAGE] ?? 0) >= minWage &&
      ((fingerprints[start + CATEGORY] ?? 0) & categories) !== 0
    );
  };
}
