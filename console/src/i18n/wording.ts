import { LANGUAGES } from '@hitohi/core/enums';
import type { Phrase } from '@hitohi/core/wording/phrase';
import { mapValues } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { i18n } from './language';

type Blanks<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Blanks<Rest>
  : never;
type Fillers<Text> = [Blanks<Text>] extends [never] ? [] : [Record<Blanks<Text>, string | number>];
type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

type Words<Phrases extends Record<string, Phrase>> = <
  Key extends WithoutPlural<keyof Phrases> & string,
>(
  key: Key,
  ...fillers: Fillers<
    Key extends keyof Phrases ? Phrases[Key]['en'] : Phrases[`${Key}_other`]['en'] | '{{count}}'
  >
) => string;

/**
 * Declares a page's phrases, and gives the hook that reads them. Keys and `{{blanks}}` are
 * type-checked. A phrase that depends on `{{count}}` takes a `_one` and an `_other` key.
 */
export function wording<const Phrases extends Record<string, Phrase>>(
  namespace: string,
  phrases: Phrases,
): () => Words<Phrases> {
  for (const language of LANGUAGES) {
    const texts = mapValues(phrases, (phrase) => phrase[language]);
    i18n.addResourceBundle(language, namespace, texts);
  }
  return function useWords() {
    const { t } = useTranslation(namespace);
    return (key: string, fillers: Record<string, string | number> = {}) => t(key, fillers);
  };
}
