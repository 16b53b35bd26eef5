import { languageOf } from '@hitohi/core/wording/phrase';
import { useLocales } from 'expo-localization';
import { type ReactNode, useEffect, useState } from 'react';
import { translator } from '../i18n/translator';
import { usePreference } from './usePreference';

/** Keeps the app in the language that was chosen on this phone, or else in the phone's own. */
export function InChosenLanguage({ children }: { children: ReactNode }): ReactNode {
  const [chosen] = usePreference('language');
  const [locale] = useLocales();
  const language = chosen ?? languageOf(locale.languageTag);
  const [ready, setReady] = useState(false);
  useEffect(() => void translator.changeLanguage(language).then(() => setReady(true)), [language]);
  return ready ? children : null;
}
