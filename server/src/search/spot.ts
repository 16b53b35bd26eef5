import type { Point } from '@hitohi/core/rules/geo';
import { bySoonest } from '@hitohi/core/rules/search';
import RBush, { type BBox } from 'rbush';
import { boxAt } from './box';
import type { Listing } from './listing';
import { FINGERPRINT_LENGTH, fingerprintOf, type Sieve } from './sieve';

/** The postings at one coordinate, which share their distance from any centre. */
export class Spot implements Point {
  /** Soonest first. */
  readonly listings: Listing[] = [];
  /** End to end, in the same order. */
  private readonly fingerprints: number[] = [];

  constructor(
    readonly lat: number,
    readonly lng: number,
  ) {}

  add(listing: Listing): void {
    const at = this.positionOf(listing);
    this.listings.splice(at, 0, listing);
    this.fingerprints.splice(at * FINGERPRINT_LENGTH, 0, ...fingerprintOf(listing));
  }

  remove(listing: Listing): void {
    const at = this.positionOf(listing);
    this.listings.splice(at, 1);
    this.fingerprints.splice(at * FINGERPRINT_LENGTH, FINGERPRINT_LENGTH);
  }

  /** The position of the next listing that passes the sieve, or -1. */
  sift(sieve: Sieve, from = 0): number {
    const { fingerprints } = this;
    for (let at = from; at * FINGERPRINT_LENGTH < fingerprints.length; at++) {
      if (sieve(fingerprints, at * FINGERPRINT_LENGTH)) return at;
    }
    return -1;
  }

  private positionOf(listing: Listing): number {
    let [low, high] = [0, this.listings.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (bySoonest(this.listings[middle] ?? listing, listing) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}

export class SpotTree extends RBush<Spot> {
  override toBBox(spot: Spot): BBox {
    return boxAt(spot);
  }

  override compareMinX(first: Spot, second: Spot): number {
    return first.lng - second.lng;
  }

  override compareMinY(first: Spot, second: Spot): number {
    return first.lat - second.lat;
  }
}
