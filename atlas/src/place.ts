import type { Language } from '@hitohi/core/enums';
import type { Point } from '@hitohi/core/rules/geo';
import type { Phrase } from '@hitohi/core/wording/phrase';

export const PLACE_KINDS = ['station', 'municipality'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export interface Place extends Point {
  /** Tells places apart in a list. It changes when the data is rebuilt, so never store it. */
  id: string;
  kind: PlaceKind;
  /** In Japanese, without 駅. */
  name: string;
  /** Null unless the reading is confirmed. */
  latin: string | null;
  prefecture: Phrase;
  /** A station's line or a town's county, in Japanese. */
  within: string | null;
  /** Higher for a better-known place: a station has one point for each of its lines. */
  rank: number;
}

/** `渋谷駅`, `Shibuya Station`, `渋谷区`, `Shibuya-ku`. */
export function placeName({ kind, name, latin }: Place, language: Language): string {
  if (language === 'en' && latin !== null) return kind === 'station' ? `${latin} Station` : latin;
  return kind === 'station' && !/駅前?$/.test(name) ? `${name}駅` : name;
}

/** What tells a place from its namesakes: `東京都 · 京王線`, `Hiroshima · 安芸郡`. */
export function placeContext({ prefecture, within }: Place, language: Language): string {
  return within === null ? prefecture[language] : `${prefecture[language]} · ${within}`;
}
