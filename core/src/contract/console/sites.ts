import * as v from 'valibot';
import type { Point } from '../../rules/geo';
import { MAX_SITE_NAME_LENGTH, objectToPosition } from '../../rules/sites';
import { linkIn, readDegrees, readPosition } from '../../text/position';
import { withoutSpaces } from '../../text/typed';
import type { Phrase } from '../../wording/phrase';
import { say } from '../check';
import * as field from '../fields';
import type { Route } from '../route';
import { filterFields } from '../search';
import { pageFields, pageOf } from './paging';
import { WorkerName } from './workers';

const MAX_LINK_LENGTH = 4000;

const NOT_A_POSITION: Phrase = {
  en: 'Enter coordinates, such as 35.6812, 139.7671, or a map link that holds them.',
  ja: '35.6812, 139.7671 のような座標か、座標を含む地図のリンクを入力してください。',
};
const LINK_WITHOUT_POSITION: Phrase = {
  en: 'This link holds no coordinates, as short links never do. Open it, then paste the long address or the coordinates.',
  ja: '短縮リンクなど、座標を含まないリンクは使えません。リンクを開き、アドレスバーのURLか座標を貼り付けてください。',
};

/** A place in Japan, as a pair of coordinates or a map's link. No link is ever fetched. */
export const position: field.Field<string, Point> = v.pipe(
  field.text(MAX_LINK_LENGTH),
  v.rawTransform(({ dataset: { value }, addIssue, NEVER }) => {
    const point = readPosition(value);
    const unread = linkIn(value) ? LINK_WITHOUT_POSITION : NOT_A_POSITION;
    const problem = point ? objectToPosition(point)?.message : unread;
    if (problem) addIssue({ message: say(problem) });
    return point ?? NEVER;
  }),
);

/** It has no range, so that `objectToPosition` can say when two have been swapped. */
const degrees: field.Field<number | string, number> = v.pipe(
  v.union([v.number(), v.string()]),
  v.transform((typed) => String(typed)),
  field.readWith(readDegrees, {
    en: 'Enter degrees, such as 35.6812.',
    ja: '35.6812 のように度で入力してください。',
  }),
);

/** A landline too, kept with its hyphens. */
const anyPhone = field.readWith(
  (typed) => /^(\+?[\d()-]{6,31})?$/.exec(withoutSpaces(typed))?.[0] ?? null,
  {
    en: 'Enter a phone number, such as 03-1234-5678.',
    ja: '03-1234-5678 のように電話番号を入力してください。',
  },
);

/** A site's fields are named as a posting's are, since a posting takes a copy of them. */
export const SiteFields = v.object({
  siteName: field.requiredText(MAX_SITE_NAME_LENGTH),
  address: v.optional(field.text(255), ''),
  lat: degrees,
  lng: degrees,
  siteContact: v.optional(field.text(255), ''),
  sitePhone: v.optional(anyPhone, ''),
  meetingPoint: v.optional(field.text(500), ''),
});
export type SiteFields = v.InferOutput<typeof SiteFields>;
export const SITE_FIELDS = v.keyof(SiteFields).options;

/** The form takes both coordinates in one field. */
export const SiteForm = v.object({ ...v.omit(SiteFields, ['lat', 'lng']).entries, position });

export const Site = v.object({
  ...v.entriesFromList(['id', ...SITE_FIELDS], v.string()),
  lat: v.number(),
  lng: v.number(),
});
export type Site = v.InferOutput<typeof Site>;

const Repinning = v.object({ count: v.number(), told: v.array(WorkerName) });

export const siteRoutes = {
  /** By name. */
  listSites: {
    method: 'GET',
    path: '/console/api/sites',
    access: 'coordinator',
    input: v.object({ q: filterFields.q, ...pageFields }),
    output: pageOf(Site),
  },
  getSite: {
    method: 'GET',
    path: '/console/api/sites/:id',
    access: 'coordinator',
    input: v.object({ id: field.id }),
    output: Site,
  },
  addSite: {
    method: 'POST',
    path: '/console/api/sites',
    access: 'coordinator',
    input: SiteForm,
    output: Site,
  },
  /** A field that is left out stays as it is. Postings keep the copy that they took. */
  editSite: {
    method: 'PATCH',
    path: '/console/api/sites/:id',
    access: 'coordinator',
    input: v.object({ id: field.id, ...v.partial(SiteForm).entries }),
    output: Site,
  },
  previewRepinning: {
    method: 'GET',
    path: '/console/api/sites/:id/repinning',
    access: 'coordinator',
    input: v.object({ id: field.id }),
    output: Repinning,
  },
  /** Gives the site's name, address and position to its upcoming postings. */
  repinPostings: {
    method: 'POST',
    path: '/console/api/sites/:id/repin',
    access: 'coordinator',
    input: v.object({ id: field.id }),
    output: Repinning,
  },
  removeSite: {
    method: 'POST',
    path: '/console/api/sites/:id/remove',
    access: 'coordinator',
    input: v.object({ id: field.id }),
    output: v.object({}),
  },
} as const satisfies Record<string, Route>;
