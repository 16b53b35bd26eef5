import type { Language } from '@hitohi/core/enums';
import { LANGUAGE_LABELS } from '@hitohi/core/wording/fields';
import { switchLanguage, useLanguage } from '../i18n/language';

/** The language that is not showing, under its own name for itself. */
export function useOtherLanguage(): { tag: Language; name: string; choose: () => void } {
  const tag = useLanguage() === 'en' ? 'ja' : 'en';
  return { tag, name: LANGUAGE_LABELS[tag][tag], choose: () => switchLanguage(tag) };
}
