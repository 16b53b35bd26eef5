import { foldedWords } from '../text/fold';
import { formatPosition } from '../text/position';
import type { Bounds, Point } from './geo';
import { objection, type Objection } from './objection';

export const MAX_SITE_NAME_LENGTH = 255;

/** One box around the whole country would take in Korea and Vladivostok. */
const JAPAN: Record<string, Bounds> = {
  hokkaido: { south: 41.3, west: 139.2, north: 45.7, east: 149 },
  honshuAndShikoku: { south: 32, west: 130.8, north: 41.7, east: 142.3 },
  kyushu: { south: 30, west: 128.2, north: 34.75, east: 132.5 },
  ryukyu: { south: 23.9, west: 122.8, north: 30, east: 131.5 },
  izuAndOgasawara: { south: 20, west: 136, north: 32, east: 154 },
};

const OUTSIDE_JAPAN = objection(
  'outside_japan',
  'This position is outside Japan.',
  'この位置は日本国外です。',
);

function isInJapan({ lat, lng }: Point): boolean {
  return Object.values(JAPAN).some(
    ({ south, west, north, east }) => lat >= south && lat <= north && lng >= west && lng <= east,
  );
}

/** The position that was meant, if this one is in Japan only the other way round. */
export function unswapped({ lat, lng }: Point): Point | null {
  const meant = { lat: lng, lng: lat };
  return isInJapan(meant) ? meant : null;
}

export function objectToPosition(point: Point): Objection | null {
  if (isInJapan(point)) return null;
  const meant = unswapped(point);
  if (!meant) return OUTSIDE_JAPAN;
  return objection(
    'swapped_position',
    `Latitude and longitude are swapped. Latitude comes first: ${formatPosition(meant)}.`,
    `緯度と経度が逆です。緯度、経度の順（${formatPosition(meant)}）で入力してください。`,
  );
}

/** Names that differ only in case, width, kana or spacing are one site. */
export function siteKey(siteName: string): string {
  return Array.from(foldedWords(siteName).join('')).slice(0, MAX_SITE_NAME_LENGTH).join('');
}
