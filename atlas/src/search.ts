import { distanceKm, type Point } from '@hitohi/core/rules/geo';
import { foldedWords } from '@hitohi/core/text/fold';
import { toRomaji } from 'wanakana';
import { type Listing, listingsWith } from './gazetteer';
import { soundKey, writtenKey } from './keys';
import type { Place } from './place';

const MAX_PLACE_QUERY_LENGTH = 50;

/** A place's rank is added, so that a hub outranks a small stop that matches slightly better. */
const SCORES = { whole: 30, start: 24, address: 12, inside: 1, nearby: 5 };
const NEARBY_KM = 50;

const KANJI = /[一-龠々]/;
const STATION_WORD = /(駅|えき|[ -]?eki| sta(t(i(on?)?)?|\.)?)$/;
const PREFECTURE_FIRST = /^(東京都|北海道|京都府|大阪府|.{2,3}?県)(?=\S)/;
const ADDRESS_START = /^.+?[市区町村]/;
const MUNICIPAL_ENDING = /^([市区町村]|shi|ku|machi|cho|mura|son)$/;
/** What a last letter may become once its syllable is finished: shim(bashi), sinz(yuku). */
const UNFINISHED: Partial<Record<string, string>> = { m: 'n', z: 'j', t: 'ch', h: 'f' };

interface Term {
  written: string;
  /** Empty for a term in kanji. */
  sounds: string[];
}

function termOf(word: string): Term {
  // A Japanese keyboard shows the first letters of a syllable until its vowel is typed: 新宿s.
  if (KANJI.test(word)) return { written: writtenKey(word.replace(/[a-z]+$/, '')), sounds: [] };
  const sound = soundKey(toRomaji(word));
  const finished = sound.slice(0, -1) + (UNFINISHED[sound.slice(-1)] ?? sound.slice(-1));
  return {
    written: writtenKey(word),
    sounds: [...new Set([sound, sound.length > 1 ? finished : sound])].filter(Boolean),
  };
}

function scoreKey(key: string, typed: string, { kind }: Place): number {
  const at = key.indexOf(typed);
  if (at !== 0) return at === -1 ? 0 : SCORES.inside;
  const rest = key.slice(typed.length);
  return rest === '' || (kind === 'municipality' && MUNICIPAL_ENDING.test(rest))
    ? SCORES.whole
    : SCORES.start;
}

function scoreName({ place, written, sound }: Listing, term: Term): number {
  let score = scoreKey(written, term.written, place);
  for (const typed of term.sounds) score = Math.max(score, scoreKey(sound, typed, place));
  if (score === 0 && place.kind === 'municipality' && term.written.startsWith(written)) {
    // An address finds the municipality that it begins with, and a ward before its city.
    return SCORES.address + written.length - place.rank;
  }
  return score;
}

function liesIn({ prefecture, within }: Place, term: Term): boolean {
  if (term.sounds.length === 0) return `${prefecture.ja} ${within ?? ''}`.includes(term.written);
  return term.sounds.some((typed) => soundKey(prefecture.en).startsWith(typed));
}

function candidatesFor({ written, sounds }: Term): Set<Listing> {
  const [addressStart] = ADDRESS_START.exec(written) ?? [];
  return new Set([
    ...listingsWith('written', written),
    ...(addressStart ? listingsWith('written', `\n${addressStart}`) : []),
    // A syllable or so is inside half of all names, so it only counts at the start of one.
    ...sounds.flatMap((sound) => listingsWith('sound', sound.length > 3 ? sound : `\n${sound}`)),
  ]);
}

function rank(name: string, near: Point | null, suits: (place: Place) => boolean): Place[] {
  const term = termOf(name);
  if (term.written === '') return [];
  const matches: { place: Place; score: number }[] = [];
  for (const listing of candidatesFor(term)) {
    const { place } = listing;
    const score = scoreName(listing, term);
    if (score === 0 || !suits(place)) continue;
    const isNearby = near !== null && distanceKm(near, place) < NEARBY_KM;
    matches.push({ place, score: score + place.rank + (isNearby ? SCORES.nearby : 0) });
  }
  return matches.sort((first, second) => second.score - first.score).map(({ place }) => place);
}

/**
 * Stations and municipalities by kanji, kana or romaji, the likeliest first. A prefecture or a line
 * before or after the name narrows namesakes: `府中 広島`, `fuchu tokyo`, `東京都北区`. Places within a
 * commute of `near` are preferred.
 */
export function searchPlaces(query: string, limit = 20, near: Point | null = null): Place[] {
  const typed = foldedWords(query.slice(0, MAX_PLACE_QUERY_LENGTH).replace(/[,、]/g, ' ')).join(
    ' ',
  );
  const name = typed.replace(STATION_WORD, '');
  const suitsKind = ({ kind }: Place): boolean => name === typed || kind === 'station';
  const words = name.replace(PREFECTURE_FIRST, '$1 ').split(' ');
  const narrowed = (rest: string[], context = ''): Place[] => {
    const term = termOf(context);
    return rank(rest.join(''), near, (place) => suitsKind(place) && liesIn(place, term));
  };

  const readings = [
    // The end of Shimonoseki is not the word for a station.
    () => (typed.endsWith('seki') ? rank(typed, near, () => true) : []),
    () => rank(name, near, suitsKind),
    () => narrowed(words.slice(0, -1), words.at(-1)),
    () => narrowed(words.slice(1), words[0]),
  ];
  for (const read of readings) {
    const places = read();
    if (places.length > 0) return places.slice(0, limit);
  }
  return [];
}
