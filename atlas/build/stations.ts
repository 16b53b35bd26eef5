import { distanceKm, type Point } from '@hitohi/core/rules/geo';
import { writtenKey } from '../src/keys';
import corrections from './corrections.json';
import type { Entry } from './entry';
import { prefectures } from './municipalities';
import { capitalise, hasOneReading, readName } from './readings';
import { railways } from './sources';

/** Stops of one name this close together are one station, whoever runs them. */
const SAME_STATION_KM = 1.2;
const SAME_TOWN_KM = 15;

interface Station extends Point {
  name: string;
  translations: string[];
  lines: { id: number; name: string }[];
}

const renamed: Partial<Record<string, string>> = corrections.renamedStations;
const latinNames: Partial<Record<string, string>> = corrections.latinNames;
const acrossBorder: Partial<Record<string, string>> = corrections.stationPrefectures;

function gatherStops(): Station[] {
  const byName = new Map<string, Station[]>();
  for (const line of railways.lines.toSorted((first, second) => first.id - second.id)) {
    for (const stop of line.stations) {
      const name =
        renamed[`${line.name.ja} ${stop.name.ja}`] ?? renamed[stop.name.ja] ?? stop.name.ja;
      const namesakes = byName.get(writtenKey(name)) ?? [];
      let station = namesakes.find((other) => distanceKm(other, stop.location) < SAME_STATION_KM);
      if (!station) {
        station = { name, ...stop.location, translations: [], lines: [] };
        byName.set(writtenKey(name), [...namesakes, station]);
      }
      station.translations.push(stop.name.en);
      if (station.lines.every(({ id }) => id !== line.id))
        station.lines.push({ id: line.id, name: line.name.ja });
    }
  }
  return [...byName.values()].flat();
}

/** That of the nearest municipality, among the prefectures that all the station's lines run in. */
function inferPrefecture(station: Station, municipalities: readonly Entry[]): number {
  const served = railways.prefectures
    .filter(({ lines }) => station.lines.every(({ id }) => lines.some((line) => line.id === id)))
    .map(({ id }) => id - 1);
  const { prefecture } = municipalities
    .filter((town) => served.length === 0 || served.includes(town.prefecture))
    .reduce((nearest, town) =>
      distanceKm(station, town) < distanceKm(station, nearest) ? town : nearest,
    );
  const corrected = prefectures.findIndex(({ ja }) =>
    acrossBorder[`${prefectures[prefecture]?.ja}→${ja}`]?.split(' ').includes(station.name),
  );
  return corrected === -1 ? prefecture : corrected;
}

function describe(station: Station, municipalities: readonly Entry[]): Entry {
  const { name, lat, lng, lines, translations } = station;
  const prefecture = inferPrefecture(station, municipalities);
  const townNames = municipalities
    .filter(
      (town) => town.name.slice(0, -1).endsWith(name) && distanceKm(station, town) < SAME_TOWN_KM,
    )
    .map(({ romaji }) => romaji.replace(/^.* |-\w+$/g, ''));
  const byTown = readName(name, townNames);
  const read = byTown.confirmed ? byTown : readName(name, translations);
  const corrected = latinNames[`${prefectures[prefecture]?.ja} ${name}`] ?? latinNames[name];
  return {
    name,
    lat,
    lng,
    prefecture,
    romaji: corrected ?? capitalise(read.romaji),
    confirmed:
      corrected !== undefined || byTown.confirmed || (read.confirmed && hasOneReading(name)),
    within: (lines[0]?.name ?? '').replace('大阪市営地下鉄', '大阪メトロ'),
    rank: lines.length,
  };
}

export function listStations(municipalities: readonly Entry[]): Entry[] {
  const added = corrections.newStations.map((row) => {
    const [name = '', romaji = '', prefectureName, within = '', lat, lng] = row.split(',');
    const prefecture = prefectures.findIndex(({ ja }) => ja === prefectureName);
    return {
      name,
      romaji,
      confirmed: true,
      prefecture,
      within,
      rank: 1,
      lat: Number(lat),
      lng: Number(lng),
    };
  });
  return [...gatherStops().map((station) => describe(station, municipalities)), ...added];
}
