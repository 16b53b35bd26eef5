/** Chance that depends only on a key, so that every start agrees on what a given day holds. */
import { hash } from 'node:crypto';

export type Choices<Item> = readonly [Item, ...Item[]];

/** A whole number from 0 to `sides - 1`. */
export function roll(key: string, sides: number): number {
  return Number.parseInt(hash('sha256', key).slice(0, 8), 16) % sides;
}

/** The item at `position`, going round the list. */
export function inTurn<Item>(items: Choices<Item>, position: number): Item {
  return items[position % items.length] ?? items[0];
}

export function choose<Item>(key: string, items: Choices<Item>): Item {
  return inTurn(items, roll(key, items.length));
}
