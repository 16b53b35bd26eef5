/** The fields that a search, a job alert and a live watch have in common. */
import * as v from 'valibot';
import { JOB_CATEGORIES, RADII_KM } from '../enums';
import { DEFAULT_RADIUS_KM, MAX_KEYWORD_LENGTH } from '../rules/search';
import { say } from './check';
import * as field from './fields';

const RADII = RADII_KM.join(', ');

export const radius = v.optional(
  v.pipe(
    field.number,
    v.values(
      RADII_KM,
      say({ en: `Choose a radius of ${RADII} km.`, ja: `半径は ${RADII} km から選んでください。` }),
    ),
  ),
  DEFAULT_RADIUS_KM,
);

export const areaFields = { lat: field.latitude, lng: field.longitude, radius };

export const filterFields = {
  q: v.optional(field.text(MAX_KEYWORD_LENGTH), ''),
  /** A list, or its items joined by commas. */
  category: v.optional(
    v.pipe(
      v.union([v.string(), v.array(v.string())]),
      v.transform((given) => [...new Set(String(given).split(','))].filter(Boolean)),
      v.check(
        (names) => names.every((name) => v.is(v.picklist(JOB_CATEGORIES), name)),
        say({
          en: `Choose from ${JOB_CATEGORIES.join(', ')}.`,
          ja: `${JOB_CATEGORIES.join(', ')} から選んでください。`,
        }),
      ),
      v.array(v.picklist(JOB_CATEGORIES)),
    ),
    '',
  ),
  minWage: v.optional(field.between(0, 100_000, field.integer), 0),
};
