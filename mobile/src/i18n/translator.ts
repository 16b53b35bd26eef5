import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { resourcesIn } from './resources';

export const translator = i18next.use(initReactI18next);

// The wording is bundled, so it is ready before the first frame.
void translator.init({
  initAsync: false,
  lng: 'en',
  resources: { en: resourcesIn('en'), ja: resourcesIn('ja') },
  defaultNS: 'common',
  interpolation: { escapeValue: false },
});
