import * as v from 'valibot';
import { Worker } from '../../entities/worker';
import { LANGUAGES, NOTICE_TYPES, PUSH_PLATFORMS } from '../../enums';
import { say } from '../check';
import * as field from '../fields';
import type { Route } from '../route';

export const MAX_PLACE_LABEL_LENGTH = 100;

/** A field that is left out stays as it is. */
const ProfileChanges = v.pipe(
  v.partial(
    v.object({
      homeLat: v.nullable(field.latitude),
      homeLng: v.nullable(field.longitude),
      homeLabel: v.nullable(field.text(MAX_PLACE_LABEL_LENGTH)),
      pushToken: v.nullable(field.requiredText(512)),
      pushPlatform: v.picklist(PUSH_PLATFORMS),
      language: v.picklist(LANGUAGES),
      mutedNotices: v.pipe(
        v.array(v.string()),
        v.maxLength(NOTICE_TYPES.length),
        v.array(v.picklist(NOTICE_TYPES)),
      ),
    }),
  ),
  v.forward(
    v.check(
      ({ homeLat, homeLng }) => typeof homeLat === typeof homeLng,
      say({
        en: 'Give homeLat and homeLng together.',
        ja: 'homeLat と homeLng は一緒に指定してください。',
      }),
    ),
    ['homeLng'],
  ),
);

export const profileRoutes = {
  getProfile: {
    method: 'GET',
    path: '/me',
    access: 'worker',
    input: v.object({}),
    output: v.object({ worker: Worker }),
  },
  updateProfile: {
    method: 'PATCH',
    path: '/me',
    access: 'worker',
    input: ProfileChanges,
    output: v.object({ worker: Worker }),
  },
} as const satisfies Record<string, Route>;
