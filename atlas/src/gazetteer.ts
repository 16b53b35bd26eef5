import packed from '../data/places.json';
import { soundKey, writtenKey } from './keys';
import { type Place, PLACE_KINDS, type PlaceKind } from './place';

export interface Listing {
  place: Place;
  written: string;
  sound: string;
}

function unpack(kind: PlaceKind): Listing[] {
  const { names, romaji, facts } = packed[kind];
  const withins = packed.withins.split('\n');
  const columns = [names, romaji, writtenKey(names), soundKey(romaji)].map((column) =>
    column.split('\n'),
  );

  return facts.split('\n').map((row, index) => {
    const [name = '', latin = '', written = '', sound = ''] = columns.map(
      (column) => column[index],
    );
    const [lat = 0, lng = 0, prefecture = 0, within = 0, rank = 0, confirmed] = row
      .split(',')
      .map((fact) => parseInt(fact, 36));
    const place = {
      id: `${kind}-${index}`,
      kind,
      name,
      latin: confirmed ? latin : null,
      lat: lat / 1e4,
      lng: lng / 1e4,
      prefecture: packed.prefectures[prefecture] ?? { en: '', ja: '' },
      within: withins[within] || null,
      rank,
    };
    return { place, written, sound };
  });
}

let listings: Listing[] | undefined;

/** Every place. The list is unpacked on first use, so that it costs the app's start nothing. */
export function gazetteer(): readonly Listing[] {
  return (listings ??= PLACE_KINDS.flatMap(unpack));
}

type Key = 'written' | 'sound';

interface Column {
  text: string;
  /** By the position of the line break before each key. */
  rows: Map<number, Listing>;
}

function joinColumn(key: Key): Column {
  const rows = new Map<number, Listing>();
  let position = 0;
  for (const listing of gazetteer()) {
    rows.set(position, listing);
    position += listing[key].length + 1;
  }
  return { rows, text: ['', ...gazetteer().map((listing) => listing[key])].join('\n') };
}

const joined: Partial<Record<Key, Column>> = {};

/**
 * The places whose key holds a text; a line break before it means "begins with". One native scan
 * of a joined column is far quicker under Hermes, which has no JIT, than a call for each place.
 */
export function listingsWith(key: Key, part: string): Listing[] {
  const { text, rows } = (joined[key] ??= joinColumn(key));
  const found: Listing[] = [];
  for (let at = text.indexOf(part); at !== -1; at = text.indexOf(part, at + 1)) {
    const listing = rows.get(text.lastIndexOf('\n', at));
    if (listing) found.push(listing);
  }
  return found;
}
