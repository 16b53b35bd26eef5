import type { Language } from '@hitohi/core/enums';
import type { Phrase } from '@hitohi/core/wording/phrase';
import type { ResourceLanguage } from 'i18next';
import { accountNamespaces } from './account/namespaces';
import { common } from './common';
import { findNamespaces } from './find/namespaces';
import { workNamespaces } from './work/namespaces';

const NAMESPACES = { common, ...accountNamespaces, ...findNamespaces, ...workNamespaces };

type English<Phrases> = {
  [Key in keyof Phrases]: Phrases[Key] extends { en: infer Text } ? Text : never;
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof NAMESPACES]: English<(typeof NAMESPACES)[Name]> };
  }
}

export function resourcesIn(language: Language): ResourceLanguage {
  return Object.fromEntries(
    Object.entries<Record<string, Phrase>>(NAMESPACES).map(([name, phrases]) => [
      name,
      Object.fromEntries(Object.entries(phrases).map(([key, phrase]) => [key, phrase[language]])),
    ]),
  );
}
