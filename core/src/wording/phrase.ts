import type { Language } from '../enums';

/** One piece of text in every language. */
export type Phrase = Record<Language, string>;

export function inEachLanguage(word: (language: Language) => string): Phrase {
  return { en: word('en'), ja: word('ja') };
}

export function joinLines(...lines: Phrase[]): Phrase {
  return inEachLanguage((language) => lines.map((line) => line[language]).join('\n'));
}

/** Our language for a tag such as `ja-JP`, or for an `Accept-Language` header. */
export function languageOf(tag: string | null | undefined): Language {
  return tag?.toLowerCase().startsWith('ja') ? 'ja' : 'en';
}
