import type { Point } from '@hitohi/core/rules/geo';

export interface Entry extends Point {
  name: string;
  romaji: string;
  /** An unconfirmed reading is searched, but not shown. */
  confirmed: boolean;
  /** An index into the prefectures. */
  prefecture: number;
  /** A station's line, or a town's county. */
  within: string;
  rank: number;
}

/**
 * Long strings with a line per place, which cost nothing until they are split. Hermes stores
 * a string with any Japanese in it at two bytes a character, so the names are kept apart.
 */
export function pack(
  entries: readonly Entry[],
  withins: readonly string[],
): { names: string; romaji: string; facts: string } {
  const column = (cell: (entry: Entry) => string): string => entries.map(cell).join('\n');
  return {
    names: column(({ name }) => name),
    romaji: column(({ romaji }) => romaji),
    facts: column(({ lat, lng, prefecture, within, rank, confirmed }) =>
      [
        Math.round(lat * 1e4),
        Math.round(lng * 1e4),
        prefecture,
        withins.indexOf(within),
        rank,
        Number(confirmed),
      ]
        .map((fact) => fact.toString(36))
        .join(),
    ),
  };
}
