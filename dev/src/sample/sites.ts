/** The venues are invented. The stations beside them are real. */
import { gazetteer } from '@hitohi/atlas/gazetteer';
import type { Place } from '@hitohi/atlas/place';
import type { Language } from '@hitohi/core/enums';
import { distanceKm } from '@hitohi/core/rules/geo';
import { inEachLanguage, type Phrase } from '@hitohi/core/wording/phrase';
import { TOKYO_STATION } from '@hitohi/dev-phone/protocol';
import type { JobRow } from '@hitohi/server/db/schema/jobPostings';
import { found } from '@hitohi/server/refusal';
import { inRange, memoize } from 'es-toolkit';
import * as v from 'valibot';
import { choose, roll } from './dice';
import regularSites from './regularSites.json' with { type: 'json' };

export const SITE_KINDS = ['hall', 'store', 'depot', 'office'] as const;
export const phrase = v.object({ en: v.string(), ja: v.string() });

const Site = v.object({
  kind: v.picklist(SITE_KINDS),
  name: phrase,
  station: phrase,
  address: phrase,
  lat: v.number(),
  lng: v.number(),
});
export type Site = v.InferOutput<typeof Site>;

const someSites = v.tupleWithRest([Site], Site);
export const SITES = v.parse(v.object({ tokyo: someSites, elsewhere: someSites }), regularSites);

const VENUES: Record<Site['kind'], Phrase> = {
  hall: { en: ' Civic Hall', ja: 'シビックホール' },
  store: { en: ' Shopping Plaza', ja: 'ショッピングプラザ' },
  depot: { en: ' Delivery Depot', ja: 'デリバリーセンター' },
  office: { en: ' Office Building', ja: 'オフィスビル' },
};

/** In km from Tokyo Station. Most work lies beyond the first search, which keeps that map calm. */
const RINGS = { doorstep: [0.3, 1], city: [5.5, 10], suburbs: [10, 20] } as const;
export type Ring = keyof typeof RINGS;

const stationsIn = memoize((ring: Ring) =>
  gazetteer()
    .map(({ place }) => ({ ...place, km: distanceKm(place, TOKYO_STATION) }))
    .filter((place) => place.kind === 'station' && place.latin !== null)
    .filter(({ km }) => inRange(km, RINGS[ring][0], RINGS[ring][1]))
    .sort((first, second) => first.km - second.km),
);

function siteAt({ name, latin, prefecture, lat, lng }: Place, kind: Site['kind']): Site {
  const station = { en: latin ?? name, ja: name };
  return {
    kind,
    station,
    name: inEachLanguage((language) => station[language] + VENUES[kind][language]),
    address: {
      en: `By ${station.en} Station, ${prefecture.en}`,
      ja: `${prefecture.ja} ${name}駅前`,
    },
    lat,
    lng,
  };
}

/** The site of a client who books only now and then, up to 200 metres from its station. */
export function occasionalSite(key: string, ring: Ring): Site {
  const stations = stationsIn(ring);
  const site = siteAt(
    found(stations[roll(key, stations.length)]),
    choose(`${key} kind`, SITE_KINDS),
  );
  const stroll = (axis: 'lat' | 'lng'): number =>
    Number((site[axis] + (roll(site.name.ja + axis, 31) - 15) / 10_000).toFixed(4));
  return { ...site, lat: stroll('lat'), lng: stroll('lng') };
}

/** At the stations around Tokyo Station, the nearest first. */
export function doorstepSite(rank: number, kind: Site['kind']): Site {
  return siteAt(found(stationsIn('doorstep')[rank]), kind);
}

export const CUSTOMS: Record<
  Site['kind'],
  Record<'meetingPoint' | 'dressCode' | 'bring', Phrase>
> = {
  hall: {
    meetingPoint: { en: 'Staff entrance, floor B1', ja: '地下1階 関係者入口' },
    dressCode: { en: 'Dark suit, flat shoes', ja: '黒か紺のスーツ、歩きやすい靴' },
    bring: { en: 'Photo ID, pen', ja: '顔写真付きの身分証、筆記用具' },
  },
  store: {
    meetingPoint: { en: 'Security desk at the rear entrance', ja: '裏手の従業員入口（警備室前）' },
    dressCode: { en: 'White shirt, black trousers', ja: '白いシャツ、黒のパンツ' },
    bring: { en: 'Photo ID, something to drink', ja: '顔写真付きの身分証、飲み物' },
  },
  depot: {
    meetingPoint: { en: 'Gate 2, by the guard post', ja: '第2ゲート 守衛所前' },
    dressCode: { en: 'Long trousers and trainers', ja: '長ズボン、スニーカー' },
    bring: { en: 'Work gloves, something to drink', ja: '軍手、飲み物' },
  },
  office: {
    meetingPoint: { en: 'Ground-floor lobby, by the lifts', ja: '1階ロビー エレベーター前' },
    dressCode: { en: 'Smart casual', ja: 'オフィスカジュアル' },
    bring: { en: 'Photo ID, pen', ja: '顔写真付きの身分証、筆記用具' },
  },
};

type SiteColumns = 'siteName' | 'address' | 'lat' | 'lng' | 'siteContact' | 'sitePhone';

export function siteColumns(
  site: Site,
  language: Language,
): Pick<JobRow, SiteColumns | 'meetingPoint'> {
  return {
    siteName: site.name[language],
    address: site.address[language],
    lat: site.lat,
    lng: site.lng,
    meetingPoint: CUSTOMS[site.kind].meetingPoint[language],
    siteContact: choose<Phrase>(site.name.en, [
      { en: 'Ms Noguchi', ja: '野口' },
      { en: 'Mr Sakamoto', ja: '坂本' },
      { en: 'Ms Uchida', ja: '内田' },
    ])[language],
    sitePhone: `03-0000-0${200 + roll(site.name.en, 800)}`,
  };
}
