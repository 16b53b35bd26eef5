import { hash } from 'node:crypto';

export interface Dice {
  /** A whole number from 0 up to, but not including, `sides`. */
  roll: (sides: number) => number;
  pick: <Item>(items: readonly Item[]) => Item | undefined;
}

/** The same seed gives the same throws. */
export function createDice(seed: string): Dice {
  let thrown = 0;
  const roll = (sides: number): number =>
    hash('sha256', `${seed} ${thrown++}`, 'buffer').readUInt32BE() % sides;
  return { roll, pick: (items) => items[roll(items.length)] };
}
