import type { Language } from '@hitohi/core/enums';
import type { Phrase } from '@hitohi/core/wording/phrase';
import type { ResourceLanguage } from 'i18next';
import { applyConfirm } from './texts/applyConfirm';
import { calendar } from './texts/calendar';
import { calendarFeed } from './texts/calendarFeed';
import { common } from './texts/common';
import { earnings } from './texts/earnings';
import { filters } from './texts/filters';
import { jobAlerts } from './texts/jobAlerts';
import { jobDetail } from './texts/jobDetail';
import { location } from './texts/location';
import { myJob } from './texts/myJob';
import { myPage } from './texts/myPage';
import { notifications } from './texts/notifications';
import { places } from './texts/places';
import { search } from './texts/search';
import { signIn } from './texts/signIn';
import { tabs } from './texts/tabs';
import { weeklyPay } from './texts/weeklyPay';
import { withdrawal } from './texts/withdrawal';
import { workReport } from './texts/workReport';

const NAMESPACES = {
  applyConfirm,
  calendar,
  calendarFeed,
  common,
  earnings,
  filters,
  jobAlerts,
  jobDetail,
  location,
  myJob,
  myPage,
  notifications,
  places,
  search,
  signIn,
  tabs,
  weeklyPay,
  withdrawal,
  workReport,
};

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
