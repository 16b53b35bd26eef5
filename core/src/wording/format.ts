/** How dates, hours and money read, alike on the phone, in the console and in notices. */
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import type { Language } from '../enums';
import { endsNextDay, type Hours, type Schedule } from '../rules/shift';
import { type DateRange, utcDay } from '../time/dates';
import { japanDate, japanTime, type Moment } from '../time/japan';
import type { Phrase } from './phrase';

const LOCALES = { en: enUS, ja };
const RANGE_DASH: Phrase = { en: '–', ja: '〜' };

const DATE_PATTERNS = {
  /** Sat 9 Jan */
  day: { en: 'EEE d MMM', ja: 'M月d日(E)' },
  /** Sat 9 Jan 2027 */
  full: { en: 'EEE d MMM yyyy', ja: 'yyyy年M月d日(E)' },
  /** 9 Jan */
  short: { en: 'd MMM', ja: 'M/d' },
  /** January 2027 */
  month: { en: 'MMMM yyyy', ja: 'yyyy年M月' },
  /** Sat */
  weekday: { en: 'EEE', ja: 'E' },
} satisfies Record<string, Phrase>;

export function formatDate(
  date: string,
  language: Language,
  pattern: keyof typeof DATE_PATTERNS = 'day',
): string {
  return format(utcDay(date), DATE_PATTERNS[pattern][language], { locale: LOCALES[language] });
}

/** `8–22 Jan`, `28 Dec–3 Jan`, `1/8〜1/22`. */
export function formatDateRange({ from, to }: DateRange, language: Language): string {
  const last = formatDate(to, language, 'short');
  if (from === to) return last;
  const sharesMonth = language === 'en' && from.slice(0, 7) === to.slice(0, 7);
  const first = sharesMonth ? Number(from.slice(8)) : formatDate(from, language, 'short');
  return `${first}${RANGE_DASH[language]}${last}`;
}

/** `Sat 9 Jan 18:00`, in Japan time. */
export function formatMoment(moment: Moment, language: Language): string {
  return `${formatDate(japanDate(moment), language)} ${japanTime(moment)}`;
}

/** `06:00 (+1)`, `翌6:00`. */
export function formatNextDayTime(time: string, language: Language): string {
  return { en: `${time} (+1)`, ja: `翌${time.replace(/^0/, '')}` }[language];
}

/** `09:00–17:00`, `22:00–06:00 (+1)`, `22:00〜翌6:00`. */
export function formatHours(hours: Hours, language: Language): string {
  const end = endsNextDay(hours) ? formatNextDayTime(hours.endTime, language) : hours.endTime;
  return `${hours.startTime}${RANGE_DASH[language]}${end}`;
}

/** `Sat 9 Jan 09:00–17:00`. */
export function formatShift(schedule: Schedule, language: Language): string {
  return `${formatDate(schedule.workDate, language)} ${formatHours(schedule, language)}`;
}

/** `60 min`, `60分`. A break reads so, since it is typed in minutes. */
export function formatMinutes(minutes: number, language: Language): string {
  return { en: `${minutes} min`, ja: `${minutes}分` }[language];
}

/** `7 h 20 min`, `5 h`, `45 min`, `7時間20分`. */
export function formatDuration(totalMinutes: number, language: Language): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  const parts: string[] = [];
  if (hours > 0) parts.push({ en: `${hours} h`, ja: `${hours}時間` }[language]);
  if (minutes > 0 || hours === 0) parts.push(formatMinutes(minutes, language));
  return parts.join(language === 'en' ? ' ' : '');
}

export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatYen(yen: number): string {
  return `${yen < 0 ? '−' : ''}¥${formatCount(Math.abs(yen))}`;
}

export function formatDistance(km: number): string {
  return `${km.toFixed(1)} km`;
}
