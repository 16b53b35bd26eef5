import { distanceKm, type Point } from '@hitohi/core/rules/geo';
import { soundKey, writtenKey } from '../src/keys';
import corrections from './corrections.json';
import type { Entry } from './entry';
import { capitalise, romaniseName } from './readings';
import {
  geoNamesPoints,
  openStreetMapPoints,
  postalMunicipalities,
  postalPrefectures,
  railways,
} from './sources';

const SAME_TOWN_KM = 30;
const RANKS = { designatedCity: 9, city: 4, ward: 2, townOrVillage: 1 };
const wardStations: Partial<Record<string, Record<string, string>>> = corrections.wardStations;
const correctedPoints: Partial<Record<string, Point>> = corrections.municipalPoints;

/** In the order of their national codes, from Hokkaido. */
export const prefectures = Object.entries(postalPrefectures)
  .sort(([first], [second]) => Number(first) - Number(second))
  .map(([, [name, kana]]) => ({
    en: capitalise(romaniseName(name.replace(/[都府県]$/, ''), kana.replace(/(ト|フ|ケン)$/, ''))),
    ja: name,
  }));

/** `Shibuya-ku`, `Hakone-machi`. */
function latinName(name: string, kana: string): string {
  const [, stem = kana, suffix = ''] = /^(.+?)(シ|ク|マチ|チョウ|ムラ|ソン)$/.exec(kana) ?? [];
  return `${capitalise(romaniseName(name.slice(0, -1), stem))}-${romaniseName(name.slice(-1), suffix)}`;
}

function locate({ name, romaji, prefecture }: Omit<Entry, keyof Point>): Point {
  const { en = '', ja = '' } = prefectures[prefecture] ?? {};
  const mapped = openStreetMapPoints.find(
    ({ state, city }) => state === ja && writtenKey(city) === writtenKey(name),
  );
  // OpenStreetMap's point is the middle of the territory, often a mountain. GeoNames marks the town.
  const spellings = [romaji, romaji.replace(/-\w+$/, '')].map(soundKey);
  const towns = geoNamesPoints.filter(
    (town) =>
      town.prefecture.normalize('NFD').replace(/\W/g, '') === en &&
      spellings.includes(soundKey(town.name)),
  );
  const middle = mapped && { lat: mapped.latitude, lng: mapped.longitude };
  const point = towns.find((town) => !middle || distanceKm(town, middle) < SAME_TOWN_KM) ?? middle;
  if (!point)
    throw new Error(`No source has a point for ${ja}${name}. Add one to corrections.json.`);
  return { lat: point.lat, lng: point.lng };
}

/** No source has the wards of the big cities, so each is placed at a station near its middle. */
function locateWard(ward: string, city: Entry): Point {
  const stationName = wardStations[city.name]?.[ward.slice(city.name.length)] ?? '';
  const [stop] = railways.lines
    .flatMap(({ stations }) => stations)
    .filter(
      ({ name, location }) =>
        distanceKm(city, location) < SAME_TOWN_KM &&
        writtenKey(name.ja) === writtenKey(stationName),
    )
    .sort((first, second) => distanceKm(city, first.location) - distanceKm(city, second.location));
  if (!stop) throw new Error(`corrections.json names no station near ${ward}.`);
  return stop.location;
}

/** Japan Post writes a town after its county, and a ward after its city, which has no row itself. */
function namesIn(
  written: string,
  kana: string,
): Pick<Entry, 'name' | 'romaji' | 'within' | 'rank'>[] {
  const [, city, ward] = /^(.+市)(.+区)$/.exec(written) ?? [];
  if (city && ward) {
    const [, cityKana = '', wardKana = ''] =
      /^(ヒロシマシ|キタキュウシュウシ|.{2,}?シ)(.+)$/.exec(kana) ?? [];
    const romaji = latinName(city, cityKana);
    return [
      { name: city, romaji, within: '', rank: RANKS.designatedCity },
      {
        name: written,
        romaji: `${romaji} ${latinName(ward, wardKana)}`,
        within: '',
        rank: RANKS.ward,
      },
    ];
  }
  const [, county, town] = /^(.+?郡|三宅島|八丈島)(.+[町村])$/.exec(written) ?? [];
  const name = town ?? written;
  const romaji = latinName(
    name,
    county ? kana.replace(county.endsWith('郡') ? /^.+?グン/ : /^.+?ジマ/, '') : kana,
  );
  return [
    {
      name,
      romaji,
      within: county ?? '',
      rank: /[市区]$/.test(name) ? RANKS.city : RANKS.townOrVillage,
    },
  ];
}

export function listMunicipalities(): Entry[] {
  const entries = new Map<string, Entry>();
  for (const [code, [written, kana]] of Object.entries(postalMunicipalities)) {
    const prefecture = Number(code.slice(0, 2)) - 1;
    for (const names of namesIn(written, kana)) {
      const entry = { ...names, prefecture, confirmed: true };
      const city =
        entry.rank === RANKS.ward &&
        entries.get(`${prefecture} ${entry.name.replace(/市.+/, '市')}`);
      const point =
        correctedPoints[`${prefectures[prefecture]?.ja}${entry.name}`] ??
        (city ? locateWard(entry.name, city) : locate(entry));
      entries.set(`${prefecture} ${entry.name}`, { ...entry, ...point });
    }
  }
  return [...entries.values()];
}
