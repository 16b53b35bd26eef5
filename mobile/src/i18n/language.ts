import type { Language } from '@hitohi/core/enums';
import { languageOf } from '@hitohi/core/wording/phrase';
import i18next from 'i18next';
import { useTranslation } from 'react-i18next';

export function currentLanguage(): Language {
  return languageOf(i18next.language);
}

/** The language to hand to core's wording. The caller is redrawn when it is switched. */
export function useLanguage(): Language {
  return languageOf(useTranslation().i18n.language);
}
