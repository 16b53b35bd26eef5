import { expect, it } from 'vitest';
import { resourcesIn } from './resources';

const textsIn = (language: 'en' | 'ja'): [string, string][] =>
  Object.entries(resourcesIn(language)).flatMap(([namespace, texts]) =>
    Object.entries(texts).map(([key, text]) => [`${namespace}:${key}`, text]),
  );

it('fills the same blanks in both languages', () => {
  const blanks = (language: 'en' | 'ja') =>
    textsIn(language).map(([key, text]) => [key, new Set(text.match(/{{\w+/g))]);
  expect(blanks('ja')).toEqual(blanks('en'));
});

it('words every count for one and for several', () => {
  const counted = (suffix: string) =>
    textsIn('en').flatMap(([key]) => (key.endsWith(suffix) ? [key.slice(0, -suffix.length)] : []));
  expect(counted('_one')).toEqual(counted('_other'));
});
