import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';

const MAX_MEGABYTES = 6;

/** Source maps name each file from the repository's root. */
const NEVER_SHIPPED = [
  /^\/(dev|e2e|bench|server|console)\//,
  /\/node_modules\/(leaflet|react-native-web)\//,
  /\/__fixtures__\//,
];
const REAL_DEVICE = '/mobile/src/device/native/phone.ts';

const SourceMap = v.pipe(v.string(), v.parseJson(), v.object({ sources: v.array(v.string()) }));

/** Throws if a platform's bytecode is too large or holds what must not ship. */
export function checkBundle(folder: string): { megabytes: number; sources: string[] } {
  const [name, ...others] = readdirSync(folder).filter((file) => file.endsWith('.hbc'));
  assert(name && others.length === 0, `${folder} should hold one Hermes bundle.`);
  const bytecode = join(folder, name);

  const { sources } = v.parse(SourceMap, readFileSync(`${bytecode}.map`, 'utf8'));
  // This also shows that the paths have the form that the patterns expect.
  assert(sources.includes(REAL_DEVICE), `${bytecode} lacks ${REAL_DEVICE}.`);
  const strays = sources.filter((source) => NEVER_SHIPPED.some((pattern) => pattern.test(source)));
  assert(strays.length === 0, `${bytecode} must not hold:\n${strays.join('\n')}`);

  const megabytes = statSync(bytecode).size / 1e6;
  assert(megabytes < MAX_MEGABYTES, `${bytecode} is ${megabytes} MB, over ${MAX_MEGABYTES}.`);
  return { megabytes, sources };
}
