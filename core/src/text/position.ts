/** Reads a position from what people paste: a pair of coordinates, or a map's link. */
import type { Point } from '../rules/geo';

const DECIMAL = String.raw`\d{1,3}(?:\.\d+)?`;
const SIDE = '[NSEW]|[北南]緯|[東西]経';
const ANGLE = String.raw`-?${DECIMAL}(?: ?°(?: ?${DECIMAL} ?'(?: ?${DECIMAL} ?")?)?)?`;
const COORDINATE = `(?:${SIDE}) ?${ANGLE}|${ANGLE}(?: ?[NSEW])?`;
const ONE = new RegExp(`^(?:${COORDINATE})$`);
const PAIR = new RegExp(
  String.raw`^\(?(${COORDINATE})(?:[ ,、;/]+|(?<=[NSEW])|(?=${SIDE}))(${COORDINATE})\)?$`,
);

/** About ten centimetres. */
export function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(6));
}

function withPlainMarks(typed: string): string {
  return typed
    .replace(/[º˚度]/g, '°')
    .normalize('NFKC')
    .replace(/[′’‘分]/g, "'")
    .replace(/''|[”“秒]/g, '"')
    .replaceAll('−', '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase();
}

/** `35.6812`, `35°40'52.4"N`, `北緯35度40分52秒`. */
export function readDegrees(typed: string): number | null {
  const text = withPlainMarks(typed);
  if (!ONE.test(text)) return null;
  const [degrees = 0, minutes = 0, seconds = 0] = (text.match(/[\d.]+/g) ?? []).map(Number);
  if (minutes >= 60 || seconds > 60) return null;
  const angle = text.includes("'")
    ? roundDegrees(degrees + minutes / 60 + seconds / 3600)
    : degrees;
  return /[-SW南西]/.test(text) ? -angle : angle;
}

function readPair(typed: string): Point | null {
  const [, first = '', second = ''] = PAIR.exec(withPlainMarks(typed)) ?? [];
  const startsWithLongitude = /[EW経]/.test(first);
  const lat = readDegrees(startsWithLongitude ? second : first);
  const lng = readDegrees(startsWithLongitude ? first : second);
  return lat === null || lng === null ? null : { lat, lng };
}

/** Where a link holds its pin, and only then where it holds the centre of its view. */
const PLACES_IN_LINKS = [
  // Google lists each place that was opened, the one on show last.
  /^.*!3d(?<lat>[-\d.]+)!4d(?<lng>[-\d.]+)/,
  /^(?=.*[?&]mlat=(?<lat>[-\d.]+))(?=.*[?&]mlon=(?<lng>[-\d.]+))/,
  /[?&](?:coordinate|destination|daddr)=(?<pair>[^&#]+)/,
  /[?&](?:q|query)=(?:loc:)?(?<pair>[^&#(]+)/,
  /\/(?:place|search)\/(?<pair>[^/?]+)/,
  /^geo:(?<lat>[-\d.]+),(?<lng>[-\d.]+)/,
  /[?&](?:ll|center)=(?<pair>[^&#]+)/,
  /^(?=.*[?&]lat=(?<lat>[-\d.]+))(?=.*[?&]lon=(?<lng>[-\d.]+))/,
  // The centre of a route's view is somewhere along the way.
  /^(?!.*\/dir\/).*\/@(?<lat>[-\d.]+),(?<lng>[-\d.]+)/,
  /#(?:map=)?[\d.]+\/(?<lat>[-\d.]+)\/(?<lng>[-\d.]+)/,
];

/** A phone's share sheet puts the place's name before its link. */
export function linkIn(typed: string): string | null {
  return /(?:https?:\/\/|geo:|\b[a-z]+\.[a-z]{2,}\/).*/.exec(typed)?.[0] ?? null;
}

function unescaped(link: string): string {
  try {
    return decodeURIComponent(link.replaceAll('+', ' '));
  } catch {
    return link;
  }
}

export function readPosition(typed: string): Point | null {
  const link = linkIn(typed);
  if (link === null) return readPair(typed);
  for (const pattern of PLACES_IN_LINKS) {
    const held = pattern.exec(unescaped(link))?.groups;
    const point = held && readPair(held.pair ?? `${held.lat},${held.lng}`);
    if (point) return point;
  }
  return null;
}

export function formatPosition({ lat, lng }: Point): string {
  return `${lat}, ${lng}`;
}
