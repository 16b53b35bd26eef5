import { subHours } from 'date-fns/subHours';
import type { Application } from '../entities/application';
import type { Language } from '../enums';
import { plusDays } from '../time/dates';
import { japanDate, japanInstant } from '../time/japan';
import { wordMeeting } from '../wording/meeting';
import type { Phrase } from '../wording/phrase';
import { meetingInstant } from './shift';
import { standingOf } from './standing';

const EVENING = '19:00';

export interface ShiftReminder {
  jobId: string;
  at: Date;
  title: string;
  body: string;
}

function remindersOf({ job }: Application, language: Language): ShiftReminder[] {
  const meeting = meetingInstant(job);
  const remind = (at: Date, title: Phrase): ShiftReminder => ({
    jobId: job.id,
    at,
    title: title[language],
    body: wordMeeting(job)[language],
  });

  return [
    remind(japanInstant(plusDays(japanDate(meeting), -1), EVENING), {
      en: `Tomorrow: ${job.title}`,
      ja: `明日のお仕事：${job.title}`,
    }),
    remind(subHours(meeting, 1), {
      en: `In one hour: ${job.title}`,
      ja: `集合の1時間前です：${job.title}`,
    }),
  ];
}

/** What the phone still has to ring, soonest first. A worker who has arrived needs no reminder. */
export function shiftReminders(
  applications: readonly Application[],
  now: Date,
  language: Language,
): ShiftReminder[] {
  return applications
    .filter((application) => standingOf(application, now) === 'hired')
    .flatMap((application) => remindersOf(application, language))
    .filter(({ at }) => at > now)
    .sort((first, second) => first.at.getTime() - second.at.getTime());
}
