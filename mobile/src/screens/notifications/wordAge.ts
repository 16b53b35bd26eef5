import type { Language } from '@hitohi/core/enums';
import { daysFrom } from '@hitohi/core/time/dates';
import { japanDate, japanTime } from '@hitohi/core/time/japan';
import { formatDate } from '@hitohi/core/wording/format';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { translator } from '../../i18n/translator';

/** `Now`, `5 min`, `09:30`, `Wed`, `26 Dec`: the older, the less exact. */
export function wordAge(createdAt: string, now: Date, language: Language): string {
  const t = translator.getFixedT(language, 'notifications');
  const minutes = differenceInMinutes(now, createdAt);
  if (minutes < 1) return t('justNow');
  if (minutes < 60) return t('minutesAgo', { minutes });

  const date = japanDate(createdAt);
  const days = daysFrom(date, japanDate(now));
  if (days === 0) return japanTime(createdAt);
  if (days < 7) return t('onWeekday', { weekday: formatDate(date, language, 'weekday') });
  return formatDate(date, language, days < 365 ? 'short' : 'full');
}
