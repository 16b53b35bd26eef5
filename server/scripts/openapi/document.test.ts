import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { describeApi, DOCUMENT_FILE } from './document';

test('docs/openapi.json is what the contract gives', async () => {
  const written = JSON.parse(await readFile(DOCUMENT_FILE, 'utf8'));
  expect(written, 'Run `npm run openapi`').toEqual(describeApi());
});

test('no field is described as just anything', () => {
  const blanks = JSON.stringify(describeApi()).match(/"\w+":\{\}/g) ?? [];
  expect(blanks.filter((blank) => blank !== '"properties":{}')).toEqual([]);
});
