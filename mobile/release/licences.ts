import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { scanDependencies } from '@callstack/licenses';

const SHOWN_IN_THE_APP = 'src/screens/credits/licences.json';

interface Licence {
  works: string[];
  terms: string;
  text: string;
}

/** The packages that carry these give only their own code's licence under the usual name. */
const FONTS = [
  { name: 'Ionicons', terms: 'MIT', file: './ionicons-licence.txt' },
  { name: 'M PLUS 1p', terms: 'OFL-1.1', file: '@expo-google-fonts/m-plus-1p/LICENSE_FONT' },
];

/** Each text once, with the works that share it. Most dependencies are tools, and never ship. */
function licencesOf(sources: readonly string[]): Licence[] {
  const installed = Object.values(scanDependencies('package.json'));
  const bundled = sources.flatMap(
    (source) => /.*\/node_modules\/((@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? [],
  );
  const licences = FONTS.map(({ name, terms, file }) => ({
    works: [name],
    terms,
    text: readFileSync(require.resolve(file), 'utf8'),
  }));
  for (const name of new Set(bundled.sort())) {
    const { type: terms, content, url } = installed.find((found) => found.name === name) ?? {};
    // A part of a larger project may leave the text to another part, or to their repository.
    const sibling = installed.find((found) => url && found.url === url && found.content);
    const text = content ?? sibling?.content ?? url;
    assert(terms && text, `${name} is in the app, but its licence was not found.`);
    const same = licences.find((licence) => licence.text === text && licence.terms === terms);
    if (same) same.works.push(name);
    else licences.push({ works: [name], terms, text });
  }
  return licences;
}

/** Throws unless the app shows the licences of these source files, after it has put that right. */
export function checkLicences(sources: readonly string[]): void {
  const current = `${JSON.stringify(licencesOf(sources), null, 2)}\n`;
  if (readFileSync(SHOWN_IN_THE_APP, 'utf8') === current) return;
  writeFileSync(SHOWN_IN_THE_APP, current);
  assert.fail(`${SHOWN_IN_THE_APP} was out of date, and is now remade. Commit it and build again.`);
}
