import { existsSync } from 'node:fs';
import * as v from 'valibot';

/** A variable that is unset, empty or blank reads as the fallback. */
function setting(fallback = ''): v.OptionalSchema<v.GenericSchema<string>, ''> {
  return v.optional(
    v.pipe(
      v.string(),
      v.transform((typed) => typed.trim() || fallback),
    ),
    '',
  );
}

function isAddress(text: string, protocols: readonly string[]): boolean {
  return URL.canParse(text) && protocols.includes(new URL(text).protocol) && !/[?#]/.test(text);
}

export interface BuildSettings {
  /** False only for the `development` variant, which talks to a server on the local network. */
  release: boolean;
  apiUrl: string;
  appId: string;
  androidMapsKey: string;
  iosMapsKey: string;
  googleServicesFile: string | null;
}

/** Throws with the name of every setting that is missing or wrong. */
export function readBuildSettings(environment: Record<string, string | undefined>): BuildSettings {
  const release = environment.HITOHI_VARIANT?.trim() !== 'development';
  const mapsKey = v.pipe(
    setting(),
    v.check(
      (key) => key !== '' || !release,
      'is missing. A release cannot show its map without it.',
    ),
  );
  const Settings = v.object({
    HITOHI_API_URL: v.pipe(
      setting(),
      v.check(
        (address) => isAddress(address, release ? ['https:'] : ['https:', 'http:']),
        "must be the server's https address, such as https://jobs.example.jp.",
      ),
    ),
    HITOHI_APP_ID: v.pipe(
      setting('jp.hitohi.app'),
      // Android takes no hyphen and iOS no underscore.
      v.regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, 'must be like jp.example.hitohi.'),
    ),
    GOOGLE_MAPS_ANDROID_KEY: mapsKey,
    GOOGLE_MAPS_IOS_KEY: mapsKey,
    GOOGLE_SERVICES_FILE: v.pipe(
      setting(),
      v.check((path) => path === '' || existsSync(path), 'names a file that does not exist.'),
    ),
  });

  const { success, output, issues } = v.safeParse(Settings, environment);
  if (!success) {
    throw new Error(issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`).join('\n'));
  }
  return {
    release,
    apiUrl: new URL(output.HITOHI_API_URL).href.replace(/\/+$/, ''),
    appId: output.HITOHI_APP_ID,
    androidMapsKey: output.GOOGLE_MAPS_ANDROID_KEY,
    iosMapsKey: output.GOOGLE_MAPS_IOS_KEY,
    googleServicesFile: output.GOOGLE_SERVICES_FILE || null,
  };
}
