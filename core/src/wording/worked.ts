import type { WorkedTimes } from '../entities/report';
import type { Language } from '../enums';
import { japanTime } from '../time/japan';
import { formatHours } from './format';

/** `09:00–17:30`, `22:00–06:10 (+1)`. */
export function formatWorkedHours(times: WorkedTimes, language: Language): string {
  const hours = { startTime: japanTime(times.actualStart), endTime: japanTime(times.actualEnd) };
  return formatHours(hours, language);
}

/** `09:00–17:30, break 60 min`. */
export function formatWorkedTimes(times: WorkedTimes, language: Language): string {
  const hours = formatWorkedHours(times, language);
  const minutes = times.breakMinutes;
  return { en: `${hours}, break ${minutes} min`, ja: `${hours}（休憩${minutes}分）` }[language];
}
