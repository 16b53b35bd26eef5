import type { Language } from '@hitohi/core/enums';
import { languageOf } from '@hitohi/core/wording/phrase';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

const STORAGE_KEY = 'hitohi.console.language';

export const i18n = createInstance().use(initReactI18next);

i18n.on('languageChanged', (language) => {
  document.documentElement.lang = language;
});

void i18n.init({
  lng: languageOf(localStorage.getItem(STORAGE_KEY) ?? navigator.language),
  resources: {},
  // React escapes whatever it draws.
  interpolation: { escapeValue: false },
});

export function currentLanguage(): Language {
  return languageOf(i18n.language);
}

export function switchLanguage(language: Language): void {
  localStorage.setItem(STORAGE_KEY, language);
  void i18n.changeLanguage(language);
}

/** The language to hand to core's wording. */
export function useLanguage(): Language {
  return languageOf(useTranslation().i18n.language);
}
