import type { Point } from '@hitohi/core/rules/geo';
import type { BBox } from 'rbush';
import type { Listing } from './listing';
import { FINGERPRINT_LENGTH, fingerprintOf, type Fingerprints } from './sieve';

/** About 1.5 km. A power of two, so that no point is rounded out of its cell. */
const SIDE_DEGREES = 1 / 64;

export function cellCentreOf({ lat, lng }: Point): Point {
  const snap = (degrees: number): number =>
    (Math.floor(degrees / SIDE_DEGREES) + 0.5) * SIDE_DEGREES;
  return { lat: snap(lat), lng: snap(lng) };
}

/** The postings in one square of the map, in no order. */
export class Cell implements BBox, Fingerprints {
  readonly minX: number;
  readonly minY: number;
  readonly maxX: number;
  readonly maxY: number;
  readonly listings: Listing[] = [];
  private capacity = 0;
  /** Column by column, so that a search reads straight through only those that it needs. */
  private fingerprints = new Float64Array();

  constructor(centre: Point) {
    [this.minX, this.maxX] = [centre.lng - SIDE_DEGREES / 2, centre.lng + SIDE_DEGREES / 2];
    [this.minY, this.maxY] = [centre.lat - SIDE_DEGREES / 2, centre.lat + SIDE_DEGREES / 2];
  }

  read(column: number, row: number): number {
    return this.fingerprints[column * this.capacity + row] ?? 0;
  }

  add(listing: Listing): void {
    if (this.listings.length === this.capacity) this.grow();
    this.write(this.listings.length, listing);
  }

  remove(listing: Listing): void {
    const last = this.listings.pop();
    if (last && last !== listing) this.write(this.listings.indexOf(listing), last);
  }

  private write(row: number, listing: Listing): void {
    this.listings[row] = listing;
    fingerprintOf(listing).forEach((value, column) => {
      this.fingerprints[column * this.capacity + row] = value;
    });
  }

  private grow(): void {
    const { capacity, fingerprints } = this;
    this.capacity = Math.ceil(capacity * 1.25) + 8;
    this.fingerprints = new Float64Array(this.capacity * FINGERPRINT_LENGTH);
    for (let column = 0; column < FINGERPRINT_LENGTH; column++) {
      const values = fingerprints.subarray(column * capacity, (column + 1) * capacity);
      this.fingerprints.set(values, column * this.capacity);
    }
  }
}
