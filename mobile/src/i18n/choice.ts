import type { Language } from '@hitohi/core/enums';
import { languageOf } from '@hitohi/core/wording/phrase';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { resourcesIn } from './resources';

const CHOICE_KEY = 'hitohi.language';

/** Starts in the language that was chosen on this phone, or else in the phone's own. */
export async function startInChosenLanguage(): Promise<void> {
  const chosen = await AsyncStorage.getItem(CHOICE_KEY).catch(() => null);
  await i18next.use(initReactI18next).init({
    lng: languageOf(chosen ?? getLocales()[0].languageTag),
    resources: { en: resourcesIn('en'), ja: resourcesIn('ja') },
    defaultNS: 'common',
    interpolation: { escapeValue: false },
  });
}

export async function chooseLanguage(language: Language): Promise<void> {
  await i18next.changeLanguage(language);
  await AsyncStorage.setItem(CHOICE_KEY, language);
}
